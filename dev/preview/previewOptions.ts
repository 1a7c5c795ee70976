export const DEMO_PHONE_NAME = 'demo';
export const DEFAULT_PHONE_NAME = 'first';

export interface PreviewOptions {
  /** `?phone=NAME`. Each name is a separate install with its own storage. */
  phoneName: string;
  /** `?link=URL` starts the app as if a tap on that deep link had opened it. */
  initialUrl: string | null;
  /** `?automated` keeps the test fakes, which show no dialogs, and waits for a script. */
  isAutomated: boolean;
}

export function readPreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(location.search);
  return {
    phoneName: parameters.get('phone') ?? DEFAULT_PHONE_NAME,
    initialUrl: parameters.get('link'),
    isAutomated: parameters.has('automated'),
  };
}
