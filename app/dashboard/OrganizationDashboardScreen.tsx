import type { ReactElement } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ContributionList } from '@/components/screen/ContributionList';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useContributions } from '@/hooks/useContributions';
import { useLastUpdatedText } from '@/hooks/useLastUpdatedText';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { findOrganization } from '@/models/organization';

export function OrganizationDashboardScreen(): ReactElement {
  const t = useTranslate();
  const { orgName } = useMembership();
  const organization = useReplicaQuery(findOrganization).data;
  const lastUpdatedText = useLastUpdatedText();
  const cards = useContributions((feature) => feature.dashboardCards);

  return (
    <Screen
      title={organization?.name ?? orgName ?? t('shell.newOrganization')}
      subtitle={lastUpdatedText}
      leading="menu"
    >
      <ScreenContent>
        <OfflineNotice behavior="cachedRead" />
        <ContributionList entries={cards} />
      </ScreenContent>
    </Screen>
  );
}
