import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SplashScreen from 'expo-splash-screen';
import type { Platform } from '../Platform';
import { androidLiveActivity } from './androidLiveActivity';
import { createExpoNotifications } from './createExpoNotifications';
import { createExpoScreenCapture } from './createExpoScreenCapture';
import { createIosLiveActivity } from './createIosLiveActivity';
import { expoBiometrics } from './expoBiometrics';
import { expoBrowser } from './expoBrowser';
import { expoCamera } from './expoCamera';
import { expoClipboard } from './expoClipboard';
import { expoContacts } from './expoContacts';
import { expoHaptics } from './expoHaptics';
import { expoLinks } from './expoLinks';
import { expoNetwork } from './expoNetwork';
import { expoRandom } from './expoRandom';
import { expoSecureStorage } from './expoSecureStorage';
import { expoSharing } from './expoSharing';
import { getDeviceInfo } from './getDeviceInfo';
import { loadFonts } from './loadFonts';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeLifecycle } from './nativeLifecycle';

type NativeAdapters = Omit<Platform, 'config' | 'crashReporter' | 'firebase' | 'partner'>;

/** Builds the adapters that need no settings, and holds the splash screen until App hides it. */
export function createNativeAdapters(): NativeAdapters {
  void SplashScreen.preventAutoHideAsync();
  const device = getDeviceInfo();
  return {
    biometrics: expoBiometrics,
    browser: expoBrowser,
    cacheStorage: AsyncStorage,
    camera: expoCamera,
    clipboard: expoClipboard,
    contacts: expoContacts,
    DatePicker: NativeDatePicker,
    device,
    haptics: expoHaptics,
    lifecycle: nativeLifecycle,
    links: expoLinks,
    liveActivity:
      device.operatingSystem === 'ios' ? createIosLiveActivity(AsyncStorage) : androidLiveActivity,
    network: expoNetwork,
    notifications: createExpoNotifications(),
    random: expoRandom,
    screenCapture: createExpoScreenCapture(),
    secureStorage: expoSecureStorage,
    sharing: expoSharing,
    startup: { loadFonts, hideSplashScreen: SplashScreen.hide },
  };
}
