// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { createBaseConfig } from '@aljihu/mobile/config/createBaseConfig';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  ...createBaseConfig('../../mobile'),
  name: 'Aljihu Dev',
};

export default config;
