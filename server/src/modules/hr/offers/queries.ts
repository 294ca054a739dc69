import sql from 'sql-template-tag';
import type { Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';
import { applicationType } from '../applications/queries.js';

export const offerType: RecordType<Schemas['Offer']> = {
  name: 'offer',
  table: 'offers',
  readPermissions: ['recruitment:manage'],
  parents: [{ type: 'application', column: 'application_id' }],
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('offers')}, application_id AS "applicationId", salary, salary_basis AS "salaryBasis",
      start_at AS "startAt", terms, status
    FROM offers
    JOIN (${applicationType.selectVisible(member)}) AS application ON application.id = offers.application_id
    WHERE offers.org_id = ${member.orgId}`,
};

/** The application's one offer that is not declined. */
export function findCurrentOffer(
  { database, member }: ReadContext,
  applicationId: string,
): Promise<Schemas['Offer'] | undefined> {
  return database.findRow(sql`
    SELECT * FROM (${offerType.selectVisible(member)}) AS offer WHERE "applicationId" = ${applicationId} AND status <> 'declined'`);
}

export async function upsertOffer(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['OfferFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO offers (${EDIT_COLUMNS}, application_id, salary, salary_basis, start_at, terms)
    VALUES (${listEditValues(edit)}, ${fields.applicationId}, ${fields.salary}, ${fields.salaryBasis ?? 'gross'},
      ${fields.startAt}, ${fields.terms})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, salary = excluded.salary,
      salary_basis = excluded.salary_basis, start_at = excluded.start_at, terms = excluded.terms`);
}

export async function updateOfferStatus(
  { database, member }: WriteContext,
  id: string,
  status: Schemas['Offer']['status'],
): Promise<void> {
  await database.execute(sql`UPDATE offers SET status = ${status} WHERE org_id = ${member.orgId} AND id = ${id}`);
}
