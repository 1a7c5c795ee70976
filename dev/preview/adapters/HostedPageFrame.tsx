import { useEffect, type ReactNode } from 'react';

interface HostedPageFrameProps {
  url: string;
  onRedirect: () => void;
}

/** A frame cannot follow an `aljihu://` redirect, so the sandbox's pages post a message instead. */
export function HostedPageFrame({ url, onRedirect }: HostedPageFrameProps): ReactNode {
  useEffect(() => {
    function handleMessage({ origin, data }: MessageEvent<{ type?: string }>): void {
      if (origin === new URL(url).origin && data.type === 'hosted-page-redirect') {
        onRedirect();
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [url, onRedirect]);

  return <iframe title="Hosted page" src={url} />;
}
