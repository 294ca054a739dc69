import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { CompletionRow } from '@/components/ui/CompletionRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildWorkPlanItemToggle, isItemOverdue, type WorkPlanItem } from '@/models/workPlanItems';
import { joinParts } from '@/utils/text';

interface Props {
  item: WorkPlanItem;
  /** For a member who may not edit the item. An editor's press opens its form. */
  onReadOnlyPress?(): void;
}

export function WorkPlanItemRow({ item, onReadOnlyPress }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const { queueWrite } = useWrites();
  const canEdit = useCanEdit('workPlanItem:write', item);
  const toggle = useOperation(() => queueWrite(buildWorkPlanItemToggle(item)));
  const isOverdue = isItemOverdue(item);

  const badges = (isOverdue || item.syncState !== 'synced') && (
    <>
      {isOverdue && <Badge tone="danger" label={t('workPlan.overdue')} />}
      <SyncBadge state={item.syncState} />
    </>
  );

  return (
    <CompletionRow
      title={item.title}
      subtitle={joinParts(item.unitId && getUnitName(item.unitId), item.notes)}
      badges={badges}
      isDone={item.status === 'done'}
      checkboxLabel={t('workPlan.doneLabel', { title: item.title })}
      canToggle={canEdit}
      onToggle={toggle.run}
      onPress={canEdit ? () => navigation.navigate('WorkPlanItemForm', { id: item.id }) : onReadOnlyPress}
    />
  );
}
