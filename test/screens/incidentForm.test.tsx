import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { incidentsFeature } from '@/app/incidents/manifest';
import { findDraft } from '@/models/syncQueue';
import type { DeviceServices } from '@/services/device/types';
import { FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';

let endLocationRequest: (() => void) | undefined;
afterEach(() => endLocationRequest?.());

async function openForm(device: Partial<DeviceServices> = {}): Promise<TestPhone> {
  const phone = await new TestPhone(new FakeServer({ permissions: ['incident:write'] }), device).signIn();
  renderScreen(phone, incidentsFeature, 'IncidentForm', {});
  await screen.findByLabelText('What happened?');
  return phone;
}

function saveDescription(description: string): void {
  fireEvent.changeText(screen.getByLabelText('What happened?'), description);
  fireEvent.press(screen.getByRole('button', { name: 'Save report' }));
}

it('requires a description', async () => {
  await openForm();

  saveDescription('   ');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

it('saves the coordinates of a location fix', async () => {
  const { server } = await openForm();
  await screen.findByText('Accurate to 8 m');

  saveDescription('A ladder slipped.');

  await waitFor(() => expect(server.writes).toMatchObject([{ body: { lat: 40.8431, lng: 29.4256 } }]));
});

it.each<[string, DeviceServices['getPosition']]>([
  ['is denied', async () => 'denied'],
  ['has no fix yet', () => new Promise((resolve) => (endLocationRequest = () => resolve('denied')))],
])('saves without coordinates when location %s', async (_name, getPosition) => {
  const { server } = await openForm({ getPosition });

  saveDescription('A ladder slipped.');

  await waitFor(() => expect(server.writes).toMatchObject([{ body: { lat: null, lng: null } }]));
});

it('offers the gallery when the camera is denied', async () => {
  const { device } = await openForm();
  device.photoPicker.takePhoto = async () => 'denied';

  fireEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Take a photo' }));
  await screen.findByText('Baret may not use the camera');
  fireEvent.press(screen.getByRole('button', { name: 'Choose from gallery' }));

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

it("shows a 422's field error and keeps the input", async () => {
  const { server } = await openForm();
  server.failOnce(/^PUT/, {
    status: 422,
    code: 'validation_failed',
    errors: [{ field: 'description', code: 'invalid', message: '' }],
  });

  saveDescription('A ladder slipped.');

  expect(await screen.findByText('Check this value.')).toBeOnTheScreen();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('A ladder slipped.');
});

it('restores typed text from its draft', async () => {
  const phone = await openForm();
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'A ladder sl');
  await waitFor(async () => expect(await findDraft(phone.replica, 'incident:nearMiss')).not.toBeNull());
  screen.unmount();

  renderScreen(phone, incidentsFeature, 'IncidentForm', {});

  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('A ladder sl');
});
