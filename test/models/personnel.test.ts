import { getExpiryState } from '@/models/expiry';
import { buildAcknowledgement, countRecipients } from '@/models/instructions';
import { buildPersonSave, getHeadCounts, listPeople, type PersonFilter } from '@/models/people';
import { countItemsOfPerson, listRegisterEntries } from '@/models/personItems';
import { buildPpeIssueSave } from '@/models/ppeIssues';
import type { Schemas } from '@/types/api';
import { TestPhone } from '../support/testPhone';

const TODAY = '2027-01-11';

let phone: TestPhone;

beforeEach(() => {
  phone = new TestPhone();
  phone.server.putRecord('unit', { id: 'plant', name: 'Plant', parentId: null, pathIds: ['plant'] });
  phone.server.putRecord('unit', { id: 'yard', name: 'Yard', parentId: 'plant', pathIds: ['plant', 'yard'] });
});

function addPerson(fullName: string, fields: Partial<Schemas['Person']> = {}): string {
  return phone.server.putRecord('person', { fullName, status: 'active', unitId: null, ...fields }).id;
}

function addQualification(personId: string, kind: string, fields: Partial<Schemas['Qualification']> = {}): void {
  phone.server.putRecord('qualification', { personId, kind, expiresAt: null, isSuperseded: false, ...fields });
}

async function listNames(filter: Partial<PersonFilter> = {}): Promise<string[]> {
  await phone.signIn();
  return (await listPeople(phone.replica, { status: 'employed', ...filter })).map((person) => person.fullName);
}

describe('the personnel list', () => {
  it('finds Işık and IŞIK by isik', async () => {
    ['Ada Işık', 'ECE IŞIK', 'Can Demir'].forEach((name) => addPerson(name));

    expect(await listNames({ search: 'isik' })).toEqual(['Ada Işık', 'ECE IŞIK']);
  });

  it('sorts Çelik between Can and Demir', async () => {
    ['Demir', 'Çelik', 'Can'].forEach((name) => addPerson(name));

    expect(await listNames()).toEqual(['Can', 'Çelik', 'Demir']);
  });

  it('finds a person by the first digits of their national ID', async () => {
    phone.server.putRecord('personIdentity', { id: addPerson('Ada'), nationalId: '31415926590' });
    addPerson('Can');

    expect(await listNames({ search: '314 159' })).toEqual(['Ada']);
  });

  it('includes the units below the chosen one', async () => {
    addPerson('Ada', { unitId: 'yard' });
    addPerson('Can');

    expect(await listNames({ unitId: 'plant' })).toEqual(['Ada']);
  });
});

it("counts a unit's employees together with those below it", async () => {
  addPerson('Ada', { unitId: 'plant' });
  addPerson('Can', { unitId: 'yard', status: 'terminationPending' });
  addPerson('Ece', { unitId: 'yard', status: 'terminated' });
  await phone.signIn();

  expect(await getHeadCounts(phone.replica)).toEqual({ plant: 2, yard: 1 });
});

it.each([
  ['2027-01-10', 'expired'],
  [TODAY, 'expiring'],
  ['2027-02-10', 'expiring'],
  ['2027-02-11', 'valid'],
  [null, 'valid'],
])('classifies the expiry date %s as %s', (expiresAt, expectedState) => {
  expect(getExpiryState(expiresAt, TODAY)).toBe(expectedState);
});

describe('the qualification register', () => {
  async function listKinds(search = ''): Promise<unknown[]> {
    await phone.signIn();
    const filter = { type: 'qualification', state: 'all', search, today: TODAY } as const;
    const entries = await listRegisterEntries(phone.replica, filter, { limit: 10, offset: 0 });
    return entries.map((entry) => 'kind' in entry && entry.kind);
  }

  it('lists expired and expiring qualifications first', async () => {
    const personId = addPerson('Ada');
    addQualification(personId, 'Crane');
    addQualification(personId, 'First aid', { expiresAt: '2027-01-20' });
    addQualification(personId, 'Welding', { expiresAt: '2026-12-01' });

    expect(await listKinds()).toEqual(['Welding', 'First aid', 'Crane']);
  });

  it("leaves out an anonymized employee's qualification", async () => {
    addQualification(addPerson('Anonymous', { isAnonymized: true }), 'Welding', { expiresAt: '2026-12-01' });

    expect(await listKinds()).toEqual([]);
  });

  it('searches the kind and the name, and not the job title', async () => {
    const personId = addPerson('Ada', { jobTitle: 'Forklift operator' });
    addQualification(personId, 'Forklift licence');
    addQualification(personId, 'First aid');

    expect(await listKinds('ada forklift')).toEqual(['Forklift licence']);
  });
});

it('does not count a renewed qualification as expired', async () => {
  const personId = addPerson('Ada');
  addQualification(personId, 'Welding', { expiresAt: '2026-12-01', isSuperseded: true });
  await phone.signIn();

  expect(await countItemsOfPerson(phone.replica, personId, TODAY)).toMatchObject({ expired: 0 });
});

describe('offline', () => {
  it("shows a new person's identity details", async () => {
    await (await phone.signIn()).setOnline(false);

    await phone.queueWrite(
      buildPersonSave({ id: 'ada', existing: null }, { fullName: 'Ada', nationalId: '31415926590' }),
    );

    expect(await phone.replica.findRecord('personIdentity', 'ada')).toMatchObject({ nationalId: '31415926590' });
  });

  it('shows one equipment record per recipient', async () => {
    const personIds = [addPerson('Ada'), addPerson('Can')];
    await (await phone.signIn()).setOnline(false);

    await phone.queueWrite(
      buildPpeIssueSave({ id: 'issue', existing: null }, { personIds, item: 'Mask', issuedAt: TODAY }),
    );

    expect(await phone.replica.countRecords('ppeIssue')).toBe(2);
  });

  it("counts a queued acknowledgement beside another phone's", async () => {
    const [firstId = '', secondId = ''] = ['Ada', 'Can', 'Ece'].map((name) => addPerson(name, { unitId: 'yard' }));
    const instruction = phone.server.putRecord('instruction', { title: 'Lockout', unitId: 'plant' });
    phone.server.putRecord('acknowledgement', { instructionId: instruction.id, personId: firstId });
    await (await phone.signIn()).setOnline(false);

    const body = { personIds: [secondId], acknowledgedAt: `${TODAY}T08:00:00.000Z` };
    await phone.queueWrite(buildAcknowledgement(instruction, body));

    expect(await countRecipients(phone.replica, instruction.id)).toEqual({ audience: 3, acknowledged: 2, pending: 1 });
  });
});

it('leaves an anonymized employee out of a picker', async () => {
  addPerson('Ali Kaya');
  addPerson('Anonymous', { isAnonymized: true });

  expect(await listNames({ excludesAnonymized: true })).toEqual(['Ali Kaya']);
});

it('expects no acknowledgement from an anonymized employee', async () => {
  addPerson('Ali Kaya');
  addPerson('Anonymous', { isAnonymized: true });
  const instruction = phone.server.putRecord('instruction', { title: 'Lockout', unitId: null });
  await phone.signIn();

  expect(await countRecipients(phone.replica, instruction.id)).toEqual({ audience: 1, acknowledged: 0, pending: 1 });
});
