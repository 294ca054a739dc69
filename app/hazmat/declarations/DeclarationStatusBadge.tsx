import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { useTranslate } from '@/hooks/useTranslate';
import { type Declaration, type DisplayStatus, getDisplayStatus } from '@/models/transportDeclarations';

const STATUS_APPEARANCE: Record<DisplayStatus, Omit<BadgeProps, 'label'>> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  queued: { tone: 'info', icon: 'paper-plane' },
  sent: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  carrierDeclared: { tone: 'success', icon: 'bus-outline' },
  cancelled: { tone: 'neutral', icon: 'ban-outline' },
};

export function DeclarationStatusBadge({ declaration }: { declaration: Declaration }): ReactElement {
  const t = useTranslate();
  const status = getDisplayStatus(declaration);
  return <Badge {...STATUS_APPEARANCE[status]} label={t(`declarations.statuses.${status}`)} />;
}
