import type { ReactElement } from 'react';
import { ContributionList } from '@/components/screen/ContributionList';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { TileGrid } from '@/components/ui/MenuTile';
import { MODULE_MANIFESTS } from '@/config/modules';
import { useContributions } from '@/hooks/useContributions';
import { useUnitNames } from '@/hooks/useNames';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { ScreenProps } from '@/types/navigation';

export function ModuleMenuScreen({ route }: ScreenProps<'ModuleMenu'>): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const { unitScope } = useMembership();
  const { name, titleKey } = MODULE_MANIFESTS[route.params.menu];
  const tiles = useContributions((feature) => feature.tiles).filter((tile) => tile.menu === name);

  return (
    <Screen
      title={t(titleKey)}
      subtitle={unitScope.length > 0 ? unitScope.map(getUnitName).join(', ') : t('common.allUnits')}
    >
      <ScreenContent>
        {tiles.length === 0 && (
          <EmptyState
            icon="lock-closed-outline"
            tone="neutral"
            title={t('shell.moduleGoneTitle')}
            message={t('shell.moduleGoneMessage')}
          />
        )}
        <TileGrid>
          <ContributionList entries={tiles} />
        </TileGrid>
      </ScreenContent>
    </Screen>
  );
}
