/** An upright JPEG without metadata. */
export interface EncodedPhoto {
  uri: string;
  width: number;
  height: number;
}

interface VideoDetails {
  durationSec: number;
  /** Absent when the phone cannot decode a frame. */
  poster?: EncodedPhoto;
}

export interface MediaProcessor {
  /** Converts any format that the phone decodes, HEIC included, and limits the long edge to 2560 pixels. */
  encodePhoto(uri: string): Promise<EncodedPhoto>;
  inspectVideo(uri: string): Promise<VideoDetails>;
}
