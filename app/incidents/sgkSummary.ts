import { translateKey as t } from '@/locales/i18n';
import type { Incident } from '@/models/incidents';
import { findOrganization } from '@/models/organization';
import type { Replica } from '@/services/database/replica';
import { formatDate } from '@/utils/format';

/** The facts that the SGK notice asks for, one per line. The workplace number is that of the nearest branch. */
export async function buildSgkSummary(replica: Replica, incident: Incident): Promise<string> {
  const organization = await findOrganization(replica);
  const unit = await replica.findRecord('unit', incident.unitId);
  const person = await replica.findRecord('person', incident.personId);
  const identity = await replica.findRecord('personIdentity', incident.personId);
  const facts = [
    [t('incidents.sgk.employer'), organization?.name],
    [t('incidents.sgk.workplaceNumber'), unit?.branchSgkNo ?? organization?.sgkNo],
    [t('incidents.fields.personId'), person?.fullName],
    [t('people.fields.nationalId'), identity?.nationalId],
    [t('people.fields.jobTitle'), person?.jobTitle],
    [t('incidents.fields.occurredAt'), formatDate(incident.occurredAt, 'DD.MM.YYYY HH:mm')],
    [t('common.unit'), unit?.name],
    [t('incidents.fields.injury'), incident.injury],
    [t('incidents.fields.lostDays'), incident.lostDays],
    [t('incidents.fields.isFatal'), incident.isFatal && t('common.yes')],
    [t('incidents.fields.witnesses'), incident.witnesses],
    [t('incidents.description'), incident.description],
  ];
  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}
