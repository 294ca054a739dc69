import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildUnitSave } from '@/models/units';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { HazardClassField } from '../HazardClassField';
import { SgkNoField } from '../SgkNoField';
import { useParentOptions } from './useParentOptions';

const UNIT_TYPES = ['department', 'branch', 'annex'] as const;

interface Props {
  title: string;
  target: EditTarget<'unit'>;
  parentId: string | null;
}

function UnitForm({ title, target, parentId }: Props): ReactElement {
  const t = useTranslate();
  const { sendOnline } = useWrites();
  const parentOptions = useParentOptions(target.id);
  const form = useRecordForm<Schemas['UnitFields']>({
    target,
    schemaName: 'UnitFields',
    defaultValues: { name: '', type: 'department', parentId },
    onSubmit: (fields) => sendOnline(buildUnitSave(target, fields)),
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  return (
    <FormScreen form={form} title={title} offlineBehavior="onlineOnly">
      <TextField control={control} name="name" label={t('organization.unitFields.name')} autoFocus={!target.existing} />
      <SegmentedField
        control={control}
        name="type"
        label={t('organization.unitFields.type')}
        hint={t(`organization.unitTypeHints.${type}`)}
        options={UNIT_TYPES.map((value) => ({ value, label: t(`organization.unitTypes.${value}`) }))}
      />
      <SelectField
        control={control}
        name="parentId"
        label={t('organization.unitFields.parentId')}
        options={parentOptions}
      />
      {(type === 'branch' || form.formState.errors.sgkNo) && (
        <>
          <HazardClassField control={control} name="hazardClass" hint={t('organization.unit.inheritedHint')} />
          <SgkNoField control={control} name="sgkNo" hint={t('organization.unit.inheritedHint')} />
        </>
      )}
    </FormScreen>
  );
}

export function UnitFormScreen({ route }: ScreenProps<'UnitForm'>): ReactElement {
  const t = useTranslate();
  const { id, parentId = null } = route.params;
  const title = t(id ? 'organization.unit.edit' : 'organization.unit.add');
  return (
    <EditTargetLoader type="unit" id={id} title={title}>
      {(target) => <UnitForm title={title} target={target} parentId={parentId} />}
    </EditTargetLoader>
  );
}
