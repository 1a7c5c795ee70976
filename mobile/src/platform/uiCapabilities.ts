import type { Language } from '@aljihu/contracts';
import type { ComponentType, Ref, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import type { PermissionStatus, Unsubscribe } from './deviceCapabilities';

/** Android can report `dismissed` although the page completed, so ask the server in both cases. */
export type BrowserResult = 'redirected' | 'dismissed';

export interface Browser {
  /** Opens a hosted page. Resolves when it redirects to any `aljihu://` URL or is closed. */
  openSession: (url: string) => Promise<BrowserResult>;
}

export interface Links {
  /** Resolves with the link that started the app, or null. */
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
  /** Rejects when no installed app handles url, which may be a `tel:` or `mailto:` link. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export interface SelfieCamera {
  /** Resolves with a base64 JPEG, 640 pixels wide. No file remains on the phone. */
  takeSelfie: () => Promise<string>;
}

export interface SelfieViewProps {
  ref: Ref<SelfieCamera>;
  style: StyleProp<ViewStyle>;
  /** takeSelfie works only after this call. */
  onReady: () => void;
  onError: () => void;
}

export interface QrScannerViewProps {
  style: StyleProp<ViewStyle>;
  /** Called once when a code enters the frame, not for every frame that holds it. */
  onScan: (text: string) => void;
}

export interface Camera {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  SelfieView: ComponentType<SelfieViewProps>;
  QrScannerView: ComponentType<QrScannerViewProps>;
}

export type ContactPickerResult =
  /** phoneNumbers are as the user saved them, and the list can be empty. */
  | { status: 'picked'; name: string; phoneNumbers: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface Contacts {
  /** Requests the permission if needed, then opens the system's contact picker. */
  pickContact: () => Promise<ContactPickerResult>;
}

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
  readText: () => Promise<string>;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  /** The view needs `collapsable={false}` and an opaque background. */
  shareViewAsImage: (view: RefObject<View | null>, dialogTitle: string) => Promise<void>;
}

/** Days are calendar dates in the form YYYY-MM-DD. */
export interface DatePickerProps {
  day: string;
  minimumDay?: string;
  maximumDay?: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  onSelect: (day: string) => void;
  onDismiss: () => void;
}

/** A dialog on Android and an inline calendar on iOS. Unmount it in onSelect and onDismiss. */
export type DatePicker = ComponentType<DatePickerProps>;

export interface ScreenCapture {
  /** Blocks screenshots and recording until the returned function is called. */
  blockCapture: () => Unsubscribe;
}

export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}
