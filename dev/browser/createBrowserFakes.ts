import type { AppServices } from '@/services/device/types';
import { FakePushGateway } from '../push-fake';
import { BrowserDatePicker } from './BrowserDatePicker';
import { fakeDocuments } from './fakeDocuments';
import { fakeFileStore } from './fakeFileStore';

/** Replacements for the device services that have no browser implementation. */
export function createBrowserFakes(phoneServices: AppServices): Partial<AppServices> {
  // A phone draws no focus ring inside a text field.
  document.head.insertAdjacentHTML('beforeend', '<style>input:focus, textarea:focus { outline: none; }</style>');
  return {
    deviceName: 'Browser preview',
    secureStore: phoneServices.settingsStore,
    fileStore: fakeFileStore,
    documents: { ...phoneServices.documents, ...fakeDocuments },
    createPushGateway(findWorkspace) {
      globalThis.pushFake = new FakePushGateway(findWorkspace);
      return globalThis.pushFake;
    },
    setNativeTheme: () => {},
    registerBackgroundTask: () => {},
    DatePicker: BrowserDatePicker,
  };
}
