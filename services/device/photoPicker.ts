import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { hasNativeErrorCode } from './errors';
import type { DeviceFile, PhotoPicker } from './types';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.75;

async function shrinkPhoto(uri: string): Promise<DeviceFile> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image gives the size: the picker's can be 0, or that before rotation.
  const original = await context.renderAsync();
  const size = original.width >= original.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX };
  const isTooLarge = Math.max(original.width, original.height) > MAX_SIDE_PX;
  const image = isTooLarge ? await context.resize(size).renderAsync() : original;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const sharedObject of new Set([context, original, image])) sharedObject.release();
  // A file: URI is the picker's full-size copy in the cache, which would outlive the record.
  if (uri.startsWith('file:')) new File(uri).delete();
  return { uri: saved.uri, name: 'photo.jpg', contentType: 'image/jpeg' };
}

async function shrinkPhotos(result: ImagePicker.ImagePickerResult): Promise<DeviceFile[]> {
  const photos: DeviceFile[] = [];
  // One at a time: a decoded camera photo takes tens of megabytes.
  for (const asset of result.assets ?? []) photos.push(await shrinkPhoto(asset.uri));
  return photos;
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return 'denied';
    try {
      return await shrinkPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
    } catch (error) {
      // Before Android 10, launching the camera also asks for the storage permission.
      if (hasNativeErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return 'denied';
      throw error;
    }
  },
  async choosePhotos(maxCount) {
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return shrinkPhotos(await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'], ...options }));
  },
  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? shrinkPhotos(result) : [];
  },
};
