import type { ReactElement, ReactNode } from 'react';
import { RecordHistory } from '@/components/RecordHistory';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncNotice } from '@/components/SyncNotice';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { useTranslate } from '@/hooks/useTranslate';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { RecordTypeName, SyncState } from '@/types/api';

interface Props {
  title: string;
  subtitle?: string;
  type: RecordTypeName;
  record: { id: string; syncState: SyncState };
  canEdit: boolean;
  onEdit(): void;
  deletion: WriteRequest;
  /** Replaces the confirmation's text, if other records are deleted too. */
  deletionMessage?: string | false;
  /** Menu entries before Edit and Delete. */
  actions?: (SheetAction | false)[];
  /** The next step. Without it the footer offers Edit. */
  footer?: ReactNode;
  children: ReactNode;
}

export function DetailLayout({
  title,
  subtitle,
  type,
  record,
  canEdit,
  onEdit,
  deletion,
  deletionMessage,
  actions = [],
  footer,
  children,
}: Props): ReactElement {
  const t = useTranslate();
  const editAction: SheetAction = { label: t('common.edit'), icon: 'create-outline', onPress: onEdit };
  const deleteAction = useDeleteAction(deletion);
  const confirmation = deletionMessage
    ? { title: t('common.deleteTitle'), message: deletionMessage }
    : deleteAction.confirmation;

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={[...actions, canEdit && editAction, canEdit && { ...deleteAction, confirmation }]}
      footer={footer || (canEdit && <Button {...editAction} variant="secondary" />)}
    >
      <ScreenContent>
        <SyncNotice state={record.syncState} />
        {children}
        <RecordHistory type={type} id={record.id} />
      </ScreenContent>
    </Screen>
  );
}
