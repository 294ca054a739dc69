import type { ReportContext } from '@/hooks/useReports';
import { translate } from '@/locales/i18n';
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
    title: translate('hr.letter.title'),
    subtitle: posting.title,
    body: [
      buildHtml`<p>${translate('hr.letter.greeting', { name: candidate.fullName })}</p>`,
      buildHtml`<p>${translate('hr.letter.introduction', { company: organization?.name ?? '' })}</p>`,
      renderFacts([
        [translate('hr.postings.fields.title'), posting.title],
        [translate('common.unit'), unit?.name],
        [translate(`hr.offers.salaryLabels.${offer.salaryBasis}`), formatLira(offer.salary)],
        [translate('hr.offers.fields.startAt'), formatDate(offer.startAt, 'D MMMM YYYY')],
        [translate('hr.offers.fields.terms'), offer.terms],
      ]),
      buildHtml`<p>${translate('hr.letter.closing')}</p>`,
      renderSignatureLines([
        { role: translate('hr.letter.employer'), name: lastApprover?.name ?? organization?.name },
        { role: translate('hr.letter.candidate'), name: candidate.fullName },
      ]),
    ],
  };
}
