import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useTranslate } from '@/hooks/useTranslate';
import type { GlyphName } from '@/types/icons';
import { InputBox } from './InputBox';

interface Props {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: GlyphName;
  hasError?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, valueText, placeholder, icon, hasError, onPress, onClear }: Props): ReactElement {
  const t = useTranslate();
  const text = valueText || (placeholder ?? t('common.choose'));
  const clearValue = valueText ? onClear : undefined;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <Touchable aria-label={`${label}: ${text}`} onPress={openPicker}>
        <InputBox icon={icon} hasError={hasError}>
          <Typography
            tone={valueText ? undefined : 'neutral'}
            numberOfLines={2}
            style={[styles.text, clearValue && styles.clearableText]}
          >
            {text}
          </Typography>
          {!icon && !clearValue && <Icon name="chevron-down" size={18} />}
        </InputBox>
      </Touchable>
      {clearValue && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            size={18}
            label={t('common.form.clearField', { label })}
            onPress={clearValue}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: SPACING.xs },
  clearableText: { marginRight: SPACING.xl },
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
