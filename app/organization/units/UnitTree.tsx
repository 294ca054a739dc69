import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { getHeadCounts } from '@/models/people';
import { listVisibleNodes, type UnitNode } from '@/models/units';
import { UnitTreeRow } from './UnitTreeRow';

const MAX_INITIALLY_EXPANDED_UNIT_COUNT = 30;

interface Props {
  units: UnitNode[];
  onOpenMenu?(unit: UnitNode): void;
}

export function UnitTree({ units, onOpenMenu }: Props): ReactElement {
  const palette = usePalette();
  const refreshControl = useRefreshControl();
  const headCounts = useReplicaQuery(getHeadCounts).data;
  const [isInitiallyExpanded] = useState(units.length <= MAX_INITIALLY_EXPANDED_UNIT_COUNT);
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});
  const isExpanded = (id: string): boolean => isExpandedById[id] ?? isInitiallyExpanded;
  const rows = listVisibleNodes(units, isExpanded);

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
    <FlashList
      data={rows}
      keyExtractor={(unit) => unit.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  dividedRow: { borderTopWidth: 1 },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
