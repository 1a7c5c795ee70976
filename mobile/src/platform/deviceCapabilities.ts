export type Unsubscribe = () => void;

/** `denied` means that the system will not ask again: only its settings can grant the permission. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

/** `failed` covers a lockout after too many attempts and a hardware error. */
export type BiometricResult = 'success' | 'cancelled' | 'no_passcode' | 'failed';

export interface Biometrics {
  /** Falls back to the device passcode. On some phones the promise never settles. */
  authenticate: (prompt: BiometricPrompt) => Promise<BiometricResult>;
  /** Closes an open prompt on Android. iOS offers no way to close one. */
  dismissPrompt: () => Promise<void>;
}

/** Cryptographically secure random values. */
export interface Random {
  createBytes: (byteCount: number) => Uint8Array;
  createUuid: () => string;
}

export interface DeviceInfo {
  /** For example "Tecno Spark 20". */
  name: string;
  operatingSystem: 'android' | 'ios';
}

export interface Network {
  isOnline: () => Promise<boolean>;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

/** iOS reports `inactive` in the app switcher, and also while a biometric prompt is open. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
}

export interface Startup {
  /** Loads Ionicons and the families Inter-Regular, Inter-SemiBold and Inter-ExtraBold. */
  loadFonts: () => Promise<void>;
  hideSplashScreen: () => void;
}

export interface CrashReporter {
  setUserId: (userId: string | null) => void;
  captureError: (error: unknown) => void;
}
