import type {
  BiometricPrompt,
  BiometricResult,
  BrowserResult,
  ContactPickerResult,
} from '@aljihu/mobile/src/platform/Platform';
import Ionicons from '@expo/vector-icons/Ionicons';
import { HostedPageFrame } from './HostedPageFrame';
import { showSystemDialog } from './showSystemDialog';

const SAMPLE_CONTACTS = [
  { name: 'Amina Bello', phoneNumbers: ['0805 555 0142'] },
  { name: 'Chinedu Okafor', phoneNumbers: ['+234 803 555 0177', '0902 555 0108'] },
  { name: 'Fọláṣadé Adéyẹmí', phoneNumbers: ['0809-555-0163'] },
  { name: 'London office', phoneNumbers: ['+44 20 7946 0958'] },
];

export async function showBiometricPrompt(prompt: BiometricPrompt): Promise<BiometricResult> {
  const result = await showSystemDialog<BiometricResult>(
    'Biometric prompt',
    (closeDialog) => (
      <>
        <p>{prompt.message}</p>
        <button className="sensor" aria-label="Touch sensor" onClick={() => closeDialog('success')}>
          <Ionicons name="finger-print" size={56} color="#16A34A" />
          Touch sensor
        </button>
      </>
    ),
    prompt.cancelLabel,
  );
  return result ?? 'cancelled';
}

export async function showHostedPage(url: string): Promise<BrowserResult> {
  const result = await showSystemDialog<BrowserResult>(new URL(url).host, (closeDialog) => (
    <HostedPageFrame url={url} onRedirect={() => closeDialog('redirected')} />
  ));
  return result ?? 'dismissed';
}

export async function showContactPicker(): Promise<ContactPickerResult> {
  const result = await showSystemDialog<ContactPickerResult>('Contacts', (closeDialog) =>
    SAMPLE_CONTACTS.map((contact) => (
      <button
        key={contact.name}
        className="list-item"
        onClick={() => closeDialog({ status: 'picked', ...contact })}
      >
        <strong>{contact.name}</strong>
        {contact.phoneNumbers.join(', ')}
      </button>
    )),
  );
  return result ?? { status: 'cancelled' };
}

export async function showText(title: string, text: string): Promise<void> {
  await showSystemDialog(title, () => <p className="plain-text">{text}</p>);
}

export async function showSharedImage(element: unknown): Promise<void> {
  if (!(element instanceof HTMLElement)) {
    throw new Error('shareViewAsImage received a view that is not mounted');
  }
  await showSystemDialog('Share image', () => (
    <div inert ref={(container) => container?.replaceChildren(element.cloneNode(true))} />
  ));
}
