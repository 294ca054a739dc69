import { translateKey } from '@/locales/i18n';
import { getMark, listAttendees } from '@/models/attendances';
import type { Training } from '@/models/trainings';
import { getUnitNames } from '@/models/units';
import type { Replica } from '@/services/database/replica';
import { buildHtml } from '@/services/reports/html';
import { renderFacts, renderSignatureLines, renderTable, type Report } from '@/services/reports/layout';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { formatDuration } from '../formatDuration';

const BLANK_ROW_COUNT = 3;
const COLUMNS = ['number', 'name', 'jobTitle', 'mark', 'signature'] as const;
const SIGNATURE_SPACE = buildHtml`<div style="height: 18pt"></div>`;

export async function buildAttendanceSheet(replica: Replica, training: Training): Promise<Report> {
  const attendees = await listAttendees(replica, { trainingId: training.id, view: 'all' });
  const unitNames = await getUnitNames(replica);
  const attendeeRows = attendees.map((attendee) => {
    const { fullName, jobTitle, unitId } = attendee.person;
    const mark = attendee.markedAt && translateKey(`trainings.attendance.views.${getMark(attendee)}`);
    return [fullName, joinParts(jobTitle, unitId && unitNames[unitId]), mark];
  });
  // For people who join on the day.
  const blankRows = Array.from({ length: training.status === 'planned' ? BLANK_ROW_COUNT : 0 }, () => ['', '', '']);

  return {
    title: translateKey('trainings.sheet.title'),
    subtitle: training.topic,
    body: [
      renderFacts([
        [translateKey('trainings.fields.plannedAt'), formatDate(training.plannedAt, 'D MMMM YYYY, HH:mm')],
        [translateKey('trainings.fields.durationHours'), formatDuration(training)],
        [translateKey('common.unit'), training.unitId && unitNames[training.unitId]],
        [translateKey('trainings.fields.location'), training.location],
        [translateKey('trainings.fields.trainer'), joinParts(training.trainer, training.provider)],
      ]),
      renderTable(
        COLUMNS.map((column) => translateKey(`trainings.sheet.columns.${column}`)),
        [...attendeeRows, ...blankRows].map((cells, index) => [index + 1, ...cells, SIGNATURE_SPACE]),
        [7, 30, 26, 13, 24],
      ),
      renderSignatureLines([
        { role: translateKey('trainings.fields.trainer'), name: training.trainer },
        { role: translateKey('trainings.certificate.employerSignature') },
      ]),
    ],
  };
}
