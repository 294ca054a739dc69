import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Fill, Row } from '@/components/ui/Row';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { describeProblem } from '@/services/api/errorText';
import type { QueuedWrite } from '@/services/database/writeQueue';
import { discardWrite, retryWrite } from '@/services/sync/writes';
import { useCorrectionForm } from './useCorrectionForm';
import { useEntrySummary } from './useEntrySummary';

export function RejectedEntryCard({ write }: { write: QueuedWrite }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspace } = useSession();
  const { position, problem } = write;
  const { icon, title } = useEntrySummary(write);
  const openForm = useCorrectionForm(write);
  const retry = useOperation(() => retryWrite(workspace, position));
  const discard = useOperation(() => discardWrite(workspace, position), t('sync.discarded'));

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
            <Button label={t('sync.correct')} variant="secondary" onPress={openForm} />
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
