import { SECOND_MS } from '@aljihu/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePlatform } from '../../platform/usePlatform';

const VISIBLE_SECONDS = 10;

/** Returns the seconds left. Calls onHide when they end, or when the app leaves the foreground. */
export function usePinCountdown(onHide: () => void): number {
  const { lifecycle } = usePlatform();
  const [remainingSeconds, setRemainingSeconds] = useState(VISIBLE_SECONDS);
  const hidePin = useEffectEvent(onHide);

  useEffect(() => {
    const interval = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), SECOND_MS);
    const timeout = setTimeout(() => hidePin(), VISIBLE_SECONDS * SECOND_MS);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, []);

  useEffect(() => {
    // iOS can still be `inactive` from the biometric prompt when the PIN arrives.
    if (lifecycle.getState() === 'background') {
      hidePin();
    }
    return lifecycle.subscribe((state) => {
      if (state !== 'active') {
        hidePin();
      }
    });
  }, [lifecycle]);

  return remainingSeconds;
}
