import { defineConfig } from 'vite';
// Vite compiles a configuration's relative imports, and leaves package imports to Node.
import { createVitePlugins } from '../../console/createVitePlugins.ts';
import { DEV_PORTS, LOOPBACK_HOST } from '../environment/addresses.ts';

const ADDRESS = { host: LOOPBACK_HOST, port: DEV_PORTS.console, strictPort: true };

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../../.cache/console',
  clearScreen: false,
  plugins: createVitePlugins(),
  server: ADDRESS,
  preview: ADDRESS,
});
