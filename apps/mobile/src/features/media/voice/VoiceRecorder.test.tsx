import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../test/fakes/device';
import { renderScreen } from '../../../../test/renderScreen';
import { VoiceRecorder } from './VoiceRecorder';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const findKeptNote = () => screen.findByRole('button', { name: 'Play voice note' });

function touchMicrophone(eventName, pageX = 350) {
  return fireEvent(screen.getByRole('button', { name: /Record a voice note|Microphone/ }), eventName, {
    nativeEvent: { pageX },
  });
}

async function renderRecorder(device = createFakeDevice(), server?) {
  const onRecorded = jest.fn();
  const app = await renderScreen(() => <VoiceRecorder draftKey="voice:topic-1" onRecorded={onRecorded} />, {
    device,
    server,
  });
  async function recordThreeSeconds() {
    device.recorder.status.durationMs = 3000;
    await screen.findByText('0:03');
  }
  async function holdForThreeSeconds() {
    await touchMicrophone('responderGrant');
    await recordThreeSeconds();
  }
  const waitForNote = (note) => waitFor(() => expect(onRecorded.mock.calls).toMatchObject([[note]]));
  return { ...app, onRecorded, recordThreeSeconds, holdForThreeSeconds, waitForNote };
}

test('releasing the button hands back the note with its duration and waveform', async () => {
  const { holdForThreeSeconds, waitForNote } = await renderRecorder();
  await holdForThreeSeconds();

  await touchMicrophone('responderRelease');

  await waitForNote({ kind: 'voice', durationSec: 3, waveform: Array(40).fill(100) });
});

test('sliding left cancels the recording', async () => {
  const { device, onRecorded, holdForThreeSeconds } = await renderRecorder();
  await holdForThreeSeconds();

  await touchMicrophone('responderMove', 200);
  await touchMicrophone('responderRelease', 200);

  expect(device.recorder.isOpen).toBe(false);
  expect(onRecorded).not.toHaveBeenCalled();
});

test('a canceled recording is deleted', async () => {
  const { device, holdForThreeSeconds } = await renderRecorder();
  await holdForThreeSeconds();

  await touchMicrophone('responderMove', 200);

  await waitFor(() => expect(device.files.deleteTemporaryFile).toHaveBeenCalledWith('file:///recorder/note.m4a'));
});

test('a tap records hands-free until Send', async () => {
  const { recordThreeSeconds, waitForNote } = await renderRecorder();
  await touchMicrophone('responderGrant');
  await touchMicrophone('responderRelease');
  await recordThreeSeconds();

  await press('Send voice note');

  await waitForNote({ durationSec: 3 });
});

test('a screen reader records without holding', async () => {
  const { recordThreeSeconds, waitForNote } = await renderRecorder();
  await touchMicrophone('accessibilityAction');
  await recordThreeSeconds();

  await press('Send voice note');

  await waitForNote({ durationSec: 3 });
});

test('the recording stops at 5 minutes and waits to be sent', async () => {
  const { device, holdForThreeSeconds, waitForNote } = await renderRecorder();
  await holdForThreeSeconds();

  device.recorder.status = { isRecording: false, durationMs: 300_400, level: 0 };
  await findKeptNote();
  await press('Send voice note');

  expect(device.recorder.startRecording).toHaveBeenCalledWith(300);
  await waitForNote({ durationSec: 300 });
});

test('a call keeps the duration recorded before it', async () => {
  const { device, holdForThreeSeconds, waitForNote } = await renderRecorder();
  await holdForThreeSeconds();

  device.recorder.status = { isRecording: false, durationMs: 0, level: 0 };
  await findKeptNote();
  await press('Send voice note');

  await waitForNote({ durationSec: 3 });
});

test('a recording interrupted by leaving the app survives a restart', async () => {
  const { device, server, unmount, holdForThreeSeconds } = await renderRecorder();
  await holdForThreeSeconds();
  await act(async () => device.lifecycle.emit(false));
  await findKeptNote();

  await unmount();
  await renderRecorder(device, server);

  expect(await findKeptNote()).toBeOnTheScreen();
  expect(device.files.files.size).toBe(1);
});

test('leaving the screen releases the microphone and keeps the recording', async () => {
  const { device, navigate, holdForThreeSeconds } = await renderRecorder();
  await holdForThreeSeconds();

  await navigate('Home');
  await navigate('Test');

  expect(device.recorder.isOpen).toBe(false);
  expect(await findKeptNote()).toBeOnTheScreen();
});

test('a note that cannot be queued stays in the recorder', async () => {
  const { onRecorded, holdForThreeSeconds } = await renderRecorder();
  onRecorded.mockRejectedValue(new Error('storage is full'));
  await holdForThreeSeconds();

  await touchMicrophone('responderRelease');

  expect(await findKeptNote()).toBeOnTheScreen();
});

test('a refused microphone offers the settings', async () => {
  const device = createFakeDevice();
  device.mediaPermissions.statuses.microphone = 'refused';
  await renderRecorder(device);

  await touchMicrophone('responderGrant');
  await press('Open settings');

  expect(device.mediaPermissions.openSettings).toHaveBeenCalled();
});

test('allowing the microphone in settings enables the button on return', async () => {
  const device = createFakeDevice();
  device.mediaPermissions.statuses.microphone = 'refused';
  await renderRecorder(device);
  await screen.findByRole('button', { name: 'Microphone access is off' });

  device.mediaPermissions.statuses.microphone = 'granted';
  await act(async () => device.lifecycle.emit(true));

  expect(screen.getByRole('button', { name: 'Record a voice note' })).toBeOnTheScreen();
});
