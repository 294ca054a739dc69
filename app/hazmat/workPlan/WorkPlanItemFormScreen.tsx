import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildWorkPlanItemDeletion, buildWorkPlanItemSave } from '@/models/workPlanItems';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getCurrentYear } from '../YearStepper';
import { formatMonthName, MONTHS } from './months';

interface Props {
  title: string;
  target: EditTarget<'workPlanItem'>;
  year: number;
  month: number;
}

function WorkPlanItemForm({ title, target, year, month }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { id, existing } = target;
  const deleteAction = useDeleteAction(buildWorkPlanItemDeletion(id, existing?.title ?? ''));
  const form = useRecordForm<Schemas['WorkPlanItemFields']>({
    target,
    schemaName: 'WorkPlanItemFields',
    defaultValues: { title: '', year, month, unitId: useDefaultUnitId(), notes: null },
    onSubmit: (fields) => queueWrite(buildWorkPlanItemSave(target, fields)),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title} actions={[existing !== null && deleteAction]}>
      <TextField control={control} name="title" label={t('workPlan.fields.title')} autoFocus={!existing} />
      <FieldRow>
        <SelectField
          control={control}
          name="month"
          label={t('workPlan.fields.month')}
          options={MONTHS.map((value) => ({ value, label: formatMonthName(value) }))}
        />
        <NumberField control={control} name="year" kind="integer" label={t('workPlan.fields.year')} />
      </FieldRow>
      <UnitField control={control} name="unitId" />
      <TextField control={control} name="notes" kind="multiline" label={t('workPlan.fields.notes')} />
    </FormScreen>
  );
}

export function WorkPlanItemFormScreen({ route }: ScreenProps<'WorkPlanItemForm'>): ReactElement {
  const t = useTranslate();
  const { id, year = getCurrentYear(), month = new Date().getMonth() + 1 } = route.params;
  const title = t(id ? 'workPlan.edit' : 'workPlan.add');
  return (
    <EditTargetLoader type="workPlanItem" id={id} title={title}>
      {(target) => <WorkPlanItemForm title={title} target={target} year={year} month={month} />}
    </EditTargetLoader>
  );
}
