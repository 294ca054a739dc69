import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames, useUnitNames } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import type { Incident } from '@/models/incidents';
import { formatCoordinates, formatDate, formatDayAndTime, formatNumber } from '@/utils/format';

interface Props {
  incident: Incident;
}

export function IncidentFacts({ incident }: Props): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const getMemberName = useMemberNames();
  const { witnesses, sgkReference, sgkReportedAt, closedAt } = incident;
  const coordinates = formatCoordinates(incident);
  return (
    <RowGroup>
      <FactRow label={t('incidents.fields.occurredAt')} value={formatDayAndTime(incident.occurredAt)} />
      <FactRow label={t('common.unit')} value={getUnitName(incident.unitId)} />
      <FactRow label={t('incidents.reportedBy')} value={getMemberName(incident.createdBy)} />
      {coordinates && <FactRow label={t('common.location.title')} value={coordinates} />}
      {witnesses && <FactRow label={t('incidents.fields.witnesses')} value={witnesses} />}
      {sgkReference && <FactRow label={t('incidents.fields.sgkReference')} value={sgkReference} />}
      {sgkReportedAt && <FactRow label={t('incidents.fields.sgkReportedAt')} value={formatDate(sgkReportedAt)} />}
      {closedAt && <FactRow label={t('incidents.closedOn')} value={formatDate(closedAt)} />}
    </RowGroup>
  );
}

export function InjurySection({ incident }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const person = useRecord('person', incident.personId).data;
  return (
    <>
      <SectionHeader title={t('incidents.fields.personId')} />
      <RowGroup>
        {person && (
          <ListRow
            leading={<Avatar name={person.fullName} />}
            title={person.fullName}
            subtitle={person.jobTitle}
            onPress={() => navigation.navigate('PersonFile', { id: person.id })}
          />
        )}
        <FactRow label={t('incidents.fields.injury')} value={incident.injury} />
        <FactRow label={t('incidents.fields.lostDays')} value={formatNumber(incident.lostDays)} />
        {incident.incapacityDegree > 0 && (
          <FactRow label={t('incidents.fields.incapacityDegree')} value={formatNumber(incident.incapacityDegree)} />
        )}
        {incident.isFatal && <FactRow label={t('incidents.fields.isFatal')} value={t('common.yes')} />}
      </RowGroup>
    </>
  );
}

export function InvestigationSection({ incident }: Props): ReactElement | null {
  const t = useTranslate();
  const getMemberName = useMemberNames();
  const { rootCause, rootCauseCategory, investigationNotes } = incident;
  if (!rootCauseCategory) return null;
  return (
    <>
      <SectionHeader title={t('incidents.investigation')} note={getMemberName(incident.investigatedBy)} />
      <Card>
        <Row isWrapping>
          <Typography variant="label" tone="neutral">
            {t('incidents.fields.rootCause')}
          </Typography>
          <Badge tone="info" label={t(`incidents.causes.${rootCauseCategory}`)} />
        </Row>
        <Typography selectable variant="bodyMedium">
          {rootCause}
        </Typography>
        {investigationNotes ? (
          <Typography selectable tone="neutral">
            {investigationNotes}
          </Typography>
        ) : null}
      </Card>
    </>
  );
}
