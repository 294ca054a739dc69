import { type ReactElement, useState } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWorkbookExport } from '@/hooks/useWorkbookExport';
import { countDeletionRequests, findOwnDeletionRequest } from '@/models/deletionRequests';
import { findRegulations } from '@/models/regulations';
import { getToday } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { RequestStatusBadge } from './DeletionRequestCard';

export function OwnDataSection(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const request = useReplicaQuery(findOwnDeletionRequest).data;
  const rules = useReplicaQuery(findRegulations).data?.privacy;
  return (
    <>
      <SectionHeader title={t('privacy.section')} />
      <RowGroup>
        {request && (
          <ListRow
            icon="document-text-outline"
            title={t('privacy.own.requestTitle')}
            subtitle={t('privacy.list.received', { date: formatDate(request.receivedAt) })}
            badges={
              <>
                <RequestStatusBadge status={request.status} />
                <SyncBadge state={request.syncState} />
              </>
            }
            onPress={() => navigation.navigate('DeletionRequestDetail', { id: request.id })}
          />
        )}
        {request?.status !== 'pending' && (
          <ListRow
            icon="trash-outline"
            iconTone="danger"
            title={t('privacy.own.title')}
            subtitle={rules && t('privacy.own.summary', { days: rules.responseDays })}
            onPress={() => navigation.navigate('DeletionRequestForm', { isOwn: true })}
          />
        )}
      </RowGroup>
    </>
  );
}

export function OrganizationDataSection(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useReplicaQuery(countDeletionRequests).data?.pending ?? 0;
  const workbookExport = useWorkbookExport();
  const [isConfirming, setIsConfirming] = useState(false);
  const exportRecords = (): void =>
    workbookExport.run({ path: '/exports/organization', name: t('privacy.export.fileName', { date: getToday() }) });

  return (
    <>
      <SectionHeader title={t('privacy.adminSection')} />
      <RowGroup>
        <ListRow
          icon="person-remove-outline"
          title={t('privacy.list.title')}
          subtitle={t('privacy.list.summary')}
          trailing={count > 0 ? <Badge label={t('privacy.list.pendingCount', { count })} tone="warning" /> : undefined}
          onPress={() => navigation.navigate('DeletionRequestList')}
        />
        <ListRow
          icon="download-outline"
          title={t('privacy.export.title')}
          subtitle={t(workbookExport.isRunning ? 'privacy.export.running' : 'privacy.export.summary')}
          onPress={workbookExport.isRunning ? undefined : () => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        icon="download-outline"
        title={t('privacy.export.title')}
        message={t('privacy.export.message')}
        confirm={{ label: t('privacy.export.confirm'), onPress: exportRecords }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
