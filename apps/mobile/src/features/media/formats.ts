/** Returns "0:07" or "4:59". */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Returns "12 KB" or "2.4 MB", in the units of the 100 MB limit. */
export function formatFileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${(bytes / 1024 / 1024).toLocaleString(undefined, { maximumFractionDigits: 1 })} MB`;
}

const EXTENSION_PATTERN = /\.([a-z0-9]{1,5})$/i;

/** Returns the extension of `fileName` in upper case, or undefined. */
export function getFileExtension(fileName: string): string | undefined {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toUpperCase();
}

export function replaceFileExtension(fileName: string, extension: string): string {
  return `${fileName.replace(EXTENSION_PATTERN, '')}.${extension}`;
}
