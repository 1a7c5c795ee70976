import type { BillKind, DisputeKind, PaymentRequest, Transaction } from '@aljihu/contracts';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PaymentAttempt } from '../services/paymentAttemptStorage';

export type TabParams = Record<'Home' | 'Activity' | 'Assistant' | 'Cards' | 'Settings', undefined>;

export type StackParams = {
  Welcome: undefined;
  PhoneSignIn: undefined;
  SignInCode: { phone: string };
  DevicePending: { deviceId: string };
  PhraseRecovery: { deviceId: string };
  ContactRecovery: { deviceId: string; contactLast4: string };
  Escalation: { deviceId: string };
  FirstRun: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Send: undefined;
  TopUp: undefined;
  Bill: { kind: BillKind };
  /** checkoutId is null for a malformed link. */
  Checkout: { checkoutId: string | null };
  ScanPay: undefined;
  Review: { request: PaymentRequest };
  /** It has attempt when the response to confirmPayment was lost. */
  Result: { transaction: Transaction } | { attempt: PaymentAttempt };
  Receipt: { transactionId: string };
  Points: undefined;

  AddCard: undefined;
  CardDetail: { cardId: string };
  CardLimits: { cardId: string };
  IssueCard: undefined;
  Verification: undefined;

  AssistantHub: undefined;
  Reminder: { itemId: string };

  DisputeForm: { transactionId: string; kind: DisputeKind };
  CaseStatus: { caseId: string };
  Cases: undefined;

  RecoverySetup: undefined;
  PhraseSetup: undefined;
  ContactSetup: undefined;
  Devices: undefined;
  NotificationSettings: undefined;

  Help: undefined;
  AccountLock: undefined;
  AccountLockCode: { phone: string; contactPhone: string };
  AccountLocked: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** In a sheet's content, only `navigate`, `goBack`, `reset` and `dispatch` exist. */
export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
