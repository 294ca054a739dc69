import { findExaminationDefaults, type FitnessCategory, listFitness } from '@/models/examinations';
import type { Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';
import { addToDate, getToday } from '@/utils/dates';
import { FakeServer } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';
import { putPerson } from './safetyRecords';

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
});

/** Stores a yearly examination whose next date is `dayOffset` days from today. */
function putExamination(
  person: { id: string },
  dayOffset: number,
  result: Schemas['Examination']['result'] = 'fit',
): void {
  const nextDueAt = addToDate(getToday(), dayOffset, 'day');
  server.putRecord('examination', {
    personId: person.id,
    examinedAt: addToDate(nextDueAt, -1, 'year'),
    nextDueAt,
    result,
  });
}

async function openReplica(): Promise<Replica> {
  return (await new TestPhone(server).signIn()).replica;
}

async function listNames(category: FitnessCategory): Promise<string[]> {
  const people = await listFitness(await openReplica(), { category, unitId: null }, { limit: 50, offset: 0 });
  return people.map((person) => person.fullName);
}

it('lists as due those never examined, then those due within 30 days by date', async () => {
  putExamination(putPerson(server, { fullName: 'Ali' }), 31);
  putExamination(putPerson(server, { fullName: 'Banu' }), 30);
  putExamination(putPerson(server, { fullName: 'Cem' }), -1);
  putPerson(server, { fullName: 'Deniz' });

  expect(await listNames('due')).toEqual(['Deniz', 'Cem', 'Banu']);
});

it.each(['terminated', 'candidate'] as const)('does not list a person with status %s as due', async (status) => {
  putPerson(server, { status });

  expect(await listNames('due')).toEqual([]);
});

it('does not list an anonymized employee as due', async () => {
  putPerson(server, { isAnonymized: true });

  expect(await listNames('due')).toEqual([]);
});

it.each(['fitWithRestrictions', 'unfit'] as const)('lists the result %s as restricted', async (result) => {
  putExamination(putPerson(server, { fullName: 'Ali' }), 200, result);

  expect(await listNames('restricted')).toEqual(['Ali']);
});

it.each(['due', 'restricted'] as const)('ignores a superseded examination in category %s', async (category) => {
  const person = putPerson(server);
  putExamination(person, 200);
  putExamination(person, -100, 'unfit');

  expect(await listNames(category)).toEqual([]);
});

it('suggests a periodic examination for an employee who was examined before', async () => {
  const person = putPerson(server);
  putExamination(person, 10);

  expect(await findExaminationDefaults(await openReplica(), person.id)).toMatchObject({ kind: 'periodic' });
});
