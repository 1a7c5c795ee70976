export interface PushMessage {
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  /** A later message with the same collapseKey replaces this one. At most 64 bytes. */
  collapseKey: string;
}

export interface LiveActivityUpdate {
  title: string;
  subtitle: string;
  /** From 0 to 1. */
  progress: number;
  /** A final update ends the Live Activity. */
  isFinal: boolean;
}

/** Each method rejects when the push service refuses the message. */
export interface PushSender {
  sendPush(token: { provider: 'fcm' | 'apns'; value: string }, message: PushMessage): Promise<void>;
  updateLiveActivity(activityToken: string, update: LiveActivityUpdate): Promise<void>;
}
