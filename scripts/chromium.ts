import { execFileSync } from 'node:child_process';

/** Returns CHROMIUM_PATH, or the `chromium` on PATH. */
export function findChromium(): string {
  try {
    return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  } catch (cause) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.', {
      cause,
    });
  }
}
