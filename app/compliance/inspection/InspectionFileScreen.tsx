import { type ReactElement, useState } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { FilterPills } from '@/components/ui/FilterPills';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useUnitNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useReports } from '@/hooks/useReports';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countInspectedRecords, type InspectedType, type InspectionScope, listBranches } from '@/models/inspectionFile';
import type { GlyphName } from '@/types/icons';
import type { ScreenProps } from '@/types/navigation';
import { formatNumber } from '@/utils/format';
import { useObligations } from '../obligations/useObligations';
import { buildInspectionReport } from './inspectionReport';

const PERIOD_YEARS = [1, 3, 5];
const SECTION_ICONS: Record<InspectedType, GlyphName> = {
  riskAnalysis: 'analytics-outline',
  person: 'school-outline',
  ppeIssue: 'glasses-outline',
  emergencyTeam: 'people-outline',
  drill: 'megaphone-outline',
  measurement: 'speedometer-outline',
  audit: 'clipboard-outline',
  visit: 'walk-outline',
  incident: 'warning-outline',
  action: 'construct-outline',
};

function FileContents({ scope }: { scope: InspectionScope }): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(countInspectedRecords, scope);
  if (!query.data) return <QueryFallback query={query} cardCount={3} />;

  return (
    <RowGroup>
      <ListRow icon="library-outline" title={t('inspection.overview')} subtitle={t('inspection.overviewHint')} />
      {query.data.map(({ type, count }) => (
        <ListRow
          key={type}
          icon={SECTION_ICONS[type]}
          title={t(`inspection.sections.${type}.title`)}
          subtitle={t(`inspection.sections.${type}.hint`)}
          trailing={
            count > 0 ? <Badge label={formatNumber(count)} /> : <Badge label={t('inspection.none')} tone="warning" />
          }
        />
      ))}
    </RowGroup>
  );
}

export function InspectionFileScreen({ navigation, route }: ScreenProps<'InspectionFile'>): ReactElement {
  const t = useTranslate();
  const { sharePdf } = useReports();
  const { unitScope } = useMembership();
  const getUnitName = useUnitNames();
  const obligations = useObligations();
  const branches = useReplicaQuery(listBranches).data ?? [];
  const [periodYears, setPeriodYears] = useState(1);
  const branch = branches.find(({ id }) => id === route.params.branchId);
  const scope = { branchId: branch?.id ?? null, periodYears };
  const scopeName = branch?.name ?? (unitScope.map(getUnitName).join(', ') || t('common.wholeOrganization'));
  const sharing = useOperation(() =>
    sharePdf(({ replica }) => buildInspectionReport(replica, { scope, scopeName, obligationReport: obligations.data })),
  );
  const isLoading = !obligations.data && !obligations.error;

  return (
    <Screen
      title={t('inspection.title')}
      subtitle={scopeName}
      footer={
        <Button
          label={t('common.sharePdf')}
          icon="share-outline"
          isBusy={sharing.isRunning || isLoading}
          onPress={() => sharing.run()}
        />
      }
    >
      <ScreenContent>
        <OfflineNotice behavior="cachedRead" />
        {branches.length > 0 && (
          <FilterPills
            options={[
              { value: '', label: t('common.allUnits') },
              ...branches.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={branch?.id ?? ''}
            onChange={(branchId) => navigation.setParams({ branchId: branchId || null })}
          />
        )}
        <FilterPills
          options={PERIOD_YEARS.map((count) => ({ value: String(count), label: t('inspection.lastYears', { count }) }))}
          value={String(periodYears)}
          onChange={(value) => setPeriodYears(Number(value))}
        />
        <SectionHeader title={t('inspection.contents')} />
        <FileContents scope={scope} />
      </ScreenContent>
    </Screen>
  );
}
