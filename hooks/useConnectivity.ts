import { useStore } from 'zustand';
import { useSession } from './useSession';

export function useConnectivity(): { isOnline: boolean } {
  return { isOnline: useStore(useSession().workspace.sync.status, (status) => status.isOnline) };
}
