import sql, { join, type Sql } from 'sql-template-tag';
import { isOneOf, type Replica } from '@/services/database/replica';
import type { RecordTypeName } from '@/types/api';
import { foldText, splitSearchTerms } from '@/utils/text';

/** A subquery like `selectRecords`, over the records whose text has the folded `term`. */
export function selectMatchingRecords(replica: Replica, type: RecordTypeName, term: string): Sql {
  return sql`(SELECT * FROM ${replica.selectRecords(type)} WHERE instr(search_text, ${term}) > 0)`;
}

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
    const unitIds = sql`SELECT id FROM ${selectMatchingRecords(replica, 'unit', term)}`;
    // EXISTS is evaluated once, and saves reading every record's JSON when no unit matches.
    return sql`(${hasTerm} OR ${hasKind} OR (EXISTS (${unitIds}) AND body ->> 'unitId' IN (${unitIds})))`;
  });
  return join([sql`true`, ...conditions], ' AND ');
}
