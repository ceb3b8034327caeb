/** The data payload of a notification that the user opened. */
export type PushMessage = Record<string, string>;

export interface PushService {
  /** Resolves to the device's token. Rejects when the provider is unreachable. */
  register: () => Promise<string>;
  /** Returns a function that removes `handler`. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
}
