import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countObligations } from '@/models/obligations';
import { useWorkplaceSummaries } from './obligations/useObligations';

export function ObligationsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { missing } = countObligations(useWorkplaceSummaries());
  return (
    <MenuTile
      icon="library-outline"
      title={t('obligations.title')}
      subtitle={t('obligations.description')}
      badge={missing > 0 && { label: t('obligations.missingCount', { count: missing }), tone: 'danger' }}
      onPress={() => navigation.navigate('Obligations', {})}
    />
  );
}

export function InspectionFileTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="folder-open-outline"
      title={t('inspection.title')}
      subtitle={t('inspection.description')}
      onPress={() => navigation.navigate('InspectionFile', {})}
    />
  );
}

export function PortfolioTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { memberships } = useSession().account;
  return (
    <MenuTile
      icon="albums-outline"
      title={t('portfolio.title')}
      subtitle={t('portfolio.organizationCount', { count: memberships.length })}
      onPress={() => navigation.navigate('Portfolio')}
    />
  );
}
