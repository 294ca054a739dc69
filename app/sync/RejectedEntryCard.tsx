import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Fill, Row } from '@/components/ui/Row';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { useOperation } from '@/hooks/useOperation';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { describeProblem } from '@/services/api/errorText';
import type { QueuedWrite } from '@/services/database/writeQueue';
import { discardWrite, retryWrite } from '@/services/sync/writes';
import { useEntrySummary } from './useEntrySummary';

export function RejectedEntryCard({ write }: { write: QueuedWrite }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspace } = useSession();
  const { position, request, problem } = write;
  const { icon, title } = useEntrySummary(write);
  const link = useRecordLinks()(request.recordType);
  // Null if the record is gone or belongs to another organization than the open one.
  const record = useRecord(request.recordType, request.recordId).data;
  const retry = useOperation(() => retryWrite(workspace, position));
  const discard = useOperation(() => discardWrite(workspace, position), t('sync.discarded'));

  const openForm = record && request.method === 'PUT' ? link?.edit : undefined;
  const openEntry = (): void => navigation.navigate('QueueEntry', { position });

  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        iconTone="danger"
        title={title}
        subtitle={problem && describeProblem(problem)}
        subtitleTone="danger"
        onPress={openEntry}
      />
      <Row style={styles.buttons}>
        <Fill>
          {openForm ? (
            <Button
              label={t('sync.correct')}
              variant="secondary"
              onPress={() => openForm(navigation, request.recordId)}
            />
          ) : (
            <Button label={t('sync.sendAgain')} variant="secondary" isBusy={retry.isRunning} onPress={retry.run} />
          )}
        </Fill>
        <ActionMenu
          title={title}
          actions={[
            { label: t('sync.readEntry'), icon: 'reader-outline', onPress: openEntry },
            { label: t('sync.sendAgain'), icon: 'refresh', onPress: retry.run },
            {
              label: t('sync.discard'),
              icon: 'trash-outline',
              tone: 'danger',
              confirmation: { title: t('sync.discardTitle'), message: t('sync.discardMessage', { title }) },
              onPress: discard.run,
            },
          ]}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  buttons: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.lg },
});
