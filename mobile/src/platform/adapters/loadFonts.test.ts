import { loadAsync } from 'expo-font';
import { loadFonts } from './loadFonts';

jest.mock('expo-font');

test('the icons and one family per Inter weight load together', async () => {
  await loadFonts();

  expect(Object.keys(jest.mocked(loadAsync).mock.lastCall?.[0] ?? {})).toEqual([
    'ionicons',
    'Inter-Regular',
    'Inter-SemiBold',
    'Inter-ExtraBold',
  ]);
});
