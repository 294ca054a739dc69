import { translateKey } from '@/locales/i18n';
import { getTeamStaffing } from '@/models/emergencyTeams';
import { getCertificateNumbers, listInspectedRecords } from '@/models/inspectionFile';
import { listMatrixCells } from '@/models/trainingMatrix';
import { listTrainingTopics } from '@/models/trainingTopics';
import type { Content, Markup } from '@/services/reports/html';
import { renderBadge } from '@/services/reports/layout';
import type { SectionContext } from './sectionContext';
import { renderColumns, renderDate } from './tables';

const TRAINING_TONES = { valid: 'success', expiring: 'warning', expired: 'danger', never: 'danger' } as const;

/** One row per employee and topic that they attended or that everyone needs. */
export async function renderTrainingStatus({ replica, scope }: SectionContext): Promise<Markup> {
  const people = await listInspectedRecords(replica, scope, 'person');
  const topics = await listTrainingTopics(replica);
  const cells = await listMatrixCells(
    replica,
    people.map((person) => person.id),
  );
  const cellsByKey = new Map(cells.map((cell) => [`${cell.personId}/${cell.topicId}`, cell]));
  const certificateNumbers = await getCertificateNumbers(
    replica,
    cells.map((cell) => cell.attendanceId),
  );

  const rows: Content[][] = [];
  for (const person of people) {
    for (const topic of topics) {
      const cell = cellsByKey.get(`${person.id}/${topic.id}`);
      if (!cell && !topic.isRequiredForAll) continue;
      const state = cell?.state ?? 'never';
      rows.push([
        person.fullName,
        topic.name,
        renderDate(cell?.plannedAt),
        renderDate(cell?.validUntil),
        cell && certificateNumbers.get(cell.attendanceId),
        renderBadge(translateKey(`trainings.matrix.views.${state}`), TRAINING_TONES[state]),
      ]);
    }
  }
  return renderColumns(['employee', 'training', 'date', 'validUntil', 'certificateNo', 'status'], rows);
}

export async function renderEquipment({ replica, scope }: SectionContext): Promise<Markup> {
  const people = await listInspectedRecords(replica, scope, 'person');
  const namesById = new Map(people.map(({ id, fullName }) => [id, fullName]));
  const issues = await listInspectedRecords(replica, scope, 'ppeIssue');
  return renderColumns(
    ['employee', 'item', 'issuedAt', 'replaceBy'],
    issues.map(({ personId, item, issuedAt, replaceBy }) => [
      namesById.get(personId),
      item,
      renderDate(issuedAt),
      renderDate(replaceBy),
    ]),
  );
}

export async function renderTeams({ replica, scope, getUnitName }: SectionContext): Promise<Markup> {
  const rows: Content[][] = [];
  for (const team of await listInspectedRecords(replica, scope, 'emergencyTeam')) {
    const { members } = await getTeamStaffing(replica, team);
    rows.push([
      translateKey(`emergency.team.kinds.${team.kind}`),
      getUnitName(team.unitId),
      members.find(({ id }) => id === team.leaderId)?.fullName,
      members.map(({ fullName }) => fullName).join(', '),
    ]);
  }
  return renderColumns(['team', 'unit', 'leader', 'members'], rows);
}
