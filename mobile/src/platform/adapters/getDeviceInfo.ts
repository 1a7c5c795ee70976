import { MAX_DEVICE_NAME_LENGTH } from '@aljihu/contracts';
import * as Device from 'expo-device';
import { Platform } from 'react-native';
import type { DeviceInfo } from '../Platform';

/** Some makers repeat the brand in the model name ("TECNO KJ5"), and others do not ("SM-A155F"). */
function formatAndroidName(): string {
  const brand = Device.brand || 'Android';
  const modelName = Device.modelName ?? '';
  const name = modelName.toLowerCase().startsWith(brand.toLowerCase())
    ? modelName
    : `${brand} ${modelName}`.trim();
  return name.charAt(0).toUpperCase() + name.slice(1, MAX_DEVICE_NAME_LENGTH);
}

/** Uses the model, because the name that the owner gave the phone often holds their own name. */
export function getDeviceInfo(): DeviceInfo {
  return Platform.OS === 'ios'
    ? { operatingSystem: 'ios', name: Device.modelName || 'iPhone' }
    : { operatingSystem: 'android', name: formatAndroidName() };
}
