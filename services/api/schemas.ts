import Ajv, { type ErrorObject } from 'ajv';
import addFormats from 'ajv-formats';
import specification from '@/server/openapi.json';
import type { Schemas } from '@/types/api';

export type SchemaName = keyof Schemas;

interface SchemaNode {
  type?: unknown;
  $ref?: string;
  allOf?: SchemaNode[];
  properties?: object;
}

interface ReplicaHints {
  type: string;
  'x-search-fields'?: string[];
  /** A nested list is one index over several fields. */
  'x-indexed-fields'?: (string | string[])[];
}

const SCHEMA_PREFIX = '#/components/schemas/';
const schemas: Record<string, SchemaNode> = specification.components.schemas;

/** By record type. */
export const REPLICA_HINTS: Record<string, ReplicaHints> = specification.components.schemas.FeedRecords.properties;

/** The record types whose changes can change the dashboard. */
export const DASHBOARD_SOURCE_TYPES: string[] = specification.components.schemas.Dashboard['x-source-types'];

let sharedAjv: Ajv | undefined;

function createAjv(): Ajv {
  // ajv's meta-schema and strict checks are slow on Hermes. Each schema compiles on first use.
  const ajv = new Ajv({ validateSchema: false, meta: false, strict: false, allErrors: true, verbose: true });
  addFormats(ajv, ['date', 'date-time']);
  return ajv.addSchema({ components: { schemas } }, 'api');
}

export function listSchemaViolations(schemaName: SchemaName, value: unknown): ErrorObject[] {
  sharedAjv ??= createAjv();
  return sharedAjv.validate(`api${SCHEMA_PREFIX}${schemaName}`, value) ? [] : (sharedAjv.errors ?? []);
}

function matchesSchema<Name extends SchemaName>(schemaName: Name, value: unknown): value is Schemas[Name] {
  return listSchemaViolations(schemaName, value).length === 0;
}

/** `value` with the schema's type, or undefined if it violates the schema. */
export function parseWithSchema<Name extends SchemaName>(schemaName: Name, value: unknown): Schemas[Name] | undefined {
  return value !== undefined && matchesSchema(schemaName, value) ? value : undefined;
}

function listPropertyNames(node: SchemaNode = {}): string[] {
  if (node.$ref) return listPropertyNames(schemas[node.$ref.slice(SCHEMA_PREFIX.length)]);
  return [...Object.keys(node.properties ?? {}), ...(node.allOf ?? []).flatMap((child) => listPropertyNames(child))];
}

/** The properties of `source` that the schema declares. */
export function pickSchemaFields(schemaName: SchemaName, source: object): object {
  const propertyNames = listPropertyNames(schemas[schemaName]);
  return Object.fromEntries(Object.entries(source).filter(([name]) => propertyNames.includes(name)));
}
