import { createStore, useStore, type StoreApi } from 'zustand';
import type { LifecycleState } from '../platform/Platform';
import { useRuntime } from '../runtime/useRuntime';

interface DeviceStatus {
  isOnline: boolean;
  lifecycleState: LifecycleState;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

export function createDeviceStatusStore(): DeviceStatusStore {
  return createStore<DeviceStatus>(() => ({ isOnline: true, lifecycleState: 'active' }));
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().deviceStatusStore, (status) => status.isOnline);
}

/** False in the background, in the iOS app switcher and during an iOS biometric prompt. */
export function useIsAppActive(): boolean {
  return useStore(useRuntime().deviceStatusStore, (status) => status.lifecycleState === 'active');
}
