import type { ExportedBundle } from './readExportedBundle';

export const MAX_ANDROID_BYTE_COUNT = 6_500_000;

const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|e2e)\/|@aljihu\/dev|\/react-native-web\//;
/** Part of an error message that is bundled only when Expo replaces the global fetch. */
const UNPINNED_FETCH_MARKER = 'expo/fetch expected';
const ENTRY_POINT_PATH = '/mobile/index.ts';

export function getTotalByteCount(bundle: ExportedBundle): number {
  return bundle.bytecode.length + bundle.assetByteCount;
}

export function listBundleViolations(bundle: ExportedBundle): string[] {
  const violations = bundle.sourcePaths
    .filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path))
    .map((path) => `contains the development module ${path}`);

  // If the source map's path format changed, DEVELOPMENT_MODULE_PATTERN would match nothing.
  if (!bundle.sourcePaths.includes(ENTRY_POINT_PATH)) {
    violations.push(`has a source map that does not list ${ENTRY_POINT_PATH}`);
  }
  if (bundle.bytecode.includes(UNPINNED_FETCH_MARKER)) {
    violations.push('uses expo/fetch, which certificate pinning does not cover');
  }
  const byteCount = getTotalByteCount(bundle);
  if (bundle.platform === 'android' && byteCount > MAX_ANDROID_BYTE_COUNT) {
    violations.push(`is ${byteCount} bytes with its assets, above ${MAX_ANDROID_BYTE_COUNT}`);
  }
  return violations.map((violation) => `The ${bundle.platform} bundle ${violation}`);
}
