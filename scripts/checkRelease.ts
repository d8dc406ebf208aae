/**
 * Builds the iOS and Android bundles and the server binary, and fails when one contains dev code or a test login. It
 * also checks the generated native projects.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkNativeProjects } from './nativeProjects';

const MAX_BYTECODE_BYTES = 7_000_000;
const DEV_MARKERS = [
  'northshop',
  'fernleaf',
  '/dev/sessions',
  '/dev/logins',
  'development-only-secret',
  'awning-outbox',
  'awning/dev/seed',
  'awning/test/fake',
];

function assertNoDevCode(name: string, content: Buffer): void {
  const text = content.toString('latin1').toLowerCase();
  assert.deepEqual(
    DEV_MARKERS.filter((marker) => text.includes(marker)),
    [],
    `${name} contains dev code`,
  );
  console.log(`${name}: ${(content.length / 1e6).toFixed(1)} MB, no dev code`);
}

function checkBundles(outputDirectory: string): void {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', outputDirectory],
    {
      cwd: 'apps/mobile',
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://api.awning.example',
      },
    },
  );
  for (const platform of ['ios', 'android']) {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
    const bytecode = Buffer.concat(
      readdirSync(bundleDirectory).map((fileName) => readFileSync(join(bundleDirectory, fileName))),
    );
    assertNoDevCode(`${platform} bundle`, bytecode);
    assert.ok(
      bytecode.length <= MAX_BYTECODE_BYTES,
      `the ${platform} bundle has ${bytecode.length} bytes, expected at most ${MAX_BYTECODE_BYTES}`,
    );
  }
}

function checkServer(binaryPath: string): void {
  execFileSync('go', ['build', '-o', binaryPath, './cmd/awning'], { cwd: 'apps/server', stdio: 'inherit' });
  assertNoDevCode('server binary', readFileSync(binaryPath));
}

const workDirectory = mkdtempSync(join(tmpdir(), 'awning-release-'));
try {
  checkBundles(join(workDirectory, 'bundles'));
  checkNativeProjects(join(workDirectory, 'native'));
  checkServer(join(workDirectory, 'awning'));
} finally {
  rmSync(workDirectory, { recursive: true });
}
