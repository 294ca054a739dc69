import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { hrFeature } from '@/app/hr/manifest';
import { personnelFeature } from '@/app/personnel/manifest';
import { syncFeature } from '@/app/sync/manifest';
import { translateKey } from '@/locales/i18n';
import {
  type ApplicationDetails,
  buildApplicationMove,
  buildApplicationRejection,
  buildInterviewScheduling,
  findApplication,
} from '@/models/applications';
import { buildAcknowledgement } from '@/models/instructions';
import { buildPersonActivation, buildPersonSave } from '@/models/people';
import { buildPpeDistribution } from '@/models/ppeIssues';
import { describeErrorCode } from '@/services/api/errorText';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import { type Failure, FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';

const NOT_FOUND: Failure = { status: 404, code: 'not_found' };
const INVALID_ITEM: Failure = {
  status: 422,
  code: 'validation_failed',
  errors: [{ field: 'item', code: 'invalid', message: 'is invalid' }],
};

async function createPhone(): Promise<{ phone: TestPhone; personIds: string[] }> {
  const server = new FakeServer();
  const personIds = ['Ali Kaya', 'Elif Demir'].map(
    (fullName) => server.putRecord('person', { fullName, status: 'active', unitId: null }).id,
  );
  return { phone: await new TestPhone(server).signIn(), personIds };
}

function buildDistribution(personIds: string[]): WriteRequest {
  return buildPpeDistribution({ personIds, item: 'Welding mask', issuedAt: '2026-03-02' });
}

async function renderRefusedCommand(
  phone: TestPhone,
  request: WriteRequest,
  failure: Failure,
  feature = personnelFeature,
): Promise<void> {
  await phone.setOnline(false);
  await phone.queueWrite(request);
  phone.server.failOnce(/^POST/, failure);
  await phone.setOnline(true);
  renderScreen(phone, { ...feature, ...syncFeature }, 'Sync');
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it("opens a refused command's form with its input and the server's field error", async () => {
  const { phone, personIds } = await createPhone();
  await renderRefusedCommand(phone, buildDistribution(personIds), INVALID_ITEM);

  await pressButton('Correct and send');

  expect(await screen.findByLabelText('Issued to: Ali Kaya, Elif Demir')).toBeOnTheScreen();
  expect(screen.getByLabelText('Item')).toHaveDisplayValue('Welding mask');
  expect(screen.getByText(describeErrorCode('invalid'))).toBeOnTheScreen();
});

it("clears the server's field error when the field is edited", async () => {
  const { phone, personIds } = await createPhone();
  await renderRefusedCommand(phone, buildDistribution(personIds), INVALID_ITEM);
  await pressButton('Correct and send');

  fireEvent.changeText(await screen.findByLabelText('Item'), 'Welding helmet');

  await waitFor(() => expect(screen.queryByText(describeErrorCode('invalid'))).toBeNull());
});

it('replaces a refused distribution with one that omits the deleted person and keeps the other record id', async () => {
  const { phone, personIds } = await createPhone();
  const request = buildDistribution(personIds);
  phone.server.removeRecord('person', personIds[0]!);
  await renderRefusedCommand(phone, request, NOT_FOUND);
  await pressButton('Correct and send');

  await pressButton('Save');

  await screen.findByText('Nothing is waiting');
  expect(phone.server.writes).toMatchObject([
    { body: { item: 'Welding mask', issues: [{ id: request.overlays[1]?.id, personId: personIds[1] }] } },
  ]);
});

it('replaces a refused acknowledgement with one that omits the deleted person and keeps its time', async () => {
  const { phone, personIds } = await createPhone();
  const instruction = phone.server.putRecord('instruction', { title: 'Lockout' });
  const acknowledgedAt = '2026-03-02T08:00:00.000Z';
  phone.server.removeRecord('person', personIds[0]!);
  await renderRefusedCommand(phone, buildAcknowledgement(instruction, { personIds, acknowledgedAt }), NOT_FOUND);
  await pressButton('Correct and send');

  await pressButton('Save');

  await screen.findByText('Nothing is waiting');
  expect(phone.server.writes).toMatchObject([{ body: { personIds: [personIds[1]], acknowledgedAt } }]);
});

it('offers no form for a command that was refused with 403', async () => {
  const { phone, personIds } = await createPhone();

  await renderRefusedCommand(phone, buildDistribution(personIds), { status: 403, code: 'forbidden' });

  expect(await screen.findByRole('button', { name: 'Send again' })).toBeOnTheScreen();
});

it("shares a refused command's date with ordinary spaces", async () => {
  const shareMock = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { phone, personIds } = await createPhone();
  await renderRefusedCommand(phone, buildDistribution(personIds), NOT_FOUND);
  fireEvent.press(await screen.findByText('Welding mask'));

  await pressButton(translateKey('sync.shareText'));

  await waitFor(() => expect(shareMock).toHaveBeenCalledWith({ message: expect.stringContaining('2 Mar 2026') }));
});

describe('application commands', () => {
  async function openCorrection(buildRequest: (application: ApplicationDetails) => WriteRequest): Promise<FakeServer> {
    const server = new FakeServer();
    const { id } = server.putRecord('application', {
      candidateId: server.putRecord('candidate', { fullName: 'Zeynep Arslan' }).id,
      postingId: server.putRecord('posting', { title: 'Technician' }).id,
      stage: 'interview',
      interviewAt: '2026-03-01T07:00:00.000Z',
    });
    const phone = await new TestPhone(server).signIn();
    const request = buildRequest((await findApplication(phone.replica, id))!);
    await renderRefusedCommand(phone, request, { status: 409, code: 'application_closed' }, hrFeature);
    await pressButton('Correct and send');
    return server;
  }

  it("opens a refused rejection with its reason and the server's error", async () => {
    await openCorrection((application) => buildApplicationRejection(application, 'No forklift licence'));

    expect(await screen.findByLabelText('Reason for rejection')).toHaveDisplayValue('No forklift licence');
    expect(screen.getByText(describeErrorCode('application_closed'))).toBeOnTheScreen();
  });

  it('replaces a refused rejection with one that has the edited reason', async () => {
    const server = await openCorrection((application) => buildApplicationRejection(application, 'No forklift licence'));

    fireEvent.changeText(await screen.findByLabelText('Reason for rejection'), 'Position filled');
    await pressButton('Reject application');

    await screen.findByText('Nothing is waiting');
    expect(server.writes).toMatchObject([{ body: { reason: 'Position filled' } }]);
  });

  it("sends the refused interview time again, not the application's stored time", async () => {
    const interviewAt = '2026-03-02T08:00:00.000Z';
    const server = await openCorrection((application) => buildInterviewScheduling(application, interviewAt));

    await pressButton('Save');

    await screen.findByText('Nothing is waiting');
    expect(server.writes).toMatchObject([{ body: { interviewAt } }]);
  });

  it("sends the refused stage again, not the application's stored stage", async () => {
    const server = await openCorrection((application) => buildApplicationMove(application, 'offer'));

    await pressButton('Save');

    await screen.findByText('Nothing is waiting');
    expect(server.writes).toMatchObject([{ body: { stage: 'offer' } }]);
  });
});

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
