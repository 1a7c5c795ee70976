import { useRefreshTransactionsOnPush } from '../queries/transactions';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { ReceiptScreen } from '../screens/activity/ReceiptScreen';
import { Stack, type AreaRoutes } from './routes';

export type ActivityParams = {
  Receipt: { transactionId: string };
};

function ActivityEffects(): null {
  useRefreshTransactionsOnPush();
  return null;
}

export const activityRoutes: AreaRoutes = {
  tabs: { Activity: ActivityScreen },
  signedIn: <Stack.Screen name="Receipt" component={ReceiptScreen} />,
  Effects: ActivityEffects,
};
