import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { ActionPlanFields } from '@/components/actions/ActionPlanFields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { createDefaultActionPlan } from '@/models/actions';
import { buildRecommendationAction, type Visit } from '@/models/visits';
import { parseWithSchema } from '@/services/api/schemas';
import type { Schemas } from '@/types/api';
import type { RouteList, ScreenProps } from '@/types/navigation';
import { createId } from '@/utils/ids';

interface Props extends Omit<RouteList['RecommendationActionForm'], 'visitId'> {
  visit: Visit;
}

function RecommendationActionForm({ visit, recommendationId, refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { userId } = useSession().workspace;
  const refusedInput = parseWithSchema('RecommendationActionInput', refusedCommand?.request.body);
  const recommendation = visit.recommendations.find(({ id }) => id === recommendationId);
  const [target] = useState(() => ({ id: refusedInput?.action.id ?? createId(), existing: null }));
  const form = useRecordForm<Schemas['ActionPlan']>({
    target,
    refusedCommand,
    schemaName: 'ActionPlan',
    defaultValues: refusedInput?.action ?? { ...createDefaultActionPlan(userId), description: recommendation?.text },
    onSubmit: (plan) =>
      queueWrite(buildRecommendationAction(visit, recommendationId, { ...plan, id: target.id }), refusedCommand),
  });

  return (
    <FormScreen
      form={form}
      title={t('actions.add')}
      subtitle={t('actions.sources.visit')}
      submitLabel={t('actions.save')}
    >
      <FormProvider {...form}>
        <ActionPlanFields unitId={visit.unitId} />
      </FormProvider>
    </FormScreen>
  );
}

export function RecommendationActionFormScreen({ route }: ScreenProps<'RecommendationActionForm'>): ReactElement {
  const t = useTranslate();
  const { visitId, ...formProps } = route.params;
  return (
    <RecordLoader type="visit" id={visitId} title={t('actions.add')}>
      {(visit) => <RecommendationActionForm visit={visit} {...formProps} />}
    </RecordLoader>
  );
}
