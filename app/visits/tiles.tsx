import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { findMonthMinutes, listActiveContracts } from '@/models/contracts';
import { getExpiryState } from '@/models/expiry';
import { countVisitsByView } from '@/models/visits';
import type { ServiceModule } from '@/types/api';
import { getToday } from '@/utils/dates';

interface Props {
  module: ServiceModule;
}

export function VisitsTile({ module }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const contracts = useReplicaQuery(listActiveContracts, module, getToday()).data ?? [];
  const counts = useReplicaQuery(countVisitsByView, { module }).data;
  const months = contracts.flatMap((contract) => findMonthMinutes(contract, getToday()) ?? []);
  const deliveredMinutes = months.reduce((sum, month) => sum + month.deliveredMinutes, 0);
  const owedMinutes = months.reduce((sum, month) => sum + month.owedMinutes, 0);
  return (
    <MenuTile
      icon="walk-outline"
      title={t('visits.title')}
      subtitle={
        owedMinutes > 0
          ? t('contracts.minutesDelivered', { deliveredMinutes, owedMinutes })
          : counts && t('common.itemCount', { count: counts.all })
      }
      onPress={() => navigation.navigate('VisitList', { module })}
    />
  );
}

export function ContractsTile({ module }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const contracts = useReplicaQuery(listActiveContracts, module, getToday()).data;
  const endingCount = contracts?.filter(({ endAt }) => getExpiryState(endAt) === 'expiring').length ?? 0;
  return (
    <MenuTile
      icon="document-text-outline"
      title={t('contracts.title')}
      subtitle={contracts && t('contracts.activeCount', { count: contracts.length })}
      badge={endingCount > 0 && { tone: 'warning', label: t('contracts.endingCount', { count: endingCount }) }}
      onPress={() => navigation.navigate('ContractList', { module })}
    />
  );
}

export function VisitEntryTile({ module }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="walk-outline"
      title={t(`visits.entries.${module}.title`)}
      subtitle={t(`visits.entries.${module}.hint`)}
      onPress={() => navigation.navigate('VisitForm', { module })}
    />
  );
}
