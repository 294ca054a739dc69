import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildPostingStatusChange, type Posting } from '@/models/postings';

/** An action is false where the member's access or the posting's status rules it out. */
export function usePostingActions(posting: Posting): Record<'edit' | 'open' | 'close', SheetAction | false> {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('recruitment:manage', posting);
  const saving = useOperation(useWrites().queueWrite, t('common.saved'));
  const isOpen = posting.status === 'open';

  return {
    edit: canEdit && {
      label: t('hr.postings.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('PostingForm', { id: posting.id }),
    },
    open: canEdit &&
      !isOpen && {
        label: t('hr.postings.open'),
        icon: 'megaphone-outline',
        onPress: () => saving.run(buildPostingStatusChange(posting, 'open')),
      },
    close: canEdit &&
      isOpen && {
        label: t('hr.postings.close'),
        icon: 'lock-closed-outline',
        onPress: () => saving.run(buildPostingStatusChange(posting, 'closed')),
      },
  };
}
