import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Fill, Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { CHART_FILLS } from '@/constants/palette';
import { useOperation } from '@/hooks/useOperation';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useReports } from '@/hooks/useReports';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countDoneItems, isItemOverdue, listWorkPlanItems, type WorkPlanItem } from '@/models/workPlanItems';
import type { ScreenProps } from '@/types/navigation';
import { getCurrentYear, YearStepper } from '../YearStepper';
import { EmptyWorkPlan } from './EmptyWorkPlan';
import { MonthGrid } from './MonthGrid';
import { formatMonthName } from './months';
import { WorkPlanItemRow } from './WorkPlanItemRow';
import { buildWorkPlanReport } from './workPlanReport';

function MonthSection({ month, items }: { month: number; items: WorkPlanItem[] }): ReactElement {
  const t = useTranslate();
  return (
    <>
      <SectionHeader title={formatMonthName(month)} />
      {items.length === 0 && <Banner tone="neutral" message={t('workPlan.emptyMonth')} />}
      <RowGroup>
        {items.map((item) => (
          <WorkPlanItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </>
  );
}

function PlanProgress({ items }: { items: WorkPlanItem[] }): ReactElement {
  const t = useTranslate();
  const doneCount = countDoneItems(items);
  const overdueCount = items.filter(isItemOverdue).length;
  const progressText = t('workPlan.progress', { done: doneCount, total: items.length });
  return (
    <>
      <Row>
        <Fill>
          <Typography variant="subheading">{progressText}</Typography>
        </Fill>
        {overdueCount > 0 && <Badge tone="danger" label={t('workPlan.overdueCount', { count: overdueCount })} />}
      </Row>
      <ProgressBar fraction={doneCount / items.length} label={progressText} color={CHART_FILLS.success} />
    </>
  );
}

export function WorkPlanScreen({ navigation, route }: ScreenProps<'WorkPlan'>): ReactElement {
  const t = useTranslate();
  const { sharePdf } = useReports();
  const canWrite = usePermission('workPlanItem:write');
  const linkedItem = useRecord('workPlanItem', route.params.itemId).data;
  const [selection, setSelection] = useState<{ year: number; month: number | null }>();
  const { year, month } = selection ?? linkedItem ?? { year: getCurrentYear(), month: null };
  const query = useReplicaQuery(listWorkPlanItems, year);
  const sharing = useOperation(() => sharePdf(({ replica }) => buildWorkPlanReport(replica, year)));
  const items = query.data ?? [];
  const shownMonths = month ? [month] : [...new Set(items.map((item) => item.month))];

  return (
    <Screen
      title={t('workPlan.title')}
      actions={[items.length > 0 && { label: t('common.sharePdf'), icon: 'share-outline', onPress: sharing.run }]}
      addAction={
        canWrite && {
          label: t('workPlan.add'),
          onPress: () => navigation.navigate('WorkPlanItemForm', { year, month: month ?? undefined }),
        }
      }
    >
      <ScreenContent>
        <YearStepper year={year} onChange={(nextYear) => setSelection({ year: nextYear, month: null })} />
        {!query.data && <QueryFallback query={query} />}
        {query.data?.length === 0 && <EmptyWorkPlan year={year} />}
        {items.length > 0 && (
          <>
            <Card style={styles.overview}>
              <PlanProgress items={items} />
              <MonthGrid
                items={items}
                selectedMonth={month}
                onSelect={(nextMonth) => setSelection({ year, month: nextMonth })}
              />
            </Card>
            {shownMonths.map((shownMonth) => (
              <MonthSection
                key={shownMonth}
                month={shownMonth}
                items={items.filter((item) => item.month === shownMonth)}
              />
            ))}
            {month && <TextButton label={t('workPlan.showYear')} onPress={() => setSelection({ year, month: null })} />}
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.md } });
