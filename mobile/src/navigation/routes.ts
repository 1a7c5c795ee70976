import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import type { AccessParams } from './accessRoutes';
import type { ActivityParams } from './activityRoutes';
import type { AssistantParams } from './assistantRoutes';
import type { CardsParams } from './cardsRoutes';
import type { PaymentsParams } from './paymentsRoutes';
import type { SupportParams } from './supportRoutes';

export type TabName = 'Home' | 'Activity' | 'Assistant' | 'Cards' | 'Settings';
export type TabParams = Record<TabName, undefined>;

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccessParams &
  ActivityParams &
  AssistantParams &
  CardsParams &
  PaymentsParams &
  SupportParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** Each phase has its own stack, which opens on the phase's first screen. */
export type SessionPhase = 'signedOut' | 'firstRun' | 'signedIn';

/** What one area adds to the app. Each phase holds that area's `Stack.Screen` elements. */
export interface AreaRoutes extends Partial<Record<SessionPhase, ReactElement>> {
  tabs?: Partial<Record<TabName, ComponentType>>;
  /** Mounted once beside the signed-in stack, for work that belongs to no screen. */
  Effects?: ComponentType;
}

export const Stack = createNativeStackNavigator<StackParams>();

/** In a sheet's content and in Effects, only `navigate`, `goBack`, `reset` and `dispatch` exist. */
export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
