import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { personnelFeature } from '@/app/personnel/manifest';
import { syncFeature } from '@/app/sync/manifest';
import { buildPersonActivation, buildPersonSave } from '@/models/people';
import { describeErrorCode } from '@/services/api/errorText';
import type { Schemas } from '@/types/api';
import { type Failure, FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';
import { buildDistribution, pressButton, renderRefusedCommand } from './refusals';

describe('adding an employee who has a file', () => {
  const FIELDS = { fullName: 'Zeynep Arslan', nationalId: '10000000146' };
  const FORMER_EMPLOYEE = { status: 'terminated', terminationDate: '2020-06-30' } as const;
  const LOCKED: Failure = { status: 409, code: 'subject_locked' };
  const FILE_ID = randomUUID();
  const ACTIVATION = { method: 'POST', path: `/people/${FILE_ID}/activate` };

  function createPhoneWithFile(
    fields: Partial<Schemas['Person']> = {},
    modules: Schemas['ModuleName'][] = ['hr'],
  ): Promise<TestPhone> {
    const server = new FakeServer({ modules, permissions: ['person:write'] });
    server.putRecord('person', {
      id: FILE_ID,
      fullName: FIELDS.fullName,
      status: 'candidate',
      unitId: null,
      ...fields,
    });
    server.putRecord('personIdentity', { id: FILE_ID, nationalId: FIELDS.nationalId });
    return new TestPhone(server).signIn();
  }

  async function addEmployeeOffline(phone: TestPhone, fullName = FIELDS.fullName): Promise<void> {
    await phone.setOnline(false);
    renderScreen(phone, personnelFeature, 'PersonForm', {});
    fireEvent.changeText(await screen.findByLabelText('Full name'), fullName);
    fireEvent.changeText(screen.getByLabelText('National ID'), FIELDS.nationalId);
    await screen.findByText(/^Zeynep Arslan has/);
    await pressButton('Save');
  }

  async function openRefusedActivation(phone: TestPhone): Promise<void> {
    const person = (await phone.replica.findRecord('person', FILE_ID))!;
    await renderRefusedCommand(
      phone,
      personnelFeature,
      buildPersonActivation(person, { ...FIELDS, jobTitle: 'Welder' }, new Date()),
      LOCKED,
    );
    await pressButton('Correct and send');
    await screen.findByText(/^Zeynep Arslan has/);
  }

  /** Queues a new person, an equipment issue to them and an edit, and has the server refuse the first. */
  async function openRefusedCreation(phone: TestPhone): Promise<void> {
    const id = randomUUID();
    await phone.setOnline(false);
    await phone.queueWrite(buildPersonSave({ id, existing: null }, FIELDS));
    await phone.queueWrite(buildDistribution([id]));
    const existing = await phone.replica.findRecord('person', id);
    await phone.queueWrite(buildPersonSave({ id, existing }, { ...FIELDS, jobTitle: 'Welder' }));
    phone.server.failOnce(/^PUT/, { status: 422, code: 'validation_failed' });
    await phone.setOnline(true);
    renderScreen(phone, { ...personnelFeature, ...syncFeature }, 'Sync');
    await pressButton('Correct and send');
    await screen.findByText(/^Zeynep Arslan has/);
  }

  it.each([
    ['a candidate', {}],
    ['a former employee', FORMER_EMPLOYEE],
  ])('shows the file of %s as active offline, with the HR module disabled', async (_name, fields) => {
    const phone = await createPhoneWithFile(fields, []);

    await addEmployeeOffline(phone);

    await waitFor(() => expect(screen.queryByLabelText('Full name')).toBeNull());
    expect(await phone.listUnsentWrites()).toMatchObject([{ request: ACTIVATION }]);
    expect(await phone.replica.listRecords('person')).toMatchObject([
      { id: FILE_ID, status: 'active', terminationDate: null },
    ]);
  });

  it('refers to a hire request for a former employee, with the HR module enabled', async () => {
    const phone = await createPhoneWithFile(FORMER_EMPLOYEE);

    await addEmployeeOffline(phone);

    expect(await screen.findByText(/request a hire under Human resources/)).toBeOnTheScreen();
    expect(await phone.listUnsentWrites()).toEqual([]);
  });

  it('refuses another given name offline', async () => {
    await addEmployeeOffline(await createPhoneWithFile(), 'Ali Arslan');

    expect(await screen.findByText(describeErrorCode('national_id_name_mismatch'))).toBeOnTheScreen();
  });

  it('refuses a hire date before the last working day offline', async () => {
    await addEmployeeOffline(await createPhoneWithFile({ ...FORMER_EMPLOYEE, terminationDate: '2099-01-01' }, []));

    expect(await screen.findByText(/^Choose a date after the last working day/)).toBeOnTheScreen();
  });

  it.each(['candidate', 'active'] as const)(
    'sends a refused activation again to a file with status %s',
    async (status) => {
      const phone = await createPhoneWithFile({ status });
      await openRefusedActivation(phone);

      await pressButton('Save');

      await screen.findByText('Nothing is waiting');
      expect(phone.server.writes).toMatchObject([{ ...ACTIVATION, body: { ...FIELDS, jobTitle: 'Welder' } }]);
    },
  );

  it('replaces a refused activation with a PUT when the national ID is corrected', async () => {
    const phone = await createPhoneWithFile();
    await openRefusedActivation(phone);

    fireEvent.changeText(screen.getByLabelText('National ID'), '10000000214');
    await pressButton('Save');

    await screen.findByText('Nothing is waiting');
    expect(phone.server.writes).toMatchObject([{ method: 'PUT', path: expect.not.stringContaining(FILE_ID) }]);
  });

  it("replaces a refused PUT and its edits with the activation, and gives dependent writes the file's id", async () => {
    const phone = await createPhoneWithFile();
    await openRefusedCreation(phone);

    await pressButton('Save');

    await screen.findByText('Nothing is waiting');
    expect(phone.server.writes).toMatchObject([
      { ...ACTIVATION, body: { jobTitle: 'Welder' } },
      { body: { issues: [{ personId: FILE_ID }] } },
    ]);
  });

  it('keeps the form open when the activation that replaced a refused PUT is refused too', async () => {
    const phone = await createPhoneWithFile();
    await openRefusedCreation(phone);
    phone.server.failOnce(/activate$/, LOCKED);

    await pressButton('Save');

    await screen.findByText(describeErrorCode('subject_locked'));
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Welder');
  });
});
