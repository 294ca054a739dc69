import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/constants/layout';
import { CHART_FILLS } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countItemsByDay, type DayCounts } from '@/models/calendar';
import { addToDate, getToday } from '@/utils/dates';
import { formatDate } from '@/utils/format';

const DAYS_PER_WEEK = 7;
const NO_ITEMS: DayCounts = { openTaskCount: 0, deadlineCount: 0 };

/** The weeks, Monday to Sunday, that cover the month that starts on `firstDate`. */
function listWeeks(firstDate: string): string[][] {
  const leadingDayCount = (dayjs(firstDate).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + dayjs(firstDate).daysInMonth()) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addToDate(firstDate, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount, 'day'),
    ),
  );
}

interface DayProps {
  date: string;
  counts: DayCounts;
  isSelected: boolean;
  onPress(): void;
}

function DayCell({ date, counts: { openTaskCount, deadlineCount }, isSelected, onPress }: DayProps): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const isToday = date === getToday();
  const isPast = date < getToday();
  const renderDot = (color: string): ReactElement => (
    <View style={[styles.dot, { backgroundColor: isPast ? CHART_FILLS.danger : color }]} />
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'D MMMM, dddd')}, ${t('common.itemCount', { count: openTaskCount + deadlineCount })}`}
      onPress={onPress}
      style={styles.day}
    >
      <View
        collapsable={false}
        style={[
          styles.circle,
          isToday && { backgroundColor: palette.tones.info.tint },
          isSelected && { backgroundColor: palette.primary },
        ]}
      >
        <Typography
          variant="bodyMedium"
          tone={isToday ? 'info' : undefined}
          maxFontSizeMultiplier={1.4}
          style={isSelected && { color: palette.onPrimary }}
        >
          {formatDate(date, 'D')}
        </Typography>
      </View>
      <View style={styles.dots}>
        {openTaskCount > 0 && renderDot(palette.primary)}
        {deadlineCount > 0 && renderDot(CHART_FILLS.warning)}
      </View>
    </Touchable>
  );
}

interface Props {
  selectedDate: string;
  onSelect(date: string): void;
}

/** The month of `selectedDate`, with a dot for open tasks and one for other deadlines. Both are red on a past day. */
export function MonthCalendar({ selectedDate, onSelect }: Props): ReactElement {
  const t = useTranslate();
  const month = dayjs(selectedDate).format('YYYY-MM');
  const weeks = listWeeks(`${month}-01`);
  const countsByDay = useReplicaQuery(countItemsByDay, `${month}-01`).data;
  const moveByMonths = (count: number): void => onSelect(addToDate(selectedDate, count, 'month'));

  function renderDay(date: string): ReactElement {
    if (!date.startsWith(month)) return <Fill key={date} />;
    return (
      <DayCell
        key={date}
        date={date}
        counts={countsByDay?.[date] ?? NO_ITEMS}
        isSelected={date === selectedDate}
        onPress={() => onSelect(date)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Typography role="heading" variant="subheading" style={styles.title}>
          {formatDate(selectedDate, 'MMMM YYYY')}
        </Typography>
        {selectedDate !== getToday() && <TextButton label={t('common.today')} onPress={() => onSelect(getToday())} />}
        <IconButton
          icon="chevron-back"
          tone="info"
          label={t('tasks.calendar.previousMonth')}
          onPress={() => moveByMonths(-1)}
        />
        <IconButton
          icon="chevron-forward"
          tone="info"
          label={t('tasks.calendar.nextMonth')}
          onPress={() => moveByMonths(1)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Typography key={date} variant="caption" tone="neutral" maxFontSizeMultiplier={1.3} style={styles.weekday}>
            {formatDate(date, 'ddd')}
          </Typography>
        ))}
      </View>
      <View role="radiogroup">
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map(renderDay)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, gap: SPACING.xs },
  title: { flex: 1, marginLeft: SPACING.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
  day: { flex: 1, height: 46, alignItems: 'center', gap: 2 },
  circle: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
});
