import { getAttendanceId } from '@/models/attendances';
import type { Schemas } from '@/types/api';
import type { FakeServer } from '../support/fakeServer';

export function putPerson(server: FakeServer, fields: Partial<Schemas['Person']> = {}): Schemas['Person'] {
  return server.putRecord('person', {
    fullName: 'Ali Yılmaz',
    status: 'active',
    unitId: null,
    jobTitle: null,
    ...fields,
  });
}

export function putTraining(server: FakeServer, fields: Partial<Schemas['Training']> = {}): Schemas['Training'] {
  return server.putRecord('training', {
    topic: 'Basic safety training',
    plannedAt: '2025-03-10T06:00:00.000Z',
    durationHours: 8,
    delivery: 'faceToFace',
    status: 'held',
    unitId: null,
    validUntil: null,
    ...fields,
  });
}

/** The person is present unless `fields` says otherwise. */
export function putAttendance(
  server: FakeServer,
  { id: trainingId, topicId, topic, plannedAt, validUntil }: Schemas['Training'],
  personId: string,
  fields: Partial<Schemas['Attendance']> = {},
): Schemas['Attendance'] {
  const id = getAttendanceId(trainingId, personId);
  const trainingFields = { trainingId, topicId, topic, plannedAt, validUntil };
  return server.putRecord('attendance', {
    id,
    personId,
    ...trainingFields,
    present: true,
    markedAt: plannedAt,
    ...fields,
  });
}
