import type { ReactElement } from 'react';
import { ContributionList } from '@/components/screen/ContributionList';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SyncBadge } from '@/components/SyncBadge';
import { ListRow } from '@/components/ui/ListRow';
import { TileGrid } from '@/components/ui/MenuTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useContributions } from '@/hooks/useContributions';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import type { Replica } from '@/services/database/replica';
import type { FieldActivity, FieldActivitySource } from '@/types/features';
import type { ScreenProps } from '@/types/navigation';
import { formatDayAndTime } from '@/utils/format';
import { joinParts } from '@/utils/text';

const RECENT_ENTRY_COUNT = 10;

async function listActivities(replica: Replica, sources: FieldActivitySource[]): Promise<FieldActivity[]> {
  const activities = await Promise.all(sources.map((source) => source.listActivities(replica, RECENT_ENTRY_COUNT)));
  return activities.flat().sort((first, second) => Date.parse(second.time) - Date.parse(first.time));
}

export function FieldEntryScreen({ navigation }: ScreenProps<'FieldEntry'>): ReactElement {
  const t = useTranslate();
  const tiles = useContributions((feature) => feature.fieldEntries);
  const sources = useContributions((feature) => feature.fieldActivitySources);
  const activities = useReplicaQuery(listActivities, sources).data;
  const drafts = activities?.filter(({ state }) => state === 'draft') ?? [];
  const entries = activities?.filter(({ state }) => state !== 'draft').slice(0, RECENT_ENTRY_COUNT);

  function renderActivity({ id, icon, kindKey, title, time, state, open }: FieldActivity): ReactElement {
    return (
      <ListRow
        key={id}
        icon={state === 'draft' ? 'create-outline' : icon}
        iconTone={state === 'draft' ? 'warning' : 'info'}
        title={title || t(kindKey)}
        subtitle={joinParts(t(kindKey), formatDayAndTime(time))}
        badges={(state === 'pending' || state === 'rejected') && <SyncBadge state={state} />}
        onPress={() => open(navigation)}
      />
    );
  }

  return (
    <Screen title={t('shell.fieldEntry.title')} subtitle={t('shell.fieldEntry.subtitle')} leading="menu">
      <ScreenContent>
        <TileGrid>
          <ContributionList entries={tiles} />
        </TileGrid>
        {drafts.length > 0 && <SectionHeader title={t('shell.fieldEntry.drafts')} />}
        <RowGroup>{drafts.map(renderActivity)}</RowGroup>
        <SectionHeader title={t('shell.fieldEntry.recent')} />
        <RowGroup>
          {entries?.map(renderActivity)}
          {entries?.length === 0 && (
            <ListRow
              icon="file-tray-outline"
              iconTone="neutral"
              title={t('shell.fieldEntry.emptyTitle')}
              subtitle={t('shell.fieldEntry.emptyMessage')}
            />
          )}
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
