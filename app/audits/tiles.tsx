import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countAuditsByView } from '@/models/audits';
import type { ServiceModule } from '@/types/api';

export function AuditsTile({ module }: { module: ServiceModule }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countAuditsByView, module).data;
  const overdueCount = counts?.overdue ?? 0;
  return (
    <MenuTile
      icon="clipboard-outline"
      title={t(`audits.titles.${module}`)}
      subtitle={counts && t('audits.auditCount', { count: counts.all })}
      badge={overdueCount > 0 && { tone: 'danger', label: t('audits.overdueCount', { count: overdueCount }) }}
      onPress={() => navigation.navigate('AuditList', { module })}
    />
  );
}

export function AuditEntryTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="clipboard-outline"
      title={t('audits.audit')}
      subtitle={t('audits.entryHint')}
      onPress={() => navigation.navigate('AuditStart', {})}
    />
  );
}
