import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

function createFakePermissions() {
  /** Set a status to `askable` or `refused`. `answer` is what the user then chooses in the system's prompt. */
  const permissions = {
    statuses: { camera: 'granted', microphone: 'granted' },
    answer: 'granted',
    getStatus: async (permission) => permissions.statuses[permission],
    request: jest.fn(async (permission) => (permissions.statuses[permission] = permissions.answer)),
    openSettings: jest.fn(async () => undefined),
  };
  return permissions;
}

/** A test sets `status` to play the microphone's part. */
class FakeRecorder {
  status = { isRecording: true, durationMs: 0, level: 0.5 };
  isOpen = false;

  startRecording = jest.fn(async () => {
    this.isOpen = true;
    return {
      getStatus: () => this.status,
      stop: async () => {
        this.isOpen = false;
        return 'file:///recorder/note.m4a';
      },
    };
  });
}

function createFakePlayers() {
  const created = [];
  function createPlayer(source, listener) {
    const player = {
      source,
      isPlaying: false,
      positionSec: 0,
      emit(state) {
        player.isPlaying = state === 'playing';
        listener({ state, positionSec: player.positionSec });
      },
      play: () => player.emit('playing'),
      pause: () => player.emit('paused'),
      seekTo: (positionSec) => (player.positionSec = positionSec),
      release: jest.fn(),
    };
    created.push(player);
    return player;
  }
  return { created, createAudioPlayer: createPlayer, createVideoPlayer: createPlayer };
}

function createFakeCamera() {
  let finishRecording;
  const handle = {
    takePhoto: jest.fn(async () => 'file:///camera/photo.jpg'),
    recordVideo: jest.fn(() => new Promise((resolve) => (finishRecording = () => resolve('file:///camera/video.mp4')))),
    stopRecording: () => finishRecording(),
  };
  /** Its props are readable on the view with the test ID `camera-preview`. */
  function FakeCameraPreview({ ref, ...props }) {
    const { onReady } = props;
    useImperativeHandle(ref, () => handle);
    useEffect(() => void onReady(), [onReady]);
    return <View testID="camera-preview" {...props} />;
  }
  return { handle, Preview: FakeCameraPreview };
}

export function createFakeMediaAdapters() {
  return {
    picker: {
      pickFromLibrary: jest.fn(async () => [
        { uri: 'file:///library/photo.jpg', fileName: 'photo.jpg', mime: 'image/jpeg' },
      ]),
      pickDocuments: jest.fn(async () => [
        { uri: 'file:///documents/plan.pdf', fileName: 'plan.pdf', mime: 'application/pdf', bytes: 100 },
      ]),
    },
    mediaProcessor: {
      encodePhoto: jest.fn(async (uri) => ({ uri: `${uri}.encoded`, width: 400, height: 300 })),
      inspectVideo: jest.fn(async (uri) => ({
        durationSec: 12,
        poster: { uri: `${uri}.poster`, width: 300, height: 400 },
      })),
    },
    downloads: {
      downloadFile: jest.fn(async ({ fileName }) => `file:///downloads/${fileName}`),
      openFile: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      saveToLibrary: jest.fn(async () => true),
    },
    mediaPermissions: createFakePermissions(),
    recorder: new FakeRecorder(),
    players: createFakePlayers(),
    camera: createFakeCamera(),
  };
}
