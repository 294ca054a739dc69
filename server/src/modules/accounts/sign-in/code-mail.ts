import type { Language } from '../../../api.js';
import type { Mail } from '../../../gateways/mailer.js';

export const CODE_LIFETIME_MINUTES = 10;

export function buildCodeMail(to: string, language: Language, code: string): Mail {
  const content = {
    en: {
      subject: 'Your Baret sign-in code',
      text: `Your one-time code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this message.`,
    },
    tr: {
      subject: 'Baret giriş kodunuz',
      text: `Tek kullanımlık kodunuz: ${code}\n\nKod ${CODE_LIFETIME_MINUTES} dakika içinde bir kez kullanılabilir. Kodu siz istemediyseniz bu iletiyi yok sayabilirsiniz.`,
    },
  };
  return { to, ...content[language] };
}
