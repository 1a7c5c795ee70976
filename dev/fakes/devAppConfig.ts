import type { AppConfig } from '@aljihu/mobile/src/platform/Platform';

export const DEV_APP_CONFIG: AppConfig = {
  appVersion: '1.0.0',
  checkoutLinkDomain: 'pay.aljihu.example',
};
