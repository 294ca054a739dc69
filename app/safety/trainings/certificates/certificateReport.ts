import { translateKey } from '@/locales/i18n';
import { type Attendee, listPersonAttendances } from '@/models/attendances';
import { findOrganization } from '@/models/organization';
import type { Training } from '@/models/trainings';
import type { Replica } from '@/services/database/replica';
import { buildHtml } from '@/services/reports/html';
import { renderSignatureLines, type Report } from '@/services/reports/layout';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { formatDuration } from '../formatDuration';

const DATE_PATTERN = 'D MMMM YYYY';
const MAX_SHORT_NAME_LENGTH = 40;

const STYLE = buildHtml`<style>
  body { display: flex; flex-direction: column; min-height: 490pt; --closing-height: 100pt; }
  h1 { margin-top: auto; padding-top: 8pt; font-size: 22pt; letter-spacing: 2pt; text-transform: uppercase; color: var(--accent); }
  h1, h1 + div, .holder { text-align: center; }
  .holder { margin: 12pt 0; font-size: 11pt; }
  .holder .name { font-family: Georgia, 'Noto Serif', serif; font-weight: bold; line-height: 1.2; }
  .holder p { margin: 8pt 0 0; }
  .holder .topic { font-size: 16pt; font-weight: bold; }
  .details { display: grid; grid-template-columns: repeat(4, 1fr); gap: 6pt 12pt; padding: 9pt 12pt; border: 1pt solid var(--accent); border-radius: 6pt; }
  .details .muted, .contents { font-size: 8pt; }
  .contents { margin: 6pt 12pt 0; }
  .signatures { margin: auto 80pt 0; padding-top: 36pt; gap: 80pt; }
</style>`;

export function getCertificateFileName({ person, certificateNo }: Attendee): string {
  return translateKey('trainings.certificate.fileName', { number: certificateNo ?? '', name: person.fullName });
}

async function listDetails(
  replica: Replica,
  training: Training,
  attendee: Attendee,
): Promise<[string, string | null | undefined][]> {
  const { person, certifiedAt } = attendee;
  const { topicId, plannedAt, validUntil } = training;
  const employerName = (await findOrganization(replica))?.name;
  const unit = await replica.findRecord('unit', person.unitId);
  const rootUnit = await replica.findRecord('unit', unit?.parentId && unit.pathIds[0]);
  const isRepeat = (await listPersonAttendances(replica, person.id)).some(
    (other) => other.id !== attendee.id && other.present && other.topicId === topicId && other.plannedAt < plannedAt,
  );
  return [
    [translateKey('trainings.certificate.trainingDate'), formatDate(plannedAt, DATE_PATTERN)],
    [translateKey('trainings.fields.durationHours'), formatDuration(training)],
    [
      translateKey('trainings.certificate.kind'),
      translateKey(isRepeat ? 'trainings.certificate.repeat' : 'trainings.certificate.first'),
    ],
    [
      translateKey('trainings.validUntil'),
      validUntil ? formatDate(validUntil, DATE_PATTERN) : translateKey('trainings.noExpiry'),
    ],
    [translateKey('trainings.certificate.employer'), employerName],
    [translateKey('trainings.certificate.workplace'), joinParts(rootUnit?.name, unit?.name) || employerName],
    [translateKey('trainings.fields.provider'), training.provider ?? employerName],
    [translateKey('trainings.certificate.fields.certifiedAt'), certifiedAt && formatDate(certifiedAt, DATE_PATTERN)],
  ];
}

export async function buildCertificateReport(
  replica: Replica,
  training: Training,
  attendee: Attendee,
): Promise<Report> {
  const { fullName, jobTitle } = attendee.person;
  const contents = (await replica.findRecord('trainingTopic', training.topicId))?.contents;
  const details = (await listDetails(replica, training, attendee)).map(
    ([label, value]) => buildHtml`<div><div class="muted">${label}</div><strong>${value}</strong></div>`,
  );
  return {
    title: translateKey('trainings.certificate.title'),
    subtitle: translateKey('trainings.certificate.number', { number: attendee.certificateNo ?? '' }),
    orientation: 'landscape',
    body: [
      STYLE,
      buildHtml`<div class="holder">
        <div class="name" style="font-size: ${fullName.length > MAX_SHORT_NAME_LENGTH ? 20 : 28}pt">${fullName}</div>
        <div class="muted">${jobTitle}</div>
        <p>${translateKey('trainings.certificate.statement')}</p>
        <div class="topic">${training.topic}</div>
      </div>`,
      buildHtml`<div class="details">${details}</div>`,
      contents &&
        buildHtml`<p class="contents"><strong>${translateKey('trainings.topics.fields.contents')}</strong><br />${contents}</p>`,
      renderSignatureLines([
        { role: translateKey('trainings.fields.trainer'), name: training.trainer },
        { role: translateKey('trainings.certificate.employerSignature') },
      ]),
    ],
  };
}
