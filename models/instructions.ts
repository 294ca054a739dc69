import sql, { type Sql } from 'sql-template-tag';
import { isOneOf, type Page, type RecordFilter, type Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { createId } from '@/utils/ids';
import { buildPersonFilter, type Person } from './people';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Instruction = LocalRecord<'instruction'>;
export type Acknowledgement = LocalRecord<'acknowledgement'>;
export type InstructionRecipient = Person & { acknowledgement: Acknowledgement | undefined };
export type PersonInstruction = Instruction & { acknowledgement: Acknowledgement | undefined };

export interface RecipientFilter {
  instructionId: string;
  /** `acknowledged` includes people who have since moved or left. */
  state: 'pending' | 'acknowledged';
  search?: string;
}

/** The most people in one acknowledge command. */
export const MAX_ACKNOWLEDGEMENT_COUNT = 500;

const INSTRUCTIONS: Collection<'instruction'> = { type: 'instruction', path: '/instructions' };

export function listInstructions(replica: Replica, search: string, page: Page): Promise<Instruction[]> {
  return replica.listRecords('instruction', { search, page });
}

export function countInstructions(replica: Replica): Promise<number> {
  return replica.countRecords('instruction');
}

function hasAcknowledged(replica: Replica, instructionId: string): Sql {
  return sql`record.id IN (
    SELECT body ->> 'personId' FROM ${replica.selectRecords('acknowledgement')}
    WHERE body ->> 'instructionId' = ${instructionId})`;
}

async function buildAudienceFilter(
  replica: Replica,
  instructionId: string,
  search?: string,
): Promise<Required<RecordFilter>> {
  const instruction = await replica.findRecord('instruction', instructionId);
  return buildPersonFilter(replica, {
    status: 'employed',
    unitId: instruction?.unitId,
    search,
    excludesAnonymized: true,
  });
}

async function buildRecipientFilter(
  replica: Replica,
  { instructionId, state, search }: RecipientFilter,
): Promise<RecordFilter> {
  if (state === 'acknowledged') return { where: hasAcknowledged(replica, instructionId), search };
  const audience = await buildAudienceFilter(replica, instructionId, search);
  return { ...audience, where: sql`${audience.where} AND NOT ${hasAcknowledged(replica, instructionId)}` };
}

/** `audience` counts the employees whom the instruction applies to now. */
export async function countRecipients(
  replica: Replica,
  instructionId: string,
): Promise<Record<RecipientFilter['state'] | 'audience', number>> {
  const isInAudience = (await buildAudienceFilter(replica, instructionId)).where;
  const isAcknowledged = hasAcknowledged(replica, instructionId);
  return replica.getRow(sql`
    SELECT count(*) FILTER (WHERE ${isInAudience}) AS audience,
      count(*) FILTER (WHERE ${isInAudience} AND NOT ${isAcknowledged}) AS pending,
      count(*) FILTER (WHERE ${isAcknowledged}) AS acknowledged
    FROM ${replica.selectRecords('person')} AS record`);
}

function listAcknowledgementsOfPeople(replica: Replica, personIds: string[]): Promise<Acknowledgement[]> {
  const personId = sql`body ->> 'personId'`;
  return replica.listRecords('acknowledgement', { where: isOneOf(personId, personIds), orderBy: personId });
}

export async function listRecipients(
  replica: Replica,
  filter: RecipientFilter,
  page?: Page,
): Promise<InstructionRecipient[]> {
  const people = await replica.listRecords('person', { ...(await buildRecipientFilter(replica, filter)), page });
  const acknowledgedIds = filter.state === 'acknowledged' ? people.map((person) => person.id) : [];
  const acknowledgements = await listAcknowledgementsOfPeople(replica, acknowledgedIds);
  return people.map((person) => ({
    ...person,
    acknowledgement: acknowledgements.find(
      ({ instructionId, personId }) => instructionId === filter.instructionId && personId === person.id,
    ),
  }));
}

/** The instructions that apply to the person, and any other that they have acknowledged. */
export async function listInstructionsOfPerson(replica: Replica, personId: string): Promise<PersonInstruction[]> {
  const person = await replica.findRecord('person', personId);
  const pathIds = (await replica.findRecord('unit', person?.unitId))?.pathIds ?? [];
  const acknowledgements = await listAcknowledgementsOfPeople(replica, [personId]);
  const isApplicable = (unitId: string | null): boolean =>
    person?.status !== 'terminated' && (unitId === null || pathIds.includes(unitId));

  return (await replica.listRecords('instruction'))
    .map((instruction) => ({
      ...instruction,
      acknowledgement: acknowledgements.find(({ instructionId }) => instructionId === instruction.id),
    }))
    .filter(({ acknowledgement, unitId }) => acknowledgement || isApplicable(unitId));
}

export function buildInstructionSave(
  target: EditTarget<'instruction'>,
  fields: Schemas['InstructionFields'],
): WriteRequest {
  return buildSave(INSTRUCTIONS, target, { fields, title: fields.title, newRecord: { unitId: null, ...fields } });
}

export function buildInstructionDeletion({ id, title }: Instruction): WriteRequest {
  return buildDeletion(INSTRUCTIONS, id, title);
}

export function buildAcknowledgement(
  { id, title }: Pick<Instruction, 'id' | 'title'>,
  body: Required<Schemas['AcknowledgementInput']>,
): WriteRequest {
  return {
    ...buildCommand(INSTRUCTIONS, id, { command: 'acknowledge', body, title, changes: {} }),
    // The server chooses the ids, so these rows last only until the next pull.
    overlays: body.personIds.map((personId) => ({
      type: 'acknowledgement',
      id: createId(),
      kind: 'create',
      fields: { instructionId: id, personId, acknowledgedAt: body.acknowledgedAt },
    })),
  };
}

export function buildAcknowledgementWithdrawal(
  { id, instructionId, personId }: Acknowledgement,
  title: string,
): WriteRequest {
  const command = 'withdraw-acknowledgement';
  return {
    ...buildCommand(INSTRUCTIONS, instructionId, { command, body: { personId }, title, changes: {} }),
    overlays: [{ type: 'acknowledgement', id, kind: 'delete', fields: {} }],
  };
}
