import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/FieldFrame';
import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import { getClassName } from './goodsText';

type Classification = Schemas['AdrClassification'];

const ADR_CLASSES = [
  '1',
  '2.1',
  '2.2',
  '2.3',
  '3',
  '4.1',
  '4.2',
  '4.3',
  '5.1',
  '5.2',
  '6.1',
  '6.2',
  '7',
  '8',
  '9',
] as const;
const PACKING_GROUPS = ['I', 'II', 'III'] as const;
const TRANSPORT_CATEGORIES = [0, 1, 2, 3, 4];
const TUNNEL_CODES = ['B', 'B1000C', 'B/D', 'B/E', 'C', 'C5000D', 'C/D', 'C/E', 'D', 'D/E', 'E', '-'];
const PHYSICAL_STATES = ['liquid', 'solid', 'liquefiedGas', 'compressedGas'] as const;

export const CLASSIFICATION_FIELD_NAMES = [
  'shippingName',
  'adrClass',
  'subsidiaryClasses',
  'packingGroup',
  'transportCategory',
  'tunnelCode',
  'physicalState',
  'uetdsUnId',
] as const;

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  getPath(field: keyof Classification): FieldPath<Values>;
  onSelectPhysicalState?(physicalState: Classification['physicalState']): void;
}

/** The fields of section 14 of a safety data sheet that follow the UN number. */
export function ClassificationFields<Values extends FieldValues>({
  control,
  getPath,
  onSelectPhysicalState,
}: Props<Values>): ReactElement {
  const t = useTranslate();
  const classOptions = ADR_CLASSES.map((value) => ({ value, label: value, description: getClassName(value) }));

  function getFieldProps(field: keyof Classification): FieldProps<Values> {
    return { control, name: getPath(field), label: t(`hazmat.fields.${field}`) };
  }

  return (
    <>
      <TextField {...getFieldProps('shippingName')} hint={t('hazmat.classificationHint')} />
      <FieldRow>
        <SelectField {...getFieldProps('adrClass')} options={classOptions} />
        <SelectField {...getFieldProps('subsidiaryClasses')} isMultiple isClearable options={classOptions} />
      </FieldRow>
      <FieldRow>
        <SelectField
          {...getFieldProps('packingGroup')}
          isClearable
          options={PACKING_GROUPS.map((value) => ({
            value,
            label: value,
            description: t(`hazmat.packingGroups.${value}`),
          }))}
        />
        <SelectField
          {...getFieldProps('transportCategory')}
          isClearable
          options={TRANSPORT_CATEGORIES.map((value) => ({ value, label: String(value) }))}
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          {...getFieldProps('tunnelCode')}
          isClearable
          options={TUNNEL_CODES.map((value) => ({ value, label: `(${value})` }))}
        />
        <SelectField
          {...getFieldProps('physicalState')}
          options={PHYSICAL_STATES.map((value) => ({ value, label: t(`hazmat.physicalStates.${value}`) }))}
          onSelect={onSelectPhysicalState}
        />
      </FieldRow>
      <TextField
        {...getFieldProps('uetdsUnId')}
        hint={t('hazmat.uetdsUnIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
