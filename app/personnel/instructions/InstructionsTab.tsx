import type { ReactElement } from 'react';
import { FileRow } from '@/components/FileRow';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { SyncBadge } from '@/components/SyncBadge';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listInstructionsOfPerson, type PersonInstruction } from '@/models/instructions';
import { formatDate } from '@/utils/format';
import { useAcknowledgement } from './useAcknowledgement';

function InstructionRow({ instruction, personId }: { instruction: PersonInstruction; personId: string }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const recording = useAcknowledgement(instruction);
  const { id, title, fileUrl, acknowledgement } = instruction;
  const canRecord = useCanEdit('instruction:write', useRecord('person', personId).data) && !acknowledgement;

  const menu = (
    <ActionMenu
      title={title}
      actions={[
        canRecord && {
          label: t('instructions.record', { count: 1 }),
          icon: 'checkmark-circle-outline',
          onPress: () => recording.run([personId]),
        },
        {
          label: t('documents.details'),
          icon: 'information-circle-outline',
          onPress: () => navigation.navigate('InstructionDetail', { id }),
        },
      ]}
    />
  );
  return (
    <FileRow
      url={fileUrl}
      title={title}
      subtitle={
        acknowledgement && t('instructions.acknowledgedOn', { date: formatDate(acknowledgement.acknowledgedAt) })
      }
      iconTone={acknowledgement ? 'success' : 'warning'}
      badges={acknowledgement?.syncState === 'pending' && <SyncBadge state="pending" />}
      control={menu}
    />
  );
}

export function InstructionsTab({ personId }: { personId: string }): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(listInstructionsOfPerson, personId);
  if (!query.data) return <QueryFallback query={query} cardCount={2} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="reader-outline"
        title={t('instructions.emptyTitle')}
        message={t('instructions.personEmptyMessage')}
      />
    );
  }

  const pending = query.data.filter((instruction) => !instruction.acknowledgement);
  const acknowledged = query.data.filter((instruction) => instruction.acknowledgement);
  const renderRow = (instruction: PersonInstruction): ReactElement => (
    <InstructionRow key={instruction.id} instruction={instruction} personId={personId} />
  );
  return (
    <>
      {pending.length > 0 && <SectionHeader title={t('instructions.pendingTitle')} />}
      <RowGroup>{pending.map(renderRow)}</RowGroup>
      {acknowledged.length > 0 && <SectionHeader title={t('instructions.acknowledged')} />}
      <RowGroup>{acknowledged.map(renderRow)}</RowGroup>
    </>
  );
}
