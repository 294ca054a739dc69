import type { ModuleName, RecordTypeName, Role } from '../../src/api.js';
import type { HttpMethod, TestClient } from '../support/client.js';

export const ALL_ROLES: Role[] = ['admin', 'safety', 'hazmat', 'hr', 'ops', 'field', 'physician'];

/** An organization that all cases of one file share, so a case creates its own records. */
export interface Scenario {
  /** One member per role, with no unit scope. */
  clients: Record<Role, TestClient>;
  /** Create the records in this unit. */
  unitId: string;
  /** A member with an allowed role. Make them the record's creator, owner or approver where the rule needs one. */
  owner: TestClient;
}

export interface MatrixRequest {
  method: HttpMethod;
  /** Relative to /organizations/{orgId}. */
  path: string;
  /** Every id and file URL in it is also tried with another organization's. `updatedAt` is added to a PUT. */
  body?: object;
  file?: { bytes: Buffer; name: string };
}

/** The expected access to one OpenAPI operation, written out from the product's role table. */
export interface OperationCase {
  operationId: string;
  /** Tells apart several cases of one operation. */
  variant?: string;
  /** These succeed. Every other role gets 403, or 404 where it cannot see the record. */
  allowedRoles: Role[];
  /** Disabling it refuses the operation. */
  module?: ModuleName;
  /** Whether a member scoped to another unit gets 404. */
  isUnitScoped: boolean;
  /** Dotted body paths of ids that the client generates, and that therefore refer to nothing. */
  newIdPaths?: string[];
  prepareRequest(scenario: Scenario): Promise<MatrixRequest>;
}

/** The expected visibility of one record type in the feed. File URLs in the record are checked with it. */
export interface FeedCase {
  recordType: RecordTypeName;
  variant?: string;
  /** The roles that read the record without having created or been assigned it. */
  readerRoles: Role[];
  module?: ModuleName;
  isUnitScoped: boolean;
  createRecord(scenario: Scenario): Promise<{ id: string }>;
}

/** The default export of each file in cases/. */
export interface AccessCases {
  operations: OperationCase[];
  feed: FeedCase[];
  /** The operations outside /organizations/{orgId}, and whether each needs a token. */
  accountOperations?: Record<string, 'public' | 'token'>;
}
