import { type ReactElement, useState } from 'react';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listUnitTree, type Unit } from '@/models/units';
import type { ScreenProps } from '@/types/navigation';
import { UnitTree } from './UnitTree';
import { useUnitActions } from './useUnitActions';

interface MenuState {
  unit: Unit;
  isVisible: boolean;
}

function UnitMenu({ unit, ...sheetProps }: MenuState & { onClose(): void }): ReactElement {
  const { actions, sheets } = useUnitActions(unit);
  return (
    <>
      <ActionSheet {...sheetProps} title={unit.name} actions={actions} />
      {sheets}
    </>
  );
}

export function UnitTreeScreen({ navigation }: ScreenProps<'UnitTree'>): ReactElement {
  const t = useTranslate();
  const canEdit = usePermission('unit:write');
  const query = useReplicaQuery(listUnitTree);
  const [menu, setMenu] = useState<MenuState>();
  const units = query.data;
  const title = t('organization.unit.treeTitle');
  if (!units) return <FallbackScreen title={title} query={query} />;

  const addAction = canEdit && {
    label: t('organization.unit.add'),
    onPress: () => navigation.navigate('UnitForm', {}),
  };
  return (
    <Screen
      title={title}
      subtitle={t('organization.unit.count', { count: units.length })}
      addAction={units.length > 0 && addAction}
    >
      {units.length > 0 ? (
        <UnitTree units={units} onOpenMenu={canEdit ? (unit) => setMenu({ unit, isVisible: true }) : undefined} />
      ) : (
        <ScreenContent>
          <EmptyState
            icon="git-network-outline"
            title={t('organization.unit.emptyTitle')}
            message={t('organization.unit.emptyMessage')}
            action={addAction && { ...addAction, icon: 'add' }}
          />
        </ScreenContent>
      )}
      {menu && <UnitMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </Screen>
  );
}
