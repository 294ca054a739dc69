import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { risksFeature } from '@/app/safety/risks/manifest';
import { listRiskItems } from '@/models/riskItems';
import { FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';

async function openForm(): Promise<{ phone: TestPhone; analysisId: string }> {
  const server = new FakeServer({ permissions: ['risk:read', 'risk:write', 'safetyAction:write'] });
  const analysisId = server.putRecord('riskAnalysis', { method: 'matrix', status: 'draft', unitId: null }).id;
  const phone = await new TestPhone(server).signIn();
  await phone.setOnline(false);
  renderScreen(phone, risksFeature, 'RiskItemForm', { analysisId });
  fireEvent.changeText(await screen.findByLabelText('Hazard'), 'Unguarded conveyor drive');
  return { phone, analysisId };
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('requires a rating', async () => {
  await openForm();

  pressButton('Save hazard');

  expect(await screen.findByText('Complete the rating.')).toBeOnTheScreen();
});

it('saves score 12 without an action', async () => {
  const { phone, analysisId } = await openForm();

  fireEvent.press(screen.getByLabelText('Likelihood 3, severity 4: 12, Medium'));
  pressButton('Save hazard');

  await waitFor(async () => expect(await listRiskItems(phone.replica, { analysisId })).toMatchObject([{ score: 12 }]));
});

it('disables saving at score 15 without an action', async () => {
  await openForm();

  fireEvent.press(screen.getByLabelText('Likelihood 3, severity 5: 15, High'));

  expect(await screen.findByRole('button', { name: 'Save hazard', disabled: true })).toBeOnTheScreen();
});

it('queues a high hazard and its action as one write', async () => {
  const { phone } = await openForm();
  fireEvent.press(screen.getByLabelText('Likelihood 3, severity 5: 15, High'));
  pressButton('Add action');
  fireEvent.changeText(await screen.findByLabelText('What must be done?'), 'Fit a guard');
  pressButton('Done');

  fireEvent.press(await screen.findByRole('button', { name: 'Save hazard', disabled: false }));

  await waitFor(async () =>
    expect(await phone.listUnsentWrites()).toMatchObject([
      { request: { body: { likelihood: 3, severity: 5, action: { description: 'Fit a guard' } } } },
    ]),
  );
});
