import { useState, type ReactNode } from 'react';
import { CONSOLE_URL, SANDBOX_URL } from '../../environment/addresses';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { DEFAULT_PHONE_NAME, DEMO_PHONE_NAME } from '../previewOptions';
import { sandbox } from '../sandbox';

interface PhoneControlsProps {
  platform: FakePlatform;
  phoneName: string;
}

const PHONE_LABELS = {
  [DEFAULT_PHONE_NAME]: 'Fresh install',
  second: 'Second install',
  [DEMO_PHONE_NAME]: 'Demo account',
};
const SAMPLE_CHECKOUT_AMOUNT_KOBO = 450_000;

export function PhoneControls({ platform, phoneName }: PhoneControlsProps): ReactNode {
  const [url, setUrl] = useState('');

  async function createCheckoutLink(): Promise<void> {
    const checkout = await sandbox.createCheckout({ amountKobo: SAMPLE_CHECKOUT_AMOUNT_KOBO });
    setUrl(`aljihu://checkout/${checkout.checkoutId}`);
  }

  return (
    <>
      <h2>Preview</h2>
      <nav className="row">
        {Object.entries(PHONE_LABELS).map(([name, label]) => (
          <a key={name} href={`?phone=${name}`} aria-current={name === phoneName}>
            {label}
          </a>
        ))}
      </nav>
      <div className="row">
        <a href={SANDBOX_URL} target="_blank">
          Partner sandbox and test data
        </a>
        <a href={CONSOLE_URL} target="_blank">
          Console
        </a>
      </div>
      <label className="row">
        <input
          type="checkbox"
          onChange={(event) => platform.network.setOnline(!event.target.checked)}
        />
        Airplane mode
      </label>

      <h2>Deep link</h2>
      <input
        aria-label="Deep link"
        placeholder="aljihu://checkout/…"
        value={url}
        onChange={(event) => setUrl(event.target.value.trim())}
      />
      <div className="row">
        <button onClick={() => void createCheckoutLink()}>New checkout</button>
        <button disabled={!url} onClick={() => platform.links.receiveUrl(url)}>
          Open link
        </button>
        <button disabled={!url} onClick={() => platform.camera.scanQrCode(url)}>
          Show as QR
        </button>
      </div>
    </>
  );
}
