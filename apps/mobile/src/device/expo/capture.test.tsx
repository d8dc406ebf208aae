import { render, screen } from '@testing-library/react-native';
import { AudioModule, getRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createRef } from 'react';

import { expoCamera } from './camera';
import { expoMediaPermissions } from './mediaPermissions';
import { expoPicker } from './picker';
import { expoRecorder } from './recorder';

const mockCameraView = { recordAsync: jest.fn() };

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn() },
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-camera', () => ({
  CameraView({ ref, ...props }) {
    const { View } = require('react-native');
    require('react').useImperativeHandle(ref, () => mockCameraView);
    return <View testID="camera-view" {...props} />;
  },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
  useKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('recorder', () => {
  function mockNativeRecorder(overrides = {}) {
    const recorder = {
      uri: 'file:///note.m4a',
      prepareToRecordAsync: jest.fn(),
      record: jest.fn(),
      stop: jest.fn(),
      release: jest.fn(),
      ...overrides,
    };
    AudioModule.AudioRecorder.mockReturnValue(recorder);
    return recorder;
  }

  test('records metered M4A for at most the given duration', async () => {
    const recorder = mockNativeRecorder();

    await expoRecorder.startRecording(300);

    expect(recorder.prepareToRecordAsync).toHaveBeenCalledWith(
      expect.objectContaining({ extension: '.m4a', isMeteringEnabled: true }),
    );
    expect(recorder.record).toHaveBeenCalledWith({ forDuration: 300 });
  });

  test.each([
    [-160, 0],
    [-25, 0.5],
    [3, 1],
    [undefined, 0],
  ])('reports a meter reading of %s dB as the level %s', async (metering, expectedLevel) => {
    mockNativeRecorder({ getStatus: () => ({ metering }) });

    expect((await expoRecorder.startRecording(300)).getStatus().level).toBe(expectedLevel);
  });

  test('returns the file and leaves recording mode on stop', async () => {
    mockNativeRecorder();
    const recording = await expoRecorder.startRecording(300);

    expect(await recording.stop()).toBe('file:///note.m4a');
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
  });

  test('keeps the screen on until it stops', async () => {
    mockNativeRecorder();
    const recording = await expoRecorder.startRecording(300);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    await recording.stop();

    expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
  });

  test('releases the microphone when it fails to start', async () => {
    const recorder = mockNativeRecorder({ prepareToRecordAsync: () => Promise.reject(new Error('busy')) });

    await expect(expoRecorder.startRecording(300)).rejects.toThrow('busy');
    expect(recorder.release).toHaveBeenCalled();
  });
});

describe('camera', () => {
  async function renderVideoPreview() {
    const ref = createRef();
    await render(<expoCamera.Preview ref={ref} mode="video" facing="back" isFlashOn />);
    return ref.current;
  }

  test('lights the torch when the flash is on for a video', async () => {
    await renderVideoPreview();

    expect(screen.getByTestId('camera-view').props.enableTorch).toBe(true);
  });

  test('records H.264 for at most the given duration', async () => {
    mockCameraView.recordAsync.mockResolvedValue({ uri: 'file:///clip.mov' });

    expect(await (await renderVideoPreview()).recordVideo(60)).toBe('file:///clip.mov');
    expect(mockCameraView.recordAsync).toHaveBeenCalledWith({ maxDuration: 60, codec: 'avc1' });
  });
});

describe('picker', () => {
  test('names and types a video for which the library reports neither', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///1', type: 'video', fileName: null, fileSize: 5 }],
    });

    const files = await expoPicker.pickFromLibrary({ maxCount: 3, allowsVideo: true });

    expect(files).toEqual([{ uri: 'file:///1', fileName: 'video.mp4', mime: 'video/mp4', bytes: 5 }]);
  });

  test('returns no documents when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPicker.pickDocuments({ allowsMultiple: true })).toEqual([]);
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'refused'],
])('the permission %o is %s', async (response, expectedStatus) => {
  getRecordingPermissionsAsync.mockResolvedValue(response);

  expect(await expoMediaPermissions.getStatus('microphone')).toBe(expectedStatus);
});
