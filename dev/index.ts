import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { LogBox, Platform } from 'react-native';
import { createApp } from '@/app/createApp';
import { NativeDatePicker } from '@/components/form/NativeDatePicker';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createBrowserFakes } from './browser/createBrowserFakes';

const DEV_SERVER_PORT = 3000;
const isBrowser = Platform.OS === 'web';

function getDevServerUrl(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  if (!isBrowser) return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${DEV_SERVER_PORT}`;
  // The end-to-end tests serve the exported preview from the API's own origin.
  return __DEV__ ? `http://${window.location.hostname}:${DEV_SERVER_PORT}` : window.location.origin;
}

// react-native-modal reads InteractionManager whenever a sheet opens. Its calls do nothing in this React Native.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

const phoneServices = { ...createDeviceServices(getDevServerUrl()), DatePicker: NativeDatePicker };

registerRootComponent(
  createApp(isBrowser ? { ...phoneServices, ...createBrowserFakes(phoneServices) } : phoneServices),
);
