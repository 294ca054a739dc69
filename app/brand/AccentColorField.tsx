import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TextBox } from '@/components/form/TextBox';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { PALETTE } from '@/constants/palette';
import { useTranslate } from '@/hooks/useTranslate';
import { DEFAULT_ACCENT_COLOR } from '@/models/letterhead';
import type { Schemas } from '@/types/api';

const SWATCHES = [
  { name: 'blue', color: DEFAULT_ACCENT_COLOR },
  { name: 'teal', color: '#0f766e' },
  { name: 'green', color: '#4d7c0f' },
  { name: 'orange', color: '#ea580c' },
  { name: 'red', color: '#b91c1c' },
  { name: 'purple', color: '#7c3aed' },
  { name: 'grey', color: '#475569' },
] as const;

export function AccentColorField({ control }: { control: Control<Schemas['BrandFields']> }): ReactElement {
  const t = useTranslate();
  const {
    field: { ref: focusRef, value, onChange },
    fieldState,
  } = useController({ control, name: 'accentColor' });

  return (
    <FieldFrame
      label={t('brand.fields.accentColor')}
      error={fieldState.error && t('brand.colorCodeError')}
      focusRef={focusRef}
    >
      <Row role="radiogroup" isWrapping style={styles.swatches}>
        {SWATCHES.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`brand.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="checkmark" color={PALETTE.light.onPrimary} />}
            </View>
          </Touchable>
        ))}
      </Row>
      <TextBox
        aria-label={t('brand.colorCode')}
        icon="color-palette-outline"
        autoCapitalize="none"
        autoCorrect={false}
        hasError={fieldState.invalid}
        value={value}
        onChangeText={(text) => onChange(`#${text.replace(/[#\s]/g, '').toLowerCase()}`)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatches: { justifyContent: 'space-between', gap: 0 },
  target: { width: CONTROL_HEIGHT.touchTarget, height: CONTROL_HEIGHT.touchTarget, padding: SPACING.xs },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
