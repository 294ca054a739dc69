import { translateKey } from '@/locales/i18n';
import type { Workplace } from '@/models/obligations';
import { findOrganization } from '@/models/organization';
import { countPeople } from '@/models/people';
import { findRegulations } from '@/models/regulations';
import { listSubtreeIds } from '@/models/units';
import { buildHtml, type Content, type Markup } from '@/services/reports/html';
import { renderBadge, renderFacts } from '@/services/reports/layout';
import type { Schemas } from '@/types/api';
import { formatDate, formatNumber } from '@/utils/format';
import { formatNaceCode, formatSgkNo } from '@/utils/registrationNumbers';
import { joinParts } from '@/utils/text';
import { OBLIGATION_TONES } from '../obligations/appearance';
import {
  describeProgress,
  describeRule,
  describeWorkplace,
  formatDisclaimer,
  getWorkplaceName,
} from '../obligations/obligationText';
import type { SectionContext } from './sectionContext';
import { renderColumns } from './tables';

function renderNote(text: string): Markup {
  return buildHtml`<p class="muted">${text}</p>`;
}

export async function renderProfile(
  { replica, scope }: SectionContext,
  professionals: { role: string; name?: string }[],
): Promise<Markup> {
  const organization = await findOrganization(replica);
  const branch = await replica.findRecord('unit', scope.branchId);
  const hazardClass = branch?.branchHazardClass ?? organization?.hazardClass;
  const employeeCount = await countPeople(replica, { status: 'employed', unitId: scope.branchId });
  return renderFacts([
    [translateKey('organization.fields.name'), organization?.name],
    [translateKey('organization.unitTypes.branch'), branch?.name],
    [translateKey('organization.fields.taxOffice'), organization?.taxOffice],
    [translateKey('organization.fields.taxNo'), organization?.taxNo],
    [translateKey('organization.fields.sgkNo'), formatSgkNo(branch?.branchSgkNo ?? organization?.sgkNo)],
    [translateKey('organization.fields.naceCode'), formatNaceCode(organization?.naceCode)],
    [
      translateKey('organization.fields.hazardClass'),
      hazardClass && translateKey(`organization.hazardClasses.${hazardClass}`),
    ],
    [translateKey('inspection.employeeCount'), formatNumber(employeeCount)],
    ...professionals.map(({ role, name }): [string, Content] => [role, name]),
  ]);
}

function renderWorkplace(workplace: Workplace, regulations: Schemas['Regulations']): Content {
  const rows = workplace.obligations.map((obligation) => [
    translateKey(`obligations.kinds.${obligation.kind}.title`),
    [
      describeRule(obligation, workplace, regulations),
      buildHtml`<div class="muted">${translateKey(`obligations.kinds.${obligation.kind}.source`)}</div>`,
    ],
    describeProgress(obligation),
    renderBadge(translateKey(`obligations.statuses.${obligation.status}`), OBLIGATION_TONES[obligation.status]),
  ]);
  return [
    buildHtml`<h4 style="margin: 10pt 0 0; break-after: avoid">${joinParts(getWorkplaceName(workplace), describeWorkplace(workplace), formatSgkNo(workplace.sgkNo))}</h4>`,
    workplace.isPartial && renderNote(translateKey('inspection.partialScope')),
    !workplace.hazardClass && renderNote(translateKey('obligations.noHazardClass')),
    renderColumns(['obligation', 'rule', 'progress', 'status'], rows, [22, 38, 26, 14]),
  ];
}

/** A branch without its own registration gets the obligations of the workplace that it belongs to. */
export async function renderObligations(
  { replica, scope }: SectionContext,
  report: Schemas['ObligationReport'] | undefined,
): Promise<Content> {
  const regulations = await findRegulations(replica);
  if (!report || !regulations) return renderNote(translateKey('inspection.obligationsUnavailable'));

  const branchUnitIds = scope.branchId ? new Set(await listSubtreeIds(replica, scope.branchId)) : null;
  const workplaces = report.workplaces.filter(
    ({ unitIds }) => !branchUnitIds || unitIds.some((id) => branchUnitIds.has(id)),
  );
  return [
    workplaces.map((workplace) => renderWorkplace(workplace, regulations)),
    renderNote(
      `${translateKey('inspection.calculatedOn', { date: formatDate(report.calculatedAt) })} ${formatDisclaimer(regulations)}`,
    ),
  ];
}
