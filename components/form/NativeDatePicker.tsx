import DateTimePicker, { type AndroidNativeProps, DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { getLanguage } from '@/locales/i18n';
import type { DatePickerProps } from '@/services/device/types';

/** Resolves to null if the dialog is dismissed or cannot open. */
function openAndroidDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve) =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    }),
  );
}

/** Android has no combined dialog, so a date and time takes two. */
async function pickAndroidDate({ mode, value, minimumDate, maximumDate }: DatePickerProps): Promise<Date | null> {
  const day = await openAndroidDialog({ mode: 'date', value, minimumDate, maximumDate });
  if (!day || mode === 'date') return day;
  const time = await openAndroidDialog({ mode: 'time', value, is24Hour: true });
  if (!time) return null;
  const picked = new Date(day.getFullYear(), day.getMonth(), day.getDate(), time.getHours(), time.getMinutes());
  // The time dialog has no bounds.
  return maximumDate && picked > maximumDate ? maximumDate : picked;
}

/** Uses the imperative API: the library's component resets the open dialog whenever a callback prop changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialogs = useEffectEvent(() => pickAndroidDate(props));
  const reportResult = useEffectEvent((date: Date | null) => (date ? props.onConfirm(date) : props.onCancel()));

  useEffect(() => {
    void openDialogs().then((date) => reportResult(date));
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

function IosDatePicker({ title, value, onConfirm, onCancel, ...pickerProps }: DatePickerProps): ReactElement {
  const t = useTranslate();
  const { isDark } = usePalette();
  const [picked, setPicked] = useState(value);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');
  // Either callback unmounts the sheet, so they wait for its dismissal.
  const reportResult = (): void => (status === 'confirmed' ? onConfirm(picked) : onCancel());

  return (
    <BottomSheet
      isVisible={status === 'open'}
      title={title}
      onClose={() => setStatus('cancelled')}
      onHidden={reportResult}
    >
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        locale={getLanguage() === 'tr' ? 'tr-TR' : 'en-GB'}
        themeVariant={isDark ? 'dark' : 'light'}
        value={picked}
        onValueChange={(_event, date) => setPicked(date)}
        style={styles.spinner}
      />
      <Button label={t('common.done')} onPress={() => setStatus('confirmed')} />
    </BottomSheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
