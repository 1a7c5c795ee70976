import { MAX_DEVICE_NAME_LENGTH } from '@aljihu/contracts';
import { Platform } from 'react-native';
import { getDeviceInfo } from './getDeviceInfo';

jest.mock('expo-device', () => ({ __esModule: true }));

function setDevice(
  operatingSystem: 'android' | 'ios',
  brand: string | null,
  modelName: string | null,
) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  Object.assign(jest.requireMock<object>('expo-device'), { brand, modelName });
}

test.each([
  ['ios', 'Apple', 'iPhone 15', 'iPhone 15'],
  ['android', 'TECNO', 'TECNO KJ5', 'TECNO KJ5'],
  ['android', 'samsung', 'SM-A155F', 'Samsung SM-A155F'],
  ['android', null, null, 'Android'],
] as const)('%s with brand %s and model %s is named %s', (operatingSystem, brand, model, name) => {
  setDevice(operatingSystem, brand, model);

  expect(getDeviceInfo()).toEqual({ operatingSystem, name });
});

test('a long name is cut to the length that the server accepts', () => {
  setDevice('android', 'Brand', 'x'.repeat(200));

  expect(getDeviceInfo().name).toHaveLength(MAX_DEVICE_NAME_LENGTH);
});
