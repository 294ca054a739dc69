import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { useFilePicker } from '@/components/photos/useFilePicker';
import { useTranslate } from '@/hooks/useTranslate';
import { FieldFrame, type FieldProps } from './FieldFrame';

const MAX_PHOTO_COUNT = 20;

/** Holds an array of file URLs. */
export function PhotoField<Values extends FieldValues>({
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
  const urls: string[] = value ?? [];
  const remainingCount = MAX_PHOTO_COUNT - urls.length;
  const picker = useFilePicker({
    title: t('common.photos.add'),
    maxCount: remainingCount,
    onPicked: (files) => onChange([...urls, ...files.map((file) => file.url)]),
  });

  return (
    <FieldFrame
      label={label}
      hint={remainingCount > 0 ? hint : t('common.photos.limit', { limit: MAX_PHOTO_COUNT })}
      error={fieldState.error?.message}
      focusRef={focusRef}
    >
      <PhotoGrid
        urls={urls}
        isAdding={picker.isImporting}
        onAdd={remainingCount > 0 ? picker.open : undefined}
        onRemove={picker.isImporting ? undefined : (removedUrl) => onChange(urls.filter((url) => url !== removedUrl))}
      />
      {picker.sheets}
    </FieldFrame>
  );
}
