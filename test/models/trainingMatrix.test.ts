import {
  countMatrixStates,
  listDuePersonIds,
  listMatrixCells,
  listMatrixRows,
  type TopicScope,
} from '@/models/trainingMatrix';
import type { Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';
import { addToDate, getStartInstant, getToday } from '@/utils/dates';
import { FakeServer } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';
import { putAttendance, putPerson, putTraining } from './safetyRecords';

let server: FakeServer;
let scope: TopicScope;
let personId: string;

beforeEach(() => {
  server = new FakeServer();
  scope = { topicId: server.putRecord('trainingTopic', { name: 'Basic', isRequiredForAll: true }).id, unitId: null };
  personId = putPerson(server).id;
});

/** Lists the person in a one-year training whose validity ends `dayOffset` days from today. */
function addAttendance(dayOffset: number, fields: Partial<Schemas['Attendance']> = {}): void {
  const validUntil = addToDate(getToday(), dayOffset, 'day');
  const plannedAt = getStartInstant(addToDate(validUntil, -1, 'year'), 'day');
  putAttendance(server, putTraining(server, { topicId: scope.topicId, plannedAt, validUntil }), personId, fields);
}

async function openReplica(): Promise<Replica> {
  return (await new TestPhone(server).signIn()).replica;
}

describe('the matrix', () => {
  it.each([
    [-1, 'expired'],
    [0, 'expiring'],
    [30, 'expiring'],
    [31, 'valid'],
  ] as const)('lists a validity that ends in %i days as %s', async (dayOffset, view) => {
    addAttendance(dayOffset);

    const rows = await listMatrixRows(await openReplica(), { ...scope, view, search: '' }, { limit: 50, offset: 0 });

    expect(rows).toMatchObject([{ id: personId, cells: [{ state: view }] }]);
  });

  it('counts only the latest training of a person', async () => {
    addAttendance(200);
    addAttendance(-100);

    expect(await countMatrixStates(await openReplica(), scope)).toMatchObject({ valid: 1, expired: 0 });
  });

  it.each([
    [['2026-03-10', '2099-03-10', '2025-09-10'], '2099-03-10'],
    [['2026-03-10', null, '2099-03-10'], null],
  ])(
    'takes the longest of the validities %j of trainings at one time, as the server does',
    async (dates, expectedDate) => {
      for (const [index, validUntil] of dates.entries()) {
        const id = `0000000${index}-0000-4000-8000-000000000000`;
        putAttendance(server, putTraining(server, { id, topicId: scope.topicId, validUntil }), personId);
      }

      expect(await listMatrixCells(await openReplica(), [personId])).toMatchObject([{ validUntil: expectedDate }]);
    },
  );

  it('counts an absent attendee as never trained', async () => {
    addAttendance(200, { present: false });

    expect(await countMatrixStates(await openReplica(), scope)).toMatchObject({ valid: 0, never: 1 });
  });

  it('leaves out a leaver', async () => {
    addAttendance(-100);
    putPerson(server, { id: personId, status: 'terminated' });

    expect(await countMatrixStates(await openReplica(), scope)).toMatchObject({ all: 0, expired: 0 });
  });

  it('does not count an anonymized employee', async () => {
    addAttendance(-100);
    putPerson(server, { id: personId, isAnonymized: true });

    expect(await countMatrixStates(await openReplica(), scope)).toMatchObject({ all: 0, expired: 0 });
  });

  it('does not list an anonymized employee', async () => {
    putPerson(server, { id: personId, isAnonymized: true });
    const filter = { ...scope, view: 'never', search: '' } as const;

    expect(await listMatrixRows(await openReplica(), filter, { limit: 50, offset: 0 })).toEqual([]);
  });
});

describe('everyone who is due', () => {
  it.each([
    [-1, true],
    [30, true],
    [31, false],
  ])('for a validity that ends in %i days is %s', async (dayOffset, isDue) => {
    addAttendance(dayOffset);

    expect((await listDuePersonIds(await openReplica(), scope)).includes(personId)).toBe(isDue);
  });

  it.each([true, false])('for an untrained person follows isRequiredForAll = %s', async (isRequiredForAll) => {
    server.putRecord('trainingTopic', { id: scope.topicId, isRequiredForAll });

    expect((await listDuePersonIds(await openReplica(), scope)).includes(personId)).toBe(isRequiredForAll);
  });

  it('leaves out a person who is listed for an upcoming training', async () => {
    addAttendance(375, { present: false, markedAt: null });

    expect(await listDuePersonIds(await openReplica(), scope)).toEqual([]);
  });
});
