import type { ReactElement } from 'react';
import { DocumentSection } from '@/components/DocumentSection';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listCompanyDocuments } from '@/models/documents';
import { getExpiryState } from '@/models/expiry';
import { listUnitTree } from '@/models/units';

export function CompanyDocumentsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const documents = useReplicaQuery(listCompanyDocuments).data;
  const dueCount = documents?.filter(({ expiresAt }) => getExpiryState(expiresAt) !== 'valid').length ?? 0;
  return (
    <MenuTile
      icon="folder-open-outline"
      title={t('documents.companyTitle')}
      subtitle={documents && t('documents.count', { count: documents.length })}
      badge={dueCount > 0 && { tone: 'warning', label: t('documents.expiry.dueCount', { count: dueCount }) }}
      onPress={() => navigation.navigate('CompanyDocuments')}
    />
  );
}

export function CompanyDocumentsScreen(): ReactElement {
  const t = useTranslate();
  const { orgId } = useMembership();
  const documents = useReplicaQuery(listCompanyDocuments).data;
  const units = useReplicaQuery(listUnitTree).data ?? [];
  const ownerIds = new Set(documents?.map((document) => document.ownerId));

  return (
    <Screen
      title={t('documents.companyTitle')}
      subtitle={documents && t('documents.count', { count: documents.length })}
    >
      <ScreenContent>
        <DocumentSection title={t('common.wholeOrganization')} ownerType="organization" ownerId={orgId} />
        {units
          .filter((unit) => ownerIds.has(unit.id))
          .map((unit) => (
            <DocumentSection key={unit.id} title={unit.name} ownerType="unit" ownerId={unit.id} />
          ))}
      </ScreenContent>
    </Screen>
  );
}
