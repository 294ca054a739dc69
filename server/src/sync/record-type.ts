import type { Sql } from 'sql-template-tag';
import type { Member } from '../access/members.js';
import type { ApiRecord, Permission, RecordTypeName } from '../api.js';

export interface RecordType<Entity extends ApiRecord = ApiRecord> {
  name: RecordTypeName;
  table: string;
  /** `selectVisible` is empty for a member who has none of these, so their feed holds no removed ids of this type. */
  readPermissions?: Permission[];
  /** The records that `selectVisible` depends on, each with the column of `table` that holds its id. */
  parents?: { type: RecordTypeName; column: string }[];
  /** A file that is attached to a record of this type cannot be attached to a record of another type. */
  hasExclusiveFiles?: boolean;
  /** A save neither reads what another record's save changes nor alters access, so saves can share a transaction. */
  hasIndependentSaves?: boolean;
  /**
   * Selects, in the API's shape, every record of the organization that `member` may read. It is the type's only
   * definition of visibility: the feed, writes, notifications and file downloads narrow it by id.
   */
  selectVisible(member: Member): Sql;
  /** For a table with a link_type column: this type with only those links, which PostgreSQL plans much faster. */
  narrowToLinks?(linkTypeNames: string[]): RecordType<Entity>;
  /** Names a record in notifications and the audit log, so it holds no national ID, salary or health detail. May be empty. */
  getTitle(record: Entity): string;
}
