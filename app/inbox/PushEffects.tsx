import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMembership } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { useOpenNotification } from './useOpenNotification';

/** Announces the messages that arrive in the foreground, and opens the one that the user tapped. */
export function PushEffects(): null {
  const { gateway, openedMessage } = useAppContext().push;
  const navigation = useAppNavigation();
  const openNotification = useOpenNotification();
  const { orgId } = useMembership();
  const message = useStore(openedMessage);

  useEffect(
    () =>
      gateway.onMessage(({ title, body }) => {
        if (AppState.currentState === 'active') showToast(`${title}\n${body}`, 'info');
      }),
    [gateway],
  );

  useEffect(() => {
    // A message of another organization waits until that organization's screens have mounted.
    if (message?.orgId !== orgId) return;
    openedMessage.setState(null, true);
    if (message.link) openNotification(message.link);
    else navigation.navigate('Tabs', { screen: 'InboxTab' }, { pop: true });
  }, [message, orgId, openedMessage, openNotification, navigation]);

  return null;
}
