import { listUnsentWrites } from '@/services/database/writeQueue';
import type { ServerHistory } from '../serverApi';
import type { SimulatedPhone } from '../simulatedPhone';
import type { Simulation } from '../simulation';
import { listLostEffects, listRepeatedEffects } from './effects';
import { listMissingPhotos, listOrderViolations, listUnexplainedWrites } from './queue';
import { listOrphanedOverlays, listReplicaDifferences } from './replica';
import { listCorruptFiles, listLostEvidence, listLostMarks, listSilentOverwrites } from './server';

async function listPhoneViolations(
  { server, phones }: Simulation,
  phone: SimulatedPhone,
  { auditEvents }: ServerHistory,
): Promise<string[]> {
  const { database } = (await phone.openApp())!.workspace;
  const writes = await listUnsentWrites(database);
  return [
    ...listUnexplainedWrites(writes),
    ...listMissingPhotos(phone, writes),
    ...listOrderViolations(phone),
    ...listLostEffects(phone, writes, auditEvents),
    ...listRepeatedEffects(phone, writes, auditEvents),
    ...(await listOrphanedOverlays(database, writes)),
    ...(await listReplicaDifferences(database, writes, await server.fetchRecords(phone.account))),
  ].map((violation) => `Phone ${phones.indexOf(phone)}: ${violation}`);
}

/** Empty once the phones have converged and the sync promise holds. */
export async function listViolations(simulation: Simulation): Promise<string[]> {
  const { server, organization, phones } = simulation;
  const history = await server.fetchHistory(organization.admin.orgId);
  const phoneViolations = await Promise.all(phones.map((phone) => listPhoneViolations(simulation, phone, history)));
  const records = await server.fetchRecords(organization.admin);
  return [
    ...phoneViolations.flat(),
    ...listSilentOverwrites(simulation, history),
    ...listLostEvidence(simulation, records),
    ...listLostMarks(simulation, records, history),
    ...(await listCorruptFiles(simulation, records)),
  ];
}
