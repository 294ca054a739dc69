import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { GlyphName } from '@/types/icons';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  icon?: GlyphName;
  tone?: Tone;
  onClose(): void;
}

interface Props extends SheetProps {
  children: ReactNode;
  onHidden?(): void;
}

export function BottomSheet({ isVisible, title, icon, tone, onClose, onHidden, children }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Overlay isVisible={isVisible} label={title} edge="bottom" onClose={onClose} onHidden={onHidden}>
      {/* React Native's own KeyboardAvoidingView observes the activity's window, and an Android modal has another. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { marginTop: insets.top + SPACING.xl * 2 }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: palette.surface, paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Touchable
            aria-label={t('common.dismiss')}
            hitSlop={SPACING.md}
            onPress={onClose}
            style={styles.handleTarget}
          >
            <View style={[styles.handle, { backgroundColor: palette.inputBorder }]} />
          </Touchable>
          {icon && <IconTile icon={icon} tone={tone} />}
          <Typography role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Typography>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handleTarget: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  handle: { width: 36, height: 4, borderRadius: RADIUS.pill },
});
