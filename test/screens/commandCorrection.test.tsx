import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { hrFeature } from '@/app/hr/manifest';
import { personnelFeature } from '@/app/personnel/manifest';
import { translateKey } from '@/locales/i18n';
import {
  type ApplicationDetails,
  buildApplicationMove,
  buildApplicationRejection,
  buildInterviewScheduling,
  findApplication,
} from '@/models/applications';
import { buildAcknowledgement } from '@/models/instructions';
import { describeErrorCode } from '@/services/api/errorText';
import type { WriteRequest } from '@/services/database/writeQueue';
import { type Failure, FakeServer } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';
import { buildDistribution, NOT_FOUND, pressButton, renderRefusedCommand } from './refusals';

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

it("opens a refused command's form with its input and the server's field error", async () => {
  const { phone, personIds } = await createPhone();
  await renderRefusedCommand(phone, personnelFeature, buildDistribution(personIds), INVALID_ITEM);

  await pressButton('Correct and send');

  expect(await screen.findByLabelText('Issued to: Ali Kaya, Elif Demir')).toBeOnTheScreen();
  expect(screen.getByLabelText('Item')).toHaveDisplayValue('Welding mask');
  expect(screen.getByText(describeErrorCode('invalid'))).toBeOnTheScreen();
});

it("clears the server's field error when the field is edited", async () => {
  const { phone, personIds } = await createPhone();
  await renderRefusedCommand(phone, personnelFeature, buildDistribution(personIds), INVALID_ITEM);
  await pressButton('Correct and send');

  fireEvent.changeText(await screen.findByLabelText('Item'), 'Welding helmet');

  await waitFor(() => expect(screen.queryByText(describeErrorCode('invalid'))).toBeNull());
});

it('replaces a refused distribution with one that omits the deleted person and keeps the other record id', async () => {
  const { phone, personIds } = await createPhone();
  const request = buildDistribution(personIds);
  phone.server.removeRecord('person', personIds[0]!);
  await renderRefusedCommand(phone, personnelFeature, request, NOT_FOUND);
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
  await renderRefusedCommand(
    phone,
    personnelFeature,
    buildAcknowledgement(instruction, { personIds, acknowledgedAt }),
    NOT_FOUND,
  );
  await pressButton('Correct and send');

  await pressButton('Save');

  await screen.findByText('Nothing is waiting');
  expect(phone.server.writes).toMatchObject([{ body: { personIds: [personIds[1]], acknowledgedAt } }]);
});

it('offers no form for a command that was refused with 403', async () => {
  const { phone, personIds } = await createPhone();

  await renderRefusedCommand(phone, personnelFeature, buildDistribution(personIds), { status: 403, code: 'forbidden' });

  expect(await screen.findByRole('button', { name: 'Send again' })).toBeOnTheScreen();
});

it("shares a refused command's date with ordinary spaces", async () => {
  const shareMock = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { phone, personIds } = await createPhone();
  await renderRefusedCommand(phone, personnelFeature, buildDistribution(personIds), NOT_FOUND);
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
    await renderRefusedCommand(phone, hrFeature, request, { status: 409, code: 'application_closed' });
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
