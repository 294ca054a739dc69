import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countDoneItems, listWorkPlanItems } from '@/models/workPlanItems';
import { formatMonthName } from './months';
import { WorkPlanItemRow } from './WorkPlanItemRow';

/** The activities of the month that the calendar shows. Renders nothing if it has none. */
export function WorkPlanCalendarSection({ year, month }: { year: number; month: number }): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const items = useReplicaQuery(listWorkPlanItems, year).data?.filter((item) => item.month === month) ?? [];
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('workPlan.monthTitle', { month: formatMonthName(month) })}
        note={t('workPlan.progress', { done: countDoneItems(items), total: items.length })}
      />
      <RowGroup>
        {items.map((item) => (
          <WorkPlanItemRow
            key={item.id}
            item={item}
            onReadOnlyPress={() => navigation.navigate('WorkPlan', { itemId: item.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
