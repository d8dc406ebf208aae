interface RecordingStatus {
  /** False once the system has interrupted the recording, or it has reached its maximum duration. */
  isRecording: boolean;
  durationMs: number;
  /** The loudness, from 0 to 1. */
  level: number;
}

export interface Recording {
  getStatus(): RecordingStatus;
  /** Releases the microphone, and resolves to the URI of an M4A file. Call it once, also after an interruption. */
  stop(): Promise<string>;
}

export interface Recorder {
  startRecording(maxDurationSec: number): Promise<Recording>;
}
