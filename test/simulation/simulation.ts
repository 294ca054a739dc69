import { randomBytes, randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { buildIncidentDeletion, buildIncidentSave } from '@/models/incidents';
import { ConnectionError, ProblemError } from '@/services/api/errors';
import { submitWrite } from '@/services/sync/writes';
import type { Account, ServerApi } from './serverApi';
import { ProcessKilledError, SimulatedPhone } from './simulatedPhone';
import { PHONE_ROLES, type Step, UNIT_COUNT } from './steps';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];
const SMALL_PAGE_SIZE = 3;
const BASE_FIELDS = { type: 'nearMiss', occurredAt: '2027-01-04T06:35:00.000Z' } as const;

export interface Entry {
  phone: SimulatedPhone;
  recordId: string;
  /** Unique to the entry; null for a deletion. */
  description: string | null;
  /** What the user saw before editing. */
  previousDescription?: string;
}

type SaveStep = Extract<Step, { name: 'create' | 'edit' | 'delete' }>;

/** One organization with five phones. */
export class Simulation {
  readonly phones: SimulatedPhone[] = [];
  readonly attemptedEntries: Entry[] = [];
  /** The entries for which the app said "Saved". */
  readonly savedEntries: Entry[] = [];
  readonly photosByUrl = new Map<string, Uint8Array>();
  /** The users who could not read every incident at some time. */
  readonly restrictedUserIds = new Set<string>();
  private readonly photosByName = new Map<string, Uint8Array<ArrayBuffer>>();
  private readonly unitIds = Array.from({ length: UNIT_COUNT }, () => randomUUID());

  constructor(
    readonly server: ServerApi,
    readonly admin: Account,
  ) {}

  async start(): Promise<void> {
    for (const unitId of this.unitIds) {
      await this.putAsAdmin(`/units/${unitId}`, { name: unitId, type: 'department' });
      await this.putAsAdmin(`/incidents/${randomUUID()}`, { ...BASE_FIELDS, unitId, description: randomUUID() });
    }
    for (const [phoneIndex, role] of PHONE_ROLES.entries()) {
      const account = await this.server.createAccount({ orgId: this.admin.orgId, role });
      const phone = new SimulatedPhone(account, this.server.url, this.photosByName);
      if (phoneIndex % 2 === 1) phone.network.pageSize = SMALL_PAGE_SIZE;
      this.phones.push(phone);
    }
    await this.restoreConnectivity();
  }

  async runStep(step: Step): Promise<void> {
    try {
      await this.applyStep(step, this.phones[step.phoneIndex]!);
    } catch (error) {
      // The user saw a crash or a refusal, and no confirmation.
      if (![ProcessKilledError, ProblemError, ConnectionError].some((errorClass) => error instanceof errorClass))
        throw error;
    }
  }

  async restoreConnectivity(): Promise<void> {
    for (const phone of this.phones) {
      phone.killAfter(Infinity);
      phone.network.faults = [];
    }
    await Promise.all(
      this.phones.map((_phone, phoneIndex) => this.runStep({ name: 'setOnline', phoneIndex, isOnline: true })),
    );
  }

  async close(): Promise<void> {
    await Promise.all(this.phones.map((phone) => phone.close()));
  }

  private async putAsAdmin(path: string, body: object): Promise<void> {
    await this.server.send(this.admin, 'PUT', path, { ...body, updatedAt: new Date() });
  }

  private async applyStep(step: Step, phone: SimulatedPhone): Promise<void> {
    switch (step.name) {
      case 'setOnline':
        phone.network.isOnline = step.isOnline;
        // What the phone's network listener does.
        return (await phone.openApp())?.workspace.sync.syncAll();
      case 'restart':
        phone.killAfter(0);
        await phone.openApp();
        return;
      case 'setClock':
        phone.clockOffsetMs = step.offsetMs;
        return;
      case 'setScope': {
        const unitScope = step.unitIndex === null ? [] : [this.unitIds[step.unitIndex]];
        if (unitScope.length > 0) this.restrictedUserIds.add(phone.account.userId);
        return this.putAsAdmin(`/members/${phone.account.userId}`, { role: PHONE_ROLES[step.phoneIndex], unitScope });
      }
      case 'setModule':
        if (!step.isEnabled) this.phones.forEach(({ account }) => this.restrictedUserIds.add(account.userId));
        await this.server.send(this.admin, 'POST', '/modules/safety/configure', { isEnabled: step.isEnabled });
        return;
      default:
        return this.saveEntry(step, phone);
    }
  }

  private async saveEntry(step: SaveStep, phone: SimulatedPhone): Promise<void> {
    const app = await phone.openApp();
    if (!app) return;
    const { workspace, replica } = app;
    const incidents = await replica.listRecords('incident', { orderBy: sql`body ->> 'createdAt'` });
    const existing = step.name === 'create' ? null : incidents[step.recordIndex % incidents.length];
    if (existing === undefined) return;

    if (step.fault) phone.network.faults.push(step.fault);
    if (step.killAfterStatementCount) phone.killAfter(step.killAfterStatementCount);
    const recordId = existing?.id ?? randomUUID();
    const description = randomUUID();
    const entry = {
      phone,
      recordId,
      description: step.name === 'delete' ? null : description,
      previousDescription: existing?.description,
    };
    this.attemptedEntries.push(entry);
    if (step.name === 'delete') {
      await submitWrite(workspace, replica.orgId, buildIncidentDeletion(existing!));
      this.savedEntries.push(entry);
      return;
    }

    const photoUrls = [...(existing?.photoUrls ?? [])];
    if (step.hasPhoto) {
      const bytes = new Uint8Array([...JPEG_SIGNATURE, ...randomBytes(64)]);
      this.photosByName.set(description, bytes);
      const url = await workspace.files.importFile(replica.orgId, {
        uri: '',
        name: description,
        contentType: 'image/jpeg',
      });
      this.photosByUrl.set(url, bytes);
      photoUrls.push(url);
    }
    const unitId = step.name === 'create' ? this.unitIds[step.unitIndex] : existing?.unitId;
    await submitWrite(
      workspace,
      replica.orgId,
      buildIncidentSave({ id: recordId, existing }, { ...BASE_FIELDS, description, unitId, photoUrls }),
    );
    this.savedEntries.push(entry);
  }
}
