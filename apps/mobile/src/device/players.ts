import type { ComponentType } from 'react';

import type { MediaSource } from './files';

export interface PlaybackEvent {
  state: 'buffering' | 'playing' | 'paused' | 'ended' | 'failed';
  positionSec: number;
}

export interface Player {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  release(): void;
  /** The picture of a video, without controls. It fills its parent. */
  Surface?: ComponentType;
}

export type CreatePlayer = (source: MediaSource, listener: (event: PlaybackEvent) => void) => Player;

export interface Players {
  createAudioPlayer: CreatePlayer;
  createVideoPlayer: CreatePlayer;
}
