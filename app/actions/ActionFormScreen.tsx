import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { ActionPlanFields } from '@/components/actions/ActionPlanFields';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { PhotoField } from '@/components/form/PhotoField';
import { UnitField } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useDefaultUnitId, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildActionSave, createDefaultActionPlan } from '@/models/actions';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

interface Props {
  title: string;
  target: EditTarget<'action'>;
  defaultValues: Schemas['ActionFields'];
}

function ActionForm({ title, target, defaultValues }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Schemas['ActionFields']>({
    target,
    schemaName: 'ActionFields',
    defaultValues,
    onSubmit: (fields) => queueWrite(buildActionSave(target, fields)),
  });
  const { control } = form;
  const [unitId, sourceType] = useWatch({ control, name: ['unitId', 'sourceType'] });

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={sourceType ? t(`actions.sources.${sourceType}`) : undefined}
      submitLabel={t('actions.save')}
    >
      <FormProvider {...form}>
        <ActionPlanFields unitId={unitId} />
      </FormProvider>
      <UnitField control={control} name="unitId" />
      <PhotoField control={control} name="photoUrls" label={t('actions.fields.photoUrls')} />
    </FormScreen>
  );
}

export function ActionFormScreen({ route }: ScreenProps<'ActionForm'>): ReactElement {
  const t = useTranslate();
  const { userId } = useSession().workspace;
  const unitId = useDefaultUnitId();
  const { id, source, module = 'safety', description = '' } = route.params;
  const title = t(id ? 'actions.edit' : 'actions.add');
  const defaultValues = { ...createDefaultActionPlan(userId), description, module, unitId, photoUrls: [], ...source };

  return (
    <EditTargetLoader type="action" id={id} draftKey={`action:${id ?? source?.sourceId ?? module}`} title={title}>
      {(target) => <ActionForm title={title} target={target} defaultValues={defaultValues} />}
    </EditTargetLoader>
  );
}
