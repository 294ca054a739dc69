import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';

export function CompanyProfileTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="briefcase-outline"
      title={t('organization.profile.title')}
      subtitle={t('organization.profile.summary')}
      onPress={() => navigation.navigate('CompanyProfile')}
    />
  );
}
