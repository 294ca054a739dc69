import { randomUUID } from 'node:crypto';
import { SYSTEM_USER_ID } from '../../../access/members.js';
import { requirePermission } from '../../../access/permissions.js';
import { requireAssignee } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { ValidationError } from '../../../http/errors.js';
import type { Runtime } from '../../../runtime.js';
import type { WriteContext } from '../../../sync/context.js';
import { markRecordsChanged } from '../../../sync/queries.js';
import { type Saved, saveRecord } from '../../../sync/records.js';
import { executeWrite } from '../../../sync/write-path.js';
import { normalizeEmail } from '../../../utils/text.js';
import type { NewUser } from '../../accounts/account/queries.js';
import { recalculateSgkDueDates } from '../../incidents/service.js';
import { recalculateValidities } from '../../safety/trainings/service.js';
import { addStatutoryTopics } from '../../safety/trainings/topics/service.js';
import { addMember } from '../members/service.js';
import {
  hasTimeZone,
  insertEmptyOrganization,
  markDeadlineRecordsChanged,
  organizationType,
  updateOrganization,
} from './queries.js';

const SAFETY_TEAM_FIELDS = ['specialistUserId', 'physicianUserId'] as const;

function isIntlTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

async function applyTimeZoneChange(context: WriteContext, timeZone: string): Promise<void> {
  // Node and PostgreSQL both calculate dates, each with its own time zone database.
  if (!isIntlTimeZone(timeZone) || !(await hasTimeZone(context.database, timeZone))) {
    throw new ValidationError({ field: 'timeZone', code: 'invalid', message: `${timeZone} is not an IANA time zone` });
  }
  // The deadlines are recomputed at the end of this write, in the member's time zone.
  context.member.timeZone = timeZone;
  await markDeadlineRecordsChanged(context);
  await recalculateSgkDueDates(context);
  await recalculateValidities(context);
}

/** Creates an organization with no name or profile, and resolves to its first admin. */
export async function createOrganization(runtime: Runtime, admin: NewUser): Promise<Schemas['Member']> {
  const orgId = randomUUID();
  await insertEmptyOrganization(runtime.database, orgId, runtime.clock.getNow());
  return executeWrite(runtime, { orgId, userId: SYSTEM_USER_ID }, async (context) => {
    await addStatutoryTopics(context, admin.language);
    return addMember(context, admin, { role: 'admin', unitScope: [] });
  });
}

export async function saveOrganization(
  context: WriteContext,
  input: Schemas['OrganizationInput'],
): Promise<Saved<Schemas['Organization']>> {
  requirePermission(context.member, 'organization:write');
  const fields = { ...input, email: input.email && normalizeEmail(input.email) };
  return saveRecord(context, organizationType, context.member.orgId, input, async (edit, existing) => {
    for (const field of SAFETY_TEAM_FIELDS) {
      const previousId = existing?.[field] ?? null;
      const userId = input[field] ?? null;
      if (userId === previousId) continue;
      if (userId) await requireAssignee(context, field, userId, null);
      // The assignment decides who may read these members' contact details.
      await markRecordsChanged(
        context,
        'member',
        [previousId, userId].filter((id) => id !== null),
      );
    }
    if (input.timeZone && input.timeZone !== existing?.timeZone) await applyTimeZoneChange(context, input.timeZone);
    await updateOrganization(context, edit, fields);
  });
}
