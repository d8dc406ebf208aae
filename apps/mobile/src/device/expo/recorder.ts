import { AudioModule, RecordingPresets, setAudioModeAsync, type RecordingOptions } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { Recorder } from '../recorder';

// Mono AAC at 48 kbit/s keeps a 5-minute note under 2 MB. LOW_QUALITY would be AMR on Android, which iOS cannot play.
const OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
};

/** The meter reading, in decibels below full scale, that counts as silence. */
const SILENCE_DB = -50;

const KEEP_AWAKE_TAG = 'voice-note';

async function setRecordingMode(allowsRecording: boolean): Promise<void> {
  // The screen's timeout would end a long note. Recording still works when the screen cannot be kept on.
  void Promise.allSettled([(allowsRecording ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG)]);
  await setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

export const expoRecorder: Recorder = {
  async startRecording(maxDurationSec) {
    // The constructor takes the options of one platform at the top level.
    const recorder = new AudioModule.AudioRecorder({
      ...OPTIONS,
      ...(Platform.OS === 'ios' ? OPTIONS.ios : OPTIONS.android),
    });
    const releaseMicrophone = () => {
      recorder.release();
      return setRecordingMode(false);
    };
    try {
      await setRecordingMode(true);
      await recorder.prepareToRecordAsync(OPTIONS);
      recorder.record({ forDuration: maxDurationSec });
    } catch (error) {
      await releaseMicrophone();
      throw error;
    }
    const { uri } = recorder;

    return {
      getStatus() {
        const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
        return { isRecording, durationMs: durationMillis, level: Math.min(Math.max(1 - metering / SILENCE_DB, 0), 1) };
      },
      async stop() {
        try {
          await recorder.stop();
        } finally {
          await releaseMicrophone();
        }
        if (!uri) throw new Error('the recorder has no file');
        return uri;
      },
    };
  },
};
