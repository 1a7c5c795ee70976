import { addCard } from '../../cards/addCard';
import { cancelCardForm } from '../../cards/cancelCardForm';
import { checkCardForm } from '../../cards/checkCardForm';
import { createCardDetailsPage } from '../../cards/createCardDetailsPage';
import { createCardForm } from '../../cards/createCardForm';
import { createCardPinToken } from '../../cards/createCardPinToken';
import { freezeCard } from '../../cards/freezeCard';
import { getCardLimits } from '../../cards/getCardLimits';
import { issueCard } from '../../cards/issueCard';
import { listCards } from '../../cards/listCards';
import { lowerCardLimits } from '../../cards/lowerCardLimits';
import { raiseCardLimits } from '../../cards/raiseCardLimits';
import { removeCard } from '../../cards/removeCard';
import { renameCard } from '../../cards/renameCard';
import { unfreezeCard } from '../../cards/unfreezeCard';
import { getVerification } from '../../verification/getVerification';
import { submitVerification } from '../../verification/submitVerification';

export const cardHandlers = {
  addCard,
  cancelCardForm,
  checkCardForm,
  createCardDetailsPage,
  createCardForm,
  createCardPinToken,
  freezeCard,
  getCardLimits,
  getVerification,
  issueCard,
  listCards,
  lowerCardLimits,
  raiseCardLimits,
  removeCard,
  renameCard,
  submitVerification,
  unfreezeCard,
};
