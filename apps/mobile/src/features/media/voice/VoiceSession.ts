import type { Recording } from '../../../device/recorder';
import type { Device } from '../../../device/types';
import type { LocalAttachment } from '../../../sync/outboxSlice';
import { storeAttachment } from '../importFile';
import { MAX_VOICE_DURATION_SEC } from '../limits';
import { buildWaveform } from './waveform';

const METER_INTERVAL_MS = 100;
const MIN_DURATION_MS = 500;

export interface VoiceMeter {
  durationMs: number;
  levels: number[];
}

interface VoiceSessionListener {
  onMeter(meter: VoiceMeter): void;
  /** The time limit, a call or a switch to another app ended the recording. The listener must call `finish` or `cancel`. */
  onInterrupted(): void;
}

/** One recording, from the opened microphone to a stored attachment. */
export class VoiceSession {
  meter: VoiceMeter = { durationMs: 0, levels: [] };
  private readonly meterTimer = setInterval(() => this.readMeter(), METER_INTERVAL_MS);
  private readonly unsubscribe: () => void;

  constructor(
    private readonly device: Device,
    private readonly recording: Recording,
    private readonly listener: VoiceSessionListener,
  ) {
    this.unsubscribe = device.lifecycle.subscribe((isForeground) => !isForeground && listener.onInterrupted());
  }

  /** Resolves to undefined when the recording is too short to hold a word. */
  async finish(): Promise<LocalAttachment | undefined> {
    const { durationMs, levels } = this.meter;
    if (durationMs < MIN_DURATION_MS) return this.cancel();
    return storeAttachment(this.device, await this.stopRecording(), {
      kind: 'voice',
      fileName: 'voice-note.m4a',
      mime: 'audio/mp4',
      durationSec: Math.min(Math.round(durationMs / 1000), MAX_VOICE_DURATION_SEC),
      waveform: buildWaveform(levels),
    });
  }

  async cancel(): Promise<undefined> {
    // A failure loses nothing, because the recording is not needed.
    await this.stopRecording()
      .then((uri) => this.device.files.deleteTemporaryFile(uri))
      .catch(() => undefined);
  }

  private stopRecording(): Promise<string> {
    clearInterval(this.meterTimer);
    this.unsubscribe();
    return this.recording.stop();
  }

  private readMeter(): void {
    const { isRecording, durationMs, level } = this.recording.getStatus();
    // A recorder that has stopped reports a duration of zero.
    this.meter = { durationMs: Math.max(durationMs, this.meter.durationMs), levels: [...this.meter.levels, level] };
    this.listener.onMeter(this.meter);
    if (!isRecording) this.listener.onInterrupted();
  }
}
