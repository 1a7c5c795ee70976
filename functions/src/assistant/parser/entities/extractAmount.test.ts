import { expect, test } from 'vitest';
import { parseMessage } from '../../parseMessage';

function parseAmountKobo(amountText) {
  return parseMessage(`transfer ${amountText} to Ada`).amountKobo;
}

test.each([
  ['₦2,000', 2000],
  ['N2000', 2000],
  ['#2000', 2000],
  ['NGN 2 000', 2000],
  ['10, 000', 10_000],
  ['2000naira', 2000],
  ['*2000*', 2000],
  ['1024.50', 1024.5],
  ['2 k', 2000],
  ['1.5k', 1500],
  ['5h', 500],
  ['1.2m', 1_200_000],
  ['3 grand', 3000],
  ['a thousand', 1000],
  ['fifteen hundred', 1500],
  ['twenty-five thousand', 25_000],
  ['5 thousnd', 5000],
  ['two thousand and fifty', 2050],
  ['one hundred and twenty thousand five hundred', 120_500],
  ['ɗari biyu da hamsin', 250],
  ['dubu', 1000],
  ['dubu ɗaya da ɗari biyar', 1500],
  ['dubu biyu da rabi', 2500],
  ['dubu sha biyar', 15_000],
  ['dubu goma sha biyu', 12_000],
  ["dubu arba'in da biyar", 45_000],
  ['dubu ɗari da hamsin', 150_000],
  ['naira dubu 200', 200_000],
  ['otu puku', 1000],
  ['puku naira ise', 5000],
  ['puku iri na ise', 15_000],
  ['puku iri ise', 50_000],
  ['puku iri abụọ na ise na narị asaa', 25_700],
  ['puku narị abụọ', 200_000],
  ['igba náírà', 200],
  ['ẹ̀ẹ́dẹ́gbẹ̀ta', 500],
  ['ọgọ́rùn-ún márùn-ún', 500],
  ['ẹgbẹ̀rún márùn-ún', 5000],
  ['ẹgbẹ̀rún méjì àti ẹ̀ẹ́dẹ́gbẹ̀ta', 2500],
  ['ẹgbẹ̀rún mẹ́ẹ̀ẹ́dógún', 15_000],
  ['ẹgbẹ̀rún lọ́nà ogún', 20_000],
])('"%s" is %d naira', (amountText, naira) => {
  expect(parseAmountKobo(amountText)).toBe(naira * 100);
});

test.each([
  '₦100.000',
  '12,50',
  'N500.50k',
  '-500',
  '-₦500',
  '.5k',
  '1e3',
  '2k5',
  '5oo',
  '0',
  '₦99999999999999',
  '5k or 6k',
  '5k, sorry 3k',
  '2 500',
  '5-10k',
  '2k twice',
  '2 x 500',
  'half of 10k',
  '$50',
  '50 dollars',
  'two fifty',
  'two thousand five',
  'one point five million',
  'tow thousand',
  'dubu biyr',
  'dubu biyu ba ɗari',
  'ẹgbẹ̀rún méjì ààbọ̀',
])('"%s" gives no amount, so the assistant asks', (amountText) => {
  expect(parseAmountKobo(amountText)).toBeUndefined();
});

test.each([
  ['load 900 0803 123 4567', 900],
  ['load 0803 123 4567 500', 500],
  ['send 200 012 345 6789 gtb', 200],
  ['buy 500mb for 350', 350],
  ['send 800 to Ada in room 204', 800],
  ['buy 9mobile airtime 100', 100],
  ['pay dstv 6000 with the card ending 4081', 6000],
  ['send 700 to Ada on the 25th of every month at 18:30', 700],
])('the other numbers in "%s" are not the amount', (text, naira) => {
  expect(parseMessage(text).amountKobo).toBe(naira * 100);
});
