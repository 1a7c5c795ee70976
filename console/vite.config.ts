import { defineConfig, type ResolvedConfig } from 'vite';
import { createVitePlugins } from './createVitePlugins.ts';

const REQUIRED_VARIABLES = ['VITE_FIREBASE_API_KEY', 'VITE_FIREBASE_PROJECT_ID'];

function assertVariablesSet({ env }: ResolvedConfig): void {
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !env[name]);
  if (missingVariables.length > 0) {
    throw new Error(`${missingVariables.join(' and ')} must be set. See console/.env.example.`);
  }
}

export default defineConfig({
  plugins: [
    createVitePlugins(),
    { name: 'assert-variables-set', configResolved: assertVariablesSet },
  ],
});
