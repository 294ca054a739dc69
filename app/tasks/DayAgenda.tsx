import type { ReactElement } from 'react';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { useUnitNames } from '@/hooks/useNames';
import { usePagedReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { getLanguage } from '@/locales/i18n';
import { type Deadline, listAgendaItems } from '@/models/calendar';
import { getToday } from '@/utils/dates';
import { formatDate, formatTime } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { TaskRow } from './TaskRow';

// The size of a task's checkbox, so that the titles align.
const ICON_SIZE = 26;

function DeadlineRow({ deadline }: { deadline: Deadline }): ReactElement {
  const { title, linkType, linkId, unitId, dueDate, dueAt } = deadline;
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const link = useRecordLinks()(linkType);
  const label = deadline.label[getLanguage()];
  return (
    <ListRow
      leading={
        <Icon name={link?.icon ?? 'time-outline'} tone={dueDate < getToday() ? 'danger' : 'warning'} size={ICON_SIZE} />
      }
      title={title || label}
      subtitle={joinParts(title && label, dueAt && formatTime(dueAt), getUnitName(unitId))}
      onPress={link && (() => link.open(navigation, linkId))}
    />
  );
}

export function DayAgenda({ date }: { date: string }): ReactElement {
  const t = useTranslate();
  const items = usePagedReplicaQuery(listAgendaItems, date);
  const dayName = date === getToday() ? t('common.today') : formatDate(date, 'dddd');

  return (
    <>
      <SectionHeader title={`${dayName}, ${formatDate(date, 'D MMMM')}`} />
      {!items.data && <QueryFallback query={items} cardCount={1} />}
      <RowGroup>
        {items.data?.map((item) =>
          'kind' in item ? (
            <DeadlineRow key={item.id} deadline={item} />
          ) : (
            <TaskRow key={item.id} task={item} isInAgenda />
          ),
        )}
        {items.data?.length === 0 && (
          <ListRow icon="calendar-clear-outline" iconTone="neutral" title={t('tasks.calendar.emptyTitle')} />
        )}
      </RowGroup>
      {items.hasNextPage && <TextButton label={t('tasks.calendar.showMore')} onPress={items.loadMore} />}
    </>
  );
}
