export interface WalkNotification {
  title: string;
  body: string;
  /** The point that a tap opens. */
  pointId?: string;
}

/** Gets the attention of a walker who is not looking at the screen. */
export interface Alerts {
  /** `channelName` labels the notifications in Android's settings. */
  requestPermission(channelName: string): Promise<void>;
  vibrate(): void;
  showNotification(notification: WalkNotification, channelName: string): Promise<void>;
  /** Calls `listener` on each tap on a point's notification, including a tap that launched the app. */
  subscribeToTaps(listener: (pointId: string) => void): void;
}
