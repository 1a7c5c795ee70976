import { App } from '@aljihu/mobile/src/App';
import type { ReactNode } from 'react';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { Inbox } from './Inbox';
import { PhoneControls } from './PhoneControls';

interface PreviewProps {
  platform: FakePlatform;
  phoneName: string;
}

/** The app and, in a wide window, a panel for what happens outside it on a phone. */
export function Preview({ platform, phoneName }: PreviewProps): ReactNode {
  return (
    <div className="preview">
      <div className="phone">
        <App platform={platform} />
      </div>
      <aside aria-label="Preview controls">
        <PhoneControls platform={platform} phoneName={phoneName} />
        <Inbox platform={platform} />
      </aside>
    </div>
  );
}
