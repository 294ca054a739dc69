import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { FileRow } from '@/components/FileRow';
import { useFilePicker } from '@/components/photos/useFilePicker';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTranslate } from '@/hooks/useTranslate';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** Holds the URL of one PDF or photo, or null. */
export function FileField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const t = useTranslate();
  const {
    field: { ref: focusRef, value, onChange },
    fieldState,
  } = useController({ control, name });
  const picker = useFilePicker({
    title: label,
    maxCount: 1,
    allowsPdf: true,
    onPicked: ([file]) => onChange(file?.url),
  });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focusRef={focusRef}>
      {value ? (
        <RowGroup>
          <FileRow
            url={value}
            title={label}
            control={
              <IconButton
                icon="trash-outline"
                size={20}
                label={t('common.form.clearField', { label })}
                onPress={() => onChange(null)}
              />
            }
          />
        </RowGroup>
      ) : (
        <Button
          label={t('common.file.attach')}
          icon="attach"
          variant="secondary"
          isBusy={picker.isImporting}
          onPress={picker.open}
        />
      )}
      {picker.sheets}
    </FieldFrame>
  );
}
