import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ACTION_STATUS_TONES } from '@/constants/actions';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';

export function ActionStatusBadge({ status }: { status: Schemas['ActionStatus'] }): ReactElement {
  const t = useTranslate();
  return (
    <Badge
      label={t(`actions.statuses.${status}`)}
      tone={ACTION_STATUS_TONES[status]}
      icon={status === 'verified' ? 'shield-checkmark' : undefined}
    />
  );
}
