import type { ReactElement } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildMedicalNoteSave } from '@/models/medicalNotes';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { MedicalFilesField } from './MedicalFilesField';

interface Props {
  title: string;
  target: EditTarget<'medicalNote'>;
  personId: string | undefined;
}

function MedicalNoteForm({ title, target, personId }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Required<Schemas['MedicalNoteFields']>>({
    target,
    schemaName: 'MedicalNoteFields',
    defaultValues: { personId, notedAt: getToday(), text: '', fileUrls: [] },
    onSubmit: (fields) => queueWrite(buildMedicalNoteSave(target, fields)),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title}>
      <Banner tone="info" icon="lock-closed-outline" message={t('health.note.confidential')} />
      <PersonField control={control} name="personId" label={t('health.note.fields.personId')} />
      <TextField control={control} name="text" kind="multiline" label={t('health.note.fields.text')} />
      <DatePickerField control={control} name="notedAt" isPastOnly label={t('health.note.fields.notedAt')} />
      <MedicalFilesField control={control} />
    </FormScreen>
  );
}

export function MedicalNoteFormScreen({ route }: ScreenProps<'MedicalNoteForm'>): ReactElement {
  const t = useTranslate();
  const { id, personId } = route.params;
  const title = t(id ? 'health.note.edit' : 'health.note.new');
  return (
    <EditTargetLoader type="medicalNote" id={id} draftKey={`medicalNote:${id ?? personId}`} title={title}>
      {(target) => <MedicalNoteForm title={title} target={target} personId={personId} />}
    </EditTargetLoader>
  );
}
