export interface PushNotification {
  token: string;
  platform: 'ios' | 'android';
  /** The visible text, in the language of the recipient's app. */
  body: string;
  /** The app's `PushService` receives this when the user opens the notification. */
  payload: Record<string, string>;
}

export interface PushSender {
  send: (notification: PushNotification) => Promise<void>;
}
