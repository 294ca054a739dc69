import english from '@/locales/en/starterChecklists.json';
import { getLanguage } from '@/locales/i18n';
import turkish from '@/locales/tr/starterChecklists.json';
import type { Language, Schemas } from '@/types/api';

const TEXTS: Record<Language, typeof english> = { en: english, tr: turkish };

const STARTERS: { starterKey: keyof typeof english; module: Schemas['ServiceModule']; intervalMonths: number }[] = [
  { starterKey: 'general', module: 'safety', intervalMonths: 3 },
  { starterKey: 'fire', module: 'safety', intervalMonths: 1 },
  { starterKey: 'electrical', module: 'safety', intervalMonths: 6 },
  { starterKey: 'forklift', module: 'safety', intervalMonths: 1 },
  { starterKey: 'chemicalStorage', module: 'safety', intervalMonths: 3 },
  { starterKey: 'vehicle', module: 'hazmat', intervalMonths: 1 },
  { starterKey: 'loading', module: 'hazmat', intervalMonths: 3 },
  { starterKey: 'storage', module: 'hazmat', intervalMonths: 3 },
];

/** The checklists that ship with the app, in the user's language. Adding one stores an editable copy. */
export function listStarterChecklists(
  module: Schemas['ServiceModule'],
): (Schemas['ChecklistFields'] & { starterKey: string })[] {
  return STARTERS.filter((starter) => starter.module === module).map((starter) => {
    const { name, sections } = TEXTS[getLanguage()][starter.starterKey];
    return {
      ...starter,
      name,
      sections: sections.map(({ title, questions }) => ({ title, questions: questions.map((text) => ({ text })) })),
    };
  });
}
