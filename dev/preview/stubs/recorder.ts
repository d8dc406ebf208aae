import type { Recorder } from '@awning/mobile/src/device/recorder';

import { samples } from './samples';

/** Shows a moving level, and always records the sample note. */
export const stubRecorder: Recorder = {
  async startRecording(maxDurationSec) {
    const startedAtMs = Date.now();
    return {
      getStatus() {
        const durationMs = Date.now() - startedAtMs;
        return {
          isRecording: durationMs < maxDurationSec * 1000,
          durationMs,
          level: Math.abs(Math.sin(durationMs / 170) * Math.cos(durationMs / 710)),
        };
      },
      stop: () => samples.voiceNote,
    };
  },
};
