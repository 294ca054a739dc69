import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { PickerButton } from '@/components/form/PickerButton';
import { TextField } from '@/components/form/TextField';
import { PickerSheet } from '@/components/ui/PickerSheet';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listMaterials, type Material } from '@/models/materials';
import type { DeclarationFields } from '@/models/transportDeclarations';
import { isCountedByMass } from '@/utils/adr';
import { joinParts } from '@/utils/text';
import { CLASSIFICATION_FIELD_NAMES, ClassificationFields } from '../adr/ClassificationFields';
import { formatClassification } from '../adr/goodsText';

export const LOAD_DETAIL_FIELD_NAMES = ['packageCount', 'packageType', ...CLASSIFICATION_FIELD_NAMES] as const;

interface Props {
  form: RecordForm<DeclarationFields>;
  /** Empty for the first load, whose fields are the declaration's own. */
  prefix: '' | `additionalLoads.${number}.`;
}

/** The material picker, UN number and quantities of one load. */
export function LoadQuantityFields({ form, prefix }: Props): ReactElement {
  const t = useTranslate();
  const { control } = form;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const materials = useReplicaQuery(listMaterials, { group: 'all', search: '' }).data ?? [];
  const unNumber = useWatch({ control, name: `${prefix}unNumber` });
  const shippingName = useWatch({ control, name: `${prefix}shippingName` });
  const physicalState = useWatch({ control, name: `${prefix}physicalState` });
  const quantityLitres = useWatch({ control, name: `${prefix}quantityLitres` });
  const namedMaterials = materials.filter((material) => material.shippingName === shippingName);
  const selectedMaterials = namedMaterials.filter((material) => material.unNumber === unNumber);

  function applyMaterial(material: Material): void {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue(`${prefix}unNumber`, material.unNumber, options);
    for (const field of CLASSIFICATION_FIELD_NAMES)
      form.setValue(`${prefix}${field}`, material[field] ?? null, options);
    if (isCountedByMass(material)) form.setValue(`${prefix}quantityLitres`, null, options);
  }

  return (
    <>
      {materials.length > 0 && (
        <FieldFrame label={t('declarations.material')}>
          <PickerButton
            label={t('declarations.material')}
            icon="flask-outline"
            placeholder={t('declarations.chooseMaterial')}
            valueText={shippingName ?? undefined}
            onPress={() => setIsPickerOpen(true)}
          />
          <PickerSheet
            isVisible={isPickerOpen}
            title={t('declarations.material')}
            options={materials.map((material) => ({
              value: material.id,
              label: material.shippingName,
              description: joinParts(`UN ${material.unNumber}`, formatClassification(material), material.tradeName),
            }))}
            selectedValues={selectedMaterials.slice(0, 1).map((material) => material.id)}
            onSelect={(id) => materials.filter((material) => material.id === id).forEach(applyMaterial)}
            onClose={() => setIsPickerOpen(false)}
          />
        </FieldFrame>
      )}
      <TextField
        control={control}
        name={`${prefix}unNumber`}
        kind="digits"
        label={t('hazmat.fields.unNumber')}
        warning={namedMaterials.length > 0 && selectedMaterials.length === 0 && t('declarations.unNumberMismatch')}
      />
      <FieldRow>
        <NumberField
          control={control}
          name={`${prefix}quantityKg`}
          suffix="kg"
          selectTextOnFocus
          label={t('declarations.fields.quantityKg')}
        />
        {(!isCountedByMass({ physicalState }) || (quantityLitres ?? null) !== null) && (
          <NumberField
            control={control}
            name={`${prefix}quantityLitres`}
            suffix="L"
            label={t('declarations.fields.quantityLitres')}
          />
        )}
      </FieldRow>
    </>
  );
}

/** The packaging and classification of one load. */
export function LoadDetailFields({ form: { control }, prefix }: Props): ReactElement {
  const t = useTranslate();
  return (
    <>
      <FieldRow>
        <NumberField
          control={control}
          name={`${prefix}packageCount`}
          kind="integer"
          label={t('declarations.fields.packageCount')}
        />
        <TextField
          control={control}
          name={`${prefix}packageType`}
          label={t('declarations.fields.packageType')}
          placeholder={t('declarations.packageTypeExample')}
        />
      </FieldRow>
      <ClassificationFields control={control} getPath={(field) => `${prefix}${field}` as const} />
    </>
  );
}
