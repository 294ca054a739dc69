import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { UnitField } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildWorkedHoursSave, formatMonth } from '@/models/workedHours';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getMonthStart, listRecentMonths } from '../periods';

interface Props {
  title: string;
  target: EditTarget<'workedHours'>;
  initialMonth: string;
  initialUnitId: string | null | undefined;
}

function WorkedHoursForm({ title, target, initialMonth, initialUnitId }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const defaultUnitId = useDefaultUnitId();
  const form = useRecordForm<Required<Schemas['WorkedHoursFields']>>({
    target,
    schemaName: 'WorkedHoursFields',
    defaultValues: { month: initialMonth, unitId: initialUnitId ?? defaultUnitId },
    onSubmit: (fields) => queueWrite(buildWorkedHoursSave(target, fields)),
  });
  const { control } = form;
  const months = new Set([...listRecentMonths(), initialMonth]);

  return (
    <FormScreen form={form} title={title}>
      <SelectField
        control={control}
        name="month"
        icon="calendar-outline"
        label={t('insights.hours.fields.month')}
        options={[...months].map((month) => ({ value: month, label: formatMonth(month) }))}
      />
      <UnitField control={control} name="unitId" />
      <NumberField
        control={control}
        name="hours"
        kind="integer"
        label={t('insights.hours.fields.hours')}
        hint={t('insights.hours.hint')}
      />
    </FormScreen>
  );
}

export function WorkedHoursFormScreen({ route }: ScreenProps<'WorkedHoursForm'>): ReactElement {
  const t = useTranslate();
  const { id, month = getMonthStart(-1), unitId } = route.params;
  const title = t(id ? 'insights.hours.edit' : 'insights.hours.add');
  return (
    <EditTargetLoader type="workedHours" id={id} title={title}>
      {(target) => (
        <WorkedHoursForm
          title={title}
          target={target}
          initialMonth={target.existing?.month ?? month}
          initialUnitId={unitId}
        />
      )}
    </EditTargetLoader>
  );
}
