import type { Language } from '@aljihu/contracts';
import type { Session } from '../app/storeSession';
import type { FakePlatform } from '../fakes/createFakePlatform';

/** What `?automated` exposes to the screenshot runner, which then starts the app itself. */
export interface PreviewAutomation {
  platform: FakePlatform;
  storeSession: (session: Session) => Promise<void>;
  startApp: () => void;
  changeLanguage: (language: Language) => Promise<void>;
}

declare global {
  interface Window {
    previewAutomation: PreviewAutomation;
  }
}
