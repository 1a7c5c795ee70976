import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../Platform';

/** Android asks again after a first refusal, so that refusal still counts as undetermined. */
export function convertPermission({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
