import sql, { join } from 'sql-template-tag';
import { isInScope } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';

export const instructionType: RecordType<Schemas['Instruction']> = {
  name: 'instruction',
  table: 'instructions',
  getTitle: (instruction) => instruction.title,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('instructions')}, unit_id AS "unitId", title, file_url AS "fileUrl"
    FROM instructions
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)}`,
};

export const acknowledgementType: RecordType<Schemas['Acknowledgement']> = {
  name: 'acknowledgement',
  table: 'acknowledgements',
  parents: [
    { type: 'person', column: 'person_id' },
    { type: 'instruction', column: 'instruction_id' },
  ],
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('acknowledgements')}, instruction_id AS "instructionId", person_id AS "personId",
      format_instant(acknowledged_at) AS "acknowledgedAt"
    FROM acknowledgements
    JOIN people ON people.org_id = acknowledgements.org_id AND people.id = person_id
    JOIN instructions ON instructions.org_id = acknowledgements.org_id AND instructions.id = instruction_id
    WHERE acknowledgements.org_id = ${member.orgId} AND ${isInScope(member, sql`people.unit_id`)}
      AND ${isInScope(member, sql`instructions.unit_id`)}`,
};

/** The response to a write. In the feed, each acknowledgement would send the whole list again. */
export const instructionWithAcknowledgementsType: RecordType<Schemas['InstructionWithAcknowledgements']> = {
  ...instructionType,
  selectVisible: (member) => sql`
    SELECT instruction.*,
      ARRAY(
        SELECT "personId" FROM (${acknowledgementType.selectVisible(member)}) AS acknowledgement
        WHERE "instructionId" = instruction.id
      ) AS "ackPersonIds"
    FROM (${instructionType.selectVisible(member)}) AS instruction`,
};

export async function upsertInstruction(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['InstructionFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO instructions (${EDIT_COLUMNS}, unit_id, title, file_url)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.title}, ${fields.fileUrl})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, title = excluded.title,
      file_url = excluded.file_url`);
}

export async function upsertAcknowledgements(
  { database }: WriteContext,
  instructionId: string,
  acknowledgements: { edit: RecordEdit; personId: string }[],
  acknowledgedAt: Date,
): Promise<void> {
  const rows = acknowledgements.map(
    ({ edit, personId }) => sql`(${listEditValues(edit)}, ${instructionId}, ${personId}, ${acknowledgedAt})`,
  );
  await database.execute(sql`
    INSERT INTO acknowledgements (${EDIT_COLUMNS}, instruction_id, person_id, acknowledged_at) VALUES ${join(rows)}
    ON CONFLICT (instruction_id, person_id, org_id) DO UPDATE SET acknowledged_at = excluded.acknowledged_at
    WHERE excluded.acknowledged_at < acknowledgements.acknowledged_at`);
}

/** Resolves to false if there was none. */
export async function deleteAcknowledgement(
  { database, member }: WriteContext,
  instructionId: string,
  personId: string,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    DELETE FROM acknowledgements
    WHERE org_id = ${member.orgId} AND instruction_id = ${instructionId} AND person_id = ${personId}`);
  return rowCount > 0;
}
