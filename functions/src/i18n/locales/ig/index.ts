import access from './access.json' with { type: 'json' };
import cards from './cards.json' with { type: 'json' };
import payments from './payments.json' with { type: 'json' };
import support from './support.json' with { type: 'json' };

export const ig = { access, cards, payments, support };
