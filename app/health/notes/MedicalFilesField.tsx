import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { FileRow } from '@/components/FileRow';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useFilePicker } from '@/components/photos/useFilePicker';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';

const MAX_FILE_COUNT = 20;

export function MedicalFilesField({
  control,
}: {
  control: Control<Required<Schemas['MedicalNoteFields']>>;
}): ReactElement {
  const t = useTranslate();
  const label = t('health.note.fields.fileUrls');
  const { field, fieldState } = useController({ control, name: 'fileUrls' });
  const { value: urls, onChange } = field;
  const picker = useFilePicker({
    title: label,
    maxCount: MAX_FILE_COUNT - urls.length,
    allowsPdf: true,
    onPicked: (files) => onChange([...urls, ...files.map((file) => file.url)]),
  });

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <RowGroup>
        {urls.map((url, index) => {
          const title = t('health.note.file', { number: index + 1 });
          const removeButton = (
            <IconButton
              icon="trash-outline"
              size={20}
              label={t('common.form.clearField', { label: title })}
              onPress={() => onChange(urls.filter((otherUrl) => otherUrl !== url))}
            />
          );
          return <FileRow key={url} url={url} title={title} control={removeButton} />;
        })}
      </RowGroup>
      <Button
        label={t('common.file.attach')}
        icon="attach"
        variant="secondary"
        isDisabled={urls.length >= MAX_FILE_COUNT}
        isBusy={picker.isImporting}
        onPress={picker.open}
      />
      {picker.sheets}
    </FieldFrame>
  );
}
