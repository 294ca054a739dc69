import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countMaterials } from '@/models/materials';
import { countDeclarations } from '@/models/transportDeclarations';
import { listDueItems } from '@/models/workPlanItems';

/** The module's open work that the compliance score does not count. Renders nothing while there is none. */
export function HazmatDashboardCard(): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const rejectedCount = useReplicaQuery(countDeclarations).data?.rejected ?? 0;
  const dueSheetCount = useReplicaQuery(countMaterials).data?.sheetDue ?? 0;
  const dueItems = useReplicaQuery(listDueItems).data ?? [];
  const [earliestItem] = dueItems;
  if (rejectedCount + dueSheetCount + dueItems.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('shell.modules.hazmat.title')} />
      <RowGroup>
        {rejectedCount > 0 && (
          <ListRow
            icon="bus-outline"
            iconTone="danger"
            title={t('hazmat.dashboard.rejected', { count: rejectedCount })}
            subtitle={t('hazmat.dashboard.rejectedHint')}
            onPress={() => navigation.navigate('DeclarationList', { status: 'rejected' })}
          />
        )}
        {dueSheetCount > 0 && (
          <ListRow
            icon="flask-outline"
            iconTone="warning"
            title={t('hazmat.dashboard.dueSheets', { count: dueSheetCount })}
            subtitle={t('hazmat.dashboard.dueSheetsHint')}
            onPress={() => navigation.navigate('MaterialList', { group: 'sheetDue' })}
          />
        )}
        {earliestItem && (
          <ListRow
            icon="calendar-outline"
            title={t('hazmat.dashboard.dueItems', { count: dueItems.length })}
            subtitle={earliestItem.title}
            onPress={() => navigation.navigate('WorkPlan', { itemId: earliestItem.id })}
          />
        )}
      </RowGroup>
    </>
  );
}
