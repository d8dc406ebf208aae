/** A file as a picker returned it, with its original format and metadata. */
export interface PickedFile {
  uri: string;
  fileName: string;
  mime: string;
  bytes?: number;
}

/** Each method resolves to no files when the user cancels. */
export interface Picker {
  pickFromLibrary(options: { maxCount: number; allowsVideo: boolean }): Promise<PickedFile[]>;
  pickDocuments(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
}
