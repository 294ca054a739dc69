import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { countDoneItems, isItemOverdue, type WorkPlanItem } from '@/models/workPlanItems';
import type { GlyphName } from '@/types/icons';
import { formatMonthName, MONTHS } from './months';

interface Props {
  items: WorkPlanItem[];
  selectedMonth: number | null;
  /** Receives null when the selected month is pressed again. */
  onSelect(month: number | null): void;
}

function getMonthAppearance(items: WorkPlanItem[]): { tone: Tone; icon?: GlyphName } {
  if (items.length === 0) return { tone: 'neutral' };
  if (items.some(isItemOverdue)) return { tone: 'danger', icon: 'alert-circle' };
  return countDoneItems(items) === items.length ? { tone: 'success', icon: 'checkmark-circle' } : { tone: 'info' };
}

export function MonthGrid({ items, selectedMonth, onSelect }: Props): ReactElement {
  const t = useTranslate();
  const { tones } = usePalette();

  return (
    <Row isWrapping>
      {MONTHS.map((month) => {
        const monthItems = items.filter((item) => item.month === month);
        const counts = { done: countDoneItems(monthItems), total: monthItems.length };
        const { tone, icon } = getMonthAppearance(monthItems);
        const isSelected = month === selectedMonth;
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatMonthName(month)}: ${t('workPlan.progress', counts)}`}
            onPress={() => onSelect(isSelected ? null : month)}
            style={[
              styles.cell,
              { backgroundColor: tones[tone].tint, borderColor: tones[tone][isSelected ? 'text' : 'tint'] },
            ]}
          >
            <Typography variant="bodyStrong" tone={tone}>
              {formatMonthName(month, 'MMM')}
            </Typography>
            <Row gap="xs">
              {icon && <Icon name={icon} tone={tone} size={14} />}
              <Typography variant="caption" tone={tone}>
                {counts.total > 0 ? `${counts.done}/${counts.total}` : '–'}
              </Typography>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '21%', flexGrow: 1, alignItems: 'center', paddingVertical: 6, borderWidth: 2, borderRadius: 10 },
});
