import type { ReactElement } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildMaterialSave } from '@/models/materials';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { addToDate, getToday } from '@/utils/dates';
import { ClassificationFields } from '../adr/ClassificationFields';

const QUANTITY_UNITS = ['kg', 'L'];

function MaterialForm({ title, target }: { title: string; target: EditTarget<'material'> }): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Schemas['MaterialFields']>({
    target,
    schemaName: 'MaterialFields',
    defaultValues: {
      unNumber: '',
      shippingName: '',
      subsidiaryClasses: [],
      unitId: useDefaultUnitId(),
      storedQuantityUnit: 'kg',
      safetyDataSheetReviewAt: addToDate(getToday(), 1, 'year'),
    },
    onSubmit: (fields) => queueWrite(buildMaterialSave(target, fields)),
  });
  const { control } = form;

  function prefillQuantityUnit(physicalState: Schemas['MaterialFields']['physicalState']): void {
    if (!form.getValues('storedQuantity')) form.setValue('storedQuantityUnit', physicalState === 'liquid' ? 'L' : 'kg');
  }

  return (
    <FormScreen form={form} title={title}>
      <TextField control={control} name="unNumber" kind="digits" label={t('hazmat.fields.unNumber')} />
      <ClassificationFields control={control} getPath={(field) => field} onSelectPhysicalState={prefillQuantityUnit} />
      <SectionHeader title={t('materials.storage')} />
      <TextField control={control} name="tradeName" label={t('materials.fields.tradeName')} />
      <FieldRow>
        <UnitField control={control} name="unitId" />
        <TextField control={control} name="storageLocation" label={t('materials.fields.storageLocation')} />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="storedQuantity" label={t('materials.fields.storedQuantity')} />
        <SegmentedField
          control={control}
          name="storedQuantityUnit"
          label={t('materials.fields.storedQuantityUnit')}
          options={QUANTITY_UNITS.map((value) => ({ value, label: value }))}
        />
      </FieldRow>
      <FileField control={control} name="safetyDataSheetUrl" label={t('materials.fields.safetyDataSheetUrl')} />
      <DatePickerField
        control={control}
        name="safetyDataSheetReviewAt"
        isClearable
        label={t('materials.fields.safetyDataSheetReviewAt')}
      />
    </FormScreen>
  );
}

export function MaterialFormScreen({ route }: ScreenProps<'MaterialForm'>): ReactElement {
  const t = useTranslate();
  const { id } = route.params;
  const title = t(id ? 'materials.edit' : 'materials.add');
  return (
    <EditTargetLoader type="material" id={id} draftKey={`material:${id ?? 'new'}`} title={title}>
      {(target) => <MaterialForm title={title} target={target} />}
    </EditTargetLoader>
  );
}
