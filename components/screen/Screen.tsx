import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddButton } from '@/components/ui/AddButton';
import type { ButtonAction } from '@/components/ui/Button';
import { Fill } from '@/components/ui/Row';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ToastHost } from './ToastHost';

export interface ScreenLayoutProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The buttons at the foot, which stay above the keyboard. */
  footer?: ReactNode;
  addAction?: ButtonAction | false;
}

export function Screen({ children, footer, addAction, ...headerProps }: ScreenLayoutProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // The tab bar, where there is one, covers the home indicator.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <Fill style={{ backgroundColor: palette.background }}>
      <ScreenHeader {...headerProps} />
      <Fill style={[styles.body, !footer && { marginBottom: bottomInset }]}>
        {children}
        {addAction && <AddButton {...addAction} />}
        <ToastHost hasAddButton={Boolean(addAction)} />
      </Fill>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[
              styles.footer,
              {
                backgroundColor: palette.surface,
                borderTopColor: palette.border,
                paddingBottom: bottomInset + SPACING.md,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Fill>
  );
}

const styles = StyleSheet.create({
  body: { overflow: 'hidden' },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
});
