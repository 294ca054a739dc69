import type { DocumentOwner } from '@/models/documents';
import { useRecord } from './useReplicaQuery';
import { useCanEdit } from './useSession';

export function useCanEditDocuments({ ownerType, ownerId }: DocumentOwner): boolean {
  const isPerson = ownerType === 'person';
  const person = useRecord('person', isPerson ? ownerId : null).data;
  return useCanEdit(isPerson ? 'personDocument:write' : 'companyDocument:write', person);
}
