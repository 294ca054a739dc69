import type { SheetAction } from '@/components/ui/ActionSheet';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildCancellationToggle, type Declaration } from '@/models/transportDeclarations';

/** The menu entry that marks a sent declaration as cancelled in U-ETDS, or removes that mark. */
export function useCancellationAction(declaration: Declaration): SheetAction {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { isCancelled, remoteRef } = declaration;
  const toggle = useOperation(() => queueWrite(buildCancellationToggle(declaration)), t('common.saved'));
  if (isCancelled) return { label: t('declarations.unmarkCancelled'), icon: 'arrow-undo-outline', onPress: toggle.run };

  return {
    label: t('declarations.markCancelled'),
    icon: 'ban-outline',
    onPress: toggle.run,
    confirmation: {
      title: t('declarations.markCancelledTitle'),
      message: t('declarations.markCancelledMessage', { remoteRef: remoteRef ?? '' }),
      cancelLabel: t('common.close'),
    },
  };
}
