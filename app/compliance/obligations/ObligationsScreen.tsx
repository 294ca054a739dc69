import type { ReactElement } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { FilterPills } from '@/components/ui/FilterPills';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { findRegulations } from '@/models/regulations';
import type { ScreenProps } from '@/types/navigation';
import { formatRecentTime } from '@/utils/format';
import { getWorkplaceName } from './obligationText';
import { useObligations } from './useObligations';
import { WorkplaceObligations } from './WorkplaceObligations';

export function ObligationsScreen({ navigation, route }: ScreenProps<'Obligations'>): ReactElement {
  const t = useTranslate();
  const query = useObligations();
  const regulationsQuery = useReplicaQuery(findRegulations);
  const canCreateFile = usePermission('risk:read');
  const title = t('obligations.title');
  if (!query.data) return <FallbackScreen title={title} query={query} />;
  if (!regulationsQuery.data) return <FallbackScreen title={title} query={regulationsQuery} />;

  const { workplaces, calculatedAt } = query.data;
  const workplace = workplaces.find(({ branchId }) => branchId === route.params.branchId) ?? workplaces[0];
  return (
    <Screen
      title={title}
      subtitle={t('common.lastUpdated', { time: formatRecentTime(calculatedAt) })}
      actions={[
        canCreateFile && {
          label: t('inspection.title'),
          icon: 'folder-open-outline',
          onPress: () => navigation.navigate('InspectionFile', { branchId: workplace?.branchId }),
        },
      ]}
    >
      <ScreenContent>
        <OfflineNotice behavior="cachedRead" />
        {workplaces.length > 1 && (
          <FilterPills
            options={workplaces.map((option) => ({ value: option.branchId ?? '', label: getWorkplaceName(option) }))}
            value={workplace?.branchId ?? ''}
            onChange={(branchId) => navigation.setParams({ branchId: branchId || null })}
          />
        )}
        {workplace && <WorkplaceObligations workplace={workplace} regulations={regulationsQuery.data} />}
      </ScreenContent>
    </Screen>
  );
}
