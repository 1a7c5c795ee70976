import { AddCardScreen } from '../screens/cards/AddCardScreen';
import { CardDetailScreen } from '../screens/cards/CardDetailScreen';
import { CardLimitsScreen } from '../screens/cards/CardLimitsScreen';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { IssueCardScreen } from '../screens/cards/IssueCardScreen';
import { VerificationScreen } from '../screens/cards/VerificationScreen';
import { Stack, type AreaRoutes } from './routes';

export type CardsParams = {
  AddCard: undefined;
  CardDetail: { cardId: string };
  CardLimits: { cardId: string };
  IssueCard: undefined;
  Verification: undefined;
};

export const cardsRoutes: AreaRoutes = {
  tabs: { Cards: CardsScreen },
  signedIn: (
    <>
      <Stack.Screen name="AddCard" component={AddCardScreen} />
      <Stack.Screen name="CardDetail" component={CardDetailScreen} />
      <Stack.Screen name="CardLimits" component={CardLimitsScreen} />
      <Stack.Screen name="IssueCard" component={IssueCardScreen} />
      <Stack.Screen name="Verification" component={VerificationScreen} />
    </>
  ),
};
