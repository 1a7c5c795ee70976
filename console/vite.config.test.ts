import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

test('a production build with a missing variable fails and names it', async () => {
  const env = { ...process.env, VITE_FIREBASE_API_KEY: 'key', VITE_FIREBASE_PROJECT_ID: '' };

  await expect(promisify(execFile)('npm', ['run', 'build:console'], { env })).rejects.toThrow(
    'Error: VITE_FIREBASE_PROJECT_ID must be set',
  );
});
