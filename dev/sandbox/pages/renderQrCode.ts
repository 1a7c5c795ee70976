import { html } from 'hono/html';
import { toQR } from 'toqr';
import type { Markup } from './layout';

/** Scanners need a blank border of this many modules. */
const MARGIN = 4;

export function renderQrCode(text: string): Markup {
  const modules = [...toQR(text)];
  const size = Math.sqrt(modules.length);
  const squares = modules.map((isDark, index) =>
    isDark ? `M${MARGIN + (index % size)} ${MARGIN + Math.floor(index / size)}h1v1h-1z` : '',
  );
  const extent = size + 2 * MARGIN;
  return html`<svg viewBox="0 0 ${extent} ${extent}" width="220" role="img" aria-label="QR code">
    <rect width="${extent}" height="${extent}" fill="white" />
    <path d="${squares.join('')}" shape-rendering="crispEdges" />
  </svg>`;
}
