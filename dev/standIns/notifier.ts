import type { Notifier } from '../../src/ports/notifier';
import { askYesOrNo, overBridge, type Link } from './link';

export const pretendNotifier = ({ desk, life }: Link): Notifier => ({
  getPermission: () => overBridge(() => desk.phone.state.notificationPermission),
  async requestPermission() {
    if (desk.phone.state.notificationPermission === 'askable') {
      const allowed = await askYesOrNo(desk, {
        from: 'Android',
        title: 'Allow Touch Lock to send you notifications?',
        message: 'You can change this later in Settings.',
        yes: 'Allow',
        no: 'Don’t allow',
      });
      desk.phone.set({ notificationPermission: allowed ? 'granted' : 'blocked' });
    }
    return desk.phone.state.notificationPermission;
  },
  scheduleWeekly: (scheduledNotice) => overBridge(() => desk.phone.set({ scheduledNotice })),
  onWeeklyOpened: (listener) =>
    life.pulses.subscribe(() => {
      if (life.deliveries.delete('weeklyNotice')) listener();
    }),
});
