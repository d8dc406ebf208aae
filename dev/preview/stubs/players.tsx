import type { CreatePlayer, PlaybackEvent, Players } from '@awning/mobile/src/device/players';

const SURFACE_STYLE = { position: 'absolute', inset: 0 } as const;

function getState(element: HTMLMediaElement): PlaybackEvent['state'] {
  if (element.error) return 'failed';
  if (element.ended) return 'ended';
  return element.paused ? 'paused' : 'playing';
}

const createPlayer: CreatePlayer = ({ uri }, listener) => {
  const element = Object.assign(document.createElement('video'), { src: uri, playsInline: true });
  Object.assign(element.style, { width: '100%', height: '100%' });
  for (const eventName of ['playing', 'pause', 'timeupdate', 'ended', 'error']) {
    element.addEventListener(eventName, () => listener({ state: getState(element), positionSec: element.currentTime }));
  }
  return {
    // A failure also arrives as an error event.
    play: () => void element.play().catch(() => undefined),
    pause: () => element.pause(),
    seekTo: (positionSec) => void (element.currentTime = positionSec),
    release: () => element.removeAttribute('src'),
    Surface: () => <div ref={(container) => void container?.append(element)} style={SURFACE_STYLE} />,
  };
};

export const stubPlayers: Players = { createAudioPlayer: createPlayer, createVideoPlayer: createPlayer };
