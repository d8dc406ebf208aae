import { runInThisContext } from 'node:vm';

// A test's own `process` is a copy, and Node does not watch its TZ.
const { env } = runInThisContext('process');
const initialTimeZone = env.TZ;

export function setTimeZone(name: string) {
  env.TZ = name;
}

afterEach(() => {
  if (initialTimeZone === undefined) delete env.TZ;
  else env.TZ = initialTimeZone;
});
