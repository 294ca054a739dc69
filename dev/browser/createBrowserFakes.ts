import type { AppServices } from '@/services/device/types';
import { FakePushGateway } from '../push-fake';
import { BrowserDatePicker } from './BrowserDatePicker';
import { fakeDocuments } from './fakeDocuments';
import { fakeFileStore } from './fakeFileStore';

// A phone draws no focus ring inside a text field, and keeps the thumb of an active switch white.
const PHONE_STYLE = `<style>
  input:focus, textarea:focus { outline: none; }
  div:has(+ input[role='switch']) { background-color: white !important; }
</style>`;

/** Replacements for the device services that have no browser implementation. */
export function createBrowserFakes(phoneServices: AppServices): Partial<AppServices> {
  document.head.insertAdjacentHTML('beforeend', PHONE_STYLE);
  return {
    deviceName: 'Browser preview',
    secureStore: phoneServices.settingsStore,
    fileStore: fakeFileStore,
    documents: fakeDocuments,
    createPushGateway(findWorkspace) {
      globalThis.pushFake = new FakePushGateway(findWorkspace);
      return globalThis.pushFake;
    },
    setNativeTheme: () => {},
    registerBackgroundTask: () => {},
    DatePicker: BrowserDatePicker,
  };
}
