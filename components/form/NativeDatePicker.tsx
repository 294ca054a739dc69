import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { getLanguage } from '@/locales/i18n';
import type { DatePickerProps } from '@/services/device/types';

/** Android has no combined dialog, so a date and time takes two. */
function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [pickedDay, setPickedDay] = useState<Date>();
  if (!pickedDay) {
    const selectDay = mode === 'date' ? onConfirm : setPickedDay;
    return (
      <DateTimePicker
        key="date"
        mode="date"
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, day) => selectDay(day)}
        onDismiss={onCancel}
      />
    );
  }

  function confirmTime(day: Date, time: Date): void {
    const picked = new Date(day.getFullYear(), day.getMonth(), day.getDate(), time.getHours(), time.getMinutes());
    // The time dialog has no bounds.
    onConfirm(maximumDate && picked > maximumDate ? maximumDate : picked);
  }
  return (
    <DateTimePicker
      key="time"
      mode="time"
      is24Hour
      value={value}
      onValueChange={(_event, time) => confirmTime(pickedDay, time)}
      onDismiss={onCancel}
    />
  );
}

function IosDatePicker({ title, value, onConfirm, onCancel, ...pickerProps }: DatePickerProps): ReactElement {
  const t = useTranslate();
  const { isDark } = usePalette();
  const [picked, setPicked] = useState(value);
  return (
    <BottomSheet isVisible title={title} onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        locale={getLanguage() === 'tr' ? 'tr-TR' : 'en-GB'}
        themeVariant={isDark ? 'dark' : 'light'}
        value={picked}
        onValueChange={(_event, date) => setPicked(date)}
        style={styles.spinner}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(picked)} />
    </BottomSheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
