import * as Notifications from 'expo-notifications';

import type { NotificationPermission, Notifier } from '../src/ports/notifier';

/** Names both the one scheduled notice and its channel. */
const weeklyNote = 'weekly-note';

// Without a handler, a notice that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

function toPermission(answer: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (answer.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // `granted` stays true when the permission is held but notifications are switched off.
  return answer.canAskAgain && !answer.granted ? 'askable' : 'blocked';
}

export const notifier: Notifier = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  async scheduleWeekly(notice) {
    await Notifications.cancelScheduledNotificationAsync(weeklyNote);
    if (!notice) return;
    await Notifications.setNotificationChannelAsync(weeklyNote, {
      name: notice.channelName,
      importance: Notifications.AndroidImportance.LOW,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: weeklyNote,
      content: { title: notice.title, body: notice.body, sound: false },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notice.at,
        channelId: weeklyNote,
      },
    });
  },

  onWeeklyOpened(listener) {
    const handle = (response: Notifications.NotificationResponse | null) => {
      if (response?.notification.request.identifier !== weeklyNote) return;
      Notifications.clearLastNotificationResponse();
      listener();
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
