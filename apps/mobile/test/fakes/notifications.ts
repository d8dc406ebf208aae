/** The operating system's side of notifications. Without `token`, the phone has no push service. */
export class FakeNotifications {
  permission = 'granted';
  /** What the user chooses in the system's prompt. */
  promptAnswer = 'granted';
  promptCount = 0;
  token?: { token: string; platform: string };
  canRevoke = true;
  isRevoked = false;
  badgeCount?: number;
  /** The data of each notification in the notification list. */
  presented = [];

  private tokenListener;
  private tapListener;
  private unreportedTap;
  private shouldShow;

  openSettings = jest.fn(async () => undefined);
  getPermission = async () => this.permission;
  dismiss = async (matches) => void (this.presented = this.presented.filter((data) => !matches(data)));
  setBadgeCount = async (count) => void (this.badgeCount = count);

  async requestPermission() {
    this.promptCount += 1;
    return (this.permission = this.promptAnswer);
  }

  async getToken() {
    if (!this.token) throw new Error('no push service');
    this.isRevoked = false;
    return this.token;
  }

  async revokeToken() {
    if (!this.canRevoke) throw new Error('push service unreachable');
    this.isRevoked = true;
  }

  subscribeToToken(listener) {
    this.tokenListener = listener;
    return () => void (this.tokenListener = undefined);
  }

  subscribeToTaps(listener) {
    this.tapListener = listener;
    if (this.unreportedTap) listener(this.unreportedTap);
    this.unreportedTap = undefined;
    return () => void (this.tapListener = undefined);
  }

  setForegroundFilter(shouldShow) {
    this.shouldShow = shouldShow;
    return () => void (this.shouldShow = undefined);
  }

  rotateToken(token) {
    this.token = token;
    this.tokenListener?.(token);
  }

  /** Delivers a notification to the open app. */
  receive(data) {
    if (this.shouldShow?.(data)) this.presented.push(data);
  }

  tap(data) {
    if (this.tapListener) this.tapListener(data);
    else this.unreportedTap = data;
  }
}
