import { defineConfig, loadEnv } from 'vite';
import { createVitePlugins } from './createVitePlugins.ts';

const REQUIRED_VARIABLES = ['VITE_FIREBASE_API_KEY', 'VITE_FIREBASE_PROJECT_ID'];

export default defineConfig(({ mode }) => {
  const environment = loadEnv(mode, import.meta.dirname);
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !environment[name]?.trim());
  if (missingVariables.length > 0) {
    throw new Error(`${missingVariables.join(' and ')} must be set. See console/.env.example.`);
  }
  return { plugins: createVitePlugins() };
});
