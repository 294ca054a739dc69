import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildInvitationWithdrawal, buildMemberCommand, type Member } from '@/models/members';

/** The menu entries that end a member's access. */
export function useRemovalActions(
  { id, name, email, role, status }: Member,
  openWorkCount: number,
): (SheetAction | false)[] {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { sendOnline } = useWrites();
  const deactivation = useOperation(() => sendOnline(buildMemberCommand(id, 'deactivate')), t('common.saved'));
  const withdrawal = useOperation(async () => {
    await sendOnline(buildInvitationWithdrawal(id));
    navigation.goBack();
  }, t('members.withdrawn'));
  const workWarning = openWorkCount > 0 ? `\n\n${t('members.openWork.warning', { count: openWorkCount })}` : '';
  const noteWarning = role === 'physician' ? `\n\n${t('health.access.departureWarning')}` : '';

  return [
    status === 'invited' && {
      label: t('members.withdraw'),
      icon: 'person-remove-outline',
      tone: 'danger',
      confirmation: {
        title: t('members.withdrawTitle', { name }),
        message: t('members.withdrawMessage', { email: email ?? name }),
      },
      onPress: withdrawal.run,
    },
    {
      label: t('members.deactivate'),
      icon: 'lock-closed-outline',
      tone: 'danger',
      confirmation: {
        title: t('members.deactivateTitle', { name }),
        message: t('members.deactivateMessage') + workWarning + noteWarning,
      },
      onPress: deactivation.run,
    },
  ];
}
