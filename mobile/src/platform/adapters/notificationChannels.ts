/** Android notification channels. The server sends every push to `alerts`. */
export const CHANNEL_IDS = {
  alerts: 'alerts',
  paymentStatus: 'payment-status',
  reminders: 'reminders',
} as const;
