import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import type { Person } from '@/models/people';
import { joinParts } from '@/utils/text';
import { PersonExpiryBadges, PersonStatusBadge } from './badges';

export function PersonCard({ person }: { person: Person }): ReactElement {
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const { id, fullName, jobTitle, unitId, status } = person;

  return (
    <Card onPress={() => navigation.navigate('PersonFile', { id })} style={styles.card}>
      <Row gap="md">
        <Avatar name={fullName} size={44} tone={status === 'terminated' ? 'neutral' : 'info'} />
        <Fill style={styles.text}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {fullName}
          </Typography>
          <Typography variant="caption" tone="neutral" numberOfLines={2}>
            {joinParts(jobTitle, getUnitName(unitId))}
          </Typography>
          <Row isWrapping gap="xs">
            {status !== 'active' && <PersonStatusBadge person={person} />}
            <PersonExpiryBadges person={person} />
            <SyncBadge state={person.syncState} />
          </Row>
        </Fill>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md }, text: { gap: 3 } });
