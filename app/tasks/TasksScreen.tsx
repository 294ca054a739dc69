import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useContributions } from '@/hooks/useContributions';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countTasksByView, hasTasks } from '@/models/tasks';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { DayAgenda } from './DayAgenda';
import { MonthCalendar } from './MonthCalendar';
import { TaskList } from './TaskList';

const LAYOUTS = ['list', 'month'] as const;

function MonthSections({ date }: { date: string }): ReactElement[] {
  const sections = useContributions((feature) => feature.calendarSections);
  const day = dayjs(date);
  return sections.map(({ order, Component }) => <Component key={order} year={day.year()} month={day.month() + 1} />);
}

export function TasksScreen({ navigation }: ScreenProps<'Tasks'>): ReactElement {
  const t = useTranslate();
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('list');
  const [selectedDate, setSelectedDate] = useState(getToday);
  const counts = useReplicaQuery(countTasksByView).data;
  const addAction = {
    label: t('tasks.add'),
    onPress: () => navigation.navigate('TaskForm', { dueDate: layout === 'month' ? selectedDate : undefined }),
  };
  const layoutControl = (
    <SegmentedControl
      value={layout}
      onChange={setLayout}
      options={LAYOUTS.map((value) => ({ value, label: t(`tasks.layouts.${value}`) }))}
    />
  );

  return (
    <Screen
      title={t('tasks.title')}
      subtitle={counts?.all ? t('tasks.openCount', { count: counts.all }) : undefined}
      leading="menu"
      // The empty list has its own button.
      addAction={(layout === 'month' || hasTasks(counts)) && addAction}
    >
      {layout === 'list' ? (
        <TaskList initialView="mine" addAction={addAction} header={layoutControl} />
      ) : (
        <ScreenContent>
          {layoutControl}
          <MonthCalendar selectedDate={selectedDate} onSelect={setSelectedDate} />
          <DayAgenda date={selectedDate} />
          <MonthSections date={selectedDate} />
        </ScreenContent>
      )}
    </Screen>
  );
}

/** The list behind the dashboard's card, which shows everyone's tasks. */
export function OpenTasksScreen({ navigation }: ScreenProps<'OpenTasks'>): ReactElement {
  const t = useTranslate();
  const addAction = { label: t('tasks.add'), onPress: () => navigation.navigate('TaskForm', {}) };
  return (
    <Screen title={t('tasks.title')} addAction={addAction}>
      <TaskList initialView="all" addAction={addAction} />
    </Screen>
  );
}
