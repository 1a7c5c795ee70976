import type { AreaRoutes } from './routes';

export type CardsParams = {
  AddCard: undefined;
  CardDetail: { cardId: string };
  CardLimits: { cardId: string };
  Verification: undefined;
};

export const cardsRoutes: AreaRoutes = {};
