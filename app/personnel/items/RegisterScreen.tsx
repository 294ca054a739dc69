import { type ReactElement, useState } from 'react';
import { EXPIRY_TONES, ExpiryBadge } from '@/components/ExpiryBadge';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { getExpiryState } from '@/models/expiry';
import {
  countRegisterEntries,
  getItemDueDate,
  getItemName,
  listRegisterEntries,
  type PersonItemType,
  type RegisterEntry,
} from '@/models/personItems';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { describeItem, ITEM_TYPES } from './itemTypes';
import { useAddItemAction } from './useAddItemAction';

const VIEWS = ['all', 'expired', 'expiring'] as const;

function RegisterCard({ type, entry }: { type: PersonItemType; entry: RegisterEntry }): ReactElement {
  const navigation = useAppNavigation();
  const dueDate = getItemDueDate(entry);
  return (
    <Card onPress={() => navigation.navigate('PersonFile', { id: entry.personId, tab: ITEM_TYPES[type].tabKey })}>
      <Row gap="md">
        <Avatar name={entry.personName} tone={EXPIRY_TONES[getExpiryState(dueDate)]} />
        <Fill>
          <Row>
            <Fill>
              <Typography variant="bodyStrong">{entry.personName}</Typography>
            </Fill>
            {entry.syncState === 'synced' ? <ExpiryBadge expiresAt={dueDate} /> : <SyncBadge state={entry.syncState} />}
          </Row>
          <Typography>{getItemName(entry)}</Typography>
          <Typography variant="caption" tone="neutral">
            {describeItem(entry)}
          </Typography>
        </Fill>
      </Row>
    </Card>
  );
}

/** The current qualifications, or the equipment in use, of all employees. */
export function RegisterScreen({ route }: ScreenProps<'PersonItemRegister'>): ReactElement {
  const t = useTranslate();
  const { type } = route.params;
  const today = getToday();
  const [filter, setFilter] = useState<ListFilter<(typeof VIEWS)[number]>>({ view: 'all', search: '' });
  const entries = usePagedReplicaQuery(listRegisterEntries, { type, state: filter.view, search: filter.search, today });
  const counts = useReplicaQuery(countRegisterEntries, type, today).data;
  const hasEntries = counts !== undefined && counts.all > 0;
  const addAction = useAddItemAction(type);

  const controls = hasEntries && (
    <ListControls
      searchLabel={t(`personItems.${type}.search`)}
      views={VIEWS}
      getViewLabel={(view) => t(view === 'all' ? 'common.all' : `documents.expiry.${view}`)}
      counts={counts}
      filter={filter}
      onChange={setFilter}
    />
  );

  return (
    <Screen
      title={t(`personItems.${type}.title`)}
      subtitle={counts && t(`personItems.${type}.count`, { count: counts.all })}
      addAction={hasEntries && addAction}
    >
      <RecordList
        query={entries}
        renderItem={(entry) => <RegisterCard type={type} entry={entry} />}
        controls={controls}
        isFiltered={hasEntries}
        empty={{
          icon: ITEM_TYPES[type].icon,
          title: t(`personItems.${type}.emptyTitle`),
          message: t(`personItems.${type}.emptyMessage`),
          action: addAction,
        }}
      />
    </Screen>
  );
}
