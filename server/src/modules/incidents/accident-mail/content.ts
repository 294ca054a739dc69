import type { Member } from '../../../access/members.js';
import type { Mail } from '../../../gateways/mailer.js';
import type { UnreportedAccident } from './queries.js';

const LOCALES = { en: 'en-GB', tr: 'tr-TR' };

export function buildAccidentMail(recipient: Member, accident: UnreportedAccident, today: string): Mail {
  const { name, email, language, orgName, timeZone } = recipient;
  const locale = LOCALES[language];
  const time = new Date(accident.occurredAt).toLocaleString(locale, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone,
  });
  const dueDate = new Date(accident.sgkDueAt).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const workplace = [orgName, accident.unitName].filter(Boolean).join(', ');
  const isOverdue = accident.sgkDueAt < today;

  const content = {
    en: {
      subject: isOverdue ? 'Work accident: the SGK notice is overdue' : `Work accident: notify SGK by ${dueDate}`,
      text:
        `Hello ${name},\n\nA work accident was reported in Baret.\n\n` +
        `Workplace: ${workplace}\nTime: ${time}\nLast day for the SGK notice: ${dueDate}\n\n` +
        'The law requires telling the police or gendarmerie at once, and SGK by that day. ' +
        'It is the cautious date, which counts Saturdays.\n\n' +
        'Open the accident in Baret for a summary to copy into the notice. ' +
        'This e-mail repeats daily until the SGK reference is recorded there.',
    },
    tr: {
      subject: isOverdue ? 'İş kazası: SGK bildirim süresi geçti' : `İş kazası: SGK bildirimi için son gün ${dueDate}`,
      text:
        `Merhaba ${name},\n\nBaret'te bir iş kazası bildirildi.\n\n` +
        `İşyeri: ${workplace}\nZaman: ${time}\nSGK bildirimi için son gün: ${dueDate}\n\n` +
        "Kanun gereği kaza polise veya jandarmaya derhal, SGK'ye en geç bu tarihte bildirilmelidir. " +
        'Tarih, cumartesi iş günü sayılarak ihtiyatlı hesaplanmıştır.\n\n' +
        "Bildirime kopyalayabileceğiniz özet için kazayı Baret'te açın. " +
        'SGK referans numarası kaydedilene kadar bu e-posta her gün gönderilir.',
    },
  };
  return { to: email, ...content[language] };
}
