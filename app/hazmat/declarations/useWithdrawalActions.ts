import { useDeleteAction } from '@/components/screen/useDeleteAction';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildCarrierMarkToggle, buildDeclarationDeletion, type Declaration } from '@/models/transportDeclarations';

/** The menu entries that stop Baret from sending a declaration. They warn first if a trip can remain in U-ETDS. */
export function useWithdrawalActions(declaration: Declaration): SheetAction[] {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { isDeclaredByCarrier, remoteTripId, failureReason } = declaration;
  const deleteAction = useDeleteAction(buildDeclarationDeletion(declaration));
  const carrierMarkToggle = useOperation(() => queueWrite(buildCarrierMarkToggle(declaration)), t('common.saved'));
  const carrierAction: SheetAction = {
    label: t(isDeclaredByCarrier ? 'declarations.unmarkCarrier' : 'declarations.markCarrier'),
    icon: 'bus-outline',
    onPress: carrierMarkToggle.run,
  };
  if (!remoteTripId && failureReason !== 'unreachable') return [carrierAction, deleteAction];

  const title = t('declarations.tripRemainsTitle');
  const message = remoteTripId ? t('declarations.tripRemains', { remoteTripId }) : t('declarations.tripMayRemain');
  return [
    isDeclaredByCarrier ? carrierAction : { ...carrierAction, confirmation: { title, message } },
    { ...deleteAction, confirmation: { title, message: [message, deleteAction.confirmation?.message].join('\n\n') } },
  ];
}
