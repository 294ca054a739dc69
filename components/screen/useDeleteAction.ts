import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import type { WriteRequest } from '@/services/database/writeQueue';
import { truncateText } from '@/utils/text';

const MAX_NAME_LENGTH = 120;

/** The menu entry that confirms and queues a deletion, then leaves the record's screen. */
export function useDeleteAction(request: WriteRequest): SheetAction {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const deletion = useOperation(async () => {
    // Leaves first: the record disappears as soon as the write is queued.
    navigation.goBack();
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
