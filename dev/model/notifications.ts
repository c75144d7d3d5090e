import type { Notification } from './state';
import type { System } from './system';
import { Timer } from './timeline';

export class Notifications {
  private readonly alarm: Timer;

  constructor(private readonly system: System) {
    this.alarm = new Timer(system.timeline, () => this.deliverScheduled());
    this.setAlarm();
    system.changed.subscribe((changes) => {
      if ('scheduledNotice' in changes || 'bootedAt' in changes) this.setAlarm();
    });
  }

  post(notification: Notification) {
    if (this.system.state.notificationPermission !== 'granted') return;
    this.dismiss(notification.kind);
    this.system.set({ notifications: [notification, ...this.system.state.notifications] });
  }

  dismiss(kind: Notification['kind']) {
    const { notifications } = this.system.state;
    this.system.set({ notifications: notifications.filter((other) => other.kind !== kind) });
  }

  private setAlarm() {
    const { scheduledNotice, bootedAt } = this.system.state;
    this.alarm.set(scheduledNotice && scheduledNotice.at - bootedAt);
  }

  private deliverScheduled() {
    const notice = this.system.state.scheduledNotice;
    this.system.set({ scheduledNotice: null });
    if (notice) this.post({ kind: 'weekly', title: notice.title, text: notice.body });
  }
}
