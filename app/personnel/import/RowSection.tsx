import { type ReactElement, useState } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';
import { useTranslate } from '@/hooks/useTranslate';
import { translateKey } from '@/locales/i18n';
import { describeErrorCode } from '@/services/api/errorText';
import type { Schemas } from '@/types/api';
import { hasChecksumError } from '@/utils/checksums';
import { formatDate, formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';

const COLLAPSED_ROW_COUNT = 5;

type ImportRow = Schemas['ImportRow'];

interface Props {
  outcome: 'new' | 'changed' | 'faulty';
  group: Schemas['ImportRowGroup'];
}

function formatValue(field: Schemas['ImportField'], value: string | null): string {
  if (!value) return '–';
  return field === 'hireDate' || field === 'birthDate' ? formatDate(value) : value;
}

function describeNewRow({ changes }: ImportRow): string {
  return joinParts(
    ...changes.filter(({ field }) => field !== 'fullName').map(({ field, to }) => formatValue(field, to)),
  );
}

function describeChangedRow({ changes }: ImportRow): string {
  const lines = changes.map(
    ({ field, from, to }) =>
      `${translateKey(`peopleImport.fields.${field}`)}: ${formatValue(field, from)} → ${formatValue(field, to)}`,
  );
  return lines.join('\n');
}

function describeFaultyRow({ errors }: ImportRow): string {
  const lines = errors.map(({ field, column, value, code, otherRowNumber }) => {
    const title = column || translateKey(`peopleImport.fields.${field}`);
    const cause = otherRowNumber
      ? translateKey('peopleImport.sameIdAsRow', { number: otherRowNumber })
      : describeErrorCode(code);
    return `${value ? `${title} “${value}”` : title}: ${cause}`;
  });
  return lines.join('\n');
}

const ROW_DESCRIBERS = { new: describeNewRow, changed: describeChangedRow, faulty: describeFaultyRow };

export function RowSection({ outcome, group: { count, rows } }: Props): ReactElement | null {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  if (count === 0) return null;
  const shownRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      <SectionHeader title={t(`peopleImport.sections.${outcome}`)} note={formatNumber(count)} />
      <RowGroup>
        {shownRows.map((row) => (
          <ListRow
            key={row.rowNumber}
            title={joinParts(t('peopleImport.row', { number: row.rowNumber }), row.fullName)}
            subtitle={ROW_DESCRIBERS[outcome](row)}
            subtitleTone={outcome === 'faulty' ? 'danger' : 'neutral'}
            badges={
              row.changes.some(({ field, to }) => field === 'nationalId' && hasChecksumError(to)) && (
                <Badge tone="warning" label={t('peopleImport.checksumWarning')} />
              )
            }
          />
        ))}
      </RowGroup>
      {shownRows.length < rows.length && (
        <TextButton label={t('peopleImport.showMore')} icon="chevron-down" onPress={() => setIsExpanded(true)} />
      )}
      {isExpanded && rows.length < count && (
        <Typography variant="caption" tone="neutral">
          {t('peopleImport.hiddenRows', { count: count - rows.length })}
        </Typography>
      )}
    </>
  );
}
