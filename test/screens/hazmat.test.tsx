import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { hazmatFeature } from '@/app/hazmat/manifest';
import { tasksFeature } from '@/app/tasks/manifest';
import type { Permission, Schemas } from '@/types/api';
import { FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';

type Fields = Partial<Schemas['TransportDeclaration']>;

const WITHOUT_CONSIGNEE: Fields = {
  status: 'rejected',
  failureReason: 'detailsMissing',
  missingFields: ['consigneeName'],
  consigneeName: null,
};

async function openDeclaration(fields: Fields = {}, unitScope: string[] = []): Promise<TestPhone> {
  const server = new FakeServer({ permissions: ['transportDeclaration:write'], unitScope });
  const { id } = server.putRecord('transportDeclaration', {
    unNumber: '0081',
    quantityKg: 40,
    vehiclePlate: '41 ABC 123',
    departAt: '2020-01-12T04:30:00.000Z',
    transportMode: 'packages',
    additionalLoads: [],
    missingFields: [],
    status: 'draft',
    ...fields,
  });
  const phone = await new TestPhone(server).signIn();
  renderScreen(phone, hazmatFeature, 'DeclarationDetail', { id });
  await screen.findByText('41 ABC 123');
  return phone;
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('says that the transport system is not set up', async () => {
  await openDeclaration({ status: 'rejected', failureReason: 'addressMissing' });

  expect(screen.getByText(/not connected to U‑ETDS/)).toBeOnTheScreen();
});

it('names a missing detail by its label', async () => {
  await openDeclaration(WITHOUT_CONSIGNEE);

  expect(screen.getByText('U‑ETDS also needs: Consignee’s name.')).toBeOnTheScreen();
});

it('requires a missing detail before sending again', async () => {
  await openDeclaration(WITHOUT_CONSIGNEE);
  await pressButton('Correct and send again');

  await pressButton('Save and send');

  expect(await screen.findByText('U‑ETDS needs this.')).toBeOnTheScreen();
});

it.each(['Delete', 'Mark as declared by the carrier'])('warns of a stored trip before "%s"', async (label) => {
  await openDeclaration({ status: 'rejected', error: 'The load was refused.', remoteTripId: '4711' });
  await pressButton(/^More actions/);

  await pressButton(label);

  expect(await screen.findByText(/U‑ETDS still holds trip 4711/)).toBeOnTheScreen();
});

it('offers no edit or deletion of a sent declaration', async () => {
  await openDeclaration({ status: 'sent', remoteRef: '4711' });

  await pressButton(/^More actions/);

  await screen.findByRole('button', { name: 'Copy as a new shipment' });
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
});

it('marks a sent declaration as cancelled after a confirmation', async () => {
  const { server } = await openDeclaration({ status: 'sent', remoteRef: '4711' });
  await pressButton(/^More actions/);
  await pressButton('Mark as cancelled');
  await screen.findByText(/Cancel trip 4711 in U‑ETDS first/);

  await pressButton('Mark as cancelled');

  await waitFor(() => expect(server.writes).toMatchObject([{ path: expect.stringMatching(/\/mark-cancelled$/) }]));
});

it('offers no transport document for a cancelled declaration', async () => {
  await openDeclaration({ status: 'sent', remoteRef: '4711', isCancelled: true });

  await pressButton(/^More actions/);

  await screen.findByRole('button', { name: 'Remove the cancellation mark' });
  expect(screen.queryByText('Transport document (PDF)', { includeHiddenElements: true })).toBeNull();
});

it('copies a sent declaration without its reference and departure', async () => {
  const { server } = await openDeclaration({ status: 'sent', remoteRef: '4711' });
  await pressButton(/^More actions/);
  await pressButton('Copy as a new shipment');

  await pressButton('Save declaration');

  await waitFor(() => expect(server.writes).toMatchObject([{ body: { unNumber: '0081', quantityKg: 40 } }]));
  expect(JSON.stringify(server.writes[0]?.body)).not.toMatch(/remoteRef|2020-01-12/);
});

it("files a scoped adviser's copy of an organization-wide declaration under their unit", async () => {
  const unitId = randomUUID();
  const { server } = await openDeclaration({ unitId: null }, [unitId]);
  await pressButton(/^More actions/);
  await pressButton('Copy as a new shipment');

  await pressButton('Save declaration');

  await waitFor(() => expect(server.writes).toMatchObject([{ body: { unitId } }]));
});

describe('the work plan in the calendar', () => {
  /** Opens the current month. Its activity is "Vehicle audit", and that of the next month is "Spill drill". */
  async function openCalendar(permissions: Permission[]): Promise<void> {
    const server = new FakeServer({ permissions });
    for (const [monthOffset, title] of ['Vehicle audit', 'Spill drill'].entries()) {
      const date = dayjs().add(monthOffset, 'month');
      server.putRecord('workPlanItem', { title, year: date.year(), month: date.month() + 1, status: 'planned' });
    }
    const phone = await new TestPhone(server).signIn();
    renderScreen(phone, { ...hazmatFeature, listScreens: tasksFeature.listScreens }, 'Tasks');
    fireEvent.press(await screen.findByText('Month'));
    await screen.findByText('Nothing is due on this day');
  }

  it('lists only the activities of the month that is shown', async () => {
    await openCalendar(['workPlanItem:read']);

    await pressButton('Next month');

    await screen.findByText('Spill drill');
    expect(screen.queryByText('Vehicle audit')).toBeNull();
  });

  it("opens an activity's form for an adviser", async () => {
    await openCalendar(['workPlanItem:read', 'workPlanItem:write']);

    await pressButton(/Vehicle audit/);

    expect(await screen.findByDisplayValue('Vehicle audit')).toBeOnTheScreen();
  });

  it("opens the plan at an activity's month for a member who only reads it", async () => {
    await openCalendar(['workPlanItem:read']);

    await pressButton(/Vehicle audit/);

    expect(await screen.findByText('Show the whole year')).toBeOnTheScreen();
  });

  it('is hidden without the permission to read it', async () => {
    await openCalendar([]);

    expect(screen.queryByText('Vehicle audit')).toBeNull();
  });
});
