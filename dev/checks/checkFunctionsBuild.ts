// Usage: npm run check:functions, after npm run build:functions.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { CommandError } from '../commands/CommandError';
import { runCommand } from '../commands/runCommand';
import { ROOT_DIRECTORY } from '../environment/directories';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'functions/dist');

await runCommand(() => {
  const { sources } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'index.js.map'), 'utf8')) as {
    sources: string[];
  };
  const devPaths = sources
    .map((source) => relative(ROOT_DIRECTORY, join(OUTPUT_DIRECTORY, source)))
    .filter((path) => path.startsWith('dev/'));
  if (devPaths.length > 0) {
    throw new CommandError(
      `The functions bundle holds development modules: ${devPaths.join(', ')}`,
    );
  }

  const functionNames = Object.keys(createRequire(import.meta.url)(OUTPUT_DIRECTORY) as object);
  console.log(
    `The functions bundle holds no development module, loads, and exports ${functionNames.join(', ')}.`,
  );
});
