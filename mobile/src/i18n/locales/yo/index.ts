import access from './access.json';
import activity from './activity.json';
import assistant from './assistant.json';
import cards from './cards.json';
import common from './common.json';
import payments from './payments.json';
import support from './support.json';

export const yo = { access, activity, assistant, cards, common, payments, support };
