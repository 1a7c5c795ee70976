import { ApiError } from '@aljihu/contracts';
import type { UserDocument } from '../database/accessCollections';

export function assertRecoverySetUp(user: UserDocument): void {
  if (user.recoveryMethod === 'none') {
    throw new ApiError('recovery_required', `recoveryMethod of user ${user.id} is none`);
  }
}
