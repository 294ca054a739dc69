import type { ReactElement } from 'react';
import { CodeEntryScreen } from '@/app/auth/CodeEntryScreen';
import { OrganizationPickerScreen } from '@/app/auth/OrganizationPickerScreen';
import { SetPasswordScreen } from '@/app/auth/SetPasswordScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { syncFeature } from '@/app/sync/manifest';
import { Stack } from '@/components/screen/stack';
import { useAppContext } from '@/hooks/useAppContext';
import { findActiveMembership, type Session, type SessionState } from '@/services/session/sessionManager';
import { FailureScreen } from './FailureScreen';
import { OrganizationNavigator } from './OrganizationNavigator';
import { RootStack } from './RootStack';
import { SessionProvider } from './SessionProvider';

declare module '@/types/navigation' {
  interface RouteParameters {
    SignIn: { expiredEmail?: string };
    CodeEntry: { email: string };
    OrganizationPicker: undefined;
  }
}

function SignedInNavigator({ session }: { session: Session }): ReactElement {
  if (session.shouldOfferPassword) return <SetPasswordScreen />;
  const membership = findActiveMembership(session);
  // The key discards the previous organization's screens.
  if (membership) return <OrganizationNavigator key={membership.orgId} />;
  return (
    <RootStack>
      <Stack.Screen name="OrganizationPicker" component={OrganizationPickerScreen} />
      {syncFeature.detailScreens}
    </RootStack>
  );
}

export function RootNavigator({ sessionState }: { sessionState: SessionState }): ReactElement {
  const { sessionManager } = useAppContext();
  if (sessionState.status === 'signedIn') {
    return (
      <SessionProvider session={sessionState}>
        <SignedInNavigator session={sessionState} />
      </SessionProvider>
    );
  }
  if (sessionState.status !== 'signedOut') return <FailureScreen onRetry={() => sessionManager.restoreSession()} />;
  return (
    <RootStack>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        initialParams={{ expiredEmail: sessionState.expiredEmail }}
      />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </RootStack>
  );
}
