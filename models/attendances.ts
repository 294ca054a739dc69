import sql, { type Sql } from 'sql-template-tag';
import { pickSchemaFields } from '@/services/api/schemas';
import type { Overlay } from '@/services/database/overlays';
import { isOneOf, type Page, type Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import specification from '@/server/openapi.json';
import type { LocalRecord, Schemas } from '@/types/api';
import type { Person } from './people';
import { type Training, TRAININGS } from './trainings';
import { buildCommand, buildDeletion, type Collection } from './writes';

export type Attendance = LocalRecord<'attendance'>;
export type Attendee = Attendance & { person: Person };
export type AttendanceCounts = Record<'all' | 'present' | 'absent' | 'unmarked' | 'numbered' | 'printed', number>;
export type TrainingSummary = Pick<Training, 'id' | 'topicId' | 'topic' | 'plannedAt' | 'validUntil'>;

export const MAX_PEOPLE_PER_REQUEST = specification.components.schemas.AttendeeSelection.properties.personIds.maxItems;

const ATTENDANCES: Collection<'attendance'> = { type: 'attendance', path: '/attendances' };

// An anonymized attendee needs no PDF.
const IS_PRINTED = sql`(body ->> 'certificateUrl' IS NOT NULL OR body ->> 'isAnonymized' IS TRUE)`;

const VIEW_CONDITIONS = {
  all: sql`true`,
  present: sql`body ->> 'present'`,
  absent: sql`body ->> 'markedAt' IS NOT NULL AND NOT body ->> 'present'`,
  unmarked: sql`body ->> 'markedAt' IS NULL`,
  unprinted: sql`body ->> 'certificateNo' IS NOT NULL AND NOT ${IS_PRINTED}`,
};

interface AttendeeFilter {
  trainingId: string;
  view: keyof typeof VIEW_CONDITIONS;
  search?: string;
}

/** The id that the server gives the row, as the API defines it. */
export function getAttendanceId(trainingId: string, personId: string): string {
  return trainingId.slice(0, 18) + personId.slice(18);
}

export function getMark({ present, markedAt }: Attendance): 'present' | 'absent' | 'unmarked' {
  if (markedAt === null) return 'unmarked';
  return present ? 'present' : 'absent';
}

function isInTraining(trainingId: string): Sql {
  return sql`body ->> 'trainingId' = ${trainingId}`;
}

/** In Turkish name order. */
export async function listAttendees(
  replica: Replica,
  { trainingId, view, search }: AttendeeFilter,
  page?: Page,
): Promise<Attendee[]> {
  const where = sql`id IN (
    SELECT body ->> 'personId' FROM ${replica.selectRecords('attendance')}
    WHERE ${isInTraining(trainingId)} AND ${VIEW_CONDITIONS[view]})`;
  // The unary plus makes SQLite look the ids up instead of scanning the name index.
  const people = await replica.listRecords('person', { where, search, orderBy: sql`+sort_key, id`, page });
  const attendanceIds = people.map((person) => getAttendanceId(trainingId, person.id));
  const attendances = await replica.listRecords('attendance', {
    where: isOneOf(sql`id`, attendanceIds),
    orderBy: sql`id`,
  });
  const attendancesByPersonId = new Map(attendances.map((attendance) => [attendance.personId, attendance]));
  return people.flatMap((person) => {
    const attendance = attendancesByPersonId.get(person.id);
    return attendance ? { ...attendance, person } : [];
  });
}

export function countAttendances(replica: Replica, trainingId: string): Promise<AttendanceCounts> {
  return replica.getRow(sql`
    SELECT count(*) AS "all", count(*) FILTER (WHERE ${VIEW_CONDITIONS.present}) AS present,
      count(*) FILTER (WHERE ${VIEW_CONDITIONS.absent}) AS absent,
      count(*) FILTER (WHERE ${VIEW_CONDITIONS.unmarked}) AS unmarked,
      count(body ->> 'certificateNo') AS numbered, count(*) FILTER (WHERE ${VIEW_CONDITIONS.present} AND ${IS_PRINTED}) AS printed
    FROM ${replica.selectRecords('attendance')} WHERE ${isInTraining(trainingId)}`);
}

/** Newest first. */
export function listPersonAttendances(replica: Replica, personId: string): Promise<Attendance[]> {
  return replica.listRecords('attendance', {
    where: sql`body ->> 'personId' = ${personId}`,
    orderBy: sql`body ->> 'plannedAt' DESC`,
  });
}

export function buildAttendeeAddition(training: TrainingSummary, personIds: string[]): WriteRequest {
  const { id: trainingId, topicId, topic, plannedAt, validUntil } = training;
  const sharedFields: Omit<Schemas['Attendance'], keyof Schemas['RecordMetadata'] | 'personId'> = {
    trainingId,
    topicId,
    topic,
    plannedAt,
    validUntil,
    present: false,
    markedAt: null,
    certificateNo: null,
    certifiedAt: null,
    certificateUrl: null,
  };
  return {
    ...buildCommand(TRAININGS, trainingId, {
      command: 'add-attendees',
      body: { personIds },
      title: topic,
      changes: {},
    }),
    overlays: personIds.map((personId) => ({
      type: 'attendance',
      id: getAttendanceId(trainingId, personId),
      kind: 'create',
      fields: { ...sharedFields, personId },
    })),
  };
}

export function buildAttendanceMarks({ id, topic }: TrainingSummary, marks: Schemas['AttendanceMarks']): WriteRequest {
  const { personIds, ...fields } = marks;
  const request = buildCommand(TRAININGS, id, {
    command: 'mark-attendance',
    body: marks,
    title: topic,
    changes: marks.present ? { status: 'held' } : {},
  });
  const overlays = personIds.map((personId): Overlay => ({
    type: 'attendance',
    id: getAttendanceId(id, personId),
    kind: 'update',
    fields,
  }));
  return { ...request, overlays: [...request.overlays, ...overlays] };
}

export function buildCertificateIssue({ id, topic }: Training): WriteRequest {
  return buildCommand(TRAININGS, id, { command: 'issue-certificates', title: topic, changes: { status: 'certified' } });
}

/** It names what the PDF shows, so that the server can discard one that a correction has outdated meanwhile. */
export function buildCertificateAttachment(
  training: Training,
  { id, person, certificateNo }: Attendee,
  certificateUrl: string,
): WriteRequest {
  return buildCommand(ATTENDANCES, id, {
    command: 'attach-certificate',
    body: { certificateUrl, certificateNo, training: pickSchemaFields('CertifiedTraining', training) },
    title: person.fullName,
    changes: { certificateUrl },
  });
}

export function buildAttendanceDeletion({ id, person }: Attendee): WriteRequest {
  return buildDeletion(ATTENDANCES, id, person.fullName);
}
