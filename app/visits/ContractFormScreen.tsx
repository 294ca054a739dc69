import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoreDetails } from '@/components/form/MoreDetails';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId, useMembership, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildContractSave, findLegalMinutes, formatContractKind } from '@/models/contracts';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { addToDate, getToday } from '@/utils/dates';
import { useFirmOptions } from './useFirmOptions';

const KINDS = { safety: ['safety', 'physician', 'healthStaff', 'other'], hazmat: ['hazmat', 'other'] };

interface Props {
  title: string;
  target: EditTarget<'contract'>;
  initialValues: Partial<Schemas['ContractFields']>;
  isRenewal: boolean;
}

function calculateDefaultEnd(startAt: string): string {
  return addToDate(addToDate(startAt, 1, 'year'), -1, 'day');
}

function ContractForm({ title, target, initialValues, isRenewal }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const ownFirmId = useMembership().firmId;
  const defaultUnitId = useDefaultUnitId();
  const module = target.existing?.module ?? initialValues.module ?? 'safety';
  const startAt = initialValues.startAt ?? getToday();
  const form = useRecordForm<Schemas['ContractFields']>({
    target,
    schemaName: 'ContractFields',
    defaultValues: {
      module,
      firmId: ownFirmId ?? '',
      kind: module,
      unitId: defaultUnitId,
      startAt,
      endAt: calculateDefaultEnd(startAt),
      ...initialValues,
    },
    validate: (values) => ({
      endAt: values.endAt < values.startAt && t('contracts.errors.contract_ends_before_start'),
    }),
    onSubmit: (fields) => queueWrite(buildContractSave(target, fields)),
    onSaved: isRenewal ? () => navigation.popTo('ContractDetail', { id: target.id }) : undefined,
  });
  const { control } = form;
  const [firmId, kind, unitId] = useWatch({ control, name: ['firmId', 'kind', 'unitId'] });
  const firmOptions = useFirmOptions(module, firmId);
  const kindOptions = [...new Set([...KINDS[module], kind])].map((value) => ({
    value,
    label: formatContractKind(value),
  }));
  const legalMinutes = useReplicaQuery(findLegalMinutes, kind, unitId ?? null).data;

  const linkFirmAction = usePermission('firm:write') && {
    label: t('firms.add'),
    onPress: () => navigation.navigate('FirmForm', {}),
  };

  function prefillEnd(newStartAt: string): void {
    if (!target.existing) form.setValue('endAt', calculateDefaultEnd(newStartAt));
  }

  return (
    <FormScreen form={form} title={title} submitLabel={t('contracts.save')}>
      {firmOptions?.length === 0 && <Banner tone="info" message={t('contracts.noFirms')} action={linkFirmAction} />}
      <SelectField
        control={control}
        name="firmId"
        icon="briefcase-outline"
        label={t('contracts.fields.firmId')}
        options={firmOptions ?? []}
      />
      <SelectField control={control} name="kind" label={t('contracts.fields.kind')} options={kindOptions} />
      <UnitField control={control} name="unitId" />
      <FieldRow>
        <DatePickerField control={control} name="startAt" label={t('contracts.fields.startAt')} onSelect={prefillEnd} />
        <DatePickerField control={control} name="endAt" label={t('contracts.fields.endAt')} />
      </FieldRow>
      <View>
        <NumberField
          control={control}
          name="monthlyMinutes"
          kind="integer"
          suffix={t('visits.minuteUnit')}
          label={t('contracts.fields.monthlyMinutes')}
          hint={legalMinutes ? t('contracts.legalMinutes', legalMinutes) : undefined}
        />
        {legalMinutes && (
          <Row>
            <TextButton
              icon="checkmark"
              label={t('contracts.useLegalMinutes', legalMinutes)}
              onPress={() =>
                form.setValue('monthlyMinutes', legalMinutes.minutes, { shouldDirty: true, shouldValidate: true })
              }
            />
          </Row>
        )}
      </View>
      <MoreDetails control={control} names={['fileUrl', 'notes']} isInitiallyOpen={target.existing !== null}>
        <FileField control={control} name="fileUrl" label={t('contracts.fields.fileUrl')} />
        <TextField control={control} name="notes" kind="multiline" label={t('contracts.fields.notes')} />
      </MoreDetails>
    </FormScreen>
  );
}

export function ContractFormScreen({ route }: ScreenProps<'ContractForm'>): ReactElement {
  const t = useTranslate();
  const { id, initialValues = {}, isRenewal = false } = route.params;
  const title = t(id ? 'contracts.edit' : 'contracts.add');
  return (
    <EditTargetLoader type="contract" id={id} title={title}>
      {(target) => <ContractForm title={title} target={target} initialValues={initialValues} isRenewal={isRenewal} />}
    </EditTargetLoader>
  );
}
