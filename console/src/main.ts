import { renderConsole } from './renderConsole';
import { initializeFirebase } from './services/initializeFirebase';

declare global {
  // vite.config.ts fails the build when one of these is missing.
  interface ImportMetaEnv {
    VITE_FIREBASE_API_KEY: string;
    VITE_FIREBASE_PROJECT_ID: string;
  }
}

renderConsole(
  initializeFirebase({
    apiKey: import.meta.env.VITE_FIREBASE_API_KEY,
    projectId: import.meta.env.VITE_FIREBASE_PROJECT_ID,
  }),
);
