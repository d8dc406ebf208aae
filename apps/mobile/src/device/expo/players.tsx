import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { createVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { StyleSheet } from 'react-native';

import type { PlaybackEvent, Players } from '../players';

const UPDATE_INTERVAL_MS = 200;

function getAudioState(status: AudioStatus): PlaybackEvent['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'ended';
  if (status.playing) return 'playing';
  return status.isBuffering || !status.isLoaded ? 'buffering' : 'paused';
}

function getVideoState(player: VideoPlayer): PlaybackEvent['state'] {
  if (player.status === 'error') return 'failed';
  if (player.playing) return 'playing';
  return player.status === 'loading' ? 'buffering' : 'paused';
}

export const expoPlayers: Players = {
  createAudioPlayer(source, listener) {
    // A voice note that the user starts must be audible on a phone set to silent. If this fails, it plays in the default mode.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }).catch(() => undefined);
    const player = createAudioPlayer(source, { updateInterval: UPDATE_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      listener({ state: getAudioState(status), positionSec: status.currentTime }),
    );
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionSec) => void player.seekTo(positionSec, 0, 0),
      release() {
        subscription.remove();
        player.remove();
        player.release();
      },
    };
  },

  createVideoPlayer(source, listener) {
    const player = createVideoPlayer(source);
    player.timeUpdateEventInterval = UPDATE_INTERVAL_MS / 1000;
    const report = (state: PlaybackEvent['state']) => listener({ state, positionSec: player.currentTime });
    const subscriptions = [
      ...(['statusChange', 'playingChange', 'timeUpdate'] as const).map((name) =>
        player.addListener(name, () => report(getVideoState(player))),
      ),
      player.addListener('playToEnd', () => report('ended')),
    ];
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo(positionSec) {
        player.currentTime = positionSec;
      },
      release() {
        subscriptions.forEach((subscription) => subscription.remove());
        player.release();
      },
      // Android's default SurfaceView ignores the transforms of swiping and zooming.
      Surface: () => (
        <VideoView player={player} nativeControls={false} surfaceType="textureView" style={StyleSheet.absoluteFill} />
      ),
    };
  },
};
