import type { Mail } from '../../../gateways/mailer.js';
import type { ResultMail } from './queries.js';

const TEXTS = {
  en: {
    subject: 'The result of your deletion request',
    completed:
      'Your personal data has been deleted from our records in Baret. Safety records that we must keep no longer ' +
      'carry your name or contact details. If another employee’s medical note names you, the workplace physician is ' +
      'asked to review it. Your address was kept only to send you this message.',
    declined: 'We have declined your request to delete your personal data, for this reason:',
  },
  tr: {
    subject: 'Veri silme talebinizin sonucu',
    completed:
      "Kişisel verileriniz Baret'teki kayıtlarımızdan silindi. Saklamakla yükümlü olduğumuz İSG kayıtlarında artık " +
      'adınız ve iletişim bilgileriniz yer almıyor. Adınız başka bir çalışanın tıbbi notunda geçiyorsa bu notu işyeri ' +
      'hekimi inceleyecek. Adresiniz yalnızca bu iletiyi göndermek için tutuldu.',
    declined: 'Kişisel verilerinizin silinmesine ilişkin talebiniz şu gerekçeyle reddedildi:',
  },
};

export function buildResultMail({ email, language, orgName, refusalReason }: ResultMail): Mail {
  const { subject, completed, declined } = TEXTS[language];
  const paragraphs = refusalReason === null ? [completed, orgName] : [declined, refusalReason, orgName];
  return { to: email, subject, text: paragraphs.filter(Boolean).join('\n\n') };
}
