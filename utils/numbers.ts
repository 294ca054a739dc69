import type { Language } from '@/types/api';

const SEPARATORS = { en: { decimal: '.', group: ',' }, tr: { decimal: ',', group: '.' } };
const GROUPED_BY_PERIOD = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const GROUPED_BY_COMMA = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const UNGROUPED = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Reads a typed number with a decimal comma or point. Returns NaN for anything else, and for a lone group separator of
 * `language` before three digits, such as 1.250 in Turkish: the keypad may offer that key as its decimal separator.
 */
export function parseDecimal(text: string, language: Language): number {
  const compact = text.replace(/\s/g, '');
  const isGrouped = GROUPED_BY_PERIOD.test(compact) || GROUPED_BY_COMMA.test(compact);
  if (UNGROUPED.test(compact)) {
    return isGrouped && compact.includes(SEPARATORS[language].group) ? NaN : Number(compact.replace(',', '.'));
  }
  if (GROUPED_BY_PERIOD.test(compact)) return Number(compact.replaceAll('.', '').replace(',', '.'));
  return isGrouped ? Number(compact.replaceAll(',', '')) : NaN;
}

/** Like `parseDecimal`, for money. An amount has at most two decimals, so 52.500 and 52,500 are both 52500. */
export function parseAmount(text: string, language: Language): number {
  return parseDecimal(text.trim().replace(/^([1-9]\d{0,2})[.,](\d{3})$/, '$1$2'), language);
}

/** The text of a number field, without group separators. */
export function formatDecimalInput(value: number, language: Language): string {
  return String(value).replace('.', SEPARATORS[language].decimal);
}
