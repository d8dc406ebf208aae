import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

const CONFIGURATION_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins'];
/** Gradle merges the modules' own permissions into these, such as POST_NOTIFICATIONS. */
const ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
/** A build phase of expo-dev-client removes LocalNetwork from a release. */
const IOS_PERMISSIONS = ['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'];

function listCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture).sort();
}

/** Generates the iOS and Android projects in `directory`, and fails on an unexpected permission or a missing safeguard. */
export function checkNativeProjects(directory: string): void {
  for (const path of CONFIGURATION_PATHS) cpSync(join('apps/mobile', path), join(directory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const readProjectFile = (path: string) => readFileSync(join(directory, path), 'utf8');

  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(listCaptures(manifest, /android\.permission\.(\w+)"(?! tools:node="remove")/g), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.deepEqual(listCaptures(readProjectFile('ios/Awning/Info.plist'), /NS(\w+)UsageDescription/g), IOS_PERMISSIONS);
  assert.match(readProjectFile('ios/Awning/AppDelegate.swift'), /isExcludedFromBackup = true/);
  assert.match(readProjectFile('ios/Awning/PrivacyInfo.xcprivacy'), /NSPrivacyCollectedDataTypeEmailAddress/);
  console.log('native projects: expected permissions, no backup, a privacy manifest');
}
