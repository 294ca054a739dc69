import { type ReactElement, useState } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { StartDateField } from '@/components/form/StartDateField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildDrillSave, DRILL_KINDS, findNextDrillDate } from '@/models/drills';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { findDateOrderError } from '../shared/dueDates';

type Values = Required<Schemas['DrillFields']>;

interface Props {
  title: string;
  target: EditTarget<'drill'>;
  defaults: Partial<Values>;
  isNextInSeries: boolean;
}

function DrillForm({ title, target, defaults, isNextInSeries }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Values>({
    target,
    schemaName: 'DrillFields',
    defaultValues: { participantCount: null, durationMinutes: null, findings: null, reportUrl: null, ...defaults },
    validate: ({ heldAt, nextDueAt }) => ({ nextDueAt: findDateOrderError(heldAt, nextDueAt) }),
    onSubmit: (fields) => queueWrite(buildDrillSave(target, fields)),
    onSaved: isNextInSeries ? () => navigation.popTo('DrillDetail', { id: target.id }) : undefined,
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title}>
      <FieldRow>
        <SelectField
          control={control}
          name="kind"
          label={t('emergency.drill.fields.kind')}
          options={DRILL_KINDS.map((value) => ({ value, label: t(`emergency.drill.kinds.${value}`) }))}
        />
        <UnitField control={control} name="unitId" />
      </FieldRow>
      <TextField control={control} name="scenario" label={t('emergency.drill.fields.scenario')} />
      <FieldRow>
        <StartDateField
          control={control}
          name="heldAt"
          dueName="nextDueAt"
          label={t('emergency.drill.fields.heldAt')}
        />
        <DatePickerField control={control} name="nextDueAt" isClearable label={t('emergency.drill.fields.nextDueAt')} />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="participantCount"
          kind="integer"
          label={t('emergency.drill.fields.participantCount')}
        />
        <NumberField
          control={control}
          name="durationMinutes"
          label={t('emergency.drill.fields.durationMinutes')}
          suffix={t('emergency.drill.minutes')}
        />
      </FieldRow>
      <TextField control={control} name="findings" kind="multiline" label={t('emergency.drill.fields.findings')} />
      <FileField control={control} name="reportUrl" label={t('emergency.drill.fields.reportUrl')} />
    </FormScreen>
  );
}

export function DrillFormScreen({ route }: ScreenProps<'DrillForm'>): ReactElement {
  const t = useTranslate();
  const { id, previous } = route.params;
  const title = t(id ? 'emergency.drill.edit' : 'emergency.drill.add');
  const defaultUnitId = useDefaultUnitId();
  const [heldAt] = useState(getToday);
  const nextDue = useReplicaQuery(findNextDrillDate, heldAt);
  if (nextDue.data === undefined) return <FallbackScreen title={title} leading="close" query={nextDue} />;

  const { kind = 'fire', scenario = '', unitId = route.params.unitId ?? defaultUnitId } = previous ?? {};
  const defaults = { kind, scenario, unitId, heldAt, nextDueAt: nextDue.data };
  return (
    <EditTargetLoader type="drill" id={id} title={title}>
      {(target) => (
        <DrillForm title={title} target={target} defaults={defaults} isNextInSeries={previous !== undefined} />
      )}
    </EditTargetLoader>
  );
}
