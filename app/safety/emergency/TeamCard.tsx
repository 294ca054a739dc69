import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { CHART_FILLS } from '@/constants/palette';
import { useUnitNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { type EmergencyTeam, getTeamStaffing, type TeamStaffing } from '@/models/emergencyTeams';
import { joinParts } from '@/utils/text';
import { CardHeading } from '../shared/sections';

const KIND_ICONS = {
  firefighting: 'flame-outline',
  rescue: 'help-buoy-outline',
  protection: 'shield-outline',
  firstAid: 'medkit-outline',
  evacuation: 'exit-outline',
} as const;

function StaffingSummary({ members, requiredSize }: TeamStaffing): ReactElement {
  const t = useTranslate();
  const memberText = t('emergency.team.memberCount', { count: members.length });
  if (!requiredSize) return <Typography variant="label">{memberText}</Typography>;

  const summary = joinParts(memberText, t('emergency.team.requiredSize', { count: requiredSize }));
  const missingCount = requiredSize - members.length;
  return (
    <>
      <Row>
        <Fill>
          <Typography variant="label">{summary}</Typography>
        </Fill>
        {missingCount > 0 ? (
          <Badge tone="danger" icon="alert-circle" label={t('emergency.team.missingCount', { count: missingCount })} />
        ) : (
          <Badge tone="success" icon="checkmark-circle" label={t('emergency.team.complete')} />
        )}
      </Row>
      <ProgressBar
        label={summary}
        fraction={members.length / requiredSize}
        color={CHART_FILLS[missingCount > 0 ? 'danger' : 'success']}
      />
    </>
  );
}

export function TeamCard({ team, onPress }: { team: EmergencyTeam; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const staffing = useReplicaQuery(getTeamStaffing, team).data;
  const leader = staffing?.members.find((person) => person.id === team.leaderId);
  const leaderText = leader ? t('emergency.team.ledBy', { name: leader.fullName }) : t('emergency.team.noLeader');

  return (
    <Card onPress={onPress}>
      <CardHeading
        icon={KIND_ICONS[team.kind]}
        title={t(`emergency.team.kinds.${team.kind}`)}
        subtitle={joinParts(getUnitName(team.unitId), staffing && leaderText)}
        trailing={<SyncBadge state={team.syncState} />}
      />
      {staffing && <StaffingSummary {...staffing} />}
    </Card>
  );
}
