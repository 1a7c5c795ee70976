// Usage: npm run check:mobile, after npm run build:mobile and with the same environment.
import { join } from 'node:path';
import { CommandError } from '../commands/CommandError';
import { runCommand } from '../commands/runCommand';
import { ROOT_DIRECTORY } from '../environment/directories';
import { getTotalByteCount, listBundleViolations } from './listBundleViolations';
import { listPermissionViolations } from './listPermissionViolations';
import { readDeclaredPermissions } from './readDeclaredPermissions';
import { readExportedBundle } from './readExportedBundle';

const PROJECT_DIRECTORY = join(ROOT_DIRECTORY, 'mobile');

await runCommand(() => {
  const violations = listPermissionViolations(readDeclaredPermissions(PROJECT_DIRECTORY));
  for (const platform of ['android', 'ios'] as const) {
    const bundle = readExportedBundle(join(PROJECT_DIRECTORY, 'dist'), platform);
    console.log(
      `${platform}: ${getTotalByteCount(bundle)} bytes, of which ${bundle.assetByteCount} are assets`,
    );
    violations.push(...listBundleViolations(bundle));
  }
  if (violations.length > 0) {
    throw new CommandError(violations.join('\n'));
  }
  console.log(
    'No development module, unpinned fetch or unused permission; within the size budget.',
  );
});
