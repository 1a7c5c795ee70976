import { join } from 'node:path';
import { bundleFunctions } from './bundleFunctions';

const workspaceDirectory = join(import.meta.dirname, '..');

await bundleFunctions(join(workspaceDirectory, 'src/index.ts'), join(workspaceDirectory, 'dist'));
