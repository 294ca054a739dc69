import type { ReactElement } from 'react';
import { LinkedActions } from '@/components/LinkedActions';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useCanAddAction } from '@/hooks/useActionAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type ActionSource, listSourceActions } from '@/models/actions';
import {
  buildMeasurementDeletion,
  formatReading,
  getMeasurementKindLabel,
  isBreach,
  type Measurement,
} from '@/models/measurements';
import type { ScreenProps } from '@/types/navigation';
import { FileSection, TextSection } from '../shared/sections';
import { MeasurementCard } from './MeasurementCard';
import { MeasurementTrend } from './MeasurementTrend';

function BreachBanner({
  measurement,
  source,
}: {
  measurement: Measurement;
  source: ActionSource;
}): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canAddAction = useCanAddAction(source);
  const hasNoAction = useReplicaQuery(listSourceActions, [measurement.id]).data?.length === 0;
  const { kind, unit, limit } = measurement;
  if (limit === null || !isBreach(measurement) || !canAddAction || !hasNoAction) return null;

  const description = t('measurements.actionDescription', {
    kind: getMeasurementKindLabel(kind),
    value: formatReading(measurement),
    limit: formatReading({ value: limit, unit }),
  });
  return (
    <Banner
      tone="danger"
      message={t('measurements.breachHasNoAction')}
      action={{ label: t('actions.add'), onPress: () => navigation.navigate('ActionForm', { source, description }) }}
    />
  );
}

function MeasurementDetail({ measurement }: { measurement: Measurement }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('measurement:write', measurement);
  const { id, unitId } = measurement;
  const source: ActionSource = { module: 'safety', sourceType: 'measurement', sourceId: id, unitId };

  return (
    <DetailLayout
      title={t('measurements.detailTitle')}
      type="measurement"
      record={measurement}
      canEdit={canEdit}
      onEdit={() => navigation.navigate('MeasurementForm', { id })}
      deletion={buildMeasurementDeletion(measurement)}
      footer={
        canEdit && (
          <Button
            label={t('measurements.addNext')}
            icon="add"
            onPress={() => navigation.navigate('MeasurementForm', { previous: measurement })}
          />
        )
      }
    >
      <MeasurementCard measurement={measurement} />
      <BreachBanner measurement={measurement} source={source} />
      <TextSection title={t('measurements.fields.notes')} text={measurement.notes} />
      <FileSection title={t('measurements.fields.reportUrl')} url={measurement.reportUrl} />
      <MeasurementTrend measurement={measurement} />
      <LinkedActions source={source} />
    </DetailLayout>
  );
}

export function MeasurementDetailScreen({ route }: ScreenProps<'MeasurementDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="measurement" id={route.params.id} title={t('measurements.detailTitle')}>
      {(measurement) => <MeasurementDetail measurement={measurement} />}
    </RecordLoader>
  );
}
