import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countMaterials } from '@/models/materials';
import { countDeclarations } from '@/models/transportDeclarations';
import { countDoneItems, isItemOverdue, listWorkPlanItems } from '@/models/workPlanItems';
import { useTransportSetup } from './setup/TransportSetupScreen';
import { getCurrentYear } from './YearStepper';

export function DeclarationsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countDeclarations).data;
  return (
    <MenuTile
      icon="bus-outline"
      title={t('declarations.title')}
      subtitle={counts && t('declarations.count', { count: counts.all - counts.cancelled })}
      badge={
        counts &&
        counts.rejected > 0 && { tone: 'danger', label: t('declarations.rejectedCount', { count: counts.rejected }) }
      }
      onPress={() => navigation.navigate('DeclarationList', {})}
    />
  );
}

export function MaterialsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countMaterials).data;
  return (
    <MenuTile
      icon="flask-outline"
      title={t('materials.title')}
      subtitle={counts && t('materials.count', { count: counts.all })}
      badge={
        counts &&
        counts.sheetDue > 0 && { tone: 'warning', label: t('materials.sheetDueCount', { count: counts.sheetDue }) }
      }
      onPress={() => navigation.navigate('MaterialList', {})}
    />
  );
}

export function WorkPlanTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const items = useReplicaQuery(listWorkPlanItems, getCurrentYear()).data;
  const overdueCount = items?.filter(isItemOverdue).length ?? 0;
  return (
    <MenuTile
      icon="calendar-outline"
      title={t('workPlan.title')}
      subtitle={
        items &&
        t(items.length > 0 ? 'workPlan.progress' : 'workPlan.noPlan', {
          done: countDoneItems(items),
          total: items.length,
        })
      }
      badge={overdueCount > 0 && { tone: 'danger', label: t('workPlan.overdueCount', { count: overdueCount }) }}
      onPress={() => navigation.navigate('WorkPlan', {})}
    />
  );
}

export function TransportSummaryTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="bar-chart-outline"
      title={t('hazmat.summary.title')}
      subtitle={t('hazmat.summary.byClass')}
      onPress={() => navigation.navigate('TransportSummary')}
    />
  );
}

export function TransportSetupTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const setup = useTransportSetup().data;
  return (
    <MenuTile
      icon="key-outline"
      title={t('hazmat.setup.title')}
      subtitle={
        setup && t(setup.hasAddress && setup.credentialsSavedAt ? 'hazmat.setup.complete' : 'hazmat.setup.incomplete')
      }
      onPress={() => navigation.navigate('TransportSetup')}
    />
  );
}
