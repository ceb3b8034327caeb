import type { PushMessage, PushService } from '../../src/services/push/PushService';
import type { FakeSettingsStore } from './fakeSettings';

export interface FakePushService extends PushService {
  token: string;
  /** Acts as if the user opened a notification that carries `message`. */
  emitMessage: (message: PushMessage) => void;
}

export function createFakePushService(token: string, settings: FakeSettingsStore): FakePushService {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    token,
    async register() {
      if (!settings.getState().isPushReachable) throw new Error('isPushReachable is false');
      return token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage: (message) => handlers.forEach((handler) => handler(message)),
  };
}
