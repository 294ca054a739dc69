import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import logo from '@/assets/logo.png';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

// Keeps the button below the focused field above the keyboard too.
const KEYBOARD_CLEARANCE = 110;

interface Props {
  title: string;
  subtitle: string;
  toolbar?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function AuthLayout({ title, subtitle, toolbar, footnote, children }: Props): ReactElement {
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: usePalette().surface }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Row style={styles.toolbar}>{toolbar}</Row>
        <Image source={logo} accessibilityLabel="Baret" style={styles.logo} />
        <View style={styles.titles}>
          <Typography role="heading" variant="display">
            {title}
          </Typography>
          <Typography tone="neutral">{subtitle}</Typography>
        </View>
        {children}
        <Fill />
        <Typography variant="caption" tone="neutral" style={styles.footnote}>
          {footnote}
        </Typography>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  toolbar: { minHeight: 56 },
  logo: { width: 64, height: 64 },
  titles: { gap: SPACING.xs, marginVertical: SPACING.sm },
  footnote: { textAlign: 'center' },
});
