import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/constants/palette';
import { useMembership, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { formatNumber } from '@/utils/format';
import { truncateText } from '@/utils/text';
import { ColumnSection } from './ColumnSection';
import { RowSection } from './RowSection';
import type { ImportReport, ImportRequest } from './usePeopleImport';

const MAX_UNIT_LIST_LENGTH = 300;

interface Props {
  report: ImportReport;
  request: ImportRequest;
  onChange(request: ImportRequest): void;
}

function OutcomeCount({ label, count, tone }: { label: string; count: number; tone: Tone }): ReactElement {
  return (
    <View accessible style={styles.count}>
      <Typography variant="title" tone={count > 0 ? tone : 'neutral'}>
        {formatNumber(count)}
      </Typography>
      <Typography variant="caption" tone="neutral">
        {label}
      </Typography>
    </View>
  );
}

function MissingUnits({ report: { missingUnits }, request, onChange }: Props): ReactElement {
  const t = useTranslate();
  const canCreateUnits = usePermission('unit:write');
  const canOmitUnits = useMembership().unitScope.length === 0;
  const names = truncateText(missingUnits.join(', '), MAX_UNIT_LIST_LENGTH);

  if (canCreateUnits) {
    return (
      <RowGroup>
        <SwitchRow
          icon="business-outline"
          title={t('peopleImport.createUnits', { count: missingUnits.length })}
          subtitle={request.omitMissingUnits ? t('peopleImport.unitsOmitted') : names}
          value={!request.omitMissingUnits}
          onChange={(isCreating) => onChange({ ...request, omitMissingUnits: !isCreating })}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <Banner tone="warning" message={t('peopleImport.unitsNeedAdmin', { names })} />
      <RowGroup>
        {canOmitUnits && (
          <SwitchRow
            title={t('peopleImport.omitUnits')}
            subtitle={t('peopleImport.omitUnitsHint')}
            value={request.omitMissingUnits}
            onChange={(omitMissingUnits) => onChange({ ...request, omitMissingUnits })}
          />
        )}
      </RowGroup>
    </>
  );
}

export function ImportPreview(props: Props): ReactElement {
  const t = useTranslate();
  const { report, request, onChange } = props;
  const isUpToDate = report.unchangedCount > 0 && report.new.count + report.changed.count + report.faulty.count === 0;
  const columnSection = (
    <ColumnSection columns={report.columns} onChange={(columns) => onChange({ ...request, columns })} />
  );

  if (report.missingFields.length > 0) {
    const fields = report.missingFields.map((field) => t(`peopleImport.fields.${field}`)).join(', ');
    return (
      <>
        <Banner tone="warning" message={t('peopleImport.missingFields', { fields })} />
        {columnSection}
      </>
    );
  }
  return (
    <>
      <Card>
        <Row isWrapping>
          <OutcomeCount label={t('peopleImport.outcomes.new')} count={report.new.count} tone="success" />
          <OutcomeCount label={t('peopleImport.outcomes.changed')} count={report.changed.count} tone="info" />
          <OutcomeCount label={t('peopleImport.outcomes.unchanged')} count={report.unchangedCount} tone="neutral" />
          <OutcomeCount label={t('peopleImport.outcomes.faulty')} count={report.faulty.count} tone="danger" />
        </Row>
      </Card>
      {report.faulty.count > 0 && <Banner tone="danger" message={t('peopleImport.faultyNotice')} />}
      {isUpToDate && <Banner tone="success" message={t('peopleImport.upToDateNotice')} />}
      {report.missingUnits.length > 0 && <MissingUnits {...props} />}
      <RowSection outcome="faulty" group={report.faulty} />
      {columnSection}
      <RowSection outcome="changed" group={report.changed} />
      <RowSection outcome="new" group={report.new} />
    </>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, alignItems: 'center' } });
