import type { PickedFile } from '../../device/picker';
import type { Device } from '../../device/types';
import { listFileIds, type LocalAttachment } from '../../sync/outboxSlice';
import { formatDuration, replaceFileExtension } from './formats';
import { ENCODER_TOLERANCE_SEC, MAX_FILE_BYTES, MAX_VIDEO_DURATION_SEC } from './limits';

/** A file that breaks a limit. `reason` is worded for users. */
class FileRefusedError extends Error {
  constructor(readonly reason: string) {
    super('the file breaks an attachment limit');
  }
}

/** Returns why a file was not attached, worded for users. */
export function getImportErrorText(error: unknown): string {
  return error instanceof FileRefusedError
    ? error.reason
    : "It couldn't be read. Check that the phone has free space, then try again.";
}

const PHOTO_MIME_PATTERN = /^image\/(jpeg|png|heic|heif|webp|avif)$/;
const PHOTO_NAME_PATTERN = /\.(jpe?g|heic|heif)$/i;
const PLAYABLE_VIDEO_MIME_PATTERN = /^video\/(mp4|quicktime|3gpp|x-m4v)$/;

function checkSize(bytes: number | undefined): void {
  if (bytes === 0) throw new FileRefusedError('This file is empty.');
  if (bytes !== undefined && bytes > MAX_FILE_BYTES)
    throw new FileRefusedError('Files can be up to 100 MB, and this one is larger.');
}

/** Copies a file to where it survives until it is sent. */
export async function storeAttachment(
  device: Device,
  uri: string,
  details: Omit<LocalAttachment, 'isLocal' | 'id' | 'bytes'>,
): Promise<LocalAttachment> {
  const id = device.generateUuid();
  const bytes = await device.files.importFile(uri, id);
  try {
    checkSize(bytes);
  } catch (error) {
    await device.files.deleteFile(id);
    throw error;
  }
  return { isLocal: true, id, bytes, ...details };
}

export async function importPhoto(
  device: Device,
  { uri, fileName }: Pick<PickedFile, 'uri' | 'fileName'>,
): Promise<LocalAttachment> {
  const photo = await device.mediaProcessor.encodePhoto(uri);
  const { width, height } = photo;
  return storeAttachment(device, photo.uri, {
    kind: 'image',
    fileName: replaceFileExtension(fileName, 'jpg'),
    mime: 'image/jpeg',
    width,
    height,
  });
}

export async function importVideo(
  device: Device,
  { uri, fileName, mime, bytes }: PickedFile,
): Promise<LocalAttachment> {
  checkSize(bytes);
  const { durationSec, poster } = await device.mediaProcessor.inspectVideo(uri);
  if (durationSec > MAX_VIDEO_DURATION_SEC + ENCODER_TOLERANCE_SEC) {
    throw new FileRefusedError(
      `Videos can be up to 60 seconds, and this one is ${formatDuration(durationSec)}. Trim it, or send it as a file.`,
    );
  }
  const shownDurationSec = Math.min(Math.max(Math.round(durationSec), 1), MAX_VIDEO_DURATION_SEC);
  const video = await storeAttachment(device, uri, { kind: 'video', fileName, mime, durationSec: shownDurationSec });
  if (!poster) return video;
  const posterId = device.generateUuid();
  await device.files.importFile(poster.uri, posterId);
  return { ...video, posterId, width: poster.width, height: poster.height };
}

function importPlainFile(device: Device, { uri, fileName, mime, bytes }: PickedFile): Promise<LocalAttachment> {
  checkSize(bytes);
  return storeAttachment(device, uri, { kind: 'file', fileName, mime });
}

export async function importLibraryItem(device: Device, file: PickedFile): Promise<LocalAttachment> {
  if (!file.mime.startsWith('video/')) return importPhoto(device, file);
  return PLAYABLE_VIDEO_MIME_PATTERN.test(file.mime) ? importVideo(device, file) : importPlainFile(device, file);
}

/** A photo among the documents is re-encoded too, so that no picker uploads its GPS tags. */
export async function importDocument(device: Device, file: PickedFile): Promise<LocalAttachment> {
  checkSize(file.bytes);
  const isPhoto = PHOTO_MIME_PATTERN.test(file.mime) || PHOTO_NAME_PATTERN.test(file.fileName);
  return isPhoto ? importPhoto(device, file) : importPlainFile(device, file);
}

/** Deletes the files of an attachment that no draft or outbox item names. */
export async function deleteLocalFiles(device: Device, attachment: LocalAttachment): Promise<void> {
  await Promise.all(listFileIds(attachment).map((fileId) => device.files.deleteFile(fileId)));
}
