export class FakeLinks {
  open = jest.fn(async () => undefined);
  private listener?: (url: string) => void;
  private pendingUrl?: string;

  subscribe(listener) {
    this.listener = listener;
    if (this.pendingUrl) this.emit(this.pendingUrl);
    return () => {
      if (this.listener === listener) this.listener = undefined;
    };
  }

  /** Opens the app with `url`. */
  emit(url: string) {
    this.pendingUrl = this.listener ? undefined : url;
    this.listener?.(url);
  }
}
