import { type ReactElement, useState } from 'react';
import { PersonPickerSheet } from '@/components/PersonPickerSheet';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { SyncNotice } from '@/components/SyncNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { usePagedReplicaQuery, useReplicaFactory, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit, usePermission, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { countAttendances, listAttendees } from '@/models/attendances';
import { buildTrainingSave, type Training } from '@/models/trainings';
import type { ScreenProps } from '@/types/navigation';
import { countDaysUntil } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { AttendeeCard } from './AttendeeCard';
import { useAttendanceWrites } from './useAttendanceWrites';

const VIEWS = ['all', 'unmarked', 'present', 'absent'] as const;

function UpcomingNotice({ training }: { training: Training }): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { getNow } = useSession().workspace;
  const canEdit = useCanEdit('training:write', training);
  const move = useOperation(() =>
    queueWrite(
      buildTrainingSave({ id: training.id, existing: training }, { ...training, plannedAt: getNow().toISOString() }),
    ),
  );
  return (
    <Banner
      tone="info"
      message={t('trainings.attendance.upcoming', { date: formatDate(training.plannedAt) })}
      action={canEdit && { label: t('trainings.attendance.moveToToday'), onPress: move.run }}
    />
  );
}

function AttendeePicker({
  training,
  isVisible,
  onClose,
}: {
  training: Training;
  isVisible: boolean;
  onClose(): void;
}): ReactElement {
  const t = useTranslate();
  const { addAttendees } = useAttendanceWrites();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const addition = useOperation((personIds: string[]) => addAttendees(training, personIds));

  function addSelection(): void {
    addition.run(selectedIds);
    setSelectedIds([]);
    onClose();
  }

  return (
    <PersonPickerSheet
      isVisible={isVisible}
      isMultiple
      title={t('trainings.attendance.add')}
      selectedIds={selectedIds}
      onChange={setSelectedIds}
      onClose={addSelection}
    />
  );
}

function AttendanceFooter({ training, unmarkedCount }: { training: Training; unmarkedCount: number }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const createReplica = useReplicaFactory();
  const { markAttendees } = useAttendanceWrites();
  const marking = useOperation(async () => {
    const unmarked = await listAttendees(createReplica(), { trainingId: training.id, view: 'unmarked' });
    await markAttendees(
      training,
      unmarked.map((attendee) => attendee.personId),
      true,
    );
  });
  if (unmarkedCount === 0) return <Button label={t('common.done')} onPress={navigation.goBack} />;
  return (
    <Button
      label={t('trainings.attendance.markRest', { count: unmarkedCount })}
      icon="checkmark-done"
      variant="secondary"
      isBusy={marking.isRunning}
      onPress={marking.run}
    />
  );
}

function AttendanceList({ training }: { training: Training }): ReactElement {
  const t = useTranslate();
  const { markAttendees } = useAttendanceWrites();
  const [filter, setFilter] = useState<ListFilter<(typeof VIEWS)[number]>>({ view: 'all', search: '' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const attendees = usePagedReplicaQuery(listAttendees, { ...filter, trainingId: training.id });
  const counts = useReplicaQuery(countAttendances, training.id).data;
  const hasAttendees = counts !== undefined && counts.all > 0;
  const canWrite = usePermission('training:write');
  const isUpcoming = countDaysUntil(training.plannedAt) > 0;
  const canMark = canWrite && !isUpcoming;
  const addAction = canWrite && { label: t('trainings.attendance.add'), onPress: () => setIsPickerOpen(true) };
  const marking = useOperation(({ personId, isPresent }: { personId: string; isPresent: boolean }) =>
    markAttendees(training, [personId], isPresent),
  );

  const controls = hasAttendees && (
    <>
      <SyncNotice state={training.syncState} />
      {canWrite && isUpcoming && <UpcomingNotice training={training} />}
      <ListControls
        searchLabel={t('trainings.attendance.search')}
        views={VIEWS}
        getViewLabel={(view) => t(`trainings.attendance.views.${view}`)}
        counts={counts}
        filter={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen
      title={t('trainings.fields.personIds')}
      subtitle={training.topic}
      addAction={hasAttendees && addAction}
      footer={canMark && hasAttendees && <AttendanceFooter training={training} unmarkedCount={counts.unmarked} />}
    >
      <RecordList
        query={attendees}
        renderItem={(attendee) => (
          <AttendeeCard
            attendee={attendee}
            onMark={canMark ? (isPresent) => marking.run({ personId: attendee.personId, isPresent }) : undefined}
          />
        )}
        controls={controls}
        isFiltered={hasAttendees}
        empty={{
          icon: 'people-outline',
          title: t('trainings.attendance.emptyTitle'),
          message: t('trainings.attendance.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
      <AttendeePicker training={training} isVisible={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </Screen>
  );
}

export function AttendanceScreen({ route }: ScreenProps<'TrainingAttendance'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="training" id={route.params.id} title={t('trainings.fields.personIds')}>
      {(training) => <AttendanceList training={training} />}
    </RecordLoader>
  );
}
