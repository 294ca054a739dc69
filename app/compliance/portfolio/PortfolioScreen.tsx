import { type ReactElement, useState } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { SearchBar } from '@/components/ui/SearchBar';
import { useAppContext } from '@/hooks/useAppContext';
import { useOperation } from '@/hooks/useOperation';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { PORTFOLIO_PATH } from '@/services/database/portfolio';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { formatRecentTime } from '@/utils/format';
import { foldText } from '@/utils/text';
import { PortfolioCard } from './PortfolioCard';

export function PortfolioScreen({ navigation }: ScreenProps<'Portfolio'>): ReactElement {
  const t = useTranslate();
  const { sessionManager } = useAppContext();
  const membership = useMembership();
  const [search, setSearch] = useState('');
  const query = useServerQuery<Schemas['Portfolio']>(PORTFOLIO_PATH);
  const portfolio = query.data;
  const term = foldText(search.trim());
  const entries = portfolio?.entries
    .filter(({ orgName }) => foldText(orgName ?? '').includes(term))
    .map((entry) => ({ ...entry, id: entry.orgId }));
  const openDashboard = useOperation(async (orgId: string) => {
    if (orgId === membership.orgId) navigation.reset({ routes: [{ name: 'Tabs' }] });
    else await sessionManager.chooseOrganization(orgId);
  }).run;

  return (
    <Screen
      title={t('portfolio.title')}
      subtitle={portfolio && t('common.lastUpdated', { time: formatRecentTime(portfolio.calculatedAt) })}
    >
      <RecordList
        query={{ ...query, data: entries }}
        controls={
          <>
            <SearchBar label={t('portfolio.search')} value={search} onChange={setSearch} />
            {portfolio && <OfflineNotice behavior="cachedRead" />}
          </>
        }
        isFiltered={term !== ''}
        empty={{ icon: 'albums-outline', title: t('auth.picker.emptyTitle'), message: t('auth.errors.no_access') }}
        renderItem={(entry) => <PortfolioCard entry={entry} onPress={() => openDashboard(entry.orgId)} />}
      />
    </Screen>
  );
}
