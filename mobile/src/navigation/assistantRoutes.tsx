import { AssistantEffects } from '../components/assistant/AssistantEffects';
import { AssistantHubScreen } from '../screens/assistant/AssistantHubScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { ReminderScreen } from '../screens/assistant/ReminderScreen';
import { Stack, type AreaRoutes } from './routes';

export type AssistantParams = {
  AssistantHub: undefined;
  Reminder: { itemId: string };
};

export const assistantRoutes: AreaRoutes = {
  tabs: { Assistant: AssistantScreen },
  signedIn: (
    <>
      <Stack.Screen name="AssistantHub" component={AssistantHubScreen} />
      <Stack.Screen name="Reminder" component={ReminderScreen} />
    </>
  ),
  Effects: AssistantEffects,
};
