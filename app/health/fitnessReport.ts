import { translateKey as t } from '@/locales/i18n';
import type { Examination } from '@/models/examinations';
import { findOrganization } from '@/models/organization';
import type { Replica } from '@/services/database/replica';
import { buildHtml } from '@/services/reports/html';
import { renderBadge, renderFacts, renderSection, renderSignatureLines, type Report } from '@/services/reports/layout';
import { formatDate } from '@/utils/format';
import { formatSgkNo } from '@/utils/registrationNumbers';
import { RESULT_APPEARANCE } from './ResultBadge';

/** The employer's copy. It reads no medical note, even on the physician's phone. */
export async function buildFitnessReport(replica: Replica, examination: Examination): Promise<Report> {
  const { personId, result } = examination;
  const person = await replica.findRecord('person', personId);
  const identity = await replica.findRecord('personIdentity', personId);
  const unit = await replica.findRecord('unit', person?.unitId);
  const physician = await replica.findRecord('member', examination.createdBy);
  const organization = await findOrganization(replica);

  return {
    title: t('health.report.title'),
    subtitle: t(`health.kinds.${examination.kind}`),
    body: [
      renderSection(
        t('health.fields.personId'),
        renderFacts([
          [t('people.fields.fullName'), person?.fullName],
          [t('people.fields.nationalId'), identity?.nationalId],
          [t('people.fields.birthDate'), identity?.birthDate && formatDate(identity.birthDate)],
          [t('people.fields.jobTitle'), person?.jobTitle],
          [t('common.unit'), unit?.name],
          [t('incidents.sgk.workplaceNumber'), formatSgkNo(unit?.branchSgkNo ?? organization?.sgkNo)],
        ]),
      ),
      renderSection(
        t('health.report.opinion'),
        buildHtml`<p>${t(`health.report.statements.${result}`)}</p>`,
        renderFacts([
          [t('health.fields.result'), renderBadge(t(`health.results.${result}`), RESULT_APPEARANCE[result].tone)],
          [t('health.fields.restrictions'), examination.restrictions],
          [t('health.fields.examinedAt'), formatDate(examination.examinedAt)],
          [t('health.fields.nextDueAt'), formatDate(examination.nextDueAt)],
        ]),
        buildHtml`<p class="muted">${t('health.report.notice')}</p>`,
      ),
      renderSignatureLines([
        { role: t('common.roles.physician'), name: physician?.name },
        { role: t('health.fields.personId'), name: person?.fullName },
      ]),
    ],
  };
}
