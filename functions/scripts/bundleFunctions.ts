import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import workspaceManifest from '../package.json' with { type: 'json' };

const EXTERNAL_PACKAGES = ['@parse/node-apn', 'firebase-admin', 'firebase-functions'] as const;

/**
 * Writes a deployable package to outputDirectory. Workspace packages cannot be deployed, so they
 * are bundled, and the generated package.json lists only EXTERNAL_PACKAGES.
 */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
    external: [...EXTERNAL_PACKAGES],
  });
  const manifest = {
    name: 'aljihu-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, workspaceManifest.dependencies[name]]),
    ),
  };
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
