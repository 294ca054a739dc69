import { type ReactElement, useState } from 'react';
import { BarChart } from '@/components/charts/BarChart';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { CHART_FILLS } from '@/constants/palette';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { formatMonth } from '@/models/workedHours';
import type { Schemas } from '@/types/api';
import { getToday } from '@/utils/dates';
import { formatDate, formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { NoDataCard } from './cards';

const UNIT_PAGE_SIZE = 6;

type IncidentGroup = Schemas['IncidentGroup'];

function countByType({ accidentIds, nearMissIds }: IncidentGroup): number[] {
  return [accidentIds.length, nearMissIds.length];
}

function listIds({ accidentIds, nearMissIds }: IncidentGroup): string[] {
  return [...accidentIds, ...nearMissIds];
}

export function IncidentCharts({
  incidents: { byMonth, byUnit },
}: {
  incidents: Schemas['IncidentInsights'];
}): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const canReadNearMisses = usePermission('incident:read');
  const [unitCount, setUnitCount] = useState(UNIT_PAGE_SIZE);
  const series = [{ label: t('incidents.types.accident'), color: CHART_FILLS.danger }];
  if (canReadNearMisses) series.push({ label: t('incidents.types.nearMiss'), color: CHART_FILLS.warning });

  function describeGroup({ accidentIds, nearMissIds }: IncidentGroup): string {
    return joinParts(
      t('insights.accidentCount', { count: accidentIds.length }),
      canReadNearMisses && t('insights.nearMissCount', { count: nearMissIds.length }),
    );
  }

  function openGroup(title: string, group: IncidentGroup): void {
    navigation.navigate('IncidentSelection', { title, ids: listIds(group) });
  }

  if (byUnit.length === 0) {
    return (
      <>
        <SectionHeader title={t('insights.byMonth')} />
        <NoDataCard message={t('insights.noIncidents')} />
      </>
    );
  }

  const columns = byMonth
    .filter(({ month }) => month <= getToday())
    .map((group) => ({
      label: formatDate(group.month, 'MMM'),
      description: `${formatMonth(group.month)}: ${describeGroup(group)}`,
      values: countByType(group),
      onPress: () => openGroup(formatMonth(group.month), group),
    }));
  const bars = byUnit.slice(0, unitCount).map((group) => ({
    label: getUnitName(group.unitId),
    values: countByType(group),
    valueText: formatNumber(listIds(group).length),
    caption: describeGroup(group),
    onPress: () => openGroup(getUnitName(group.unitId), group),
  }));

  return (
    <>
      <SectionHeader title={t('insights.byMonth')} />
      <Card>
        <ColumnChart columns={columns} series={series} />
      </Card>
      <SectionHeader title={t('insights.byUnit')} />
      <Card>
        <BarChart bars={bars} series={series} />
        {byUnit.length > unitCount && (
          <TextButton label={t('insights.moreUnits')} onPress={() => setUnitCount(unitCount * 2)} />
        )}
      </Card>
    </>
  );
}
