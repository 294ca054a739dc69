import sql from 'sql-template-tag';
import { ConnectionError, ProblemError } from '@/services/api/errors';
import type { Replica } from '@/services/database/replica';
import { listUnsentWrites, type WriteRequest } from '@/services/database/writeQueue';
import { discardWrite, retryWrite, submitWrite } from '@/services/sync/writes';
import type { Organization } from './organization';
import { REQUEST_BUILDERS, type ScreenContext } from './requests';
import type { ServerApi } from './serverApi';
import { type Entry, ProcessKilledError, SimulatedPhone } from './simulatedPhone';
import { PHONE_ROLES, type SaveStep, type Step } from './steps';

const SMALL_PAGE_SIZE = 10;

async function selectRecordId(
  phone: SimulatedPhone,
  replica: Replica,
  type: WriteRequest['recordType'],
  recordIndex: number | null,
): Promise<string | undefined> {
  if (recordIndex === null) {
    const overlays = phone.entries.flatMap(({ request }) => request.overlays);
    return overlays.findLast((overlay) => overlay.type === type && overlay.kind === 'create')?.id;
  }
  const records = await replica.listRecords(type, { orderBy: sql`body ->> 'createdAt'` });
  return records[recordIndex % records.length]?.id;
}

/** One organization with five phones. */
export class Simulation {
  readonly phones: SimulatedPhone[] = [];
  /** The description that the user saw before each edit of an incident, by the edit's description. */
  readonly previousDescriptions = new Map<string, string>();

  constructor(
    readonly server: ServerApi,
    readonly organization: Organization,
  ) {}

  async start(): Promise<void> {
    await this.organization.createRecords();
    for (const [phoneIndex, role] of PHONE_ROLES.entries()) {
      const account = await this.server.createAccount({ orgId: this.organization.admin.orgId, role });
      const phone = new SimulatedPhone(account, this.server.url);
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
    await this.reconnectPhones();
  }

  /** Discards refused writes until none is left. A write that one of them blocked is then sent, or refused in turn. */
  async drainQueues(): Promise<void> {
    for (const phone of this.phones) {
      const { workspace } = (await phone.openApp())!;
      while ((await listUnsentWrites(workspace.database)).some(({ state }) => state === 'rejected')) {
        await this.resolveRefusal(phone, 'discardRefused');
        await workspace.sync.requestPush();
      }
    }
  }

  async close(): Promise<void> {
    await Promise.all(this.phones.map((phone) => phone.close()));
  }

  private async reconnectPhones(): Promise<void> {
    await Promise.all(
      this.phones.map((_phone, phoneIndex) => this.runStep({ name: 'setOnline', phoneIndex, isOnline: true })),
    );
  }

  private async applyStep(step: Step, phone: SimulatedPhone): Promise<void> {
    const { phoneIndex } = step;
    const { userId } = phone.account;
    const role = PHONE_ROLES[phoneIndex]!;
    switch (step.name) {
      case 'save':
        return this.saveEntry(step, phone);
      case 'setOnline':
        phone.network.isOnline = step.isOnline;
        // What the phone's network listener does.
        return (await phone.openApp())?.workspace.sync.syncAll();
      case 'reconnectAll':
        return this.reconnectPhones();
      case 'restart':
        phone.killAfter(0);
        await phone.openApp();
        return;
      case 'setClock':
        phone.clockOffsetMs = step.offsetMs;
        return;
      case 'narrowAccess':
        return this.organization.narrowAccess(userId, role, step.restriction);
      case 'restoreAccess':
        return this.organization.restoreAccess(userId, role);
      case 'interruptAccess':
        phone.injectInterference(step);
        await this.organization.narrowAccess(userId, role, step.restriction);
        await this.runStep({ name: 'setOnline', phoneIndex, isOnline: true });
        return this.organization.restoreAccess(userId, role);
      case 'retryRefused':
      case 'discardRefused':
        return this.resolveRefusal(phone, step.name);
    }
  }

  /** Acts on the first card under "Needs your attention". */
  private async resolveRefusal(phone: SimulatedPhone, resolution: 'retryRefused' | 'discardRefused'): Promise<void> {
    const workspace = (await phone.openApp())?.workspace;
    const write = workspace && (await listUnsentWrites(workspace.database)).find(({ state }) => state === 'rejected');
    if (!write) return;
    if (resolution === 'retryRefused') return retryWrite(workspace, write.position);
    phone.discardedRequests.push(write.request);
    await discardWrite(workspace, write.position);
  }

  private async saveEntry(step: SaveStep, phone: SimulatedPhone): Promise<void> {
    const app = await phone.openApp();
    if (!app) return;
    const { workspace, replica } = app;
    const context: ScreenContext = {
      organization: this.organization,
      replica,
      previousDescriptions: this.previousDescriptions,
      now: workspace.getNow(),
      selectRecordId: (type) => selectRecordId(phone, replica, type, step.recordIndex),
      takePhoto: () => phone.takePhoto(workspace),
    };
    const request = await REQUEST_BUILDERS[step.type](context, step);
    if (!request) return;

    const entry: Entry = { request, attemptedAt: new Date(), isSaved: false };
    phone.entries.push(entry);
    phone.injectInterference(step);
    await submitWrite(workspace, replica.orgId, request);
    entry.isSaved = true;
  }
}
