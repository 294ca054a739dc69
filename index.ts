import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { InsecureServerScreen } from '@/app/navigation/InsecureServerScreen';
import { NativeDatePicker } from '@/components/form/NativeDatePicker';
import { findServerUrl } from '@/config/environment';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const serverUrl = findServerUrl();

registerRootComponent(
  serverUrl ? createApp({ ...createDeviceServices(serverUrl), DatePicker: NativeDatePicker }) : InsecureServerScreen,
);
