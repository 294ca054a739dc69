import { FakePushGateway } from '@/dev/push-fake';
import type { DeviceServices, FileStore, KeyValueStore, SqliteConnection } from '@/services/device/types';
import { openMemorySqlite } from './sqlite';

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createMemoryFileStore(paths: Set<string>): FileStore {
  return {
    importFile: async (_sourceUri, path) => void paths.add(path),
    writeBytes: async (path) => void paths.add(path),
    findUri: async (path) => (paths.has(path) ? `file:///documents/${path}` : null),
    deleteFile: async (path) => void paths.delete(path),
    readDataUri: async ({ contentType }) => `data:${contentType};base64,`,
    createFormData: async () => new FormData(),
  };
}

export interface FakeDevice extends DeviceServices {
  storedFilePaths: Set<string>;
}

export const TEST_PHOTO = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', contentType: 'image/jpeg' };

/** A phone with real SQLite. Its storage outlives any one session, so a test can restart the app on it. */
export function createFakeDevice(overrides: Partial<DeviceServices> = {}): FakeDevice {
  const databases = new Map<string, SqliteConnection>();
  const storedFilePaths = new Set<string>();
  return {
    storedFilePaths,
    serverUrl: 'http://127.0.0.1',
    deviceName: 'Test phone',
    secureStore: createMemoryStore(),
    settingsStore: createMemoryStore(),
    fileStore: createMemoryFileStore(storedFilePaths),
    photoPicker: {
      takePhoto: async () => [TEST_PHOTO],
      choosePhotos: async () => [TEST_PHOTO],
      recoverPhotos: async () => [],
    },
    documents: {
      pickDocument: jest.fn(async () => null),
      printToPdf: jest.fn(async () => 'file:///cache/report.pdf'),
      previewPdf: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareBytes: jest.fn(async () => {}),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    getDeviceTime: () => new Date(),
    getPosition: async () => ({ lat: 40.8431, lng: 29.4256, accuracyMeters: 8 }),
    async openSqlite(databaseName) {
      if (!databases.has(databaseName)) databases.set(databaseName, await openMemorySqlite());
      return databases.get(databaseName)!;
    },
    createPushGateway: (findWorkspace) => new FakePushGateway(findWorkspace),
    connectRealtime: () => () => {},
    watchConnectivity: () => () => {},
    setNativeTheme: () => {},
    registerBackgroundTask: () => {},
    ...overrides,
  };
}
