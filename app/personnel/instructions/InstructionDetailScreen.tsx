import { type ReactElement, useState } from 'react';
import { FileRow } from '@/components/FileRow';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { usePagedReplicaQuery, useReplicaFactory, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import {
  buildInstructionDeletion,
  countRecipients,
  type Instruction,
  type InstructionRecipient,
  listRecipients,
  type RecipientFilter,
} from '@/models/instructions';
import type { ScreenProps } from '@/types/navigation';
import { toggleItem } from '@/utils/arrays';
import { AcknowledgedRecipientRow, PendingRecipientRow } from './RecipientRow';
import { useAcknowledgement } from './useAcknowledgement';

const VIEWS = ['pending', 'acknowledged'] as const;

interface FooterProps {
  instruction: Instruction;
  filter: RecipientFilter;
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

function SelectionFooter({ instruction, filter, selectedIds, onChange }: FooterProps): ReactElement {
  const t = useTranslate();
  const createReplica = useReplicaFactory();
  const canRecordWithoutUnit = useCanEdit('instruction:write', { unitId: null });
  const acknowledgement = useAcknowledgement(instruction, () => onChange([]));
  const selectAll = useOperation(async () => {
    const people = await listRecipients(createReplica(), filter);
    onChange(people.filter((person) => person.unitId || canRecordWithoutUnit).map((person) => person.id));
  });

  if (selectedIds.length === 0) {
    return (
      <Button label={t('people.picker.selectAll')} icon="checkmark-done" variant="secondary" onPress={selectAll.run} />
    );
  }
  return (
    <>
      <Button
        label={t('instructions.record', { count: selectedIds.length })}
        isBusy={acknowledgement.isRunning}
        onPress={() => acknowledgement.run(selectedIds)}
      />
      <TextButton label={t('people.picker.clear')} onPress={() => onChange([])} />
    </>
  );
}

function InstructionDetail({ instruction }: { instruction: Instruction }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const { id, title, fileUrl, syncState } = instruction;
  const [filter, setFilter] = useState<ListFilter<RecipientFilter['state']>>({ view: 'pending', search: '' });
  const recipientFilter = { instructionId: id, state: filter.view, search: filter.search };
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const recipients = usePagedReplicaQuery(listRecipients, recipientFilter);
  const counts = useReplicaQuery(countRecipients, id).data;
  const canEdit = useCanEdit('instruction:write', instruction);
  const canRecord = usePermission('instruction:write') && filter.view === 'pending' && Boolean(counts?.pending);
  const deleteAction: SheetAction = {
    ...useDeleteAction(buildInstructionDeletion(instruction)),
    confirmation: { title: t('common.deleteTitle'), message: t('instructions.deleteMessage', { title }) },
  };
  const editAction: SheetAction = {
    label: t('instructions.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('InstructionForm', { id }),
  };

  function renderRecipient(person: InstructionRecipient): ReactElement {
    if (person.acknowledgement) {
      return <AcknowledgedRecipientRow person={person} acknowledgement={person.acknowledgement} />;
    }
    const isSelected = selectedIds.includes(person.id);
    const togglePerson = (): void => setSelectedIds((ids) => toggleItem(ids, person.id));
    return <PendingRecipientRow person={person} isSelected={isSelected} onToggle={togglePerson} />;
  }

  const controls = (
    <>
      <SyncNotice state={syncState} />
      <RowGroup>
        <FileRow url={fileUrl} title={title} badges={syncState !== 'synced' && <SyncBadge state={syncState} />} />
      </RowGroup>
      <ListControls
        searchLabel={t('people.search')}
        views={VIEWS}
        getViewLabel={(view) => t(`instructions.${view}`)}
        counts={counts}
        filter={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen
      title={t('instructions.detailTitle')}
      subtitle={getUnitName(instruction.unitId)}
      actions={canEdit ? [editAction, deleteAction] : undefined}
      footer={
        canRecord && (
          <SelectionFooter
            instruction={instruction}
            filter={recipientFilter}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
          />
        )
      }
    >
      <RecordList
        query={recipients}
        renderItem={renderRecipient}
        controls={controls}
        isFiltered={filter.search !== ''}
        empty={{
          icon: 'checkmark-done',
          title: t(`instructions.emptyRecipients.${filter.view}.title`),
          message: t(`instructions.emptyRecipients.${filter.view}.message`),
        }}
      />
    </Screen>
  );
}

export function InstructionDetailScreen({ route }: ScreenProps<'InstructionDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="instruction" id={route.params.id} title={t('instructions.detailTitle')}>
      {(instruction) => <InstructionDetail instruction={instruction} />}
    </RecordLoader>
  );
}
