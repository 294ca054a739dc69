import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/layout';
import type { QueryState } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { QueryFallback } from './QueryFallback';
import { ScreenContent } from './ScreenContent';
import { useRefreshControl } from './useRefreshControl';

interface Props<Item> {
  query: QueryState<Item[]> & { loadMore?(): void };
  renderItem(item: Item): ReactElement;
  /** The search bar and filter pills, fixed above the list. */
  controls?: ReactNode;
  /** Scrolls with the list, above its first item. */
  header?: ReactNode;
  /** Whether a search or filter can be hiding records. It decides between "no match" and `empty`. */
  isFiltered?: boolean;
  empty: EmptyStateProps;
}

export function RecordList<Item extends { id: string }>({
  query,
  renderItem,
  controls,
  header,
  isFiltered,
  empty,
}: Props<Item>): ReactElement {
  const t = useTranslate();
  const refreshControl = useRefreshControl();
  const items = query.data;
  const hasNoRecords = items?.length === 0 && !isFiltered;
  const noMatch: EmptyStateProps = {
    icon: 'search-outline',
    tone: 'neutral',
    title: t('common.noMatchTitle'),
    message: t('common.noMatchMessage'),
  };

  return (
    <>
      {controls ? <View style={styles.controls}>{controls}</View> : null}
      {items && items.length > 0 ? (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
          ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : null}
          onEndReached={query.loadMore}
          onEndReachedThreshold={2}
          // Otherwise a record that arrives at the top is inserted above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingTop: controls ? SPACING.xs : SPACING.lg,
            paddingBottom: ADD_BUTTON_CLEARANCE,
          }}
        />
      ) : (
        <ScreenContent>
          {header}
          {items ? <EmptyState {...(hasNoRecords ? empty : noMatch)} /> : <QueryFallback query={query} />}
        </ScreenContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
