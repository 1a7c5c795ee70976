import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import type { PluginOption } from 'vite';

export function createVitePlugins(): PluginOption[] {
  return [react(), tailwindcss()];
}
