import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import type { GlyphName } from '@/types/icons';

interface Props {
  icon?: GlyphName;
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function InputBox({ icon, hasError, isFocused, children }: Props): ReactElement {
  const palette = usePalette();
  const highlightColor = hasError ? palette.tones.danger.text : palette.primary;
  const border =
    hasError || isFocused
      ? { borderColor: highlightColor, boxShadow: `inset 0 0 0 1px ${highlightColor}` }
      : { borderColor: palette.inputBorder };
  return (
    <Row style={[styles.box, { backgroundColor: palette.surface }, border]}>
      {icon && <Icon name={icon} size={18} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: CONTROL_HEIGHT.input, paddingHorizontal: 13, borderWidth: 1, borderRadius: RADIUS.card },
});
