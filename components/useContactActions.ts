import { Linking } from 'react-native';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import type { SheetAction } from './ui/ActionSheet';

export interface Contact {
  phone?: string | null;
  email?: string | null;
}

interface ContactAction extends SheetAction {
  /** The phone number or e-mail address. */
  address: string;
}

/** Call and Send e-mail, for those details that `contact` has. */
export function useContactActions({ phone, email }: Contact): ContactAction[] {
  const t = useTranslate();

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('members.contact.noApp'), 'danger'));
  }

  const actions: ContactAction[] = [];
  if (phone) {
    const url = `tel:${phone.replace(/[^\d+]/g, '')}`;
    actions.push({
      label: t('members.contact.call'),
      icon: 'call-outline',
      address: phone,
      onPress: () => openUrl(url),
    });
  }
  if (email) {
    const url = `mailto:${encodeURI(email)}`;
    actions.push({
      label: t('members.contact.mail'),
      icon: 'mail-outline',
      address: email,
      onPress: () => openUrl(url),
    });
  }
  return actions;
}
