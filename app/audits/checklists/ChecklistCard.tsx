import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { Checklist } from '@/models/checklists';
import { joinParts } from '@/utils/text';
import { describeChecklist } from '../appearance';

export function ChecklistCard({ checklist, onPress }: { checklist: Checklist; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const { name, unitId, isArchived, syncState } = checklist;
  return (
    <RowGroup>
      <ListRow
        icon={isArchived ? 'archive-outline' : 'list-outline'}
        iconTone={isArchived ? 'neutral' : 'info'}
        title={name}
        subtitle={joinParts(
          isArchived && t('audits.checklists.fields.isArchived'),
          describeChecklist(checklist),
          unitId && getUnitName(unitId),
        )}
        badges={syncState !== 'synced' && <SyncBadge state={syncState} />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
