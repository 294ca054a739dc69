import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countTrademarks } from '@/models/trademarks';
import { getToday } from '@/utils/dates';

export function BrandTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="color-palette-outline"
      title={t('brand.title')}
      subtitle={t('brand.summary')}
      onPress={() => navigation.navigate('Brand')}
    />
  );
}

export function TrademarksTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countTrademarks, getToday()).data;
  return (
    <MenuTile
      icon="pricetag-outline"
      title={t('brand.trademarks.title')}
      subtitle={counts && t('brand.trademarks.count', { count: counts.all })}
      badge={
        counts && counts.due > 0 && { tone: 'warning', label: t('brand.trademarks.dueCount', { count: counts.due }) }
      }
      onPress={() => navigation.navigate('TrademarkList')}
    />
  );
}
