import type { Action, ActionSource } from '@/models/actions';
import { useCanEdit, useSession } from './useSession';

interface ActionAccess {
  canEdit: boolean;
  /** Also whether an open action can be started. */
  canComplete: boolean;
  /** Also whether it can be returned. */
  canVerify: boolean;
  canComment: boolean;
}

export function useCanAddAction(source: Pick<ActionSource, 'module' | 'unitId'>): boolean {
  return useCanEdit(`${source.module}Action:write`, source);
}

/** What the member may do with the action in its current status. */
export function useActionAccess(action: Action): ActionAccess {
  const isOwner = useSession().workspace.userId === action.ownerUserId;
  const isWriter = useCanAddAction(action);
  const isVerifier = useCanEdit('action:verify', action);
  const { status } = action;
  return {
    canEdit: isWriter && status !== 'verified',
    canComplete: (isOwner || isWriter) && (status === 'open' || status === 'inProgress'),
    canVerify: isVerifier && status === 'done',
    canComment: (isOwner || isWriter || isVerifier) && status !== 'verified',
  };
}
