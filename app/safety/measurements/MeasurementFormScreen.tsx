import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoreDetails } from '@/components/form/MoreDetails';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SelectField } from '@/components/form/SelectField';
import { StartDateField } from '@/components/form/StartDateField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import {
  buildMeasurementSave,
  getKindDefaults,
  getMeasurementKindLabel,
  listNewestByKind,
  findStandardKind,
  type Measurement,
  MEASUREMENT_KINDS,
} from '@/models/measurements';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { calculateNextDueDate, findDateOrderError } from '../shared/dueDates';
import { LimitBadge, LimitGauge } from './LimitGauge';

const NEW_KIND_OPTION = '(new)';
const MAX_KIND_LENGTH = 80;

type Values = Required<Schemas['MeasurementFields']> & { newKind: string };

interface Props {
  title: string;
  target: EditTarget<'measurement'>;
  previous: Measurement | undefined;
}

function LimitPreview({ control }: { control: Control<Values> }): ReactElement | null {
  const [value, unit, limit, limitType] = useWatch({ control, name: ['value', 'unit', 'limit', 'limitType'] });
  if (!Number.isFinite(value) || !Number.isFinite(limit)) return null;
  const reading = { value, unit, limit, limitType };
  return (
    <Card>
      <LimitGauge reading={reading} />
      <Row>
        <LimitBadge reading={reading} />
      </Row>
    </Card>
  );
}

function MeasurementForm({ title, target, previous }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const defaultUnitId = useDefaultUnitId();
  const newestByKind = useReplicaQuery(listNewestByKind).data ?? [];
  const kinds = new Set([...MEASUREMENT_KINDS, ...newestByKind.map(({ kind }) => kind)]);
  const form = useRecordForm<Values>({
    target,
    schemaName: 'MeasurementFields',
    defaultValues: {
      kind: previous?.kind,
      newKind: '',
      unit: previous?.unit ?? '',
      limit: previous?.limit ?? null,
      limitType: previous?.limitType ?? 'maximum',
      unitId: previous?.unitId ?? defaultUnitId,
      measuredAt: getToday(),
      nextDueAt: calculateNextDueDate(previous?.measuredAt, previous?.nextDueAt),
      notes: null,
      reportUrl: null,
    },
    validate: (values) => ({
      newKind: values.kind === NEW_KIND_OPTION && !values.newKind && t('common.errors.required'),
      nextDueAt: findDateOrderError(values.measuredAt, values.nextDueAt),
    }),
    onSubmit: ({ kind, newKind, ...fields }) =>
      queueWrite(buildMeasurementSave(target, { ...fields, kind: kind === NEW_KIND_OPTION ? newKind : kind })),
    onSaved: previous && (() => navigation.popTo('MeasurementDetail', { id: target.id })),
  });
  const { control } = form;
  const selectedKind = useWatch({ control, name: 'kind' });
  const numberKind = selectedKind === 'temperature' || !findStandardKind(selectedKind) ? 'signed' : 'decimal';

  function prefillFromKind(kind: string): void {
    const { unit, limit, limitType } = newestByKind.find((newest) => newest.kind === kind) ?? getKindDefaults(kind);
    form.setValue('unit', unit, { shouldValidate: unit !== '' });
    form.setValue('limit', limit);
    form.setValue('limitType', limitType);
  }

  return (
    <FormScreen form={form} title={title}>
      <SelectField
        control={control}
        name="kind"
        label={t('measurements.fields.kind')}
        options={[
          ...[...kinds].map((kind) => ({
            value: kind,
            label: getMeasurementKindLabel(kind),
          })),
          { value: NEW_KIND_OPTION, label: t('measurements.otherKind') },
        ]}
        onSelect={prefillFromKind}
      />
      {selectedKind === NEW_KIND_OPTION && (
        <TextField control={control} name="newKind" label={t('measurements.newKind')} maxLength={MAX_KIND_LENGTH} />
      )}
      <UnitField control={control} name="unitId" label={t('measurements.fields.unitId')} />
      <FieldRow>
        <NumberField control={control} name="value" kind={numberKind} label={t('measurements.fields.value')} />
        <TextField
          control={control}
          name="unit"
          label={t('measurements.fields.unit')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="limit" kind={numberKind} label={t('measurements.fields.limit')} />
        <SegmentedField
          control={control}
          name="limitType"
          label={t('measurements.fields.limitType')}
          options={(['maximum', 'minimum'] as const).map((value) => ({
            value,
            label: t(`measurements.limitTypes.${value}`),
          }))}
        />
      </FieldRow>
      <LimitPreview control={control} />
      <FieldRow>
        <StartDateField
          control={control}
          name="measuredAt"
          dueName="nextDueAt"
          label={t('measurements.fields.measuredAt')}
        />
        <DatePickerField control={control} name="nextDueAt" label={t('measurements.fields.nextDueAt')} />
      </FieldRow>
      <MoreDetails control={control} names={['notes', 'reportUrl']} isInitiallyOpen={target.existing !== null}>
        <TextField control={control} name="notes" kind="multiline" label={t('measurements.fields.notes')} />
        <FileField control={control} name="reportUrl" label={t('measurements.fields.reportUrl')} />
      </MoreDetails>
    </FormScreen>
  );
}

export function MeasurementFormScreen({ route }: ScreenProps<'MeasurementForm'>): ReactElement {
  const t = useTranslate();
  const { id, previous } = route.params;
  const title = t(id ? 'measurements.edit' : 'measurements.add');
  return (
    <EditTargetLoader type="measurement" id={id} title={title}>
      {(target) => <MeasurementForm title={title} target={target} previous={previous} />}
    </EditTargetLoader>
  );
}
