import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { useReplicaFactory } from '@/hooks/useReplicaQuery';
import { findDraft } from '@/models/syncQueue';
import type { EditTarget } from '@/models/writes';
import type { RecordTypeName } from '@/types/api';
import { createId } from '@/utils/ids';

interface Props<Type extends RecordTypeName> {
  type: Type;
  /** Undefined for a new record. */
  id: string | undefined;
  /** Makes the form keep a draft under this key. */
  draftKey?: string;
  title: string;
  children(target: EditTarget<Type>): ReactElement;
}

/** Reads a form's record and draft once. Later syncs leave the form's input and base version as they are. */
export function EditTargetLoader<Type extends RecordTypeName>({
  type,
  id,
  draftKey,
  title,
  children,
}: Props<Type>): ReactElement {
  const createReplica = useReplicaFactory();
  const [newId] = useState(createId);

  async function findTarget(): Promise<EditTarget<Type> | null> {
    const replica = createReplica();
    const draft = (draftKey && (await findDraft(replica, draftKey))) || undefined;
    const targetId = id ?? draft?.recordId ?? newId;
    const existing = await replica.findRecord(type, targetId);
    return id && !existing ? null : { id: targetId, existing, draftKey, draft };
  }

  const { data, error, refetch } = useQuery({ queryKey: ['editTarget', newId, id], queryFn: findTarget, gcTime: 0 });
  return data ? (
    children(data)
  ) : (
    <FallbackScreen title={title} leading="close" query={{ data, error, retry: refetch }} />
  );
}
