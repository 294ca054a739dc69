import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { DatePickerProps } from '@/services/device/types';

export function BrowserDatePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const [text, setText] = useState(dayjs(value).format(mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm'));
  const selected = dayjs(text);
  const isOutOfRange =
    (minimumDate && selected.isBefore(minimumDate, 'day')) || (maximumDate && selected.isAfter(maximumDate));

  return (
    <BottomSheet isVisible title={title} onClose={onCancel}>
      <input
        aria-label={title}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: SPACING.md,
          border: `1px solid ${palette.inputBorder}`,
          borderRadius: RADIUS.card,
          font: `16px ${FONT_FAMILIES.regular}`,
          colorScheme: palette.isDark ? 'dark' : 'light',
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!selected.isValid() || isOutOfRange}
        onPress={() => onConfirm(selected.toDate())}
      />
    </BottomSheet>
  );
}
