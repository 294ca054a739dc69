import AsyncStorage from '@react-native-async-storage/async-storage';
import { modelName } from 'expo-device';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';
import { connectRealtime } from '@/services/api/realtime';
import { LocalPushGateway } from '@/services/push/localPushGateway';
import { registerBackgroundTask } from './backgroundTask';
import { watchConnectivity } from './connectivity';
import { documents } from './documents';
import { fileStore } from './fileStore';
import { getPosition } from './location';
import { notificationCenter } from './notificationCenter';
import { photoPicker } from './photoPicker';
import { secureStore } from './secureStore';
import type { DeviceServices } from './types';

export function createDeviceServices(serverUrl: string): DeviceServices {
  return {
    serverUrl,
    deviceName: modelName,
    secureStore,
    settingsStore: AsyncStorage,
    fileStore,
    photoPicker,
    documents,
    getDeviceTime: () => new Date(),
    getPosition,
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    openSqlite: openDatabaseAsync,
    createPushGateway: (findWorkspace) => new LocalPushGateway(notificationCenter, findWorkspace),
    connectRealtime,
    watchConnectivity,
    registerBackgroundTask,
  };
}
