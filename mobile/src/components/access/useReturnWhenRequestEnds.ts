import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { hasErrorCode } from '../../services/hasErrorCode';

/**
 * Returns to DevicePending when error says that the request has ended. That screen shows the reason,
 * or signs in if an earlier attempt succeeded and its response was lost.
 */
export function useReturnWhenRequestEnds(deviceId: string, error: Error | null): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (hasErrorCode(error, 'approval_not_pending')) {
      navigation.popTo('DevicePending', { deviceId });
    }
  }, [deviceId, error, navigation]);
}
