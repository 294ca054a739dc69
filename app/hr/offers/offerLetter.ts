import type { ReportContext } from '@/hooks/useReports';
import { translateKey } from '@/locales/i18n';
import { listOfferRequests } from '@/models/approvals';
import type { OfferDetails } from '@/models/offers';
import { findOrganization } from '@/models/organization';
import { buildHtml } from '@/services/reports/html';
import { renderFacts, renderSignatureLines, type Report } from '@/services/reports/layout';
import { formatDate } from '@/utils/format';
import { formatLira } from '@/utils/money';

/** The signature lines stay blank: a signature drawn in the app is an internal approval. */
export async function buildOfferLetter({ replica }: ReportContext, offer: OfferDetails): Promise<Report> {
  const { candidate, posting } = offer.application;
  const organization = await findOrganization(replica);
  const unit = await replica.findRecord('unit', posting.unitId);
  const [latestRequest] = await listOfferRequests(replica, offer.id);
  const lastApprover = await replica.findRecord('member', latestRequest?.approverIds.at(-1));

  return {
    title: translateKey('hr.letter.title'),
    subtitle: posting.title,
    body: [
      buildHtml`<p>${translateKey('hr.letter.greeting', { name: candidate.fullName })}</p>`,
      buildHtml`<p>${translateKey('hr.letter.introduction', { company: organization?.name ?? '' })}</p>`,
      renderFacts([
        [translateKey('hr.postings.fields.title'), posting.title],
        [translateKey('common.unit'), unit?.name],
        [translateKey(`hr.offers.salaryLabels.${offer.salaryBasis}`), formatLira(offer.salary)],
        [translateKey('hr.offers.fields.startAt'), formatDate(offer.startAt, 'D MMMM YYYY')],
        [translateKey('hr.offers.fields.terms'), offer.terms],
      ]),
      buildHtml`<p>${translateKey('hr.letter.closing')}</p>`,
      renderSignatureLines([
        { role: translateKey('hr.letter.employer'), name: lastApprover?.name ?? organization?.name },
        { role: translateKey('hr.letter.candidate'), name: candidate.fullName },
      ]),
    ],
  };
}
