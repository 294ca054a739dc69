import type { Language, Schemas } from '../../api.js';

export const SHEET_NAMES: Record<Language, string> = { en: 'Employees', tr: 'Çalışanlar' };

/** The columns that an export writes and an import reads. */
export const COLUMN_TITLES = {
  fullName: { en: 'Full name', tr: 'Adı soyadı' },
  nationalId: { en: 'National ID', tr: 'T.C. kimlik no' },
  jobTitle: { en: 'Job title', tr: 'Görevi' },
  unit: { en: 'Unit', tr: 'Birim' },
  hireDate: { en: 'Hire date', tr: 'İşe giriş tarihi' },
  birthDate: { en: 'Birth date', tr: 'Doğum tarihi' },
  phone: { en: 'Phone', tr: 'Telefon' },
  email: { en: 'E-mail', tr: 'E-posta' },
} satisfies Record<string, Record<Language, string>>;

/** The cells of an export's status column. */
export const STATUS_LABELS: Record<Language, Record<Schemas['PersonStatus'], string>> = {
  en: { candidate: 'Candidate', active: 'Active', terminationPending: 'Leaving', terminated: 'Left' },
  tr: { candidate: 'Aday', active: 'Aktif', terminationPending: 'Ayrılıyor', terminated: 'Ayrıldı' },
};
