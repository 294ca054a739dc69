import { randomUUID } from 'node:crypto';
import type { Schemas } from '@/types/api';
import type { Account, ServerApi } from './serverApi';
import { type Restriction, UNIT_COUNT } from './steps';

export const INCIDENT_FIELDS = { type: 'nearMiss', occurredAt: '2027-01-04T06:35:00.000Z' } as const;
export const ACTION_DUE_DATE = '2099-01-01';

const TRAINING_FIELDS = {
  topic: 'Working at height',
  plannedAt: '2025-01-06T07:00:00.000Z',
  durationHours: 2,
  trainer: 'Trainer',
  validMonths: 600,
};
const ANALYSIS_FIELDS = { method: 'matrix', date: '2025-01-06', nextReviewAt: '2099-01-01' };

/** The organization of one history, as its admin changes it over a faultless connection. */
export class Organization {
  /** Each unit has one person and one risk analysis. */
  readonly units = Array.from({ length: UNIT_COUNT }, () => ({
    unitId: randomUUID(),
    personId: randomUUID(),
    analysisId: randomUUID(),
  }));
  readonly trainingId = randomUUID();
  private readonly restrictedUserIds = new Set<string>();
  private wasModuleDisabled = false;

  constructor(
    private readonly server: ServerApi,
    readonly admin: Account,
  ) {}

  async createRecords(): Promise<void> {
    await this.putRecord(`/trainings/${this.trainingId}`, TRAINING_FIELDS);
    for (const [unitIndex, { unitId, personId, analysisId }] of this.units.entries()) {
      const action = {
        id: randomUUID(),
        description: randomUUID(),
        ownerUserId: this.admin.userId,
        dueAt: ACTION_DUE_DATE,
      };
      await this.putRecord(`/units/${unitId}`, { name: unitId, type: 'department' });
      await this.putRecord(`/people/${personId}`, { unitId, fullName: personId, nationalId: `1000000000${unitIndex}` });
      await this.putRecord(`/incidents/${randomUUID()}`, { ...INCIDENT_FIELDS, unitId, description: randomUUID() });
      await this.putRecord(`/risk-analyses/${analysisId}`, { ...ANALYSIS_FIELDS, unitId });
      await this.putRecord(`/risk-items/${randomUUID()}`, {
        analysisId,
        hazard: randomUUID(),
        likelihood: 1,
        severity: 1,
        action,
      });
    }
    // The phones create the other people's attendance rows.
    const personIds = [this.units[0]!.personId];
    await this.server.send(this.admin, 'POST', `/trainings/${this.trainingId}/add-attendees`, { personIds });
  }

  /** Whether the user's access was narrowed at any time. */
  wasRestricted(userId: string): boolean {
    return this.wasModuleDisabled || this.restrictedUserIds.has(userId);
  }

  async narrowAccess(userId: string, role: Schemas['Role'], restriction: Restriction): Promise<void> {
    if (restriction === 'disabledModule') {
      this.wasModuleDisabled = true;
      return this.configureModule({ isEnabled: false });
    }
    const memberFields = {
      unitScope: { role, unitScope: [this.units[0]!.unitId] },
      hrRole: { role: 'hr', unitScope: [] },
      hazmatRole: { role: 'hazmat', unitScope: [] },
    };
    this.restrictedUserIds.add(userId);
    await this.putRecord(`/members/${userId}`, memberFields[restriction]);
  }

  async restoreAccess(userId: string, role: Schemas['Role']): Promise<void> {
    await this.putRecord(`/members/${userId}`, { role, unitScope: [] });
    if (this.wasModuleDisabled) await this.configureModule({ isEnabled: true });
  }

  private async configureModule(settings: { isEnabled: boolean }): Promise<void> {
    await this.server.send(this.admin, 'POST', '/modules/safety/configure', settings);
  }

  private async putRecord(path: string, fields: object): Promise<void> {
    await this.server.send(this.admin, 'PUT', path, { ...fields, updatedAt: new Date() });
  }
}
