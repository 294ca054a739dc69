import sql from 'sql-template-tag';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import type { TransportGateway } from '../../src/gateways/transport.js';
import { createUetdsGateway } from '../../src/gateways/uetds/gateway.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';
import {
  createDeclaration,
  CREDENTIALS,
  DECLARATION_FIELDS,
  fetchDeclaration,
  runSendJob,
  sendDeclaration,
} from './factories.js';
import { UetdsMock, UNKNOWN_UN_ID } from './uetds-mock.js';

type Fields = Partial<Schemas['TransportDeclarationFields']>;

const SHORT_TIMEOUT_MS = 1000;
const COMPLETE_FIELDS: Fields = {
  ...DECLARATION_FIELDS,
  uetdsUnId: '0081',
  driverNationalId: '10000000146',
  consignorName: 'Test Kimya',
  consigneeName: 'Test Boya',
  originProvinceCode: 41,
  destinationProvinceCode: 16,
  arriveAt: '2027-01-12T08:00:00.000Z',
};
const REFUSED_LOAD = { unNumber: '1090', quantityKg: 20, uetdsUnId: UNKNOWN_UN_ID };
const VALID_LOAD = { ...REFUSED_LOAD, uetdsUnId: '512' };

let admin: TestClient;
let mock: UetdsMock;
let mockUrl: string;
let gateway: TransportGateway;

beforeEach(async () => {
  admin = await createAdminClient();
  await admin.put('/transport-credentials', CREDENTIALS).expect(204);
  mock = new UetdsMock();
  mockUrl = await mock.listen();
  gateway = createUetdsGateway(mockUrl);
});

afterEach(() => mock.close());

async function sendNewDeclaration(fields: Fields = {}): Promise<Schemas['TransportDeclaration']> {
  const { id } = await createDeclaration(admin, { ...COMPLETE_FIELDS, ...fields });
  return sendDeclaration(admin, id, gateway);
}

async function sendCorrection(id: string, fields: Fields = {}): Promise<Schemas['TransportDeclaration']> {
  await admin.put(`/transport-declarations/${id}`, { ...COMPLETE_FIELDS, ...fields }).expect(200);
  return sendDeclaration(admin, id, gateway);
}

/** Resolves to the id of a declaration whose first attempt timed out after the mock applied `operation`. */
async function sendWithTimeout(operation: string): Promise<string> {
  const { id } = await createDeclaration(admin, COMPLETE_FIELDS);
  mock.failOnce(operation, 'timeout');
  await expect(sendDeclaration(admin, id, createUetdsGateway(mockUrl, SHORT_TIMEOUT_MS))).rejects.toThrow(/timeout/);
  return id;
}

describe('an accepted declaration', () => {
  it('has the seferId as its reference', async () => {
    expect(await sendNewDeclaration()).toMatchObject({ status: 'sent', remoteRef: '90071992547409931' });
  });

  it('creates one trip, in Turkish time', async () => {
    const { id } = await sendNewDeclaration();

    expect(mock.trips).toMatchObject([
      { firmaSeferNo: id, plaka1: '41ABC123', baslangicTarihi: '12/01/2027', baslangicSaati: '00:30' },
    ]);
  });

  it('is sent if the lookup reports an empty trip list as a failure', async () => {
    mock.failOnce('seferListesiV3', { refusal: 'SEFER BULUNAMADI.' });

    expect((await sendNewDeclaration()).status).toBe('sent');
  });

  it('adds each load once, in litres where they are given', async () => {
    await sendNewDeclaration({ quantityLitres: 400, additionalLoads: [VALID_LOAD] });

    expect(mock.loads).toMatchObject([
      { unId: '0081', yukMiktari: '400', yukMiktariBirimi: 'L' },
      { unId: '512', yukMiktari: '20', yukMiktariBirimi: 'KG' },
    ]);
  });

  it.each([
    [333, '1136'],
    [400, '1'],
  ])('declares %d litres of category 2 with muafiyetTuru %s', async (quantityLitres, muafiyetTuru) => {
    await sendNewDeclaration({ physicalState: 'liquid', transportCategory: 2, quantityLitres });

    expect(mock.loads).toMatchObject([{ muafiyetTuru }]);
  });

  it("authenticates with the organization's credentials", async () => {
    await sendNewDeclaration();

    expect(mock.requests[0]).toMatchObject({
      headers: { authorization: `Basic ${Buffer.from('carrier-4711:gizli&<şifre>').toString('base64')}` },
      body: expect.stringContaining('<kullaniciAdi>carrier-4711</kullaniciAdi><sifre>gizli&amp;&lt;şifre&gt;</sifre>'),
    });
  });

  it('names the operation in SOAPAction', async () => {
    await sendNewDeclaration();

    expect(mock.requests[1]?.headers.soapaction).toBe('"http://uetds.unetws.udhb.gov.tr/uetdsesya/yeniSeferEkleV3"');
  });

  it('keeps a name with & and < as text', async () => {
    const consigneeName = 'Ak & Kara </aliciUnvan><unId>1</unId> &amp;';

    await sendNewDeclaration({ consigneeName });

    expect(mock.loads).toMatchObject([{ aliciUnvan: consigneeName, unId: '0081' }]);
  });
});

describe('a declaration that U-ETDS does not accept', () => {
  it.each([
    ['a refused trip', 'yeniSeferEkleV3', { refusal: 'Plaka kayıtlı değil.' }, { error: 'Plaka kayıtlı değil.' }],
    ['a SOAP fault', 'yeniSeferEkleV3', { fault: 'Sistem hatası' }, { error: 'Sistem hatası' }],
    ['a refused lookup', 'seferListesiV3', { refusal: 'Servis bakımda.' }, { error: 'Servis bakımda.' }],
    ['HTTP 401', 'seferListesiV3', { httpStatus: 401 }, { failureReason: 'credentialsRefused' }],
  ])('is rejected without a trip after %s', async (_name, operation, failure, expected) => {
    mock.failOnce(operation, failure);

    expect(await sendNewDeclaration()).toMatchObject({ status: 'rejected', ...expected });
    expect(mock.trips).toEqual([]);
  });

  it('is rejected without a reference if its trip is accepted and its load refused', async () => {
    const declaration = await sendNewDeclaration({ uetdsUnId: UNKNOWN_UN_ID });

    expect(declaration).toMatchObject({
      status: 'rejected',
      error: 'UN ID geçersiz.',
      remoteRef: null,
      remoteTripId: mock.trips[0]?.seferId,
    });
  });

  it('stays queued after HTTP 503', async () => {
    mock.failOnce('seferListesiV3', { httpStatus: 503 });

    await expect(sendNewDeclaration()).rejects.toThrow('HTTP 503');

    expect(await admin.listRecords('transportDeclaration')).toMatchObject([{ status: 'queued' }]);
  });
});

describe('a corrected declaration', () => {
  it('reuses its trip and accepted loads', async () => {
    const { id } = await sendNewDeclaration({ additionalLoads: [REFUSED_LOAD] });

    const declaration = await sendCorrection(id, {
      vehiclePlate: '16 KL 42',
      quantityKg: 280,
      additionalLoads: [VALID_LOAD],
    });

    expect(mock.trips).toMatchObject([{ seferId: declaration.remoteRef, plaka1: '16KL42' }]);
    expect(mock.loads).toMatchObject([{ yukMiktari: '280' }, { yukMiktari: '20' }]);
  });

  it('reuses its trip after a SOAP fault on the loads', async () => {
    mock.failOnce('sefereYukEkleV3', { fault: 'Sistem hatası' });
    const { id } = await sendNewDeclaration();

    const declaration = await sendCorrection(id);

    expect(mock.trips).toMatchObject([{ seferId: declaration.remoteRef }]);
  });

  it('cancels an accepted load that it no longer holds', async () => {
    const { id } = await sendNewDeclaration({ additionalLoads: [VALID_LOAD, REFUSED_LOAD] });

    await sendCorrection(id);

    expect(mock.loads).toMatchObject([{ durum: 'GEÇERLİ' }, { durum: 'İPTAL' }]);
  });

  it('creates a new trip if the carrier cancelled the first', async () => {
    const { id } = await sendNewDeclaration({ uetdsUnId: UNKNOWN_UN_ID });
    mock.trips[0]!.durum = 'İPTAL';

    expect((await sendCorrection(id)).remoteRef).toBe(mock.trips[1]!.seferId);
  });
});

describe('a retry after a timeout', () => {
  it.each(['yeniSeferEkleV3', 'sefereYukEkleV3'])('declares once if %s was stored', async (operation) => {
    const id = await sendWithTimeout(operation);

    await runSendJob(admin, id, gateway);

    expect(mock.trips).toMatchObject([{ seferId: (await fetchDeclaration(admin, id)).remoteRef }]);
    expect(mock.loads).toHaveLength(1);
  });

  it('declares once if a restore lost the checkpoint', async () => {
    const id = await sendWithTimeout('sefereYukEkleV3');
    await getRuntime().database.execute(sql`UPDATE transport_declarations SET trip_checkpoint = NULL WHERE id = ${id}`);

    await runSendJob(admin, id, gateway);

    expect([mock.trips.length, mock.loads.length]).toEqual([1, 1]);
  });

  it('finds the stored trip after a rejection and a change of plate', async () => {
    const id = await sendWithTimeout('yeniSeferEkleV3');
    mock.failOnce('seferListesiV3', { fault: 'Sistem hatası' });
    await runSendJob(admin, id, gateway);

    await sendCorrection(id, { vehiclePlate: '16 KL 42' });

    expect(mock.trips).toMatchObject([{ plaka1: '16KL42' }]);
  });
});

describe('an incomplete set-up', () => {
  it('rejects a declaration while the address is not set', async () => {
    gateway = createUetdsGateway(undefined);

    expect(await sendNewDeclaration()).toMatchObject({ status: 'rejected', failureReason: 'addressMissing' });
  });

  it('rejects a declaration without a request while the credentials are missing', async () => {
    await admin.delete('/transport-credentials').expect(204);

    expect(await sendNewDeclaration()).toMatchObject({ status: 'rejected', failureReason: 'credentialsMissing' });
    expect(mock.requests).toEqual([]);
  });

  it('names the missing details without a request', async () => {
    const declaration = await sendNewDeclaration({
      arriveAt: null,
      additionalLoads: [{ unNumber: '1090', quantityKg: 1 }],
    });

    expect(declaration).toMatchObject({
      status: 'rejected',
      missingFields: ['additionalLoads.0.uetdsUnId', 'arriveAt'],
    });
    expect(mock.requests).toEqual([]);
  });
});
