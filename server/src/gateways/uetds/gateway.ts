import type { OutgoingDeclaration, TransportGateway } from '../transport.js';
import {
  buildLoadInputs,
  buildTripInput,
  buildTripQuery,
  listMissingFields,
  type SoapInput,
  type TripKey,
} from './inputs.js';
import { createSoapClient, RefusalError, type RemoteLoad, requireSuccess, type SoapClient } from './soap-client.js';

const REQUEST_TIMEOUT_MS = 20_000;
// The schema enumerates neither result codes nor states, so these are recognized by their Turkish text.
const NO_TRIPS_PATTERN = /(sefer|kay[ıi]t).* bulunama/i;
const CANCELLED_PATTERN = /[iİ]ptal/i;
const OTHER_REASON_PATTERN = /d[iİ]ğer/i;

interface RemoteTrip {
  tripId: string;
  fields: SoapInput;
  loads: RemoteLoad[];
}

function isActive({ durum = '' }: { durum?: string }): boolean {
  return !CANCELLED_PATTERN.test(durum);
}

async function findTripId(client: SoapClient, declarationId: string, key: TripKey): Promise<string | undefined> {
  const result = await client.callOperation('seferListesiV3', buildTripQuery(key));
  // Any other failure leaves unknown whether the trip exists, so it must not lead to a new one.
  if (!NO_TRIPS_PATTERN.test(result.sonucMesaji ?? '')) requireSuccess(result);
  return result.seferListesi?.find((trip) => trip.firmaSeferNo === declarationId && isActive(trip))?.seferId;
}

/** Searches also without a checkpoint, which a database restore can lose. */
async function findTrip(
  client: SoapClient,
  { id, trip, checkpoint }: OutgoingDeclaration,
): Promise<RemoteTrip | undefined> {
  const tripId = checkpoint?.tripId ?? (await findTripId(client, id, checkpoint ?? trip));
  if (!tripId) return undefined;
  const result = await client.callOperation('seferDetayiV3', { seferId: tripId });
  requireSuccess(result);
  const { seferDetayi: fields = {}, yukListesi: loads = [] } = result;
  return isActive(fields) ? { tripId, fields, loads: loads.filter(isActive) } : undefined;
}

async function createTrip(client: SoapClient, declaration: OutgoingDeclaration): Promise<RemoteTrip> {
  const { vehiclePlate, departAt } = declaration.trip;
  // If the response is lost, the trip is found by these values even after the user has corrected them.
  await declaration.storeCheckpoint({ vehiclePlate, departAt, tripId: null });
  const fields = buildTripInput(declaration);
  const result = await client.callOperation('yeniSeferEkleV3', { seferBilgileriInput: fields });
  requireSuccess(result);
  if (!result.seferId) throw new Error('yeniSeferEkleV3 returned sonucKodu 0 without a seferId.');
  return { tripId: result.seferId, fields, loads: [] };
}

async function updateTripIfChanged(
  client: SoapClient,
  { tripId, fields }: RemoteTrip,
  input: SoapInput,
): Promise<void> {
  if (Object.entries(input).every(([name, value]) => (fields[name] ?? '') === (value ?? ''))) return;
  requireSuccess(await client.callOperation('seferDuzenleV3', { seferId: tripId, seferBilgileriInput: input }));
}

async function cancelLoad(client: SoapClient, { yukId }: RemoteLoad): Promise<void> {
  const result = await client.callOperation('iptalTurleri', {});
  requireSuccess(result);
  const reasons = result.iptalTuruListesi ?? [];
  const reason = reasons.find(({ aciklama = '' }) => OTHER_REASON_PATTERN.test(aciklama)) ?? reasons[0];
  if (!reason) throw new Error('iptalTurleri returned an empty iptalTuruListesi.');
  const cancellation = { yukId, yukIptalTurKodu: reason.kodu, yukIptalAciklama: 'Yük seferden çıkarıldı.' };
  requireSuccess(await client.callOperation('yukIptalEtV3', cancellation));
}

async function addLoads(client: SoapClient, tripId: string, inputs: SoapInput[]): Promise<void> {
  const result = await client.callOperation('sefereYukEkleV3', { seferId: tripId, yukBilgileriInputList: inputs });
  const loadResults = result.uetdsEsyaSonuc ?? [];
  requireSuccess(result, ...loadResults);
  if (loadResults.length !== inputs.length) {
    throw new Error(`sefereYukEkleV3 returned ${loadResults.length} results; expected ${inputs.length}.`);
  }
}

/** Makes the trip's loads equal to `inputs`, whichever of them an earlier attempt stored. */
async function reconcileLoads(client: SoapClient, { tripId, loads }: RemoteTrip, inputs: SoapInput[]): Promise<void> {
  for (const load of loads) {
    const input = inputs.find(({ firmaYukNo }) => firmaYukNo === load.firmaYukNo);
    if (input)
      requireSuccess(await client.callOperation('yukDuzenleV3', { yukId: load.yukId, yukBilgileriInput: input }));
    else await cancelLoad(client, load);
  }
  const newInputs = inputs.filter((input) => !loads.some(({ firmaYukNo }) => firmaYukNo === input.firmaYukNo));
  if (newInputs.length > 0) await addLoads(client, tripId, newInputs);
}

/** Resolves to the trip's seferId once the trip and every load are stored. */
async function declareTrip(client: SoapClient, declaration: OutgoingDeclaration): Promise<string> {
  const { vehiclePlate, departAt } = declaration.trip;
  const trip = (await findTrip(client, declaration)) ?? (await createTrip(client, declaration));
  await declaration.storeCheckpoint({ vehiclePlate, departAt, tripId: trip.tripId });
  await updateTripIfChanged(client, trip, buildTripInput(declaration));
  // The carrier can add loads of its own to the trip through the U-ETDS portal.
  const ownLoads = trip.loads.filter(({ firmaYukNo }) => firmaYukNo?.startsWith(declaration.id));
  await reconcileLoads(client, { ...trip, loads: ownLoads }, buildLoadInputs(declaration));
  return trip.tripId;
}

/** The adapter for the freight service of U-ETDS. Without `url` it makes no request, and refuses every declaration. */
export function createUetdsGateway(url: string | undefined, timeoutMs = REQUEST_TIMEOUT_MS): TransportGateway {
  return {
    isConfigured: Boolean(url),
    async send(declaration) {
      const { credentials } = declaration;
      if (!url) return { error: 'UETDS_URL is not set.', failureReason: 'addressMissing' };
      if (!credentials)
        return { error: 'The organization has no U-ETDS credentials.', failureReason: 'credentialsMissing' };
      const missingFields = listMissingFields(declaration);
      if (missingFields.length > 0) {
        return {
          error: `U-ETDS requires ${missingFields.join(', ')}.`,
          failureReason: 'detailsMissing',
          missingFields,
        };
      }

      try {
        return { remoteRef: await declareTrip(createSoapClient({ url, timeoutMs }, credentials), declaration) };
      } catch (error) {
        if (error instanceof RefusalError) return error.refusal;
        throw error;
      }
    },
  };
}
