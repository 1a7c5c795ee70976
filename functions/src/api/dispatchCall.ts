import { ApiError, type CallableName } from '@aljihu/contracts';
import type { Dependencies } from '../dependencies';
import { PartnerUnavailableError } from '../partner/PartnerUnavailableError';
import { dispatchAuthCall } from './dispatchAuthCall';
import { dispatchSupportCall } from './dispatchSupportCall';
import { dispatchWalletCall } from './dispatchWalletCall';
import { formatError } from './formatError';
import type { Call, Dispatcher } from './runOperation';

const DISPATCHERS: Record<CallableName, Dispatcher> = {
  handleAuthCall: dispatchAuthCall,
  handleWalletCall: dispatchWalletCall,
  handleSupportCall: dispatchSupportCall,
};

/** Runs one call, and rejects only with an ApiError. */
export async function dispatchCall(
  dependencies: Dependencies,
  callableName: CallableName,
  call: Call,
): Promise<unknown> {
  try {
    return await DISPATCHERS[callableName](dependencies, call);
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    const fields = { callableName, userId: call.token?.uid ?? null, error: formatError(error) };
    if (error instanceof PartnerUnavailableError) {
      dependencies.logger.warn('partner request failed', fields);
      throw new ApiError('partner_unavailable', 'the payments partner gave no valid response');
    }
    dependencies.logger.error('operation failed', fields);
    throw new ApiError('internal', 'the operation failed; the function log has the cause');
  }
}
