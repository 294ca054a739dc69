import type { ReportContext } from '@/hooks/useReports';
import { translateKey as t } from '@/locales/i18n';
import { listSourceActions } from '@/models/actions';
import type { Incident } from '@/models/incidents';
import { getMemberNames } from '@/models/members';
import type { Person } from '@/models/people';
import { renderActionTable } from '@/services/reports/actions';
import { buildHtml, type Content } from '@/services/reports/html';
import {
  renderBadge,
  renderFacts,
  renderPhotos,
  renderSection,
  renderSignatureLines,
  type Report,
} from '@/services/reports/layout';
import { formatCoordinates, formatDate, formatNumber } from '@/utils/format';
import { STATUS_TONES } from './appearance';

function renderAccidentSections(incident: Incident, person: Person | null): Content {
  const { sgkDueAt, sgkReportedAt } = incident;
  const injuryFacts = renderFacts([
    [t('people.fields.fullName'), person?.fullName],
    [t('people.fields.jobTitle'), person?.jobTitle],
    [t('incidents.fields.injury'), incident.injury],
    [t('incidents.fields.lostDays'), incident.lostDays],
    [t('incidents.fields.incapacityDegree'), incident.incapacityDegree > 0 && formatNumber(incident.incapacityDegree)],
    [t('incidents.fields.isFatal'), incident.isFatal && t('common.yes')],
  ]);
  const noticeFacts = renderFacts([
    [t('incidents.fields.sgkDueAt'), sgkDueAt && formatDate(sgkDueAt)],
    [t('incidents.fields.sgkReportedAt'), sgkReportedAt && formatDate(sgkReportedAt)],
    [t('incidents.fields.sgkReference'), incident.sgkReference ?? renderBadge(t('incidents.sgk.pending'), 'danger')],
  ]);
  return [
    renderSection(t('incidents.fields.personId'), injuryFacts),
    renderSection(t('incidents.sgk.notice'), noticeFacts),
  ];
}

export async function buildIncidentReport({ replica, loadImages }: ReportContext, incident: Incident): Promise<Report> {
  const { type, status, closedAt, photoUrls, rootCauseCategory, investigatedBy } = incident;
  const memberNames = await getMemberNames(replica);
  const actions = await listSourceActions(replica, [incident.id]);
  const unit = await replica.findRecord('unit', incident.unitId);
  const reporterName = memberNames[incident.createdBy];

  return {
    title: t(`incidents.reportTitles.${type}`),
    body: [
      renderFacts([
        [t('incidents.fields.occurredAt'), formatDate(incident.occurredAt, 'D MMM YYYY, HH:mm')],
        [t('common.unit'), unit?.name ?? t('common.wholeOrganization')],
        [t('common.location.title'), formatCoordinates(incident)],
        [t('incidents.reportedBy'), reporterName],
        [t('incidents.fields.witnesses'), incident.witnesses],
        [t('incidents.status'), renderBadge(t(`incidents.statuses.${status}`), STATUS_TONES[status])],
        [t('incidents.closedOn'), closedAt && formatDate(closedAt)],
      ]),
      renderSection(
        t('incidents.description'),
        buildHtml`<p>${incident.description}</p>`,
        renderPhotos(await loadImages(photoUrls)),
      ),
      type === 'accident' && renderAccidentSections(incident, await replica.findRecord('person', incident.personId)),
      rootCauseCategory &&
        renderSection(
          t('incidents.investigation'),
          renderFacts([
            [t('incidents.fields.rootCauseCategory'), t(`incidents.causes.${rootCauseCategory}`)],
            [t('incidents.fields.rootCause'), incident.rootCause],
            [t('incidents.fields.investigationNotes'), incident.investigationNotes],
          ]),
        ),
      actions.length > 0 && renderSection(t('actions.title'), renderActionTable(actions, memberNames)),
      renderSignatureLines([
        { role: t('incidents.reportedBy'), name: reporterName },
        { role: t('incidents.investigator'), name: investigatedBy && memberNames[investigatedBy] },
        { role: t('incidents.sgk.employer') },
      ]),
    ],
  };
}
