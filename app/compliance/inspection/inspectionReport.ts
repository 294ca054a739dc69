import { translateKey } from '@/locales/i18n';
import { getPeriodStart, INSPECTED_TYPES, type InspectedType, type InspectionScope } from '@/models/inspectionFile';
import { getMemberNames } from '@/models/members';
import { listSafetyTeam, SAFETY_TEAM_DUTIES } from '@/models/organization';
import { getUnitNames } from '@/models/units';
import type { Replica } from '@/services/database/replica';
import type { Markup } from '@/services/reports/html';
import { renderSection, renderSignatureLines, type Report } from '@/services/reports/layout';
import type { Schemas } from '@/types/api';
import { getToday } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { renderObligations, renderProfile } from './overviewSections';
import { renderEquipment, renderTeams, renderTrainingStatus } from './personnelSections';
import {
  renderActions,
  renderAudits,
  renderDrills,
  renderIncidents,
  renderMeasurements,
  renderRecommendations,
  renderRiskSummary,
} from './recordSections';
import type { SectionContext } from './sectionContext';

interface InspectionOptions {
  scope: InspectionScope;
  scopeName: string;
  /** Undefined if the phone has never fetched it. */
  obligationReport: Schemas['ObligationReport'] | undefined;
}

const SECTION_RENDERERS: Record<InspectedType, (context: SectionContext) => Promise<Markup>> = {
  riskAnalysis: renderRiskSummary,
  person: renderTrainingStatus,
  ppeIssue: renderEquipment,
  emergencyTeam: renderTeams,
  drill: renderDrills,
  measurement: renderMeasurements,
  audit: renderAudits,
  visit: renderRecommendations,
  incident: renderIncidents,
  action: renderActions,
};

export async function buildInspectionReport(
  replica: Replica,
  { scope, scopeName, obligationReport }: InspectionOptions,
): Promise<Report> {
  const unitNames = await getUnitNames(replica);
  const context: SectionContext = {
    replica,
    scope,
    memberNames: await getMemberNames(replica),
    getUnitName: (unitId) => (unitId ? unitNames[unitId] : translateKey('common.wholeOrganization')),
  };
  const safetyTeam = await listSafetyTeam(replica);
  const professionals = SAFETY_TEAM_DUTIES.map(({ duty, role }) => ({
    role: translateKey(`common.roles.${role}`),
    name: safetyTeam.find((assignment) => assignment.duty === duty)?.member.name,
  }));

  const sections = [
    renderSection(translateKey('organization.profile.title'), await renderProfile(context, professionals)),
    renderSection(translateKey('obligations.title'), await renderObligations(context, obligationReport)),
  ];
  for (const type of INSPECTED_TYPES) {
    sections.push(
      renderSection(translateKey(`inspection.sections.${type}.title`), await SECTION_RENDERERS[type](context)),
    );
  }
  return {
    title: translateKey('inspection.title'),
    subtitle: joinParts(scopeName, `${formatDate(getPeriodStart(scope))} – ${formatDate(getToday())}`),
    body: [sections, renderSignatureLines([{ role: translateKey('inspection.employer') }, ...professionals])],
  };
}
