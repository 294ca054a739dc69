import { createStore } from 'zustand/vanilla';
import { hasErrorCode } from '@/services/api/errors';
import { DASHBOARD_SOURCE_TYPES } from '@/services/api/schemas';
import type { Schemas } from '@/types/api';
import { clearOtherReplicas, purgeRemovedData } from './cleanup';
import type { SyncContext } from './context';
import { fetchAndStore, pullDashboard, pullPages, type StoredPage } from './pull';
import { pushWrites } from './push';
import { RetryingTask } from './retryingTask';

export interface SyncStatus {
  /** Whether the last request reached the server. */
  isOnline: boolean;
  pushError: unknown;
  pullError: unknown;
}

/** Decides when to push and pull. The two run independently, so a long download never delays a save. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({ isOnline: true, pushError: null, pullError: null }));
  /** Pulled ahead of the user's other organizations. */
  priorityOrgId: string | null = null;

  private readonly pushTask = new RetryingTask(
    () => this.runPush(),
    (pushError) => this.status.setState({ pushError }),
  );
  private readonly pullTask = new RetryingTask(
    () => this.runPull(),
    (pullError) => this.status.setState({ pullError }),
  );
  private staleOrgIds = new Set<string>();
  private staleDashboardOrgIds = new Set<string>();
  private isAccountStale = false;
  // True at start, because the previous process may have ended between a removal and its purge.
  private isPurgeDue = true;

  constructor(
    private readonly context: SyncContext,
    private readonly onAccount: (account: Schemas['Account']) => void,
  ) {}

  /** Sends the queue, and refreshes the account and every organization. Failures are reported in `status`. */
  async syncAll(): Promise<void> {
    this.isAccountStale = true;
    await Promise.all([this.requestPush(), this.pullTask.requestRun()]);
    if (this.status.getState().pullError === null) await this.pullTask.requestRun();
  }

  requestPush(): Promise<void> {
    return this.pushTask.requestRun();
  }

  requestPull(orgId: string): Promise<void> {
    this.staleOrgIds.add(orgId);
    return this.pullTask.requestRun();
  }

  async stop(): Promise<void> {
    await Promise.all([this.pushTask.stop(), this.pullTask.stop()]);
  }

  private runPush(): Promise<void> {
    return pushWrites(this.context, (orgId) => void this.requestPull(orgId));
  }

  private async runPull(): Promise<void> {
    for (;;) {
      if (this.isAccountStale) await this.refreshAccount();
      const orgIds = [...this.staleOrgIds];
      const orgId = orgIds.find((id) => id === this.priorityOrgId) ?? orgIds[0];
      if (!orgId) break;
      await this.pullOrganization(orgId);
    }
    if (this.isPurgeDue) await purgeRemovedData(this.context);
    this.isPurgeDue = false;
  }

  private async refreshAccount(): Promise<void> {
    this.isAccountStale = false;
    try {
      const account = await fetchAndStore<Schemas['Account']>(this.context, '/me');
      const orgIds = account.memberships.map((membership) => membership.orgId);
      this.staleOrgIds = new Set(orgIds);
      // A due date can pass without any change in the feed.
      this.staleDashboardOrgIds = new Set(orgIds);
      this.onAccount(account);
      await clearOtherReplicas(this.context, orgIds);
    } catch (error) {
      this.isAccountStale = true;
      throw error;
    }
  }

  private async refreshDashboard(orgId: string): Promise<void> {
    if (!this.staleDashboardOrgIds.has(orgId)) return;
    await pullDashboard(this.context, orgId);
    this.staleDashboardOrgIds.delete(orgId);
  }

  private invalidateDerivedState({ isReset, records, removedIds, hasRemovedRecords }: StoredPage, orgId: string): void {
    // The account repeats the member's permissions and the organization's name.
    if (isReset || records.organization) this.isAccountStale = true;
    if (isReset || records.erasure || hasRemovedRecords) this.isPurgeDue = true;
    const hasSourceChange = DASHBOARD_SOURCE_TYPES.some((type) => type in records || type in removedIds);
    if (isReset || records.erasure || hasSourceChange) this.staleDashboardOrgIds.add(orgId);
  }

  private hasHigherPriorityPull(currentOrgId: string): boolean {
    const { isAccountStale, priorityOrgId, staleOrgIds } = this;
    return (
      isAccountStale || (priorityOrgId !== null && priorityOrgId !== currentOrgId && staleOrgIds.has(priorityOrgId))
    );
  }

  private async pullOrganization(orgId: string): Promise<void> {
    this.staleOrgIds.delete(orgId);
    try {
      const isComplete = await pullPages(this.context, orgId, {
        onStored: (page) => this.invalidateDerivedState(page, orgId),
        shouldPause: () => this.hasHigherPriorityPull(orgId),
      });
      if (isComplete) await this.refreshDashboard(orgId);
      else this.staleOrgIds.add(orgId);
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) this.isAccountStale = true;
      this.staleOrgIds.add(orgId);
      throw error;
    }
  }
}
