import type { ReactElement } from 'react';
import { useAppContext } from '@/hooks/useAppContext';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countQueueEntries } from '@/models/syncQueue';
import { ConfirmSheet } from './ui/ConfirmSheet';

interface Props {
  isVisible: boolean;
  onClose(): void;
}

export function SignOutSheet(sheetProps: Props): ReactElement {
  const t = useTranslate();
  const { sessionManager } = useAppContext();
  const { pending = 0, rejected = 0 } = useReplicaQuery(countQueueEntries).data ?? {};
  const unsentCount = pending + rejected;

  return (
    <ConfirmSheet
      {...sheetProps}
      icon={unsentCount > 0 ? 'cloud-offline-outline' : 'log-out-outline'}
      tone="danger"
      title={t('auth.signOut.question')}
      message={unsentCount > 0 ? t('auth.signOut.unsent', { count: unsentCount }) : t('auth.signOut.message')}
      confirm={{ label: t('auth.signOut.title'), onPress: () => sessionManager.signOut() }}
    />
  );
}
