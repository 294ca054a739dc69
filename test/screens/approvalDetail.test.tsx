import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { approvalsFeature } from '@/app/approvals/manifest';
import { hrFeature } from '@/app/hr/manifest';
import { putPerson } from '../models/safetyRecords';
import { FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone, USER_EMAIL } from '../support/testPhone';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/tmp/ReactNative/signature.png' }));

async function openRequest({ isOwnStep = true } = {}): Promise<TestPhone> {
  const server = new FakeServer({ permissions: ['approval:decide'] });
  const userId = server.getUserId(USER_EMAIL);
  server.putRecord('organization', { id: server.orgId, signatureModules: ['approvals'] });
  const { id } = server.putRecord('approvalRequest', {
    kind: 'hire',
    subjectName: 'Zeynep Arslan',
    effectiveDate: '2031-02-03',
    status: 'pending',
    step: 0,
    approverIds: isOwnStep ? [userId] : [randomUUID(), userId],
    approvedSteps: [],
  });
  const phone = await new TestPhone(server).signIn();
  renderScreen(phone, approvalsFeature, 'ApprovalDetail', { id });
  await screen.findByText(isOwnStep ? 'A signature is required' : 'Step 1 of 2');
  return phone;
}

function getApproveButton() {
  return screen.getByRole('button', { name: 'Approve' });
}

async function drawStroke(): Promise<void> {
  fireGestureHandler(
    getByGestureTestId('signature'),
    [10, 20, 60, 120, 130].map((x) => ({ x, y: 40 })),
  );
  await waitFor(() => expect(getApproveButton()).toBeEnabled());
}

it('disables Approve again when the signature is cleared', async () => {
  await openRequest();
  await drawStroke();

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  await waitFor(() => expect(getApproveButton()).toBeDisabled());
});

it('approves with the uploaded signature', async () => {
  const { server } = await openRequest();
  await drawStroke();

  fireEvent.press(getApproveButton());

  await waitFor(() => expect(server.writes).toHaveLength(1));
  expect([...server.fileUrls]).toEqual([server.writes[0]?.body?.signatureUrl]);
});

it('does not queue a decision offline', async () => {
  const phone = await openRequest();
  await drawStroke();
  await phone.setOnline(false);

  fireEvent.press(getApproveButton());

  await screen.findByText('You are offline, or the server cannot be reached.');
  expect(await phone.listUnsentWrites()).toEqual([]);
});

it('offers no decision to a later approver', async () => {
  await openRequest({ isOwnStep: false });

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

describe('the hire form after a rejected request', () => {
  const NATIONAL_ID = '10000000146';

  async function openHireForm(status: 'candidate' | 'terminated'): Promise<FakeServer> {
    const server = new FakeServer({ permissions: ['recruitment:manage'] });
    const { id: personId } = putPerson(server, { status });
    server.putRecord('personIdentity', { id: personId, nationalId: NATIONAL_ID });
    const { id: applicationId } = server.putRecord('application', {
      postingId: server.putRecord('posting', { title: 'Welder', unitId: null }).id,
      candidateId: server.putRecord('candidate', { fullName: 'Ali Yılmaz', email: 'ali@example.com' }).id,
      stage: 'offer',
      personId,
    });
    renderScreen(await new TestPhone(server).signIn(), hrFeature, 'HireForm', { applicationId });
    return server;
  }

  it('sends a corrected national ID', async () => {
    const server = await openHireForm('candidate');

    fireEvent.changeText(await screen.findByDisplayValue(NATIONAL_ID), '10000000214');
    fireEvent.press(screen.getByRole('button', { name: 'Send for approval' }));

    await waitFor(() => expect(server.writes).toMatchObject([{ body: { nationalId: '10000000214' } }]));
  });

  it("lists the candidate's e-mail for a former employee's file", async () => {
    await openHireForm('terminated');

    await screen.findByText(/has worked here before/);
    expect(screen.getByText('ali@example.com')).toBeOnTheScreen();
  });
});
