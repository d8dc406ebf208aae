import type { EncodedPhoto, MediaProcessor } from '@awning/mobile/src/device/mediaProcessor';

async function encodeJpeg(source: ImageBitmapSource): Promise<EncodedPhoto> {
  const bitmap = await createImageBitmap(source);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return {
    uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })),
    width: bitmap.width,
    height: bitmap.height,
  };
}

export const stubMediaProcessor: MediaProcessor = {
  encodePhoto: async (uri) => encodeJpeg(await (await fetch(uri)).blob()),

  async inspectVideo(uri) {
    const video = Object.assign(document.createElement('video'), { src: uri, currentTime: 0.01 });
    await new Promise((onseeked, onerror) => Object.assign(video, { onseeked, onerror }));
    return { durationSec: video.duration, poster: await encodeJpeg(video) };
  },
};
