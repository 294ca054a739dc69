import { type ReactElement, useState } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/FormScreen';
import { StartDateField } from '@/components/form/StartDateField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaFactory, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildEmergencyPlanSave, findRenewalDate } from '@/models/emergencyPlans';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { findDateOrderError } from '../shared/dueDates';

type Values = Required<Schemas['EmergencyPlanFields']>;

interface Props {
  title: string;
  target: EditTarget<'emergencyPlan'>;
  defaults: Partial<Values>;
}

function PlanForm({ title, target, defaults }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const createReplica = useReplicaFactory();
  const form = useRecordForm<Values>({
    target,
    schemaName: 'EmergencyPlanFields',
    defaultValues: { title: '', assemblyPoint: null, instructions: null, fileUrl: null, ...defaults },
    validate: ({ preparedAt, renewAt }) => ({ renewAt: findDateOrderError(preparedAt, renewAt) }),
    onSubmit: (fields) => queueWrite(buildEmergencyPlanSave(target, fields)),
  });
  const { control } = form;
  const renewalPrefill = useOperation(async (unitId: string | null) => {
    const renewAt = await findRenewalDate(createReplica(), unitId, form.getValues('preparedAt'));
    if (renewAt) form.setValue('renewAt', renewAt);
  });

  return (
    <FormScreen form={form} title={title}>
      <TextField control={control} name="title" label={t('emergency.plan.fields.title')} />
      <UnitField control={control} name="unitId" onSelect={renewalPrefill.run} />
      <FieldRow>
        <StartDateField
          control={control}
          name="preparedAt"
          dueName="renewAt"
          label={t('emergency.plan.fields.preparedAt')}
        />
        <DatePickerField control={control} name="renewAt" label={t('emergency.plan.fields.renewAt')} />
      </FieldRow>
      <FileField
        control={control}
        name="fileUrl"
        label={t('emergency.plan.fields.fileUrl')}
        hint={t('emergency.plan.fileHint')}
      />
      <TextField control={control} name="assemblyPoint" label={t('emergency.plan.fields.assemblyPoint')} />
      <TextField
        control={control}
        name="instructions"
        kind="multiline"
        label={t('emergency.plan.fields.instructions')}
      />
    </FormScreen>
  );
}

export function PlanFormScreen({ route }: ScreenProps<'EmergencyPlanForm'>): ReactElement {
  const t = useTranslate();
  const defaultUnitId = useDefaultUnitId();
  const { id, unitId = defaultUnitId } = route.params;
  const title = t(id ? 'emergency.plan.edit' : 'emergency.plan.add');
  const [preparedAt] = useState(getToday);
  const renewal = useReplicaQuery(findRenewalDate, unitId, preparedAt);
  if (renewal.data === undefined) return <FallbackScreen title={title} leading="close" query={renewal} />;

  const defaults = { unitId, preparedAt, renewAt: renewal.data ?? undefined };
  return (
    <EditTargetLoader type="emergencyPlan" id={id} title={title}>
      {(target) => <PlanForm title={title} target={target} defaults={defaults} />}
    </EditTargetLoader>
  );
}
