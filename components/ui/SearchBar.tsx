import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  /** Such as a filter button. */
  control?: ReactNode;
}

export function SearchBar({ label, value, onChange, control }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  return (
    <Row style={[styles.bar, { backgroundColor: palette.surface, borderColor: palette.border }]}>
      <Icon name="search-outline" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconButton icon="close-circle" size={18} label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 14, paddingRight: 2, borderWidth: 1, borderRadius: RADIUS.card },
  input: { flex: 1, minWidth: 0, minHeight: CONTROL_HEIGHT.input - 2, fontFamily: FONT_FAMILIES.regular, fontSize: 15 },
});
