import type { ActionSource } from '@/models/actions';
import { useCanEdit } from './useSession';

export function useCanAddAction(source: Pick<ActionSource, 'module' | 'unitId'>): boolean {
  return useCanEdit(`${source.module}Action:write`, source);
}
