import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listChecklists } from '@/models/checklists';
import { listStarterChecklists } from '@/models/starterChecklists';
import type { ScreenProps } from '@/types/navigation';
import { ChecklistCard } from './ChecklistCard';

export function ChecklistListScreen({ navigation, route }: ScreenProps<'ChecklistList'>): ReactElement {
  const t = useTranslate();
  const { module } = route.params;
  const [search, setSearch] = useState('');
  const [isChoosingStarter, setIsChoosingStarter] = useState(false);
  const checklists = usePagedReplicaQuery(listChecklists, { module, search });
  const hasChecklists = search !== '' || Boolean(checklists.data?.length);
  const addAction = usePermission(`${module}Checklist:write`) && {
    label: t('audits.checklists.add'),
    onPress: () => setIsChoosingStarter(true),
  };
  const starterActions = listStarterChecklists(module).map(({ name, starterKey }): SheetAction => ({
    label: name,
    icon: 'library-outline',
    onPress: () => navigation.navigate('ChecklistForm', { module, starterKey }),
  }));

  return (
    <Screen
      title={t('audits.checklists.title')}
      subtitle={t(`shell.modules.${module}.title`)}
      addAction={hasChecklists && addAction}
    >
      <RecordList
        query={checklists}
        renderItem={(checklist) => (
          <ChecklistCard
            checklist={checklist}
            onPress={() => navigation.navigate('ChecklistDetail', { id: checklist.id })}
          />
        )}
        controls={
          hasChecklists && <SearchBar label={t('audits.checklists.search')} value={search} onChange={setSearch} />
        }
        isFiltered={hasChecklists}
        empty={{
          icon: 'list-outline',
          title: t('audits.checklists.emptyTitle'),
          message: t('audits.checklists.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
      <ActionSheet
        isVisible={isChoosingStarter}
        title={t('audits.checklists.add')}
        onClose={() => setIsChoosingStarter(false)}
        actions={[
          {
            label: t('audits.checklists.blank'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('ChecklistForm', { module }),
          },
          ...starterActions,
        ]}
      />
    </Screen>
  );
}
