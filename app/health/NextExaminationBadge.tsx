import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { Badge } from '@/components/ui/Badge';
import { useTranslate } from '@/hooks/useTranslate';
import { DUE_WINDOW_DAYS, type Examination } from '@/models/examinations';
import { countDaysUntil } from '@/utils/dates';
import { formatDate } from '@/utils/format';

/** A distant date shows its year, since its day and month are usually those of the last examination. */
export function NextExaminationBadge({ nextDueAt }: Pick<Examination, 'nextDueAt'>): ReactElement {
  const t = useTranslate();
  if (countDaysUntil(nextDueAt) <= DUE_WINDOW_DAYS) return <DueBadge dueAt={nextDueAt} warningDays={DUE_WINDOW_DAYS} />;
  return <Badge tone="neutral" label={t('health.dueOn', { date: formatDate(nextDueAt) })} />;
}
