import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { GlyphName } from '@/types/icons';
import { IconTile } from './IconTile';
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
  /** Called when the closing animation has ended. iOS cannot present another modal before then. */
  onHidden?(): void;
}

export function BottomSheet({ isVisible, title, icon, tone, onClose, onHidden, children }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      backdropOpacity={0.45}
      animationInTiming={220}
      animationOutTiming={180}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { marginTop: insets.top + SPACING.xl * 2 }]}>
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
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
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
