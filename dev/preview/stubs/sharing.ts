import type { Sharing } from '@awning/mobile/src/device/sharing';

/** Copies text to the clipboard and downloads files, since a desktop browser has no share sheet. */
export const stubSharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareTextFile(fileName, mime, content) {
    const href = URL.createObjectURL(new Blob([content], { type: mime }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
