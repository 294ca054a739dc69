import type { Role } from '../src/api.js';

export const DEMO_PASSWORD = 'baret-demo-2027';

export const DEMO_LOGINS: Record<Role, { email: string; name: string }> = {
  admin: { email: 'admin@example.com', name: 'Hakan Er' },
  safety: { email: 'safety@example.com', name: 'Elif Demir' },
  hazmat: { email: 'hazmat@example.com', name: 'Ayşe Tan' },
  hr: { email: 'hr@example.com', name: 'Selin Yıldız' },
  ops: { email: 'ops@example.com', name: 'Onur Çelik' },
  field: { email: 'field@example.com', name: 'Murat Kaya' },
  physician: { email: 'physician@example.com', name: 'Dr. Can Aksu' },
};

export const SECOND_ADMIN_LOGIN = { email: 'ege-admin@example.com', name: 'Deniz Koç' };
export const THIRD_ADMIN_LOGIN = { email: 'trakya-admin@example.com', name: 'Berna Ilgaz' };
export const SECOND_PHYSICIAN_LOGIN = { email: 'physician2@example.com', name: 'Dr. Nilüfer Sezgin' };
export const NEW_ADMIN_LOGIN = { email: 'new-admin@example.com', name: 'Gül Aydın' };

export function formatLogins(): string {
  return [
    `Test logins (password ${DEMO_PASSWORD}):`,
    ...Object.entries(DEMO_LOGINS).map(([role, { email }]) => `  ${email.padEnd(24)} ${role} of Marmara Kimya`),
    `  ${SECOND_PHYSICIAN_LOGIN.email.padEnd(24)} physician of Marmara Kimya, without the other's medical notes`,
    `  ${SECOND_ADMIN_LOGIN.email.padEnd(24)} admin of Ege Lojistik`,
    `  ${THIRD_ADMIN_LOGIN.email.padEnd(24)} admin of Trakya Ambalaj`,
    `  ${NEW_ADMIN_LOGIN.email.padEnd(24)} admin of an empty organization`,
  ].join('\n');
}
