import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useTranslate } from '@/hooks/useTranslate';
import type { Examination } from '@/models/examinations';

export const RESULT_APPEARANCE = {
  fit: { tone: 'success', icon: 'checkmark-circle-outline' },
  fitWithRestrictions: { tone: 'warning', icon: 'hand-left-outline' },
  unfit: { tone: 'danger', icon: 'close-circle-outline' },
} as const;

export function ResultBadge({ result }: Pick<Examination, 'result'>): ReactElement {
  const t = useTranslate();
  return <Badge {...RESULT_APPEARANCE[result]} label={t(`health.results.${result}`)} />;
}
