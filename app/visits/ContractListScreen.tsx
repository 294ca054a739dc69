import type { ReactElement } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listContracts } from '@/models/contracts';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { ContractCard } from './ContractCard';

export function ContractListScreen({ navigation, route }: ScreenProps<'ContractList'>): ReactElement {
  const t = useTranslate();
  const { module } = route.params;
  const contracts = useReplicaQuery(listContracts, module, getToday());
  const addAction = usePermission(`${module}Contract:write`) && {
    label: t('contracts.add'),
    onPress: () => navigation.navigate('ContractForm', { initialValues: { module } }),
  };

  return (
    <Screen
      title={t('contracts.title')}
      subtitle={t(`shell.modules.${module}.title`)}
      addAction={Boolean(contracts.data?.length) && addAction}
    >
      <RecordList
        query={contracts}
        renderItem={(contract) => (
          <ContractCard
            contract={contract}
            onPress={() => navigation.navigate('ContractDetail', { id: contract.id })}
          />
        )}
        empty={{
          icon: 'document-text-outline',
          title: t('contracts.emptyTitle'),
          message: t('contracts.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}
