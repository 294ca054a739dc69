import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useContactActions } from '@/components/useContactActions';
import { SPACING } from '@/constants/layout';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listSafetyTeam, type SafetyTeamMember } from '@/models/organization';
import { joinParts } from '@/utils/text';

function TeamMemberCard({ duty, member }: SafetyTeamMember): ReactElement {
  const t = useTranslate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = useContactActions(member).map((action) => ({
    ...action,
    label: joinParts(action.label, action.address),
  }));

  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)} style={styles.card}>
        <Row>
          <Avatar name={member.name} size={32} tone={duty === 'physician' ? 'success' : 'info'} />
          <Fill>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {member.name}
            </Typography>
            <Typography variant="caption" tone="neutral">
              {t(`organization.team.duties.${duty}`)}
            </Typography>
          </Fill>
        </Row>
      </Card>
      <ActionSheet
        isVisible={isSheetOpen}
        title={member.name}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** The assigned specialist and physician. Without `onAssign` the section is hidden while nobody is assigned. */
export function SafetyTeam({ onAssign }: { onAssign?(): void }): ReactElement | null {
  const t = useTranslate();
  const team = useReplicaQuery(listSafetyTeam).data;
  if (!team || (team.length === 0 && !onAssign)) return null;

  return (
    <>
      <SectionHeader
        title={t('organization.team.title')}
        action={onAssign && { label: t('organization.team.assign'), onPress: onAssign }}
      />
      {team.length === 0 ? (
        <Card>
          <Typography tone="neutral">{t('organization.team.empty')}</Typography>
        </Card>
      ) : (
        <Row isWrapping gap="md" style={styles.cards}>
          {team.map((teamMember) => (
            <TeamMemberCard key={teamMember.duty} {...teamMember} />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexBasis: 150, justifyContent: 'center', padding: SPACING.md },
});
