import { type ReactElement, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionMenu } from '@/components/ui/ActionMenu';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Fill } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePalette } from '@/hooks/usePalette';
import { SessionContext } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { ConnectionStatus } from './ConnectionStatus';
import { NavigationDrawer } from './NavigationDrawer';
import { useHardwareBack } from './useHardwareBack';

const LEADING_ICONS = { back: 'chevron-back', close: 'close', menu: 'menu-outline' } as const;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `menu` on a tab's first screen, `close` on a modal. */
  leading?: keyof typeof LEADING_ICONS | 'none';
  /** Replaces going back, by the header's button and by Android's. */
  onBack?(): void;
  /** The ellipsis menu. False entries are skipped. */
  actions?: (SheetAction | false)[];
}

export function ScreenHeader({ title, subtitle, leading = 'back', onBack, actions }: ScreenHeaderProps): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isSignedIn = useContext(SessionContext) !== null;
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const onLeadingPress = leading === 'menu' ? () => setIsDrawerOpen(true) : (onBack ?? navigation.goBack);
  useHardwareBack(onBack);

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, backgroundColor: palette.surface, borderBottomColor: palette.border },
      ]}
    >
      {leading !== 'none' && (
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={t(`common.${leading}`)}
          size={24}
          color={palette.text}
          onPress={onLeadingPress}
        />
      )}
      <Fill style={[styles.titles, leading === 'none' && styles.indented]}>
        <Typography role="heading" variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant="caption"
            tone="neutral"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.subtitle}
          >
            {subtitle}
          </Typography>
        ) : null}
      </Fill>
      {isSignedIn && <ConnectionStatus />}
      {actions && <ActionMenu title={title} actions={actions} />}
      {leading === 'menu' && <NavigationDrawer isVisible={isDrawerOpen} onClose={() => setIsDrawerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs, borderBottomWidth: 1 },
  titles: { minHeight: 56, justifyContent: 'center' },
  indented: { marginLeft: SPACING.md },
  subtitle: { fontSize: 12, lineHeight: 16 },
});
