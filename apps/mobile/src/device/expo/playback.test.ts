import { EventEmitter } from 'node:events';

import { createAudioPlayer } from 'expo-audio';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import { expoMediaProcessor } from './mediaProcessor';
import { expoPlayers } from './players';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: async () => undefined }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockNativePlayer(createPlayer, fields = {}) {
  const events = new EventEmitter();
  const player = {
    emit: (name, payload?) => events.emit(name, payload),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    release: jest.fn(),
    ...fields,
  };
  createPlayer.mockReturnValue(player);
  return player;
}

function mockDecodedImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///encoded.jpg', width, height })),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(() => context), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

describe('players', () => {
  test.each([
    [{ isLoaded: false }, 'buffering'],
    [{ isLoaded: true, playing: true }, 'playing'],
    [{ isLoaded: true }, 'paused'],
    [{ isLoaded: true, didJustFinish: true }, 'ended'],
    [{ error: 'cannot decode' }, 'failed'],
  ])('the audio status %o is %s', (status, expectedState) => {
    const player = mockNativePlayer(createAudioPlayer);
    const listener = jest.fn();
    expoPlayers.createAudioPlayer({ uri: 'file:///note.m4a' }, listener);

    player.emit('playbackStatusUpdate', { ...status, currentTime: 2 });

    expect(listener).toHaveBeenCalledWith({ state: expectedState, positionSec: 2 });
  });

  test('a video that cannot load has failed', () => {
    const player = mockNativePlayer(createVideoPlayer, { status: 'error', currentTime: 0 });
    const listener = jest.fn();
    expoPlayers.createVideoPlayer({ uri: 'https://awning.test/1' }, listener);

    player.emit('statusChange');

    expect(listener).toHaveBeenCalledWith({ state: 'failed', positionSec: 0 });
  });

  test('a released video player reports nothing', () => {
    const player = mockNativePlayer(createVideoPlayer);
    const listener = jest.fn();
    expoPlayers.createVideoPlayer({ uri: 'https://awning.test/1' }, listener).release();

    player.emit('timeUpdate');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('media processor', () => {
  test('saves a HEIC photo as JPEG without enlarging it', async () => {
    const { image, context } = mockDecodedImage(400, 300);

    await expoMediaProcessor.encodePhoto('file:///IMG_1.HEIC');

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect(context.resize).not.toHaveBeenCalled();
  });

  test('limits the long edge of a portrait photo to 2560', async () => {
    const { context } = mockDecodedImage(3024, 4032);

    await expoMediaProcessor.encodePhoto('file:///IMG_1.HEIC');

    expect(context.resize).toHaveBeenCalledWith({ height: 2560 });
  });

  /** Makes the next player emit `payloadsByEvent` in order, once it has listeners. */
  function mockVideo(payloadsByEvent, generateThumbnailsAsync?) {
    const player = mockNativePlayer(createVideoPlayer, { generateThumbnailsAsync });
    setTimeout(() => Object.entries(payloadsByEvent).forEach(([name, payload]) => player.emit(name, payload)));
    return player;
  }

  test('reads the duration of a video and encodes its first frame', async () => {
    mockDecodedImage(720, 405);
    mockVideo({ sourceLoad: { duration: 12.5 } }, async () => [{ release: jest.fn() }]);

    expect(await expoMediaProcessor.inspectVideo('file:///clip.mp4')).toEqual({
      durationSec: 12.5,
      poster: { uri: 'file:///encoded.jpg', width: 720, height: 405 },
    });
  });

  test('returns a video without a poster when no frame decodes', async () => {
    mockVideo({ sourceLoad: { duration: 3 } }, () => Promise.reject(new Error('no decoder')));

    expect(await expoMediaProcessor.inspectVideo('file:///clip.mp4')).toEqual({ durationSec: 3 });
  });

  test('rejects a corrupt video and releases its player', async () => {
    const player = mockVideo({ sourceLoad: { duration: NaN }, statusChange: { error: { message: 'corrupt' } } });

    await expect(expoMediaProcessor.inspectVideo('file:///clip.mp4')).rejects.toThrow('corrupt');
    expect(player.release).toHaveBeenCalled();
  });
});
