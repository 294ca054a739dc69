import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useTranslate } from '@/hooks/useTranslate';
import type { Action } from '@/models/actions';
import { countDaysUntil } from '@/utils/dates';
import { formatDate, formatDay } from '@/utils/format';

export function ActionDueText({ action: { dueAt, completedAt, closedAt } }: { action: Action }): ReactElement {
  const t = useTranslate();
  const dayCount = countDaysUntil(dueAt);
  const isOverdue = !completedAt && dayCount < 0;
  const tone = isOverdue ? 'danger' : 'neutral';

  function getLabel(): string {
    if (closedAt) return t('actions.due.verified', { date: formatDate(closedAt) });
    if (completedAt) return t('actions.due.done', { date: formatDate(completedAt, 'D MMM') });
    if (isOverdue) return t('actions.due.overdue', { count: -dayCount });
    if (dayCount > 1) return t('actions.due.later', { date: formatDay(dueAt) });
    return t(dayCount === 0 ? 'actions.due.today' : 'actions.due.tomorrow');
  }

  return (
    <Row gap="xs">
      <Icon name="time-outline" size={16} tone={tone} />
      <Typography variant={isOverdue ? 'label' : 'caption'} tone={tone}>
        {getLabel()}
      </Typography>
    </Row>
  );
}
