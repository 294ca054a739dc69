import type { ReactElement } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import { countDaysUntil } from '@/utils/dates';
import { formatDay } from '@/utils/format';
import { Badge } from './ui/Badge';

const MAX_COUNTED_DAYS = 60;

interface Props {
  /** A calendar date or an instant. */
  dueAt: string;
  /** The badge turns amber this many days ahead. */
  warningDays?: number;
}

/** 3 days overdue, Today, Tomorrow, In 5 days, or a distant date. */
export function DueBadge({ dueAt, warningDays = 1 }: Props): ReactElement {
  const t = useTranslate();
  const dayCount = countDaysUntil(dueAt);
  if (dayCount < 0) return <Badge tone="danger" label={t('tasks.due.overdue', { count: -dayCount })} />;
  const isCounted = dayCount > 1 && dayCount <= MAX_COUNTED_DAYS;
  return (
    <Badge
      tone={dayCount <= warningDays ? 'warning' : 'neutral'}
      label={isCounted ? t('tasks.due.inDays', { count: dayCount }) : formatDay(dueAt)}
    />
  );
}
