import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { DraftControl } from '@/hooks/form/useDraft';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';

interface Props {
  hasChanges: boolean;
  draft?: DraftControl;
}

/** Asks before a button, gesture or Android's back key closes a screen with unsaved input. */
export function LeaveGuard({ hasChanges, draft }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [isAsking, setIsAsking] = useState(false);

  usePreventRemove(hasChanges, ({ data }) => {
    setBlockedAction(data.action);
    setIsAsking(true);
  });
  const leave = useOperation(async (draftOperation: 'flush' | 'discard') => {
    await draft?.[draftOperation]();
    if (blockedAction) navigation.dispatch(blockedAction);
  });

  return (
    <ConfirmSheet
      isVisible={isAsking}
      tone="danger"
      title={t('common.form.leaveTitle')}
      message={t(draft ? 'common.form.leaveDraftMessage' : 'common.form.leaveMessage')}
      alternative={draft && { label: t('common.form.keepDraft'), onPress: () => leave.run('flush') }}
      confirm={{ label: t('common.form.discard'), onPress: () => leave.run('discard') }}
      cancelLabel={t('common.form.keepEditing')}
      onClose={() => setIsAsking(false)}
    />
  );
}
