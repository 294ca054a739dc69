import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from '@/services/device/photoPicker';

const mockOriginal = new File(Paths.cache, 'original.heic');
beforeEach(() => mockOriginal.create({ overwrite: true }));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => {
  const pickPhoto = async () => ({ canceled: false, assets: [{ uri: mockOriginal.uri }] });
  return {
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: () => Promise.reject(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' })),
    launchImageLibraryAsync: pickPhoto,
    getPendingResultAsync: pickPhoto,
  };
});

/** Returns the mock of `resize`. */
function mockDecodedSize(width: number, height: number): jest.Mock {
  const createImage = (uri: string) => ({ width, height, release: jest.fn(), saveAsync: async () => ({ uri }) });
  const resize = jest.fn(() => ({ renderAsync: async () => createImage('file:///resized.jpg') }));
  const context = { resize, release: jest.fn(), renderAsync: async () => createImage('file:///converted.jpg') };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return resize;
}

it.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('shrinks the long side of a %i × %i photo to 1600 px', async (width, height, expectedSize) => {
  const resize = mockDecodedSize(width, height);

  expect(await photoPicker.choosePhotos(1)).toMatchObject([{ uri: 'file:///resized.jpg' }]);
  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it('converts a small photo without enlarging it', async () => {
  mockDecodedSize(800, 600);

  expect(await photoPicker.choosePhotos(1)).toMatchObject([
    { uri: 'file:///converted.jpg', contentType: 'image/jpeg' },
  ]);
});

it("deletes the picker's full-size copy", async () => {
  mockDecodedSize(800, 600);

  await photoPicker.choosePhotos(1);

  expect(mockOriginal.exists).toBe(false);
});

it('recovers the photo of a killed activity', async () => {
  mockDecodedSize(800, 600);

  expect(await photoPicker.recoverPhotos()).toHaveLength(1);
});

it('reports a denied camera permission', async () => {
  (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await photoPicker.takePhoto()).toBe('denied');
});

it('reports the denied storage permission that the camera needs before Android 10', async () => {
  (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });

  expect(await photoPicker.takePhoto()).toBe('denied');
});
