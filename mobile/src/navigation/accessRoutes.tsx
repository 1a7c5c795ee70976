import { AccessEffects } from '../components/access/AccessEffects';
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
import { SettingsScreen } from '../screens/access/SettingsScreen';
import { SignInCodeScreen } from '../screens/access/SignInCodeScreen';
import { WelcomeScreen } from '../screens/access/WelcomeScreen';
import { Stack, type AreaRoutes } from './routes';

export type AccessParams = {
  Welcome: undefined;
  PhoneSignIn: undefined;
  SignInCode: { phone: string };
  DevicePending: { deviceId: string };
  PhraseRecovery: { deviceId: string };
  ContactRecovery: { deviceId: string; contactLast4: string };
  Escalation: { deviceId: string };
  FirstRun: undefined;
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

// The account lock is in both stacks, because a borrowed phone may be signed in to its own account.
const helpScreens = (
  <>
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="AccountLock" component={AccountLockScreen} />
    <Stack.Screen name="AccountLockCode" component={AccountLockCodeScreen} />
    <Stack.Screen name="AccountLocked" component={AccountLockedScreen} />
  </>
);

export const accessRoutes: AreaRoutes = {
  tabs: { Settings: SettingsScreen },
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="DevicePending" component={DevicePendingScreen} />
      <Stack.Screen name="PhraseRecovery" component={PhraseRecoveryScreen} />
      <Stack.Screen name="ContactRecovery" component={ContactRecoveryScreen} />
      <Stack.Screen name="Escalation" component={EscalationScreen} />
      {helpScreens}
    </>
  ),
  firstRun: <Stack.Screen name="FirstRun" component={FirstRunScreen} />,
  signedIn: (
    <>
      <Stack.Screen name="RecoverySetup" component={RecoverySetupScreen} />
      <Stack.Screen name="PhraseSetup" component={PhraseSetupScreen} />
      <Stack.Screen name="ContactSetup" component={ContactSetupScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      {helpScreens}
    </>
  ),
  Effects: AccessEffects,
};
