import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTranslate } from '@/hooks/useTranslate';
import type { DeclarationFields } from '@/models/transportDeclarations';
import { hasChecksumError } from '@/utils/checksums';
import { PROVINCE_OPTIONS } from './provinces';

export const TRIP_FIELD_NAMES = [
  'driverName',
  'driverNationalId',
  'trailerPlate',
  'arriveAt',
  'consignorName',
  'consignorTaxNo',
  'originProvinceCode',
  'originDistrict',
  'originAddress',
  'consigneeName',
  'consigneeTaxNo',
  'destinationProvinceCode',
  'destinationDistrict',
  'destinationAddress',
  'unitId',
] as const;

interface Props {
  control: Control<DeclarationFields>;
}

interface PartyProps extends Props {
  party: 'consignor' | 'consignee';
  end: 'origin' | 'destination';
}

function PartyFields({ control, party, end }: PartyProps): ReactElement {
  const t = useTranslate();
  const taxNo = useWatch({ control, name: `${party}TaxNo` });
  return (
    <>
      <SectionHeader title={t(`declarations.${party}`)} />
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

export function TripFields({ control }: Props): ReactElement {
  const t = useTranslate();
  const driverNationalId = useWatch({ control, name: 'driverNationalId' });
  return (
    <>
      <SectionHeader title={t('declarations.document.trip')} />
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
      <FieldRow>
        <TextField
          control={control}
          name="trailerPlate"
          label={t('declarations.fields.trailerPlate')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DatePickerField
          control={control}
          name="arriveAt"
          mode="datetime"
          isClearable
          label={t('declarations.fields.arriveAt')}
        />
      </FieldRow>
      <UnitField control={control} name="unitId" />
      <PartyFields control={control} party="consignor" end="origin" />
      <PartyFields control={control} party="consignee" end="destination" />
    </>
  );
}
