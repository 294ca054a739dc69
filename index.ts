import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { NativeDatePicker } from '@/components/form/NativeDatePicker';
import { getServerUrl } from '@/config/environment';
import { createDeviceServices } from '@/services/device/createDeviceServices';

registerRootComponent(createApp({ ...createDeviceServices(getServerUrl()), DatePicker: NativeDatePicker }));
