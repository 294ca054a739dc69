import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { type DeclarationFields, listNewestByConsignee, listNewestByDriver } from '@/models/transportDeclarations';
import { hasChecksumError } from '@/utils/checksums';
import { PROVINCE_OPTIONS } from './provinces';
import { SuggestionHeader } from './SuggestionHeader';
import { formatRouteAddress } from './tripText';

const DRIVER_FIELD_NAMES = ['driverName', 'driverNationalId'] as const;
const CONSIGNEE_FIELD_NAMES = [
  'consigneeName',
  'consigneeTaxNo',
  'destinationProvinceCode',
  'destinationDistrict',
  'destinationAddress',
] as const;
const CONSIGNOR_FIELD_NAMES = [
  'consignorName',
  'consignorTaxNo',
  'originProvinceCode',
  'originDistrict',
  'originAddress',
] as const;

export const TRIP_FIELD_NAMES = [
  'arriveAt',
  'trailerPlate',
  'unitId',
  ...DRIVER_FIELD_NAMES,
  ...CONSIGNEE_FIELD_NAMES,
  ...CONSIGNOR_FIELD_NAMES,
] as const;

interface PartyProps {
  control: Control<DeclarationFields>;
  party: 'consignor' | 'consignee';
  end: 'origin' | 'destination';
}

function PartyFields({ control, party, end }: PartyProps): ReactElement {
  const t = useTranslate();
  const taxNo = useWatch({ control, name: `${party}TaxNo` });
  return (
    <>
      <TextField control={control} name={`${party}Name`} kind="name" label={t(`declarations.fields.${party}Name`)} />
      <TextField
        control={control}
        name={`${party}TaxNo`}
        kind="digits"
        label={t(`declarations.fields.${party}TaxNo`)}
        warning={hasChecksumError(taxNo) && t('common.validation.checksum')}
      />
      <FieldRow>
        <SelectField
          control={control}
          name={`${end}ProvinceCode`}
          label={t(`declarations.fields.${end}ProvinceCode`)}
          options={PROVINCE_OPTIONS}
        />
        <TextField
          control={control}
          name={`${end}District`}
          kind="name"
          label={t(`declarations.fields.${end}District`)}
        />
      </FieldRow>
      <TextField control={control} name={`${end}Address`} label={t(`declarations.fields.${end}Address`)} />
    </>
  );
}

export function TripFields({ form }: { form: RecordForm<DeclarationFields> }): ReactElement {
  const t = useTranslate();
  const { control } = form;
  const driverNationalId = useWatch({ control, name: 'driverNationalId' });
  const driverSources = useReplicaQuery(listNewestByDriver).data;
  const consigneeSources = useReplicaQuery(listNewestByConsignee).data;

  return (
    <>
      <FieldRow>
        <DatePickerField
          control={control}
          name="arriveAt"
          mode="datetime"
          isClearable
          label={t('declarations.fields.arriveAt')}
        />
        <TextField
          control={control}
          name="trailerPlate"
          label={t('declarations.fields.trailerPlate')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <UnitField control={control} name="unitId" />
      <SuggestionHeader
        title={t('declarations.driver')}
        form={form}
        fieldNames={DRIVER_FIELD_NAMES}
        sources={driverSources}
        describeSource={(source) => ({ label: source.driverName ?? '', description: source.vehiclePlate })}
      />
      <FieldRow>
        <TextField control={control} name="driverName" kind="name" label={t('declarations.fields.driverName')} />
        <TextField
          control={control}
          name="driverNationalId"
          kind="digits"
          label={t('declarations.fields.driverNationalId')}
          warning={hasChecksumError(driverNationalId) && t('common.validation.checksum')}
        />
      </FieldRow>
      <SuggestionHeader
        title={t('declarations.consignee')}
        form={form}
        fieldNames={CONSIGNEE_FIELD_NAMES}
        sources={consigneeSources}
        describeSource={(source) => ({
          label: source.consigneeName ?? '',
          description: formatRouteAddress(source, 'destination'),
        })}
      />
      <PartyFields control={control} party="consignee" end="destination" />
      <SectionHeader title={t('declarations.consignor')} />
      <PartyFields control={control} party="consignor" end="origin" />
    </>
  );
}
