import { enqueueJob } from '../../jobs/queries.js';
import type { WriteContext } from '../../sync/context.js';
import { markLinksChanged } from '../../sync/link-queries.js';
import { replaceDeadlines } from './queries.js';

export const ORGANIZATION_REMINDER_JOB_NAME = 'sendOrganizationReminders';

/**
 * Brings deadlines and notifications in line with the records that changed after `startSequence`.
 * A write that changed no record of a deadline source costs one query.
 */
export async function refreshLinkedRecords(context: WriteContext, startSequence: number): Promise<void> {
  const changedIdsByType = await markLinksChanged(context, startSequence);
  let hasDueReminder = false;
  for (const source of context.registry.deadlineSources) {
    const recordIds = changedIdsByType.get(source.recordType.name);
    if (recordIds && (await replaceDeadlines(context, source, recordIds))) hasDueReminder = true;
  }
  if (hasDueReminder) await enqueueJob(context, { name: ORGANIZATION_REMINDER_JOB_NAME }, context.member.orgId);
}
