import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useUnitNames } from '@/hooks/useNames';
import { usePalette } from '@/hooks/usePalette';
import type { Person } from '@/models/people';
import { joinParts } from '@/utils/text';
import { PersonExpiryBadges, PersonStatusBadge } from '../people/badges';

export function PersonHeader({ person }: { person: Person }): ReactElement {
  const palette = usePalette();
  const getUnitName = useUnitNames();
  return (
    <Row gap="md" style={[styles.header, { backgroundColor: palette.surface }]}>
      <Avatar name={person.fullName} size={64} />
      <Fill>
        <Typography role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {person.fullName}
        </Typography>
        <Typography variant="caption" tone="neutral" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {joinParts(person.jobTitle, getUnitName(person.unitId))}
        </Typography>
        <Row isWrapping gap="xs" style={styles.badges}>
          <PersonStatusBadge person={person} />
          <PersonExpiryBadges person={person} />
          <SyncBadge state={person.syncState} />
        </Row>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  badges: { marginTop: SPACING.xs },
});
