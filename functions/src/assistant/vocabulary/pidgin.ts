import type { Vocabulary } from './Vocabulary';

const PAY = 'send/transfer/pay/buy/load/recharge/sub/renew/dash/give/credit/subscribe';

/** Only what Nigerian Pidgin adds to the English vocabulary. */
export const pidgin: Vocabulary = {
  concepts: {
    send: 'dash, sama, bless, dash me',
    move: 'run, flash, find, throw, pass, arrange, sort, press',
    buy: 'buy/load/send me/am? card',
    want: 'wan',
    freeze: 'off my/the/that/am, hold my/the/that/am',
    remind: 'no let/make me/i forget, make i no forget, no forget to',
    save: `no forget, make you no forget, put am for mind/head, hold am for mind/head, sabi say,
      remember/note/sabi say, no forget say`,
    noteThat: 'remember/note/sabi say, no forget say',
    copula: 'na, be',
    statement: 'don, dey, be',

    money: 'moni, kudi, ego, owo, pepper, raba',
    account: 'aza, akant',
    self: 'my own ^, na me ^',
    airtime: 'buy/load/send me/am? card',
    power: 'lite',

    negator: `no go/wan/want/fit/try/dey/even/gree, neva, nor, make you/una/i no`,
    prohibition: `no ${PAY}/block/freeze/lock/remind/save/put/move/do, leave am, forget am, no worry/bother,
      change my mind, i dey play/joke`,
    hypothetical: `if to? say, assume say, ^ if person/dem, i dey think/reason, i for ${PAY}`,
    question: 'wetin, shey, shebi, abi, how far, which time',
    howMuch: 'how much/many',
    price:
      'how much be/for/na, how much una/dem, go charge/cost/collect/comot, dey charge/cost/sell',
    inquiry: `wetin be, wetin make, no dey work/show/go, una dey, wetin go happen, dey slow,
      dey finish quick/fast, don take/carry/bring light`,
    unsupported: 'open my/the card, open am, comot my/the card',
    incoming: `go/wan/suppose ${PAY} me, dem go/wan/dey ${PAY}, dey owe`,
    toSender: 'dash me',
    pastQuestion: `shey/abi/when i ${PAY}, you/una don ${PAY}, who/wetin/much/time i don? ${PAY}`,
    pastPayment: `don already? ${PAY}, wey/wen i don? ${PAY}, i bin/been/just ${PAY},
      shey/abi/when i ${PAY}, you/una don ${PAY}, who/wetin/much/time i don? ${PAY}`,
    spending: 'don chop/use/blow, money take go/waka, money dey go, don comot',
    status: `don enter/land/drop/deliver/reflect, don go/reach ^, e enter/go/reach/land ^, don reach am/him/her,
      never enter/land/drop/reach/see/reflect, don see/get/receive/collect the/that/am, no enter`,
    remainder: 'remain',
    enough: 'e go reach, money go reach',
    possession: 'i get, i still get, dey my/inside/for/there, still dey, i hold',
    loss: 'thief, tiff, tif, loss, steal, miss, no see, snatch, no fit find',
    pasted: 'you don win',
    greeting: 'how far, how you dey, how body, wetin dey',
    thanks: 'you do well, you try, tanks',
    confirmation: 'oya, na so, do am',

    to: 'give, go, enter, go meet/give',
    determiner: 'dat, dis, di, ma',
    person: 'oga, pikin, popsy, momsy, mumsy, popsi, momsi, bros, sista, broda, guy, paddy',
    stopWord: `abeg, oya, o, oo, ooo, na, dey, don, am, dem, una, wey, say, sef, sha, jare, joor, biko, e,
      im, fit, sharp, small, come, finish, expire, comot, watch, ball, naw, nau, abi, inside, sharply`,
  },
};
