import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';

import { emulateFontScale } from './fontScale';

export const PHOTO_PATH = join(__dirname, '../fixtures/window.jpg');

/** The preview in one browser context. */
export class Phone {
  private isOnline = true;

  constructor(
    readonly page: Page,
    private readonly fontScale = 1,
  ) {}

  /** Opens the app, signed in when `token` is given. */
  async launch(token?: string) {
    // Going offline blocks the API only, so that the app's own files still load on a restart.
    const isApiRequest = (request) =>
      request.resourceType() === 'fetch' && request.url().startsWith('http') && !request.url().includes('/assets/');
    await this.page.route('**/*', (route) =>
      !this.isOnline && isApiRequest(route.request()) ? route.abort() : route.fallback(),
    );
    await this.page.addInitScript((initialToken) => {
      if (initialToken && !sessionStorage.getItem('hasLaunched')) localStorage.setItem('token', initialToken);
      sessionStorage.setItem('hasLaunched', 'true');
    }, token);
    if (this.fontScale !== 1) await this.page.addInitScript(emulateFontScale, this.fontScale);
    await this.page.goto('/');
    await this.waitForNavigator();
  }

  /** Ends the app and starts it again. Storage and files remain. */
  async restart() {
    await this.page.reload();
    await this.waitForNavigator();
  }

  /** Waits until the persisted cache contains `text`, for a test that restarts offline. */
  async waitForCache(text: string) {
    await expect.poll(() => this.readCache()).toContain(text);
  }

  /** Returns the JSON of the persisted cache. */
  readCache() {
    return this.page.evaluate(
      () =>
        new Promise<string>((resolve) => {
          const opening = indexedDB.open('awning-cache');
          opening.onsuccess = () => {
            const reading = opening.result.transaction('entries').objectStore('entries').get('state');
            reading.onsuccess = () => resolve(reading.result ?? '');
          };
        }),
    );
  }

  async setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    await this.page.evaluate(
      (eventType) => window.dispatchEvent(new Event(eventType)),
      isOnline ? 'online' : 'offline',
    );
  }

  /** Opens a screen without the taps that lead to it. */
  async navigate(name: string, params?) {
    await this.page.evaluate(
      ([screenName, screenParams]) => window.navigationRef.navigate(screenName, screenParams),
      [name, params],
    );
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name });
  }

  /** Ignores the screens below the top one. */
  getText(text: string | RegExp, options?) {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
  }

  /** Presses the button that opens a picker, and picks `files`. */
  async pickFiles(buttonName: string | RegExp, files = [PHOTO_PATH]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.getButton(buttonName).click()]);
    await chooser.setFiles(files);
  }

  /** Returns screenshots/<width>/<name>.png. With large text, the directory is <width>-large-text. */
  getScreenshotPath(name: string) {
    return `screenshots/${this.page.viewportSize().width}${this.fontScale > 1 ? '-large-text' : ''}/${name}.png`;
  }

  /** Saves <name>-light.png and <name>-dark.png. */
  async captureScreen(name: string) {
    await this.page.mouse.move(0, 0);
    const darkPicture = await this.captureScheme(name, 'dark');
    const lightPicture = await this.captureScheme(name, 'light');
    if (!darkPicture.equals(lightPicture)) return;
    // A screen that is still mounting can miss the change of the color scheme.
    await this.captureScheme(name, 'dark');
    await this.captureScheme(name, 'light');
  }

  private async captureScheme(name: string, colorScheme: 'dark' | 'light') {
    await this.page.emulateMedia({ colorScheme });
    await this.waitForStablePicture();
    return this.page.screenshot({ path: this.getScreenshotPath(`${name}-${colorScheme}`) });
  }

  private async waitForStablePicture() {
    let previous = Buffer.alloc(0);
    for (let attemptCount = 0; attemptCount < 10; attemptCount++) {
      const current = await this.page.screenshot({ scale: 'css', type: 'jpeg' });
      if (current.equals(previous)) return;
      previous = current;
    }
  }

  private async waitForNavigator() {
    await this.page.waitForFunction(() => window.navigationRef?.isReady());
  }
}
