import type { ReactElement } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { RowGroup } from '@/components/ui/RowGroup';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listFirms } from '@/models/firms';
import type { ScreenProps } from '@/types/navigation';
import { FirmRow } from './FirmRow';

export function FirmListScreen({ navigation }: ScreenProps<'FirmList'>): ReactElement {
  const t = useTranslate();
  const firms = useReplicaQuery(listFirms);
  const addAction = { label: t('firms.add'), onPress: () => navigation.navigate('FirmForm', {}) };

  return (
    <Screen
      title={t('firms.title')}
      subtitle={firms.data && t('firms.count', { count: firms.data.length })}
      addAction={Boolean(firms.data?.length) && addAction}
    >
      <RecordList
        query={firms}
        renderItem={(firm) => (
          <RowGroup>
            <FirmRow firm={firm} onPress={() => navigation.navigate('FirmDetail', { id: firm.id })} />
          </RowGroup>
        )}
        empty={{
          icon: 'link-outline',
          title: t('firms.emptyTitle'),
          message: t('firms.emptyMessage'),
          action: { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}
