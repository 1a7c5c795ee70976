import { App } from '@aljihu/mobile/src/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { getI18n } from 'react-i18next';
import { TextInput } from 'react-native';
import { openDemoAccount } from '../app/openDemoAccount';
import { storeSession } from '../app/storeSession';
import type { FakePlatform } from '../fakes/createFakePlatform';
import { addInteractiveAdapters } from './adapters/addInteractiveAdapters';
import { createPreviewPlatform } from './adapters/createPreviewPlatform';
import { Preview } from './components/Preview';
import './preview.css';
import type { PreviewAutomation } from './previewAutomation';
import { DEMO_PHONE_NAME, readPreviewOptions } from './previewOptions';
import { sandbox } from './sandbox';

// BottomSheetTextInput calls currentlyFocusedInput, and react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

function createAutomation(platform: FakePlatform): PreviewAutomation {
  return {
    platform,
    storeSession: (session) => storeSession(platform, session),
    startApp: () => registerRootComponent(() => createElement(App, { platform })),
    async changeLanguage(language) {
      await getI18n().changeLanguage(language);
    },
  };
}

async function startPreview(): Promise<void> {
  const options = readPreviewOptions();
  const platform = createPreviewPlatform(options);
  if (options.isAutomated) {
    window.previewAutomation = createAutomation(platform);
    return;
  }
  addInteractiveAdapters(platform);
  if (options.phoneName === DEMO_PHONE_NAME) {
    await openDemoAccount(platform, sandbox);
  }
  registerRootComponent(() => createElement(Preview, { platform, phoneName: options.phoneName }));
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview did not start. ${String(error)}`;
});
