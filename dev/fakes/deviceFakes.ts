import type {
  AppLifecycle,
  BiometricPrompt,
  BiometricResult,
  Biometrics,
  CrashReporter,
  KeyValueStorage,
  LifecycleState,
  Network,
  PermissionStatus,
} from '@aljihu/mobile/src/platform/Platform';
import { createEmitter } from './createEmitter';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export function createFakeStorage(
  items = new Map<string, string>(),
  onChange?: () => void,
): FakeStorage {
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
      onChange?.();
    },
    async removeItem(key) {
      items.delete(key);
      onChange?.();
    },
  };
}

export interface FakeBiometrics extends Biometrics {
  /** The result of every later prompt. With `unresolved`, the prompt's promise never settles. */
  result: BiometricResult | 'unresolved';
  prompts: BiometricPrompt[];
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    result: 'success',
    prompts: [],
    authenticate(prompt) {
      biometrics.prompts.push(prompt);
      const { result } = biometrics;
      return result === 'unresolved' ? new Promise(() => {}) : Promise.resolve(result);
    },
    dismissPrompt: async () => {},
  };
  return biometrics;
}

export interface FakeNetwork extends Network {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const { subscribe, emitEvent } = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      emitEvent(isOnline);
    },
  };
}

export interface FakeLifecycle extends AppLifecycle {
  setState: (state: LifecycleState) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { subscribe, emitEvent } = createEmitter<LifecycleState>();
  let state: LifecycleState = 'active';
  return {
    getState: () => state,
    subscribe,
    setState(nextState) {
      state = nextState;
      emitEvent(state);
    },
  };
}

export interface FakeCrashReporter extends CrashReporter {
  userId: string | null;
  errors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const crashReporter: FakeCrashReporter = {
    userId: null,
    errors: [],
    setUserId(userId) {
      crashReporter.userId = userId;
    },
    captureError: (error) => void crashReporter.errors.push(error),
  };
  return crashReporter;
}

export interface FakePermission {
  /** requestResult becomes the status when the app requests an undetermined permission. */
  permission: { status: PermissionStatus; requestResult: PermissionStatus };
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission['permission'] = {
    status: 'undetermined',
    requestResult: 'granted',
  };
  return {
    permission,
    getPermission: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'undetermined') {
        permission.status = permission.requestResult;
      }
      return permission.status;
    },
  };
}
