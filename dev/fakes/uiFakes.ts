import type {
  Browser,
  BrowserResult,
  Clipboard,
  ContactPickerResult,
  Contacts,
  Links,
  ScreenCapture,
  Sharing,
} from '@aljihu/mobile/src/platform/Platform';
import { createEmitter } from './createEmitter';

export interface FakeBrowser extends Browser {
  /** What the user does on a hosted page. By default they close it at once. */
  handlePage: (url: string) => Promise<BrowserResult>;
  openedUrls: string[];
}

export function createFakeBrowser(): FakeBrowser {
  const browser: FakeBrowser = {
    handlePage: async () => 'dismissed',
    openedUrls: [],
    openSession(url) {
      browser.openedUrls.push(url);
      return browser.handlePage(url);
    },
  };
  return browser;
}

export interface FakeLinks extends Links {
  /** Set it before the app starts, to simulate a start by a link. */
  initialUrl: string | null;
  openedUrls: string[];
  systemSettingsOpenCount: number;
  receiveUrl: (url: string) => void;
}

export function createFakeLinks(): FakeLinks {
  const { subscribe, emitEvent } = createEmitter<string>();
  const links: FakeLinks = {
    initialUrl: null,
    openedUrls: [],
    systemSettingsOpenCount: 0,
    getInitialUrl: async () => links.initialUrl,
    subscribe,
    openUrl: async (url) => void links.openedUrls.push(url),
    async openSystemSettings() {
      links.systemSettingsOpenCount += 1;
    },
    receiveUrl: emitEvent,
  };
  return links;
}

export interface FakeContacts extends Contacts {
  result: ContactPickerResult;
}

export function createFakeContacts(): FakeContacts {
  const contacts: FakeContacts = {
    result: { status: 'picked', name: 'Amina Bello', phoneNumbers: ['0805 555 0142'] },
    pickContact: async () => contacts.result,
  };
  return contacts;
}

export interface FakeClipboard extends Clipboard {
  text: string;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: '',
    async copyText(text) {
      clipboard.text = text;
    },
    readText: async () => clipboard.text,
  };
  return clipboard;
}

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedImageCount: number;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedImageCount: 0,
    shareText: async (text) => void sharing.sharedTexts.push(text),
    async shareViewAsImage(view) {
      if (!view.current) {
        throw new Error('shareViewAsImage received a view that is not mounted');
      }
      sharing.sharedImageCount += 1;
    },
  };
  return sharing;
}

export interface FakeScreenCapture extends ScreenCapture {
  isBlocked: () => boolean;
}

export function createFakeScreenCapture(): FakeScreenCapture {
  let blockCount = 0;
  return {
    isBlocked: () => blockCount > 0,
    blockCapture() {
      blockCount += 1;
      return () => {
        blockCount -= 1;
      };
    },
  };
}
