import type { MediaSource } from '../../../device/files';
import type { CreatePlayer, PlaybackEvent, Player } from '../../../device/players';

export interface Playback extends PlaybackEvent {
  attachmentId: string;
  Surface?: Player['Surface'];
}

export interface PlaybackRequest {
  attachmentId: string;
  loadSource: () => Promise<MediaSource>;
  createPlayer: CreatePlayer;
  /** Calls `listener` when the user leaves the screen, and returns the unsubscribe function. */
  subscribeToExit: (listener: () => void) => () => void;
}

/** Plays one voice note or video at a time. It outlives list rows, so scrolling does not stop a note. */
export class PlaybackController {
  private playback?: Playback;
  private player?: Player;
  private unsubscribeFromExit?: () => void;
  /** Increases with each stop, which makes a load in progress obsolete. */
  private generation = 0;
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getPlayback(attachmentId: string): Playback | undefined {
    return this.playback?.attachmentId === attachmentId ? this.playback : undefined;
  }

  togglePlayback(request: PlaybackRequest): void {
    const state = this.getPlayback(request.attachmentId)?.state;
    if (state === undefined || state === 'failed') void this.start(request, 0);
    else if (!this.player) this.stop();
    else if (state === 'paused') this.player.play();
    else this.player.pause();
  }

  seekTo(request: PlaybackRequest, positionSec: number): void {
    if (!this.player || !this.getPlayback(request.attachmentId)) return void this.start(request, positionSec);
    this.player.seekTo(positionSec);
    this.updatePlayback({ positionSec });
  }

  stop(): void {
    const { player } = this;
    this.generation++;
    this.unsubscribeFromExit?.();
    this.player = undefined;
    this.setPlayback(undefined);
    player?.pause();
    // React removes the video's view before this timer runs, and a view must not outlive its player.
    if (player) setTimeout(() => player.release());
  }

  private async start(
    { attachmentId, loadSource, createPlayer, subscribeToExit }: PlaybackRequest,
    positionSec: number,
  ): Promise<void> {
    this.stop();
    const { generation } = this;
    this.unsubscribeFromExit = subscribeToExit(() => this.stop());
    const handleEvent = ({ state, positionSec }: PlaybackEvent) => {
      if (generation !== this.generation) return;
      if (state === 'ended' || state === 'failed') this.stop();
      if (state === 'failed') this.setPlayback({ attachmentId, state, positionSec: 0 });
      else this.updatePlayback({ state, positionSec });
    };
    this.setPlayback({ attachmentId, state: 'buffering', positionSec });
    try {
      const source = await loadSource();
      if (generation !== this.generation) return;
      this.player = createPlayer(source, handleEvent);
      this.updatePlayback({ Surface: this.player.Surface });
      if (positionSec > 0) this.player.seekTo(positionSec);
      this.player.play();
    } catch {
      handleEvent({ state: 'failed', positionSec });
    }
  }

  private updatePlayback(changes: Partial<Playback>): void {
    if (this.playback) this.setPlayback({ ...this.playback, ...changes });
  }

  private setPlayback(playback: Playback | undefined): void {
    this.playback = playback;
    this.listeners.forEach((listener) => listener());
  }
}
