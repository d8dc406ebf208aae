import type { Downloads } from '@awning/mobile/src/device/downloads';

const fileNamesByUri = new Map<string, string>();

async function saveFile(href: string) {
  Object.assign(document.createElement('a'), { href, download: fileNamesByUri.get(href) }).click();
}

/** The stub file store has already fetched each source. Opening, sharing and saving all become a browser download. */
export const stubDownloads: Downloads = {
  async downloadFile({ source, fileName }) {
    fileNamesByUri.set(source.uri, fileName);
    return source.uri;
  },
  openFile: saveFile,
  shareFile: saveFile,
  saveToLibrary: (uri) => saveFile(uri).then(() => true),
};
