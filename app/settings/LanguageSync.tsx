import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from '@/hooks/useAppContext';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useSession } from '@/hooks/useSession';
import { sendLanguage } from '@/models/account';

/**
 * Tells the server this phone's language, in which it writes mail and notifications. Sending it on every reconnect
 * also delivers a change that was made offline.
 */
export function LanguageSync(): null {
  const { workspace } = useSession();
  const { isOnline } = useConnectivity();
  const language = useStore(useAppContext().preferences, (preferences) => preferences.language);

  useEffect(() => {
    if (!isOnline) return;
    // A connection error turns isOnline off, so the next reconnect repeats the request.
    sendLanguage(workspace, language).catch(() => {});
  }, [workspace, isOnline, language]);

  return null;
}
