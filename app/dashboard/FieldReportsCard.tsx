import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Tone } from '@/constants/palette';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { useMemberNames, useUnitNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { getAuditTitle } from '@/models/audits';
import { FIELD_REPORT_DAYS, type FieldReport, listRecentFieldReports } from '@/models/fieldReports';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';

const MAX_ROW_COUNT = 3;

function useReportSummary({ type, record }: FieldReport): { title: string; kind: string; tone: Tone } {
  const t = useTranslate();
  const getMemberName = useMemberNames();
  if (type === 'incident') {
    const tone = record.type === 'accident' ? 'danger' : 'warning';
    return { title: record.description, kind: t(`incidents.types.${record.type}`), tone };
  }
  if (type === 'audit') {
    const tone = record.result === 'pass' ? 'success' : 'warning';
    return { title: getAuditTitle(record), kind: t(`dashboard.fieldReports.audits.${record.result}`), tone };
  }
  return { title: getMemberName(record.visitorUserId), kind: t('visits.detailTitle'), tone: 'info' };
}

function FieldReportRow({ report }: { report: FieldReport }): ReactElement {
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const link = useRecordLinks()(report.type);
  const { title, kind, tone } = useReportSummary(report);
  const { id, unitId, syncState } = report.record;
  return (
    <ListRow
      icon={link?.icon}
      iconTone={tone}
      title={title}
      subtitle={joinParts(kind, getUnitName(unitId), formatDay(report.date))}
      badges={syncState !== 'synced' && <SyncBadge state={syncState} />}
      onPress={() => link?.open(navigation, id)}
    />
  );
}

export function FieldReportsCard(): ReactElement | null {
  const t = useTranslate();
  const reports = useReplicaQuery(listRecentFieldReports, MAX_ROW_COUNT).data ?? [];
  if (reports.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('dashboard.fieldReports.title')}
        note={t('dashboard.fieldReports.period', { days: FIELD_REPORT_DAYS })}
      />
      <RowGroup>
        {reports.map((report) => (
          <FieldReportRow key={report.record.id} report={report} />
        ))}
      </RowGroup>
    </>
  );
}
