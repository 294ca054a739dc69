import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countActionsByView, listActions } from '@/models/actions';
import { joinParts } from '@/utils/text';

const FIRST_ROWS = { limit: 3, offset: 0 };

/** Shown to every role: an owner may have no tile that leads to their actions. */
export function OwnActionsCard(): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const actions = useReplicaQuery(listActions, { view: 'mine' }, FIRST_ROWS).data;
  const count = useReplicaQuery(countActionsByView, {}).data?.mine;
  if (!actions || !count) return null;

  return (
    <>
      <SectionHeader
        title={t('actions.ownTitle')}
        action={{
          label: t('actions.seeAll', { count }),
          onPress: () => navigation.navigate('ActionList', { view: 'mine' }),
        }}
      />
      <RowGroup>
        {actions.map(({ id, description, unitId, status, dueAt }) => (
          <ListRow
            key={id}
            title={description}
            subtitle={joinParts(getUnitName(unitId), t(`actions.statuses.${status}`))}
            trailing={<DueBadge dueAt={dueAt} />}
            onPress={() => navigation.navigate('ActionDetail', { id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
