import type { FakeSettings } from '../../dev/fakes/fakeSettings';
import type { DemoLoginName, Login, OpenedApp } from '../browser/openApp';

/** One screen in one state. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene {
  name: string;
  /**
   * `run` starts on the loaded Timeline as this user, or on Sign-in when there is none.
   * Demo users are shared, so a scene that writes goes offline first or creates its own user.
   */
  user?: DemoLoginName | (() => Promise<Login>);
  fakes?: Partial<FakeSettings>;
  /** Captures while a skeleton or spinner is visible, instead of waiting for it to end. */
  showsLoading?: boolean;
  run?: (app: OpenedApp) => Promise<unknown>;
}
