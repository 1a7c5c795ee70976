import type { FakePlatform } from '../../fakes/createFakePlatform';
import { closeSystemDialog } from './showSystemDialog';
import {
  showBiometricPrompt,
  showContactPicker,
  showHostedPage,
  showSharedImage,
  showText,
} from './systemDialogs';

/** Replaces the fakes that answer at once with ones that a person operates in the browser. */
export function addInteractiveAdapters(platform: FakePlatform): void {
  platform.biometrics.authenticate = showBiometricPrompt;
  platform.biometrics.dismissPrompt = async () => closeSystemDialog();
  platform.browser.handlePage = showHostedPage;
  platform.clipboard.copyText = (text) => navigator.clipboard.writeText(text);
  platform.clipboard.readText = () => navigator.clipboard.readText();
  platform.contacts.pickContact = showContactPicker;
  platform.links.openUrl = (url) => showText('Open in another app', url);
  platform.links.openSystemSettings = () =>
    showText('System settings', "A phone opens the app's permissions here.");
  platform.notifications.permission.status = 'granted';
  platform.sharing.shareText = (text) => showText('Share text', text);
  platform.sharing.shareViewAsImage = (view) => showSharedImage(view.current);

  window.addEventListener('online', () => platform.network.setOnline(true));
  window.addEventListener('offline', () => platform.network.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    platform.lifecycle.setState(document.hidden ? 'background' : 'active'),
  );
}
