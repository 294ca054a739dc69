import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DueBadge } from '@/components/DueBadge';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useUnitNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countAttendances } from '@/models/attendances';
import { listExpiredTrainingIds, type Training } from '@/models/trainings';
import { formatDayAndTime } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { CardHeading } from '../shared/sections';
import { STATUS_APPEARANCE } from './appearance';

export function TrainingCard({ training, onPress }: { training: Training; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const counts = useReplicaQuery(countAttendances, training.id).data;
  const isExpired = useReplicaQuery(listExpiredTrainingIds).data?.includes(training.id);
  const status = isExpired ? 'expired' : training.status;

  return (
    <Card onPress={onPress}>
      <CardHeading
        icon={training.delivery === 'remote' ? 'laptop-outline' : 'school-outline'}
        title={training.topic}
        subtitle={joinParts(getUnitName(training.unitId), formatDayAndTime(training.plannedAt))}
      />
      <Row isWrapping>
        <Badge {...STATUS_APPEARANCE[status]} label={t(`trainings.views.${status}`)} />
        {status === 'planned' && <DueBadge dueAt={training.plannedAt} />}
        <SyncBadge state={training.syncState} />
        {counts && (
          <Typography variant="caption" tone="neutral" style={styles.count}>
            {status === 'planned' ? t('people.count', { count: counts.all }) : t('trainings.attendedCount', counts)}
          </Typography>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ count: { marginLeft: 'auto' } });
