import { expect, test } from 'vitest';
import { applySettingsDefaults } from '../settings/loadSettings';
import { computeCashbackPoints } from './pointsRules';

test.each([
  ['airtime', 50_000, 5],
  ['airtime', 9_999, 0],
  ['data', 89_999, 8],
  ['cable', 580_000, 29],
  ['power', 119_999, 5],
  ['checkout', 400_000, 20],
  ['transfer', 5_000_000, 0],
  ['top_up', 5_000_000, 0],
] as const)('%s of amountKobo %i earns %i points', (type, amountKobo, expected) => {
  expect(computeCashbackPoints(applySettingsDefaults({}), { type, amountKobo })).toBe(expected);
});

test('the value of cashback does not depend on pointValueKobo', () => {
  const settings = applySettingsDefaults({ pointValueKobo: 50 });

  expect(computeCashbackPoints(settings, { type: 'airtime', amountKobo: 50_000 })).toBe(10);
});
