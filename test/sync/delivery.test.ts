import { buildIncidentDeletion } from '@/models/incidents';
import { buildCommand } from '@/models/writes';
import { ProblemError } from '@/services/api/errors';
import type { WriteRequest } from '@/services/database/writeQueue';
import { discardWrite, submitWrite } from '@/services/sync/writes';
import type { Failure } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';
import { createOfflinePhone, saveIncident } from './incidentWrites';

const INCIDENT_PUT = /^PUT .*incidents/;
const REFUSAL: Failure = { status: 404, code: 'not_found' };

async function createRefusedIncident(): Promise<{ phone: TestPhone; id: string }> {
  const phone = await createOfflinePhone();
  const id = await saveIncident(phone);
  phone.server.failOnce(INCIDENT_PUT, REFUSAL);
  await phone.setOnline(true);
  return { phone, id };
}

describe('a queued write', () => {
  it('shows as pending while offline', async () => {
    const phone = await createOfflinePhone();

    const id = await saveIncident(phone);

    expect(await phone.replica.listRecords('incident')).toMatchObject([{ id, syncState: 'pending' }]);
  });

  it("is replaced by the server's copy after reconnecting", async () => {
    const phone = await createOfflinePhone();
    const id = await saveIncident(phone);

    await phone.setOnline(true);

    expect(await phone.replica.listRecords('incident')).toMatchObject([{ id, version: 1, syncState: 'synced' }]);
  });

  it('is applied once when its reply is lost after the commit', async () => {
    const phone = await new TestPhone().signIn();
    phone.server.failOnce(INCIDENT_PUT, 'lostReply');
    await saveIncident(phone);

    await phone.syncAll();

    expect(phone.server.writes).toHaveLength(1);
    expect(await phone.listUnsentWrites()).toEqual([]);
  });

  it.each<[string, Failure]>([
    ['a 200 HTML page', 'portal'],
    ['a timeout', 'timeout'],
    ['a 500', { status: 500, code: 'internal_error' }],
    ['a 429', { status: 429, code: 'rate_limited' }],
  ])('stays pending after %s', async (_name, failure) => {
    const phone = await new TestPhone().signIn();
    phone.server.failOnce(INCIDENT_PUT, failure);

    await saveIncident(phone);

    expect(await phone.listUnsentWrites()).toMatchObject([{ state: 'pending' }]);
  });

  it('stays visible between its acknowledgement and the next pull', async () => {
    const phone = await new TestPhone().signIn();
    phone.server.failOnce(/changes/, 'unreachable');

    const id = await saveIncident(phone);

    expect(await phone.replica.listRecords('incident')).toMatchObject([{ id }]);
  });

  it.each<[string, Failure]>([
    ['refused', REFUSAL],
    ['answered with 500', { status: 500, code: 'internal_error' }],
  ])('is sent although an unrelated earlier write is %s', async (_name, failure) => {
    const phone = await createOfflinePhone();
    await saveIncident(phone);
    const laterId = await saveIncident(phone);
    phone.server.failOnce(INCIDENT_PUT, failure);

    await phone.setOnline(true);

    expect(phone.server.writes).toMatchObject([{ path: `/incidents/${laterId}` }]);
  });

  it('waits behind the refused creation of a record that it names', async () => {
    const { phone, id } = await createRefusedIncident();

    await saveIncident(phone, { unitId: id });

    expect(phone.server.writes).toEqual([]);
  });

  it("is stamped with the server's time when the device clock is a year ahead", async () => {
    const getDeviceTime = () => new Date(Date.now() + 365 * 86_400_000);
    const phone = await new TestPhone(undefined, { getDeviceTime }).signIn();

    await saveIncident(phone);

    expect(Date.parse(String(phone.server.writes[0]?.body?.updatedAt))).toBeLessThan(Date.now() + 60_000);
  });
});

describe('a refused write', () => {
  it('is thrown to the form and dequeued when the refusal is immediate', async () => {
    const phone = await new TestPhone().signIn();
    phone.server.failOnce(INCIDENT_PUT, REFUSAL);

    await expect(saveIncident(phone)).rejects.toThrow(ProblemError);
    expect(await phone.listUnsentWrites()).toEqual([]);
  });

  it('keeps its input and reason when the refusal comes later', async () => {
    const { phone } = await createRefusedIncident();

    expect(await phone.listUnsentWrites()).toMatchObject([
      { state: 'rejected', problem: { code: 'not_found' }, request: { body: { description: 'A ladder slipped.' } } },
    ]);
  });

  it('is replaced by its correction, ahead of the writes that waited for it', async () => {
    const { phone, id } = await createRefusedIncident();
    await saveIncident(phone, { unitId: id, description: 'Dependent' });

    await saveIncident(phone, { description: 'Corrected' }, id);

    expect(phone.server.writes.map((write) => write.body?.description)).toEqual(['Corrected', 'Dependent']);
  });

  it('stays in the queue when its correction is refused too', async () => {
    const { phone, id } = await createRefusedIncident();
    phone.server.failOnce(INCIDENT_PUT, REFUSAL);

    await expect(saveIncident(phone, { description: 'Corrected' }, id)).rejects.toThrow(ProblemError);

    expect(await phone.replica.findRecord('incident', id)).toMatchObject({
      description: 'Corrected',
      syncState: 'rejected',
    });
  });

  it('loses its overlay when discarded', async () => {
    const { phone } = await createRefusedIncident();
    const [write] = await phone.listUnsentWrites();

    await discardWrite(phone.workspace, write!.position);

    expect(await phone.replica.listRecords('incident')).toEqual([]);
  });

  it('is withdrawn by deleting the record that it would create', async () => {
    const { phone, id } = await createRefusedIncident();

    await phone.queueWrite(buildIncidentDeletion((await phone.replica.findRecord('incident', id))!));

    expect(await phone.listUnsentWrites()).toEqual([]);
  });
});

describe('a refused command', () => {
  function buildRejection(reason: string): WriteRequest {
    const options = { command: 'reject', body: { reason }, title: 'Ali Kaya', changes: {} };
    return buildCommand({ type: 'application', path: '/applications' }, 'application-id', options);
  }

  async function createRefusedCommand(): Promise<{ phone: TestPhone; submitCorrection(): Promise<void> }> {
    const phone = await createOfflinePhone();
    await phone.queueWrite(buildRejection('Refused'));
    phone.server.failOnce(/reject$/, REFUSAL);
    await phone.setOnline(true);
    const [write] = await phone.listUnsentWrites();
    return {
      phone,
      submitCorrection: () => submitWrite(phone.workspace, write!.orgId, buildRejection('Corrected'), write!.position),
    };
  }

  it('is replaced by its correction, ahead of the writes that waited for it', async () => {
    const { phone, submitCorrection } = await createRefusedCommand();
    await phone.queueWrite(buildRejection('Dependent'));

    await submitCorrection();

    expect(phone.server.writes.map((write) => write.body?.reason)).toEqual(['Corrected', 'Dependent']);
  });

  it('stays in the queue with the new input when its correction is refused too', async () => {
    const { phone, submitCorrection } = await createRefusedCommand();
    phone.server.failOnce(/reject$/, REFUSAL);

    await expect(submitCorrection()).rejects.toThrow(ProblemError);

    expect(await phone.listUnsentWrites()).toMatchObject([
      { state: 'rejected', request: { body: { reason: 'Corrected' } } },
    ]);
  });
});
