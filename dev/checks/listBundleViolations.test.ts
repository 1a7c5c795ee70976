import { expect, test } from 'vitest';
import { listBundleViolations, MAX_ANDROID_BYTE_COUNT } from './listBundleViolations';
import type { ExportedBundle } from './readExportedBundle';

function createBundle(overrides: Partial<ExportedBundle> = {}): ExportedBundle {
  return {
    platform: 'android',
    bytecode: Buffer.from('bytecode'),
    assetByteCount: 0,
    sourcePaths: ['/mobile/index.ts', '/node_modules/library/dev/warnings.js'],
    ...overrides,
  };
}

test('a production bundle has no violation', () => {
  expect(listBundleViolations(createBundle())).toEqual([]);
});

test('a module from dev/ is reported', () => {
  const bundle = createBundle({ sourcePaths: ['/mobile/index.ts', '/dev/seed/demoAccount.ts'] });

  expect(listBundleViolations(bundle)).toEqual([expect.stringContaining('demoAccount.ts')]);
});

test('a source map with another path format is reported', () => {
  const bundle = createBundle({ sourcePaths: ['index.ts', '../dev/seed/demoAccount.ts'] });

  expect(listBundleViolations(bundle)).toEqual([expect.stringContaining('does not list')]);
});

test('the unpinned fetch is reported', () => {
  const bundle = createBundle({
    bytecode: Buffer.from('expo/fetch expected `globalThis.Headers`'),
  });

  expect(listBundleViolations(bundle)).toEqual([expect.stringContaining('uses expo/fetch')]);
});

test('assets count towards the size budget', () => {
  const bundle = createBundle({ assetByteCount: MAX_ANDROID_BYTE_COUNT });

  expect(listBundleViolations(bundle)).toEqual([expect.stringContaining('above 6500000')]);
});
