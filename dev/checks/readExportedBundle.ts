import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export interface ExportedBundle {
  platform: 'android' | 'ios';
  bytecode: Buffer;
  assetByteCount: number;
  /** Relative to the repository's root, with a leading slash. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<ExportedBundle['platform'], { bundle: string; assets: { path: string }[] }>;
}

/** Reads one platform's output of `expo export --source-maps`. */
export function readExportedBundle(
  exportDirectory: string,
  platform: ExportedBundle['platform'],
): ExportedBundle {
  const readJson = (path: string): unknown =>
    JSON.parse(readFileSync(join(exportDirectory, path), 'utf8'));

  const { bundle, assets } = (readJson('metadata.json') as ExportMetadata).fileMetadata[platform];
  const assetPaths = [...new Set(assets.map(({ path }) => join(exportDirectory, path)))];
  return {
    platform,
    bytecode: readFileSync(join(exportDirectory, bundle)),
    assetByteCount: assetPaths.reduce((total, path) => total + statSync(path).size, 0),
    sourcePaths: (readJson(`${bundle}.map`) as { sources: string[] }).sources,
  };
}
