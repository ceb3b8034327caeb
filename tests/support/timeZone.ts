import { runInThisContext } from 'node:vm';

import { registerCleanup } from './cleanup';

// Jest gives each test file a copy of `process`, and only the real one changes the time zone of `Date`.
const realProcess: NodeJS.Process = runInThisContext('process');

/** Sets the device's time zone, an IANA name, until the current test ends. */
export function setTimeZone(timeZone: string): void {
  const previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  realProcess.env.TZ = timeZone;
  registerCleanup(() => {
    realProcess.env.TZ = previousTimeZone;
  });
}
