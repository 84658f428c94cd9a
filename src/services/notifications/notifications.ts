export interface ScheduledNotification {
  id: string;
  /** Delivery time in milliseconds since the epoch. */
  timestamp: number;
  title: string;
  body: string;
}

export interface Notifications {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /**
   * Replaces every pending notification. One whose time has passed is kept if it is still pending,
   * but never added. `channelName` appears in Android's settings.
   */
  replaceSchedule(notifications: ScheduledNotification[], channelName: string): Promise<void>;
  /** Removes pending and delivered notifications. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including one that preceded the subscription or launched the app. */
  subscribeToPress(listener: () => void): () => void;
}
