import { MAX_MESSAGE_LENGTH } from '@aljihu/contracts';
import { expect, test } from 'vitest';
import { analyzeMessage } from '../parser/analyzeMessage';
import { applyAnswer } from './applyAnswer';
import { createEmptyRequest } from './buildRequest';

test('an answer that extends a full-length text leaves no lone surrogate', () => {
  const request = createEmptyRequest('freeze', '🙏'.repeat(MAX_MESSAGE_LENGTH / 2));

  const result = applyAnswer({ key: 'askCard', request }, analyzeMessage('verve'), 0);

  expect(result?.text).toMatch(/^🙏+, verve$/u);
});
