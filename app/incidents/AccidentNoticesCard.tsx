import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listUnreportedAccidents } from '@/models/incidents';
import { formatDayAndTime } from '@/utils/format';
import { INCIDENT_APPEARANCE } from './appearance';

const MAX_ROW_COUNT = 5;

/** The accidents that have no SGK reference yet, the most urgent first. */
export function AccidentNoticesCard(): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const accidents = useReplicaQuery(listUnreportedAccidents, MAX_ROW_COUNT + 1).data ?? [];
  if (accidents.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('incidents.sgk.dashboardTitle')}
        action={
          accidents.length > MAX_ROW_COUNT && {
            label: t('common.all'),
            onPress: () => navigation.navigate('IncidentList'),
          }
        }
      />
      <RowGroup>
        {accidents.slice(0, MAX_ROW_COUNT).map(({ id, unitId, occurredAt, sgkDueAt }) => (
          <ListRow
            key={id}
            icon={INCIDENT_APPEARANCE.accident.icon}
            iconTone="danger"
            title={getUnitName(unitId)}
            subtitle={formatDayAndTime(occurredAt)}
            trailing={sgkDueAt && <DueBadge dueAt={sgkDueAt} warningDays={Infinity} />}
            onPress={() => navigation.navigate('IncidentDetail', { id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
