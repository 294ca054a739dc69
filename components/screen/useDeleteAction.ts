import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import type { WriteRequest } from '@/services/database/writeQueue';
import { truncateText } from '@/utils/text';

const MAX_NAME_LENGTH = 120;

/** The menu entry that confirms and queues a deletion, for a row of a screen that stays open. */
export function useRowDeleteAction(request: WriteRequest, onConfirmed?: () => void): SheetAction {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const deletion = useOperation(async () => {
    onConfirmed?.();
    await queueWrite(request);
  }, t('common.deleted'));

  return {
    label: t('common.delete'),
    icon: 'trash-outline',
    tone: 'danger',
    confirmation: {
      title: t('common.deleteTitle'),
      message: t('common.deleteMessage', { name: truncateText(request.title, MAX_NAME_LENGTH) }),
    },
    onPress: deletion.run,
  };
}

/** Like `useRowDeleteAction`, and leaves the record's screen before the queued write makes the record disappear. */
export function useDeleteAction(request: WriteRequest): SheetAction {
  const navigation = useAppNavigation();
  return useRowDeleteAction(request, () => navigation.goBack());
}
