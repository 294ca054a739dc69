import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { SPACING } from '@/constants/layout';
import { useRefreshControl } from './useRefreshControl';

/** A scrolling column of cards. Pulling it down syncs. */
export function ScreenContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
});
