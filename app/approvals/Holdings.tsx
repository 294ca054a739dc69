import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import { useTerminationSummary } from './useTerminationSummary';

const HOLDING_KINDS = ['equipment', 'teamKinds', 'duties'] as const;
const HOLDING_ICONS = { equipment: 'glasses-outline', teamKinds: 'flame-outline', duties: 'ribbon-outline' } as const;

function listHeldKinds(summary: Schemas['TerminationSummary']): (typeof HOLDING_KINDS)[number][] {
  return HOLDING_KINDS.filter((kind) => summary[kind].length > 0);
}

/** Such as "2 items, 1 duty". */
export function HoldingsFact({ personId }: { personId: string }): ReactElement {
  const t = useTranslate();
  const summary = useTerminationSummary(personId).data;
  const counts =
    summary &&
    listHeldKinds(summary).map((kind) => t(`termination.holdingCounts.${kind}`, { count: summary[kind].length }));
  return (
    <FactRow label={t('termination.stillHolds')} value={counts && (counts.join(', ') || t('termination.nothing'))} />
  );
}

function HoldingRows({ summary }: { summary: Schemas['TerminationSummary'] }): ReactElement {
  const t = useTranslate();
  const heldKinds = listHeldKinds(summary);
  const names = { ...summary, teamKinds: summary.teamKinds.map((kind) => t(`emergency.team.kinds.${kind}`)) };
  return (
    <RowGroup>
      {heldKinds.map((kind) => (
        <ListRow
          key={kind}
          icon={HOLDING_ICONS[kind]}
          iconTone="warning"
          title={t(`termination.holdings.${kind}`)}
          subtitle={names[kind].join(', ')}
        />
      ))}
      {heldKinds.length === 0 && (
        <ListRow icon="checkmark" iconTone="success" title={t('termination.nothingToHandOver')} />
      )}
    </RowGroup>
  );
}

export function HoldingsSection({ personId }: { personId: string }): ReactElement {
  const t = useTranslate();
  const { data: summary, error, retry } = useTerminationSummary(personId);
  const fallback = error ? (
    <Banner tone="warning" message={t('common.loadFailed')} action={{ label: t('common.retry'), onPress: retry }} />
  ) : (
    <Skeleton cardCount={1} />
  );
  return (
    <>
      <SectionHeader title={t('termination.toHandOver')} />
      {summary ? <HoldingRows summary={summary} /> : fallback}
    </>
  );
}
