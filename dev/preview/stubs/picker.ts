import type { PickedFile, Picker } from '@awning/mobile/src/device/picker';

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mime: file.type || 'application/octet-stream',
    bytes: file.size,
  };
}

function chooseFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])].map(toPickedFile));
    input.click();
  });
}

export const stubPicker: Picker = {
  pickFromLibrary: ({ maxCount, allowsVideo }) =>
    chooseFiles(allowsVideo ? 'image/*,video/mp4,video/quicktime' : 'image/*', maxCount > 1),
  pickDocuments: ({ allowsMultiple }) => chooseFiles('', allowsMultiple),
};
