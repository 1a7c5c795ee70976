import { ApiError } from '@aljihu/contracts';
import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { StackParams } from '../../navigation/routes';
import type { IconName } from '../ui';

/** The screen that lifts a refusal. Each returns to Review, which then renews its quote. */
export interface Remedy {
  name: 'recovery' | 'addCard' | 'openCard' | 'cardLimits' | 'verification' | 'openPayment';
  icon: IconName;
  action: NavigationAction;
}

function createAction<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
): NavigationAction {
  return CommonActions.navigate(name, params);
}

export function getRemedy(error: unknown): Remedy | null {
  if (!(error instanceof ApiError)) {
    return null;
  }
  const cardId = String(error.parameters.cardId);
  const transactionId = String(error.parameters.transactionId);
  switch (error.code) {
    case 'recovery_required':
      return { name: 'recovery', icon: 'key', action: createAction('RecoverySetup') };
    case 'no_usable_source':
      return { name: 'addCard', icon: 'card', action: createAction('AddCard') };
    case 'card_frozen':
      return { name: 'openCard', icon: 'snow', action: createAction('CardDetail', { cardId }) };
    case 'card_limit_exceeded':
    case 'card_daily_limit_exceeded':
      return {
        name: 'cardLimits',
        icon: 'speedometer',
        action: createAction('CardLimits', { cardId }),
      };
    case 'checkout_pending':
      return {
        name: 'openPayment',
        icon: 'time',
        action: createAction('Receipt', { transactionId }),
      };
    default:
      return error.parameters.canVerify === true
        ? { name: 'verification', icon: 'shield-checkmark', action: createAction('Verification') }
        : null;
  }
}
