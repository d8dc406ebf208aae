import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useDevice } from '../../../device/DeviceContext';
import { useDraft } from '../../../sync/drafts';
import type { LocalAttachment } from '../../../sync/outboxSlice';
import { triggerHaptic } from '../../../ui/haptics';
import { useToast } from '../../../ui/Toast';
import { MAX_VOICE_DURATION_SEC } from '../limits';
import { usePlaybackController } from '../playback/usePlayback';
import { useMediaPermission } from '../useMediaPermission';
import { useSettingsPrompt } from '../useSettingsPrompt';
import { VoiceSession, type VoiceMeter } from './VoiceSession';

const EMPTY_DRAFT: { note?: LocalAttachment } = {};
const SILENT_METER: VoiceMeter = { durationMs: 0, levels: [] };

/** Records one voice note at a time. A note that was stopped and not sent is kept as the draft `draftKey`. */
export function useVoiceRecording(draftKey: string, onRecorded: (note: LocalAttachment) => unknown) {
  const device = useDevice();
  const showToast = useToast();
  const promptForSettings = useSettingsPrompt();
  const playbackController = usePlaybackController();
  const microphone = useMediaPermission('microphone');
  const { draft, updateDraft, clearDraft } = useDraft(draftKey, EMPTY_DRAFT);
  const [meter, setMeter] = useState<VoiceMeter>();
  /** Exists from the press until the recording ends. `session` follows once the microphone is open. */
  const attemptRef = useRef<{ session?: VoiceSession }>(undefined);
  const isSendingRef = useRef(false);

  function endAttempt(): VoiceSession | undefined {
    const session = attemptRef.current?.session;
    attemptRef.current = undefined;
    setMeter(undefined);
    return session;
  }

  async function finishRecording(): Promise<LocalAttachment | undefined> {
    try {
      return await endAttempt()?.finish();
    } catch {
      showToast("The recording couldn't be saved. Check that the phone has free space.");
    }
  }

  async function keepRecording(): Promise<void> {
    const note = await finishRecording();
    if (note) updateDraft({ note });
  }

  async function startRecording(): Promise<void> {
    if (attemptRef.current) return;
    const attempt: { session?: VoiceSession } = {};
    attemptRef.current = attempt;
    try {
      if (!(await microphone.requestPermission())) {
        endAttempt();
        return await promptForSettings('microphone');
      }
      playbackController.stop();
      triggerHaptic();
      const recording = await device.recorder.startRecording(MAX_VOICE_DURATION_SEC);
      attempt.session = new VoiceSession(device, recording, {
        onMeter: setMeter,
        onInterrupted: () => void keepRecording(),
      });
      if (attemptRef.current === attempt) setMeter(SILENT_METER);
      else await attempt.session.cancel();
    } catch {
      endAttempt();
      showToast("The microphone isn't available. Another app may be using it.");
    }
  }

  async function sendNote(): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    const note = draft.note ?? (await finishRecording());
    try {
      if (!note) return;
      await onRecorded(note);
      clearDraft();
    } catch {
      updateDraft({ note });
      showToast("The voice note couldn't be sent. Try again.");
    } finally {
      isSendingRef.current = false;
    }
  }

  function discardNote(): void {
    void endAttempt()?.cancel();
    playbackController.stop();
    clearDraft();
  }

  // Leaving the screen is an interruption too.
  const keepRecordingRef = useRef(keepRecording);
  useEffect(() => {
    keepRecordingRef.current = keepRecording;
  });
  useFocusEffect(useCallback(() => () => void keepRecordingRef.current(), []));

  return {
    meter,
    keptNote: draft.note,
    isMicrophoneRefused: microphone.isRefused,
    startRecording,
    keepRecording,
    sendNote,
    discardNote,
  };
}
