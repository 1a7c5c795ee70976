import {
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';
import type { LiveActivity, LiveActivityContent } from '../Platform';
import { CHANNEL_IDS } from './notificationChannels';

// The identifier is the notification's tag. The server's result push has the same tag, so it
// replaces this status even when the app is closed.
async function postStatus({ transactionId, title, subtitle }: LiveActivityContent): Promise<void> {
  await scheduleNotificationAsync({
    identifier: transactionId,
    content: {
      title,
      body: subtitle,
      data: { url: `aljihu://receipt/${transactionId}`, isPaymentStatus: true },
    },
    trigger: { channelId: CHANNEL_IDS.paymentStatus },
  });
}

export const androidLiveActivity: LiveActivity = {
  async showStatus(content) {
    const { granted } = await getPermissionsAsync();
    if (granted) {
      await postStatus(content);
    }
  },

  async endStatus(content) {
    const notifications = await getPresentedNotificationsAsync();
    if (notifications.some(({ request }) => request.identifier === content.transactionId)) {
      await postStatus(content);
    }
  },

  subscribeToToken: () => () => {},
};
