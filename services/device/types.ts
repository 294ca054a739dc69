import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { PushGateway, WorkspaceFinder } from '@/services/push/types';

export type SqliteValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqliteConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqliteValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, parameters: SqliteValue[]): Promise<Row[]>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceFile {
  uri: string;
  name: string;
  contentType: string;
}

/** Durable storage. Paths are relative, because iOS moves the documents directory on an app update. */
export interface FileStore {
  importFile(sourceUri: string, path: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  findUri(path: string): Promise<string | null>;
  deleteFile(path: string): Promise<void>;
  readDataUri(file: DeviceFile): Promise<string>;
  /** A multipart body with the file in the field `file`. */
  createFormData(file: DeviceFile): Promise<FormData>;
}

/** Every photo is a JPEG of at most 1600 px on its long side. A cancelled picker yields no photos. */
export interface PhotoPicker {
  takePhoto(): Promise<DeviceFile[] | 'denied'>;
  choosePhotos(maxCount: number): Promise<DeviceFile[]>;
  /** The photos of a picker during which Android killed the app. */
  recoverPhotos(): Promise<DeviceFile[]>;
}

export interface Documents {
  pickDocument(contentTypes: string[]): Promise<(DeviceFile & { byteCount: number }) | null>;
  /** Renders an A4 PDF into the cache, and resolves to its URI. */
  printToPdf(html: string, orientation: 'portrait' | 'landscape'): Promise<string>;
  /** Shows a PDF's pages in the system's print preview, which needs no other app. */
  previewPdf(file: DeviceFile): Promise<void>;
  shareFile(file: DeviceFile): Promise<void>;
  shareBytes(bytes: Uint8Array<ArrayBuffer>, name: string, contentType: string): Promise<void>;
  /** Deletes the cached copies of picked, printed and shared documents. */
  deleteTemporaryFiles(): Promise<void>;
}

export type Theme = 'system' | 'light' | 'dark';

export interface Position {
  lat: number;
  lng: number;
  accuracyMeters: number | null;
}

export interface RealtimeOptions {
  serverUrl: string;
  token: string;
  onChanges(orgId: string): void;
  onConnectionChange(): void;
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Everything that an entry point hands to the app. Each `connect` or `watch` function returns its teardown. */
export interface DeviceServices {
  serverUrl: string;
  /** axios' own by default. */
  httpAdapter?: AxiosAdapter;
  deviceName: string | null;
  secureStore: KeyValueStore;
  settingsStore: KeyValueStore;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  documents: Documents;
  getDeviceTime(): Date;
  getPosition(): Promise<Position | 'denied'>;
  /** Themes what the system draws: the keyboard, pickers, share sheets and Android's navigation bar. */
  setNativeTheme(theme: Theme): void;
  openSqlite(databaseName: string): Promise<SqliteConnection>;
  createPushGateway(findWorkspace: WorkspaceFinder): PushGateway;
  connectRealtime(options: RealtimeOptions): () => void;
  /** Calls `listener` when the network changes or the app returns to the foreground. */
  watchConnectivity(listener: () => void): () => void;
  /** Call while the bundle loads: the system can start the app for the task alone. */
  registerBackgroundTask(task: () => Promise<void>): void;
}

export interface AppServices extends DeviceServices {
  DatePicker: ComponentType<DatePickerProps>;
}
