import type { Workspace } from '@/services/session/workspace';
import type { Language, Schemas } from '@/types/api';

export const SESSIONS_PATH = '/me/sessions';

export async function saveName({ api, sync }: Workspace, data: Schemas['NameInput']): Promise<void> {
  await api.request({ method: 'PUT', url: '/me/name', data });
  // Refreshes the stored account.
  void sync.syncAll();
}

export async function savePassword({ api }: Workspace, data: Schemas['PasswordInput']): Promise<void> {
  await api.request({ method: 'PUT', url: '/me/password', data });
}

export async function sendLanguage({ api }: Workspace, language: Language): Promise<void> {
  await api.request({ method: 'PUT', url: '/me/language', data: { language } });
}

export async function revokeSession({ api }: Workspace, sessionId: string): Promise<void> {
  await api.request({ method: 'DELETE', url: `${SESSIONS_PATH}/${sessionId}` });
}
