import { useIsOnline } from '../../store/deviceStatusStore';

export interface DisablingProps {
  isDisabled?: boolean;
  /** Set on every control that changes something on the server. It is disabled while offline. */
  requiresNetwork?: boolean;
}

export function useIsDisabled({
  isDisabled = false,
  requiresNetwork = false,
}: DisablingProps): boolean {
  const isOnline = useIsOnline();
  return isDisabled || (requiresNetwork && !isOnline);
}
