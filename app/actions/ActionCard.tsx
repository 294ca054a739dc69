import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionStatusBadge } from '@/components/actions/ActionStatusBadge';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames, useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { Action } from '@/models/actions';
import { joinParts } from '@/utils/text';
import { ActionDueText } from './ActionDueText';

export function ActionCard({ action }: { action: Action }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const unitName = useUnitNames()(action.unitId);
  const ownerName = useMemberNames()(action.ownerUserId);
  const origin = t(action.sourceType ? `actions.sources.${action.sourceType}` : `actions.kinds.${action.kind}`);

  return (
    <Card onPress={() => navigation.navigate('ActionDetail', { id: action.id })}>
      <Row isWrapping gap="xs">
        <Typography variant="caption" tone="neutral" numberOfLines={1} style={styles.caption}>
          {joinParts(origin, unitName)}
        </Typography>
        <SyncBadge state={action.syncState} />
        {action.priority === 'high' && !action.completedAt && (
          <Badge tone="danger" icon="flag" label={t('actions.priorities.high')} />
        )}
        <ActionStatusBadge status={action.status} />
      </Row>
      <Typography variant="bodyStrong" numberOfLines={2}>
        {action.description}
      </Typography>
      <Row isWrapping>
        <Avatar name={ownerName} size={24} tone="neutral" />
        <Typography variant="caption" tone="neutral" numberOfLines={1} style={styles.caption}>
          {ownerName}
        </Typography>
        <ActionDueText action={action} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { flexGrow: 1, flexBasis: 80 } });
