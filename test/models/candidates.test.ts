import { findDuplicateCandidate, type IdentifyingField } from '@/models/candidates';
import { TestPhone } from '../support/testPhone';

async function createPool(): Promise<{ phone: TestPhone; candidateId: string }> {
  const phone = new TestPhone();
  const { id } = phone.server.putRecord('candidate', {
    fullName: 'İrem Işık',
    email: 'irem@example.com',
    phone: '+90 (555) 000 01 10',
  });
  return { phone: await phone.signIn(), candidateId: id };
}

it.each<[IdentifyingField, string]>([
  ['fullName', ' IREM  isik'],
  ['email', 'IREM@example.com'],
  ['phone', '05550000110'],
])('finds a duplicate by %s %j', async (field, value) => {
  const { phone, candidateId } = await createPool();

  expect(await findDuplicateCandidate(phone.replica, 'new', field, value)).toMatchObject({ id: candidateId });
});

it.each<[IdentifyingField, string]>([
  ['fullName', 'İrem Iş'],
  ['email', ''],
  ['phone', '0555 000 01 11'],
])('finds no duplicate by %s %j', async (field, value) => {
  const { phone } = await createPool();

  expect(await findDuplicateCandidate(phone.replica, 'new', field, value)).toBeNull();
});

it('excludes the edited candidate', async () => {
  const { phone, candidateId } = await createPool();

  expect(await findDuplicateCandidate(phone.replica, candidateId, 'email', 'irem@example.com')).toBeNull();
});
