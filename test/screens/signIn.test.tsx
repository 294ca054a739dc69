import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { RootStack } from '@/app/navigation/RootStack';
import { Stack } from '@/components/screen/stack';
import { AppContext } from '@/hooks/useAppContext';
import { connectPush } from '@/services/push/connectPush';
import { createPreferenceStore } from '@/services/session/preferences';
import type { Failure } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';

configure({ asyncUtilTimeout: 20_000 });

function renderSignIn(): TestPhone {
  const phone = new TestPhone();
  const { device, sessionManager } = phone;
  const preferences = createPreferenceStore(device.settingsStore);
  const push = connectPush(device, sessionManager, Promise.resolve());
  render(
    <AppContext
      value={{ services: { ...device, DatePicker: () => null }, sessionManager, preferences, push, features: [] }}
    >
      <RootStack>
        <Stack.Screen name="SignIn" component={SignInScreen} initialParams={{}} />
      </RootStack>
    </AppContext>,
  );
  return phone;
}

it.each<[Failure, string]>([
  ['timeout', 'The server is taking too long to answer.'],
  ['unreachable', 'You are offline, or the server cannot be reached.'],
])('offers a retry after the failure %s', async (failure, expectedMessage) => {
  renderSignIn().server.failOnce(/login/, failure);

  fireEvent.changeText(screen.getByLabelText('Work e-mail'), 'user@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

it('switches to Turkish', async () => {
  renderSignIn();

  fireEvent.press(await screen.findByRole('button', { name: 'Türkçe' }));

  expect(await screen.findByText('Baret’e giriş yapın')).toBeOnTheScreen();
});
