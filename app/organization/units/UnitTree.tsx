import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBar } from '@/components/ui/SearchBar';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { getHeadCounts } from '@/models/people';
import { listMatchingNodes, listVisibleNodes, type UnitNode } from '@/models/units';
import { UnitTreeRow } from './UnitTreeRow';

const MAX_INITIALLY_EXPANDED_UNIT_COUNT = 30;
const MIN_SEARCHABLE_UNIT_COUNT = 8;

interface Props {
  units: UnitNode[];
  onOpenMenu?(unit: UnitNode): void;
}

export function UnitTree({ units, onOpenMenu }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const refreshControl = useRefreshControl();
  const headCounts = useReplicaQuery(getHeadCounts).data;
  const [isInitiallyExpanded] = useState(units.length <= MAX_INITIALLY_EXPANDED_UNIT_COUNT);
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});
  const [search, setSearch] = useState('');
  const isSearching = search !== '';
  const isExpanded = (id: string): boolean => isExpandedById[id] ?? (isInitiallyExpanded || isSearching);
  const rows = listVisibleNodes(listMatchingNodes(units, search), isExpanded);

  function changeSearch(text: string): void {
    setSearch(text);
    // A collapsed ancestor would hide a match.
    setIsExpandedById({});
  }

  function renderRow(unit: UnitNode, index: number): ReactElement {
    const colors = { backgroundColor: palette.surface, borderTopColor: palette.border };
    return (
      <View
        style={[colors, index === 0 ? styles.firstRow : styles.dividedRow, index === rows.length - 1 && styles.lastRow]}
      >
        <UnitTreeRow
          unit={unit}
          headCount={headCounts?.[unit.id] ?? 0}
          isExpanded={isExpanded(unit.id)}
          onToggle={() => setIsExpandedById({ ...isExpandedById, [unit.id]: !isExpanded(unit.id) })}
          onOpenMenu={onOpenMenu && (() => onOpenMenu(unit))}
        />
      </View>
    );
  }

  return (
    <>
      {(isSearching || units.length >= MIN_SEARCHABLE_UNIT_COUNT) && (
        <View style={styles.search}>
          <SearchBar label={t('organization.unit.search')} value={search} onChange={changeSearch} />
        </View>
      )}
      <FlashList
        data={rows}
        keyExtractor={(unit) => unit.id}
        renderItem={({ item, index }) => renderRow(item, index)}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('common.noMatchTitle')}
            message={t('common.noMatchMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
  content: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  dividedRow: { borderTopWidth: 1 },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
