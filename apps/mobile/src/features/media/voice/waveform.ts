const WAVEFORM_LENGTH = 40;

/** Returns `count` values, each the peak of its share of `levels`. */
export function resampleLevels(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_value, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(Math.floor(((index + 1) * levels.length) / count), start + 1);
    return Math.max(0, ...levels.slice(start, end));
  });
}

/** Converts meter readings to the stored waveform, in percent of the loudest. */
export function buildWaveform(levels: number[]): number[] {
  const peaks = resampleLevels(levels, WAVEFORM_LENGTH);
  const loudest = Math.max(...peaks);
  return peaks.map((peak) => (loudest === 0 ? 0 : Math.round((peak / loudest) * 100)));
}
