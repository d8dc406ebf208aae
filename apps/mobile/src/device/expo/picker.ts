import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import type { PickedPhoto, Picker } from '../picker';

const MAX_PHOTO_EDGE = 2560;
const JPEG_QUALITY = 0.8;

/** Re-encoding converts HEIC, applies the orientation and drops all metadata, GPS tags included. */
async function encodePhoto({ uri, width, height }: PickedPhoto): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE) {
    context.resize(width >= height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE });
  }
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

/** Encodes one photo at a time, because an old phone cannot hold several decoded photos. */
async function encodePhotos(result: ImagePickerResult): Promise<PickedPhoto[]> {
  const photos: PickedPhoto[] = [];
  for (const asset of result.assets ?? []) photos.push(await encodePhoto(asset));
  return photos;
}

export const expoPicker: Picker = {
  pickPhotos: async (maxCount) =>
    encodePhotos(await launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: maxCount })),
  takePhoto: async () => encodePhotos(await launchCameraAsync()),
};
