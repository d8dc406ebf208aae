import { Asset } from 'expo-asset';

async function loadSample(asset: string): Promise<string> {
  return URL.createObjectURL(await (await fetch(Asset.fromModule(asset).uri)).blob());
}

/**
 * What the stub camera and microphone capture, because a browser records only formats that phones do not. They load at
 * startup, so that capturing works offline.
 */
export const samples = {
  photo: loadSample(require('../assets/rail.jpg') as string),
  video: loadSample(require('../assets/rail.mp4') as string),
  voiceNote: loadSample(require('../assets/voice-note.m4a') as string),
};
