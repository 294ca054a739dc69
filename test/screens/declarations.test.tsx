import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { hazmatFeature } from '@/app/hazmat/manifest';
import type { Schemas } from '@/types/api';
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
