import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslate } from '@/hooks/useTranslate';
import { removeSeparators } from '@/utils/registrationNumbers';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

const INPUT_KINDS = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  /** An identifier, kept as text. Spaces and separators are dropped. */
  digits: { inputMode: 'numeric' },
  email: { icon: 'mail-outline', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { icon: 'call-outline', inputMode: 'tel' },
  password: { icon: 'lock-closed-outline', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextBoxProps>;

interface Props<Values extends FieldValues> extends FieldProps<Values>, TextBoxProps {
  kind?: keyof typeof INPUT_KINDS;
  warning?: string | false;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  warning,
  kind = 'text',
  ...boxProps
}: Props<Values>): ReactElement {
  const t = useTranslate();
  const {
    field: { ref: focusRef, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isMasked, setIsMasked] = useState(kind === 'password');

  const maskToggle = kind === 'password' && (
    <View style={styles.maskToggle}>
      <IconButton
        icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
        size={20}
        label={t(isMasked ? 'common.form.showPassword' : 'common.form.hidePassword')}
        onPress={() => setIsMasked(!isMasked)}
      />
    </View>
  );

  return (
    <FieldFrame label={label} hint={hint} warning={warning} error={fieldState.error?.message} focusRef={focusRef}>
      <TextBox
        aria-label={label}
        secureTextEntry={isMasked}
        trailing={maskToggle}
        {...INPUT_KINDS[kind]}
        {...boxProps}
        hasError={fieldState.invalid}
        value={value ?? ''}
        onChangeText={(text) => onChange(kind === 'digits' ? removeSeparators(text) : text)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ maskToggle: { marginRight: -12 } });
