import type { Unsubscribe } from './subscription';

export interface WeeklyNotice {
  /** Epoch ms. */
  at: number;
  title: string;
  body: string;
  /** The name under which Android's settings list this kind of notification. */
  channelName: string;
}

/** `blocked` means Android will no longer ask, so only its settings page can allow them. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the notice that was scheduled before; null only cancels it. */
  scheduleWeekly(notice: WeeklyNotice | null): Promise<void>;
  /** Also fires, once, when a tap on the notice is what started the app. */
  onWeeklyOpened(listener: () => void): Unsubscribe;
}
