import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaFactory } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { Incident } from '@/models/incidents';
import { formatDate } from '@/utils/format';
import { buildSgkSummary } from './sgkSummary';

/** Whom the law says to tell about an accident, and by when. */
export function SgkNoticeCard({ incident }: { incident: Incident }): ReactElement {
  const t = useTranslate();
  const createReplica = useReplicaFactory();
  const canRecordNotice = usePermission('incident:recordSgkNotice');
  const copying = useOperation(
    async () => setStringAsync(await buildSgkSummary(createReplica(), incident)),
    t('incidents.sgk.copied'),
  );
  const { sgkDueAt } = incident;

  return (
    <>
      <SectionHeader title={t('incidents.sgk.title')} />
      <RowGroup>
        <ListRow
          icon="call-outline"
          iconTone="danger"
          title={t('incidents.sgk.police')}
          subtitle={t('incidents.sgk.policeHint')}
        />
        <ListRow
          icon="time-outline"
          iconTone="danger"
          title={
            sgkDueAt
              ? t('incidents.sgk.dueOn', { date: formatDate(sgkDueAt, t('incidents.sgk.datePattern')) })
              : t('incidents.sgk.notify')
          }
          subtitle={t(sgkDueAt ? 'incidents.sgk.dueHint' : 'incidents.sgk.dueAfterSync')}
          badges={sgkDueAt && <DueBadge dueAt={sgkDueAt} warningDays={Infinity} />}
        />
        {canRecordNotice && (
          <ListRow
            icon="copy-outline"
            title={t('incidents.sgk.summary')}
            subtitle={t('incidents.sgk.summaryHint')}
            control={<TextButton label={t('incidents.sgk.copy')} onPress={copying.run} />}
          />
        )}
      </RowGroup>
    </>
  );
}
