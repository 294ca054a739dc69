import type { ReactElement } from 'react';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames, useUnitNames } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { buildIncidentDeletion, type Incident } from '@/models/incidents';
import type { ScreenProps } from '@/types/navigation';
import { formatCoordinates, formatDayAndTime } from '@/utils/format';
import { INCIDENT_APPEARANCE } from './appearance';

function IncidentDetail({ incident }: { incident: Incident }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const getMemberName = useMemberNames();
  const canEdit = useCanEdit('incident:write', incident);
  const deleteAction = useDeleteAction(buildIncidentDeletion(incident));
  const { id, type, photoUrls, syncState } = incident;

  return (
    <Screen
      title={t('incidents.detailTitle')}
      actions={[canEdit && deleteAction]}
      footer={
        canEdit && (
          <Button
            label={t('incidents.edit')}
            icon="create-outline"
            variant="secondary"
            onPress={() => navigation.navigate('IncidentForm', { id })}
          />
        )
      }
    >
      <ScreenContent>
        <SyncNotice state={syncState} />
        <Card>
          <Row isWrapping>
            <Badge {...INCIDENT_APPEARANCE[type]} label={t(`incidents.types.${type}`)} />
            <SyncBadge state={syncState} />
          </Row>
          <Typography selectable variant="bodyMedium">
            {incident.description}
          </Typography>
        </Card>
        <RowGroup>
          <FactRow label={t('incidents.fields.occurredAt')} value={formatDayAndTime(incident.occurredAt)} />
          <FactRow label={t('common.unit')} value={getUnitName(incident.unitId)} />
          <FactRow label={t('incidents.reportedBy')} value={getMemberName(incident.createdBy)} />
          <FactRow label={t('common.location.title')} value={formatCoordinates(incident)} />
        </RowGroup>
        {photoUrls.length > 0 && <SectionHeader title={t('common.photos.title')} />}
        <PhotoGrid urls={photoUrls} size={104} />
      </ScreenContent>
    </Screen>
  );
}

export function IncidentDetailScreen({ route }: ScreenProps<'IncidentDetail'>): ReactElement {
  const t = useTranslate();
  const query = useRecord('incident', route.params.id);
  return query.data ? (
    <IncidentDetail incident={query.data} />
  ) : (
    <FallbackScreen title={t('incidents.detailTitle')} query={query} />
  );
}
