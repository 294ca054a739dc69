import type { ReactElement } from 'react';
import { Share } from 'react-native';
import { FileRow } from '@/components/FileRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { findFieldLabel, formatFieldValue, getNamesById } from '@/models/recordText';
import { listQueueEntries } from '@/models/syncQueue';
import { describeProblem } from '@/services/api/errorText';
import { listFileUrls } from '@/services/database/files';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { ScreenProps } from '@/types/navigation';
import { replaceNoBreakCharacters } from '@/utils/text';
import { useCorrectionForm } from './useCorrectionForm';
import { useEntrySummary } from './useEntrySummary';

function QueueEntry({ write }: { write: QueuedWrite }): ReactElement {
  const t = useTranslate();
  const summary = useEntrySummary(write);
  const openForm = useCorrectionForm(write);
  const { recordType, body = {} } = write.request;
  const namesById = useReplicaQuery(getNamesById, body).data ?? {};
  const facts = Object.entries(body).flatMap(([field, rawValue]) => {
    const label = findFieldLabel(recordType, field);
    const value = formatFieldValue(recordType, rawValue, namesById);
    return label && value ? [{ field, label, value }] : [];
  });
  const text = [summary.title, ...facts.map(({ label, value }) => `${label}: ${value}`)].join('\n');
  const share = useOperation(() => Share.share({ message: replaceNoBreakCharacters(text) }));

  return (
    <Screen
      title={t('sync.entryTitle')}
      footer={
        <>
          {write.state === 'rejected' && openForm && <Button label={t('sync.correct')} onPress={openForm} />}
          <Button label={t('sync.shareText')} icon="share-outline" variant="secondary" onPress={share.run} />
        </>
      }
    >
      <ScreenContent>
        <RowGroup>
          <ListRow {...summary} />
        </RowGroup>
        {write.problem && <Banner tone="danger" title={t('sync.notSent')} message={describeProblem(write.problem)} />}
        <RowGroup>
          {facts.map(({ field, label, value }) => (
            <FactRow key={field} label={label} value={value} />
          ))}
        </RowGroup>
        <RowGroup>
          {listFileUrls(body).map((url, index) => (
            <FileRow key={url} url={url} title={t('sync.attachment', { number: index + 1 })} />
          ))}
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}

/** Shows a queued entry from its own data, so that it stays readable after its module or membership is gone. */
export function QueueEntryScreen({ route }: ScreenProps<'QueueEntry'>): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(listQueueEntries);
  const write = query.data?.find(({ position }) => position === route.params.position);
  if (write) return <QueueEntry write={write} />;
  return (
    <Screen title={t('sync.entryTitle')}>
      <ScreenContent>
        {query.data ? (
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('sync.entrySentTitle')}
            message={t('sync.entrySentMessage')}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenContent>
    </Screen>
  );
}
