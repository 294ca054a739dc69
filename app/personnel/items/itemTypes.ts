import { formatExpiry } from '@/components/ExpiryBadge';
import { translateKey } from '@/locales/i18n';
import type { PersonItem } from '@/models/personItems';
import { formatDate } from '@/utils/format';

/** `personId` and `name` prefill a new record. */
export type ItemFormParameters = { id?: string; personId?: string; name?: string };

export const ITEM_TYPES = {
  qualification: { icon: 'ribbon-outline', formRoute: 'QualificationForm', tabKey: 'personItems.qualification.title' },
  ppeIssue: { icon: 'glasses-outline', formRoute: 'PpeIssueForm', tabKey: 'personItems.ppeIssue.tab' },
} as const;

export function describeItem(item: PersonItem): string {
  if ('kind' in item) {
    const numberText = item.number && translateKey('personItems.qualification.number', { number: item.number });
    return [numberText, formatExpiry(item.expiresAt)].filter(Boolean).join('\n');
  }
  const issueText = translateKey('personItems.ppeIssue.issuedOn', { date: formatDate(item.issuedAt) });
  if (!item.replaceBy) return issueText;
  return `${issueText}\n${translateKey('personItems.ppeIssue.replaceOn', { date: formatDate(item.replaceBy) })}`;
}
