/** A photo as an upright JPEG without location metadata. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface Picker {
  /** Resolves to no photos when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  takePhoto(): Promise<PickedPhoto[]>;
}
