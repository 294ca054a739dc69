import { Fragment, type ReactElement } from 'react';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { getExpiryState } from '@/models/expiry';
import {
  getItemDueDate,
  hasItemEnded,
  listItemsOfPerson,
  type PersonItem,
  type PersonItemType,
} from '@/models/personItems';
import { ItemRow } from './ItemRow';
import { ITEM_TYPES } from './itemTypes';
import { useAddItemAction } from './useAddItemAction';

interface Props {
  personId: string;
}

function isDue(item: PersonItem): boolean {
  return getExpiryState(getItemDueDate(item)) !== 'valid';
}

function ItemsTab({ type, personId }: Props & { type: PersonItemType }): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(listItemsOfPerson, type, personId);
  const person = useRecord('person', personId).data ?? undefined;
  const canEdit = useCanEdit(`${type}:write`, person);
  const addAction = useAddItemAction(type, person);
  if (!query.data) return <QueryFallback query={query} cardCount={2} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={ITEM_TYPES[type].icon}
        title={t(`personItems.${type}.emptyTitle`)}
        message={t(`personItems.${type}.emptyMessage`)}
        action={addAction}
      />
    );
  }

  const currentItems = query.data.filter((item) => !item.isSuperseded);
  const sections = [
    { title: t('personItems.needsAttention'), items: currentItems.filter(isDue) },
    { title: t(`personItems.${type}.valid`), items: currentItems.filter((item) => !isDue(item)) },
    {
      title: t(`personItems.${type}.superseded`),
      items: query.data.filter((item) => item.isSuperseded && !hasItemEnded(item)),
    },
    { title: t('personItems.ppeIssue.ended'), items: query.data.filter(hasItemEnded) },
  ].filter(({ items }) => items.length > 0);

  return (
    <>
      {sections.map(({ title, items }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {items.map((item) => (
              <ItemRow key={item.id} type={type} item={item} canEdit={canEdit} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}

export function QualificationsTab({ personId }: Props): ReactElement {
  return <ItemsTab type="qualification" personId={personId} />;
}

export function EquipmentTab({ personId }: Props): ReactElement {
  return <ItemsTab type="ppeIssue" personId={personId} />;
}
