import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { EncodedPhoto, MediaProcessor } from '../mediaProcessor';
import { expoFileStore } from './files';

const MAX_PHOTO_EDGE = 2560;
const MAX_POSTER_EDGE = 720;
const JPEG_QUALITY = 0.8;
const VIDEO_LOAD_TIMEOUT_MS = 20_000;

/** Re-encoding converts HEIC, applies the orientation and drops all metadata, GPS tags included. */
async function encodeJpeg(source: string | VideoThumbnail, maxEdge: number): Promise<EncodedPhoto> {
  const context = ImageManipulator.manipulate(source);
  const original = await context.renderAsync();
  let image = original;
  try {
    if (Math.max(original.width, original.height) > maxEdge) {
      image = await context
        .resize(original.width >= original.height ? { width: maxEdge } : { height: maxEdge })
        .renderAsync();
    }
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri, width, height };
  } finally {
    // A decoded photo takes tens of megabytes, which an old phone needs back before the next one.
    new Set([context, original, image]).forEach((nativeObject) => nativeObject.release());
  }
}

function waitForDuration(player: VideoPlayer): Promise<number> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<number>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`the video did not load within ${VIDEO_LOAD_TIMEOUT_MS} ms`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    // iOS also reports a load that failed, without a duration.
    player.addListener('sourceLoad', ({ duration }) => Number.isFinite(duration) && resolve(duration));
    player.addListener('statusChange', ({ error }) => error && reject(new Error(error.message)));
  }).finally(() => clearTimeout(timer));
}

async function createPoster(player: VideoPlayer): Promise<EncodedPhoto | undefined> {
  const [frame] = await player.generateThumbnailsAsync([0]);
  return frame && encodeJpeg(frame, MAX_POSTER_EDGE).finally(() => frame.release());
}

export const expoMediaProcessor: MediaProcessor = {
  async encodePhoto(uri) {
    const photo = await encodeJpeg(uri, MAX_PHOTO_EDGE);
    await expoFileStore.deleteTemporaryFile(uri);
    return photo;
  },

  async inspectVideo(uri) {
    const player = createVideoPlayer(uri);
    try {
      const durationSec = await waitForDuration(player);
      // A video is still worth sending without its poster.
      return { durationSec, poster: await createPoster(player).catch(() => undefined) };
    } finally {
      player.release();
    }
  },
};
