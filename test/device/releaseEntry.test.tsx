import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { findServerUrl } from '@/config/environment';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@/app/createApp', () => ({ createApp: jest.fn() }));
jest.mock('@/components/form/NativeDatePicker', () => ({}));
jest.mock('@/hooks/useAppFonts', () => ({ useAppFonts: () => true }));
jest.mock('@/services/device/createDeviceServices', () => ({}));

it.each([
  ['https://baret.example.com', 'https://baret.example.com'],
  ['http://baret.example.com', undefined],
  ['', undefined],
])('resolves the server address "%s" to %s', (address, expected) => {
  process.env.EXPO_PUBLIC_SERVER_URL = address;

  expect(findServerUrl()).toBe(expected);
});

it('shows a message and starts no session with a plain-HTTP address', () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'http://baret.example.com';

  jest.requireActual('@/index');
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;
  render(<RootComponent />);

  expect(screen.getByText('Baret cannot connect securely')).toBeOnTheScreen();
  expect(createApp).not.toHaveBeenCalled();
});
