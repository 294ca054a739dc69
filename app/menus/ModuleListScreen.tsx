import type { ReactElement } from 'react';
import { ContributionList } from '@/components/screen/ContributionList';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { MenuTile, TileGrid } from '@/components/ui/MenuTile';
import { MODULE_MANIFESTS } from '@/config/modules';
import { useContributions } from '@/hooks/useContributions';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { ScreenProps } from '@/types/navigation';

export function ModuleListScreen({ navigation }: ScreenProps<'Modules'>): ReactElement {
  const t = useTranslate();
  const { orgName } = useMembership();
  const tiles = useContributions((feature) => feature.tiles);
  const modules = Object.values(MODULE_MANIFESTS).filter(({ name }) => tiles.some((tile) => tile.menu === name));

  return (
    <Screen title={t('shell.modulesTitle')} subtitle={orgName ?? undefined} leading="menu">
      <ScreenContent>
        <TileGrid>
          {modules.map(({ name, icon, titleKey, descriptionKey }) => (
            <MenuTile
              key={name}
              icon={icon}
              title={t(titleKey)}
              subtitle={t(descriptionKey)}
              onPress={() => navigation.navigate('ModuleMenu', { menu: name })}
            />
          ))}
          <ContributionList entries={tiles.filter((tile) => tile.menu === 'modules')} />
        </TileGrid>
      </ScreenContent>
    </Screen>
  );
}
