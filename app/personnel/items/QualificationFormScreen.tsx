import type { ReactElement } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildQualificationSave } from '@/models/qualifications';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { ItemNameField } from './ItemNameField';
import type { ItemFormParameters } from './itemTypes';

interface Props extends ItemFormParameters {
  title: string;
  target: EditTarget<'qualification'>;
}

function QualificationForm({ title, target, personId, name = '' }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Schemas['QualificationFields']>({
    target,
    schemaName: 'QualificationFields',
    defaultValues: { personId, kind: name, number: '', expiresAt: null },
    onSubmit: (fields) => queueWrite(buildQualificationSave(target, fields)),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title}>
      <PersonField control={control} name="personId" label={t('personItems.qualification.fields.personId')} />
      <ItemNameField
        type="qualification"
        control={control}
        name="kind"
        label={t('personItems.qualification.fields.kind')}
      />
      <TextField
        control={control}
        name="number"
        label={t('personItems.qualification.fields.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DatePickerField
        control={control}
        name="expiresAt"
        label={t('personItems.qualification.fields.expiresAt')}
        hint={t('documents.expiry.hint')}
        placeholder={t('documents.expiry.none')}
        isClearable
      />
    </FormScreen>
  );
}

export function QualificationFormScreen({ route: { params } }: ScreenProps<'QualificationForm'>): ReactElement {
  const t = useTranslate();
  const title = t(params.id ? 'personItems.qualification.edit' : 'personItems.qualification.add');
  return (
    <EditTargetLoader type="qualification" id={params.id} title={title}>
      {(target) => <QualificationForm {...params} title={title} target={target} />}
    </EditTargetLoader>
  );
}
