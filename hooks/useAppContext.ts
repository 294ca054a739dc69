import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';
import type { AppServices } from '@/services/device/types';
import type { Push } from '@/services/push/connectPush';
import type { Preferences } from '@/services/session/preferences';
import type { SessionManager } from '@/services/session/sessionManager';
import type { FeatureManifest } from '@/types/features';

export interface AppContextValue {
  services: AppServices;
  sessionManager: SessionManager;
  preferences: StoreApi<Preferences>;
  push: Push;
  features: FeatureManifest[];
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (!context) throw new Error('useAppContext requires an AppContext provider.');
  return context;
}
