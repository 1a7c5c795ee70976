import type { PhraseList } from './Vocabulary';

/** Common words that are never read as a name. Given names such as Grace and Joy are not listed. */
export const ENGLISH_STOP_WORDS: PhraseList = `
  able, about, above, abt, across, actually, after, again, agreed, ah, ahead, all, already,
  alright, also, although, always, am, and, another, any, anyone, anything, anyway, app,
  appreciate, appreciated, approximately, around, as you can, asap, ask, asked, at, attached, away,
  back, basic, be, because, been, before, begin, belonging, belongs, below, beneficiary, between,
  big, bit, borrowed, both, broke, browse, btw, busy, but, by, called, calls, came, can, change,
  chat, children, classic, come, coming, compact, confam, contact, could, couple, current, cut,
  dead, dear, debt, details, did, died, directly, discussed, do not allow/let any/anyone/anybody,
  do not have/know/see, does, done, dont/not allow/let any/anyone/anybody, dont/not have/know/see,
  down, due, during, earlier, either, empty, ended, ends, entire, even, ever, everybody, everyone,
  everything, exactly, exhausted, expire, expired, expiring, extra, fast, favor, favour, fee, fees,
  few, fine, finish, finished, finishes, finishing, first, following, full, future, gets, getting,
  glad, go, god bless, going, gone, good, got, grateful, great, guys, had, haha, has, have, he,
  help, her, here, hers, herself, him, himself, his, hmm, hold, hope you are/re, huge, hungry, i,
  id, if, if/when/once you are/have/get, ill, im, immediately, in, instant, instantly, instead, it,
  its, ive, jinja, jolli, just, keeps, kept, kids, kind, kindest, kindly, known, last, later,
  least, lent, less, let, lets, like, little, load shedding, loan, lol, lot, low, main, make, many,
  max, me, mfb, microfinance, mind, mine, minute, moment, more, most, much, must, name, named,
  near, needed, needful, needing, needs, new, next, nice, no, nobody, none, normal, nothing, nova,
  now, of, off, oh, old, on, once, online, only, onto, or, order, other, others, ours, out, over,
  owed, own, package, padi, pay attention/heed/homage, pay rise/raise/day/slip/cut, payment,
  people, per, person, personal, plan, plc, please, pls, plz, possible, previous, promised,
  promptly, pronto, quick, quickly, ran, ready, really, recipient, regarding, regular, requested,
  rest, right, rn, roughly, run, running, s, said, same, says, sec, second, service, set, several,
  she, short, shortly, should, sick, since, sir, smallie, so, somebody, someone, something, soon,
  sorry, spare, start, still, straight, stranded, stream, stuck, sum, supa, support, sure, surf,
  than, their, theirs, them, then, there, these, they, thing, things, third, those, though,
  through, till, time, told, tonight, too, towards, transfer window/market/news/list, try, u,
  until, up, upon, urgently, us, usual, very, wait, waiting, wanted, wants, was, watch, way, we,
  well, went, were, whatsapp, while, whole, whose, will, within, wondering, working, works, worth,
  would, yanga, yet, you, your, your help/assistance/time/app/end, yours`;

export const ENGLISH_GOODS: PhraseList = `
  ajo, bag, beans, beer, birthday, books, bread, breakfast, burial, bus, cab, cake, car, cement,
  chicken, christmas, church, clothes, contribution, delivery, diesel, dinner, dress, drinks,
  drugs, easter, eggs, expenses, fare, feeding, fish, food, foodstuff, fuel, garri, generator,
  goods, groceries, hair, haircut, hospital, job, journey, kerosene, laptop, laundry, lesson,
  lessons, lunch, market, materials, meat, medicine, milk, mosque, offering, party, petrol, pizza,
  project, provisions, repair, repairs, rice, sallah, school, shawarma, shoes, shopping, snacks,
  soap, soup, stuff, suya, taxi, tfare, tithe, transport, travel, treatment, trip, uniform, upkeep,
  wedding, welfare, work, xmas, yam`;
