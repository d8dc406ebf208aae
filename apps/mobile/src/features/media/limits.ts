export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_VOICE_DURATION_SEC = 300;

/** The server allows this much more, for an encoder that stops slightly late. */
export const ENCODER_TOLERANCE_SEC = 1;
