import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';

export function AuditLogTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="time-outline"
      title={t('auditLog.title')}
      subtitle={t('auditLog.summary')}
      onPress={() => navigation.navigate('AuditLog')}
    />
  );
}
