import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { describeProblem } from '@/services/api/errorText';
import type { QueuedWrite } from '@/services/database/writeQueue';
import { useEntrySummary } from './useEntrySummary';

interface Props {
  write: QueuedWrite;
  /** It depends on a refused write, directly or indirectly. */
  isBlocked: boolean;
}

export function PendingEntryRow({ write, isBlocked }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const summary = useEntrySummary(write);
  const delayReason = isBlocked ? t('sync.blocked') : write.problem && describeProblem(write.problem);

  return (
    <ListRow
      {...summary}
      subtitle={delayReason ?? summary.subtitle}
      subtitleTone={delayReason ? 'warning' : 'neutral'}
      trailing={<Icon name={isBlocked ? 'pause-circle-outline' : 'sync-outline'} tone="warning" />}
      onPress={() => navigation.navigate('QueueEntry', { position: write.position })}
    />
  );
}
