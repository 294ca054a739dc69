// Runs the mock's factory, which sets the globals, before any test creates a FormData.
import 'axios';
import { createApiClient } from '@/services/api/client';
import { fileStore } from '@/services/device/fileStore';

const mockListeners = new Map<string, (event: unknown[]) => void>();
const mockSendRequest = jest.fn();

// axios runs on React Native's own XMLHttpRequest and FormData. Only the native module below them is replaced.
jest.mock('axios', () => {
  Object.assign(globalThis, {
    XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  });
  return jest.requireActual('axios/dist/browser/axios.cjs');
});
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: {
    addListener(name: string, listener: () => void) {
      mockListeners.set(name, listener);
      return { remove() {} };
    },
    sendRequest: (...parameters: unknown[]) => mockSendRequest(...parameters),
    abortRequest() {},
  },
}));

const SERVER = { serverUrl: 'https://baret.test' };
const REQUEST_ID = 1;

function respondOnce(status: number, body: string): void {
  mockSendRequest.mockImplementationOnce(
    (_method, _name, _url, _headers, _data, type, _isIncremental, _timeout, onCreate) => {
      onCreate(REQUEST_ID);
      mockListeners.get('didReceiveNetworkResponse')!([
        REQUEST_ID,
        status,
        { 'Baret-Server-Time': '2027-01-09T10:00:00Z' },
      ]);
      mockListeners.get('didReceiveNetworkData')!([
        REQUEST_ID,
        type === 'base64' ? Buffer.from(body).toString('base64') : body,
      ]);
      mockListeners.get('didCompleteNetworkResponse')!([REQUEST_ID]);
    },
  );
}

it('uploads a file:// URI with a Turkish name, and leaves the multipart boundary to the native side', async () => {
  respondOnce(201, '{}');
  const uri = 'file:///documents/1.pdf';
  const data = await fileStore.createFormData({ uri, name: 'İş.pdf', contentType: 'application/pdf' });

  await createApiClient(SERVER).request({ method: 'PUT', url: '/file', data, onUploadProgress: () => {} });

  const [, , , headers, body] = mockSendRequest.mock.lastCall;
  expect(headers).not.toHaveProperty('content-type');
  expect(body.getParts()).toMatchObject([
    { uri, headers: { 'content-disposition': 'form-data; name="file"; filename="%C4%B0%C5%9F.pdf"' } },
  ]);
});

it('reads a problem document from an arraybuffer response', async () => {
  respondOnce(404, '{"status":404,"code":"not_found"}');

  const request = createApiClient(SERVER).request({ url: '/file', responseType: 'arraybuffer' });

  await expect(request).rejects.toMatchObject({ problem: { code: 'not_found' } });
});

it('rejects a running request when its signal aborts', async () => {
  const controller = new AbortController();
  mockSendRequest.mockImplementationOnce(() => controller.abort());

  const request = createApiClient(SERVER, { signal: controller.signal }).request({ url: '/me' });

  await expect(request).rejects.toMatchObject({ reason: 'unreachable' });
});
