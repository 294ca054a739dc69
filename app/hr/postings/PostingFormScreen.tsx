import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildPostingSave } from '@/models/postings';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

function PostingForm({ title, target }: { title: string; target: EditTarget<'posting'> }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const unitId = useDefaultUnitId();
  const form = useRecordForm<Schemas['PostingFields']>({
    target,
    schemaName: 'PostingFields',
    defaultValues: { title: '', unitId, openingCount: 1, description: '' },
    onSubmit: (fields) => queueWrite(buildPostingSave(target, fields)),
    onSaved: target.existing ? undefined : () => navigation.replace('PostingDetail', { id: target.id }),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title}>
      <TextField control={control} name="title" label={t('hr.postings.fields.title')} autoFocus={!target.existing} />
      <FieldRow>
        <UnitField control={control} name="unitId" />
        <NumberField
          control={control}
          name="openingCount"
          kind="integer"
          label={t('hr.postings.fields.openingCount')}
        />
      </FieldRow>
      <TextField control={control} name="description" kind="multiline" label={t('hr.postings.fields.description')} />
    </FormScreen>
  );
}

export function PostingFormScreen({ route }: ScreenProps<'PostingForm'>): ReactElement {
  const t = useTranslate();
  const { id } = route.params;
  const title = t(id ? 'hr.postings.edit' : 'hr.postings.add');
  return (
    <EditTargetLoader type="posting" id={id} title={title}>
      {(target) => <PostingForm title={title} target={target} />}
    </EditTargetLoader>
  );
}
