import type { ReactElement } from 'react';
import { ContactButtons } from '@/components/ContactButtons';
import { DocumentSection } from '@/components/DocumentSection';
import { RecordHistory } from '@/components/RecordHistory';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useContributions } from '@/hooks/useContributions';
import { useUnitNames } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/utils/format';

interface Props {
  personId: string;
}

export function IdentityTab({ personId }: Props): ReactElement {
  const t = useTranslate();
  const query = useRecord('personIdentity', personId);
  if (!query.data) return <QueryFallback query={query} cardCount={1} />;
  const { nationalId, birthDate, phone, email } = query.data;

  return (
    <>
      <RowGroup>
        <FactRow label={t('people.fields.nationalId')} value={nationalId} />
        <FactRow label={t('people.fields.birthDate')} value={birthDate && formatDate(birthDate)} />
        <FactRow label={t('people.fields.phone')} value={phone} />
        <FactRow label={t('people.fields.email')} value={email} />
      </RowGroup>
      <ContactButtons phone={phone} email={email} />
      <RecordHistory type="personIdentity" id={personId} />
    </>
  );
}

export function JobTab({ personId }: Props): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const sections = useContributions((feature) => feature.personJobSections);
  const query = useRecord('person', personId);
  if (!query.data) return <QueryFallback query={query} cardCount={1} />;
  const { jobTitle, unitId, hireDate, terminationDate } = query.data;

  return (
    <>
      <RowGroup>
        <FactRow label={t('people.fields.jobTitle')} value={jobTitle} />
        <FactRow label={t('people.fields.unitId')} value={getUnitName(unitId)} />
        <FactRow label={t('people.fields.hireDate')} value={hireDate && formatDate(hireDate)} />
        {terminationDate && <FactRow label={t('people.fields.terminationDate')} value={formatDate(terminationDate)} />}
      </RowGroup>
      {sections.map(({ order, Component }) => (
        <Component key={order} personId={personId} />
      ))}
      <RecordHistory type="person" id={personId} />
    </>
  );
}

export function DocumentsTab({ personId }: Props): ReactElement {
  return <DocumentSection ownerType="person" ownerId={personId} />;
}
