import sql, { join, type Sql } from 'sql-template-tag';
import { isOneOf, type Replica } from '@/services/database/replica';
import { foldText, splitSearchTerms } from '@/utils/text';

/** SQL condition: every term of `search` occurs in the record's text, its unit's name or the label of its `kind`. */
export function matchesSearch<Kind extends string>(
  replica: Replica,
  search: string,
  kinds: readonly Kind[] = [],
  getKindLabel: (kind: Kind) => string = String,
): Sql {
  const conditions = splitSearchTerms(search).map((term) => {
    const hasTerm = sql`instr(search_text, ${term}) > 0`;
    const matchingKinds = kinds.filter((kind) => foldText(getKindLabel(kind)).includes(term));
    const hasKind = matchingKinds.length > 0 ? isOneOf(sql`body ->> 'kind'`, matchingKinds) : sql`false`;
    const unitIds = sql`SELECT id FROM ${replica.selectRecords('unit')} WHERE ${hasTerm}`;
    // EXISTS is evaluated once, and saves reading every record's JSON when no unit matches.
    return sql`(${hasTerm} OR ${hasKind} OR (EXISTS (${unitIds}) AND body ->> 'unitId' IN (${unitIds})))`;
  });
  return join([sql`true`, ...conditions], ' AND ');
}
