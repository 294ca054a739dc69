import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';

export function InsightsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="stats-chart-outline"
      title={t('insights.title')}
      subtitle={t('insights.description')}
      onPress={() => navigation.navigate('Insights')}
    />
  );
}
