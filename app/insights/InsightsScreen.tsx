import { type ReactElement, useState } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { FilterPills } from '@/components/ui/FilterPills';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import { formatRecentTime } from '@/utils/format';
import { ActionSection } from './ActionSection';
import { IncidentCharts } from './IncidentCharts';
import { LastAccidentCard } from './LastAccidentCard';
import { listRecentYears } from './periods';
import { RateSection } from './RateSection';
import { ScoreSection } from './ScoreSection';

const TRAILING_PERIOD = 'trailing';

export function InsightsScreen(): ReactElement {
  const t = useTranslate();
  const [period, setPeriod] = useState(TRAILING_PERIOD);
  const path = `/organizations/${useMembership().orgId}/insights`;
  const query = useServerQuery<Schemas['Insights']>(period === TRAILING_PERIOD ? path : `${path}?year=${period}`);
  const insights = query.data;

  return (
    <Screen
      title={t('insights.title')}
      subtitle={insights && t('common.lastUpdated', { time: formatRecentTime(insights.calculatedAt) })}
    >
      <ScreenContent>
        <FilterPills
          options={[
            { value: TRAILING_PERIOD, label: t('insights.trailingPeriod') },
            ...listRecentYears().map((year) => ({ value: year, label: year })),
          ]}
          value={period}
          onChange={setPeriod}
        />
        {insights ? (
          <>
            <OfflineNotice behavior="cachedRead" />
            {insights.incidents && <LastAccidentCard accident={insights.incidents.lastAccident} />}
            <ScoreSection scores={insights.scores} />
            {insights.incidents && <IncidentCharts incidents={insights.incidents} />}
            {insights.incidents && <RateSection incidents={insights.incidents} />}
            {insights.actions && <ActionSection actions={insights.actions} />}
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenContent>
    </Screen>
  );
}
