import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { findTopicDefaults, type TrainingFields } from '@/models/trainings';
import type { ScreenProps } from '@/types/navigation';
import { TrainingForm } from './TrainingForm';

const DEFAULT_START_HOUR = 9;

export function TrainingFormScreen({ route }: ScreenProps<'TrainingForm'>): ReactElement {
  const t = useTranslate();
  const { id, isPast = false, topicId, addedTopicId, personIds = [] } = route.params;
  const { user } = useSession().account;
  const defaultUnitId = useDefaultUnitId();
  const unitId = route.params.unitId ?? defaultUnitId;
  const [plannedAt] = useState(() =>
    dayjs()
      .add(isPast ? -1 : 7, 'day')
      .hour(DEFAULT_START_HOUR)
      .startOf('hour')
      .toISOString(),
  );
  const topicDefaults = useReplicaQuery(findTopicDefaults, topicId, unitId);
  const newTitle = t(isPast ? 'trainings.recordPast' : 'trainings.plan');
  const title = id ? t('trainings.edit') : newTitle;
  if (topicDefaults.data === undefined) return <FallbackScreen title={title} leading="close" query={topicDefaults} />;

  const defaults: Partial<TrainingFields> = {
    ...topicDefaults.data,
    unitId,
    plannedAt,
    delivery: 'faceToFace',
    trainer: user.name,
    assigneeId: user.id,
    provider: null,
    location: null,
  };
  return (
    <EditTargetLoader type="training" id={id} title={title}>
      {(target) => (
        <TrainingForm
          title={title}
          target={target}
          isPast={isPast}
          addedTopicId={addedTopicId}
          defaults={{ ...defaults, personIds }}
        />
      )}
    </EditTargetLoader>
  );
}
