import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_HEIGHT } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildWorkPlanItemToggle, isItemOverdue, type WorkPlanItem } from '@/models/workPlanItems';
import { joinParts } from '@/utils/text';

export function WorkPlanItemRow({ item }: { item: WorkPlanItem }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const { queueWrite } = useWrites();
  const canEdit = useCanEdit('workPlanItem:write', item);
  const toggle = useOperation(() => queueWrite(buildWorkPlanItemToggle(item)));
  const isDone = item.status === 'done';
  const isOverdue = isItemOverdue(item);

  const checkbox = (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={t('workPlan.doneLabel', { title: item.title })}
      disabled={!canEdit}
      onPress={toggle.run}
      style={styles.checkbox}
    >
      <Icon name={isDone ? 'checkmark-circle' : 'ellipse-outline'} tone={isDone ? 'success' : 'neutral'} size={26} />
    </Touchable>
  );

  return (
    <ListRow
      title={item.title}
      subtitle={joinParts(item.unitId && getUnitName(item.unitId), item.notes)}
      badges={
        (isOverdue || item.syncState !== 'synced') && (
          <>
            {isOverdue && <Badge tone="danger" label={t('workPlan.overdue')} />}
            <SyncBadge state={item.syncState} />
          </>
        )
      }
      control={checkbox}
      onPress={canEdit ? () => navigation.navigate('WorkPlanItemForm', { id: item.id }) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: CONTROL_HEIGHT.touchTarget,
    height: CONTROL_HEIGHT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
