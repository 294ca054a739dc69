import {
  countDeclarations,
  listDeclarations,
  listNewestByConsignee,
  listNewestByDriver,
} from '@/models/transportDeclarations';
import type { Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';
import { TestPhone } from '../support/testPhone';

async function createReplica(...declarations: Partial<Schemas['TransportDeclaration']>[]): Promise<Replica> {
  const phone = new TestPhone();
  for (const fields of declarations) phone.server.putRecord('transportDeclaration', fields);
  return (await phone.signIn()).replica;
}

it.each(['41abc123', '41 ABC 123'])('finds a declaration by the plate %j', async (search) => {
  const replica = await createReplica({ vehiclePlate: '41 ABC 123' }, { vehiclePlate: '41 MK 286' });

  const matches = await listDeclarations(replica, { status: 'all', search }, { limit: 10, offset: 0 });

  expect(matches).toMatchObject([{ vehiclePlate: '41 ABC 123' }]);
});

it("suggests a driver's newest trip only", async () => {
  const replica = await createReplica(
    { driverName: 'Kemal Uçar', vehiclePlate: '41 B 2', departAt: '2027-01-05T04:30:00.000Z' },
    { driverName: 'Kemal Uçar', vehiclePlate: '41 A 1', departAt: '2027-01-04T04:30:00.000Z' },
  );

  expect(await listNewestByDriver(replica)).toMatchObject([{ vehiclePlate: '41 B 2' }]);
});

it('suggests no trip that lacks a driver', async () => {
  expect(await listNewestByDriver(await createReplica({ driverName: null }))).toEqual([]);
});

it("suggests each of a consignee's unloading addresses", async () => {
  const replica = await createReplica(
    { consigneeName: 'Test Boya', destinationAddress: 'Sanayi Caddesi 48' },
    { consigneeName: 'Test Boya', destinationAddress: 'Liman Yolu 3' },
  );

  expect(await listNewestByConsignee(replica)).toHaveLength(2);
});

it('counts a cancelled declaration apart from the sent ones', async () => {
  const replica = await createReplica({ status: 'sent' }, { status: 'sent', isCancelled: true });

  expect(await countDeclarations(replica)).toMatchObject({ sent: 1, cancelled: 1 });
});
