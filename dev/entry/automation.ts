import type { EmulatorSuite } from '../emulators/emulatorSuites';
import type { FakeSettings } from '../fakes/fakeSettings';
import type { DevEnvironment } from './createDevEnvironment';

export interface AutomationOptions {
  suiteName: EmulatorSuite['name'];
  /** Selects the social account and the push token. */
  deviceId: string;
  /** Reported by `useWindowDimensions`. A browser has no such setting. */
  fontScale: number;
  fakes?: Partial<FakeSettings>;
}

declare global {
  /** Set by a browser test before the bundle loads. Its presence hides the dev controls. */
  var automationOptions: AutomationOptions | undefined;
  /** Set by the dev entry, for browser tests and the browser console. */
  var devEnvironment: DevEnvironment;
}
