import type { Draft } from '@/services/database/drafts';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { ApiRecord, LocalRecord, RecordTypeName, Schemas } from '@/types/api';

/** A record type and the API path that holds it. */
export interface Collection<Type extends RecordTypeName> {
  type: Type;
  path: string;
}

/** What a form edits, as it was when the form opened. */
export interface EditTarget<Type extends RecordTypeName> {
  id: string;
  /** Null for a new record. */
  existing: LocalRecord<Type> | null;
  /** Set if the form keeps a draft. */
  draftKey?: string;
  draft?: Draft;
}

interface SaveOptions<Type extends RecordTypeName> {
  /** The PUT body, without EditMetadata. */
  fields: object;
  title: string;
  /** A new record as the server will create it, which the phone shows until the server's copy arrives. */
  newRecord: Omit<ApiRecord<Type>, keyof Schemas['RecordMetadata']>;
}

interface CommandOptions<Type extends RecordTypeName> {
  command: string;
  body?: object;
  title: string;
  /** The fields that the server will change. */
  changes: Partial<ApiRecord<Type>>;
}

export function buildSave<Type extends RecordTypeName>(
  { type, path }: Collection<Type>,
  target: EditTarget<Type>,
  options: SaveOptions<Type>,
): WriteRequest {
  const { id, existing, draft } = target;
  const { fields, title, newRecord } = options;
  return {
    method: 'PUT',
    path: `${path}/${id}`,
    body: { ...fields, baseVersion: draft?.baseVersion ?? existing?.version },
    recordType: type,
    recordId: id,
    title,
    overlays: [existing ? { type, id, kind: 'update', fields } : { type, id, kind: 'create', fields: newRecord }],
    // A draft can predate the refusal.
    isBasedOnRefusal: existing?.syncState === 'rejected' && !draft,
  };
}

export function buildCommand<Type extends RecordTypeName>(
  { type, path }: Collection<Type>,
  id: string,
  options: CommandOptions<Type>,
): WriteRequest {
  const { command, body, title, changes } = options;
  return {
    method: 'POST',
    path: `${path}/${id}/${command}`,
    body,
    recordType: type,
    recordId: id,
    title,
    overlays: [{ type, id, kind: 'update', fields: changes }],
  };
}

export function buildDeletion({ type, path }: Collection<RecordTypeName>, id: string, title: string): WriteRequest {
  return {
    method: 'DELETE',
    path: `${path}/${id}`,
    recordType: type,
    recordId: id,
    title,
    overlays: [{ type, id, kind: 'delete', fields: {} }],
  };
}
