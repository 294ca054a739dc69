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
  const changedTypes = await markLinksChanged(context, startSequence);
  const sources = context.registry.deadlineSources.filter(({ recordType }) => changedTypes.includes(recordType.name));
  let hasDueReminder = false;
  for (const source of sources) {
    if (await replaceDeadlines(context, source, startSequence)) hasDueReminder = true;
  }
  if (hasDueReminder) await enqueueJob(context, { name: ORGANIZATION_REMINDER_JOB_NAME }, context.member.orgId);
}
