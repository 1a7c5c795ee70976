export * from './constants';
export type {
  Device,
  NotificationPreferences,
  PendingSignIn,
  Profile,
  PushToken,
  RecoveryStatus,
  SignInState,
  TrustedSignIn,
} from './schemas';
