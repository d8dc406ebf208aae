import type { PickedPhoto, Picker } from '@awning/mobile/src/device/picker';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function encodePhoto(file: File): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return {
    uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })),
    width: bitmap.width,
    height: bitmap.height,
  };
}

async function pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
  return Promise.all((await chooseFiles('image/*', maxCount > 1)).slice(0, maxCount).map(encodePhoto));
}

export const stubPicker: Picker = { pickPhotos, takePhoto: () => pickPhotos(1) };
