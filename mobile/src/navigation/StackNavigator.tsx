import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AccountLockCodeScreen } from '../screens/access/AccountLockCodeScreen';
import { AccountLockedScreen } from '../screens/access/AccountLockedScreen';
import { AccountLockScreen } from '../screens/access/AccountLockScreen';
import { ContactRecoveryScreen } from '../screens/access/ContactRecoveryScreen';
import { ContactSetupScreen } from '../screens/access/ContactSetupScreen';
import { DevicePendingScreen } from '../screens/access/DevicePendingScreen';
import { DevicesScreen } from '../screens/access/DevicesScreen';
import { EscalationScreen } from '../screens/access/EscalationScreen';
import { FirstRunScreen } from '../screens/access/FirstRunScreen';
import { HelpScreen } from '../screens/access/HelpScreen';
import { NotificationSettingsScreen } from '../screens/access/NotificationSettingsScreen';
import { PhoneSignInScreen } from '../screens/access/PhoneSignInScreen';
import { PhraseRecoveryScreen } from '../screens/access/PhraseRecoveryScreen';
import { PhraseSetupScreen } from '../screens/access/PhraseSetupScreen';
import { RecoverySetupScreen } from '../screens/access/RecoverySetupScreen';
import { SignInCodeScreen } from '../screens/access/SignInCodeScreen';
import { WelcomeScreen } from '../screens/access/WelcomeScreen';
import { ReceiptScreen } from '../screens/activity/ReceiptScreen';
import { AssistantHubScreen } from '../screens/assistant/AssistantHubScreen';
import { ReminderScreen } from '../screens/assistant/ReminderScreen';
import { AddCardScreen } from '../screens/cards/AddCardScreen';
import { CardDetailScreen } from '../screens/cards/CardDetailScreen';
import { CardLimitsScreen } from '../screens/cards/CardLimitsScreen';
import { IssueCardScreen } from '../screens/cards/IssueCardScreen';
import { VerificationScreen } from '../screens/cards/VerificationScreen';
import { BillScreen } from '../screens/payments/BillScreen';
import { CheckoutScreen } from '../screens/payments/CheckoutScreen';
import { PointsScreen } from '../screens/payments/PointsScreen';
import { ResultScreen } from '../screens/payments/ResultScreen';
import { ReviewScreen } from '../screens/payments/ReviewScreen';
import { ScanPayScreen } from '../screens/payments/ScanPayScreen';
import { SendScreen } from '../screens/payments/SendScreen';
import { TopUpScreen } from '../screens/payments/TopUpScreen';
import { CasesScreen } from '../screens/support/CasesScreen';
import { CaseStatusScreen } from '../screens/support/CaseStatusScreen';
import { DisputeFormScreen } from '../screens/support/DisputeFormScreen';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

export type SessionPhase = 'signedOut' | 'firstRun' | 'signedIn';

interface StackNavigatorProps {
  phase: SessionPhase;
}

const Stack = createNativeStackNavigator<StackParams>();

/** The stack opens on the first screen that phase lists. */
export function StackNavigator({ phase }: StackNavigatorProps): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {phase === 'signedOut' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          <Stack.Screen name="DevicePending" component={DevicePendingScreen} />
          <Stack.Screen name="PhraseRecovery" component={PhraseRecoveryScreen} />
          <Stack.Screen name="ContactRecovery" component={ContactRecoveryScreen} />
          <Stack.Screen name="Escalation" component={EscalationScreen} />
        </>
      )}
      {phase === 'firstRun' && <Stack.Screen name="FirstRun" component={FirstRunScreen} />}
      {phase === 'signedIn' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Send" component={SendScreen} />
          <Stack.Screen name="TopUp" component={TopUpScreen} />
          <Stack.Screen name="Bill" component={BillScreen} />
          <Stack.Screen name="Checkout" component={CheckoutScreen} />
          <Stack.Screen name="ScanPay" component={ScanPayScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="Points" component={PointsScreen} />
          <Stack.Screen name="AddCard" component={AddCardScreen} />
          <Stack.Screen name="CardDetail" component={CardDetailScreen} />
          <Stack.Screen name="CardLimits" component={CardLimitsScreen} />
          <Stack.Screen name="IssueCard" component={IssueCardScreen} />
          <Stack.Screen name="Verification" component={VerificationScreen} />
          <Stack.Screen name="AssistantHub" component={AssistantHubScreen} />
          <Stack.Screen name="Reminder" component={ReminderScreen} />
          <Stack.Screen name="DisputeForm" component={DisputeFormScreen} />
          <Stack.Screen name="CaseStatus" component={CaseStatusScreen} />
          <Stack.Screen name="Cases" component={CasesScreen} />
          <Stack.Screen name="RecoverySetup" component={RecoverySetupScreen} />
          <Stack.Screen name="PhraseSetup" component={PhraseSetupScreen} />
          <Stack.Screen name="ContactSetup" component={ContactSetupScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        </>
      )}
      {/* Every phase has the account lock: a borrowed phone may be signed in to its own account. */}
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="AccountLock" component={AccountLockScreen} />
      <Stack.Screen name="AccountLockCode" component={AccountLockCodeScreen} />
      <Stack.Screen name="AccountLocked" component={AccountLockedScreen} />
    </Stack.Navigator>
  );
}
