import { html } from 'hono/html';
import type { Markup } from './layout';

const MAX_LIST_LENGTH = 50;

const timeFormat = new Intl.DateTimeFormat('en-NG', {
  timeStyle: 'medium',
  timeZone: 'Africa/Lagos',
});

interface Field {
  name: string;
  label: string;
  value: string;
  inputMode?: 'text' | 'numeric' | 'decimal';
  placeholder?: string;
  error?: string;
}

export function renderField(field: Field): Markup {
  const { name, label, value, inputMode = 'text', placeholder = '', error } = field;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${value}"
      inputmode="${inputMode}"
      placeholder="${placeholder}"
      maxlength="60"
      autocomplete="off"
      aria-invalid="${String(error !== undefined)}"
      aria-describedby="${name}-error"
    />
    <div id="${name}-error" class="error" role="alert">${error}</div>
  </div>`;
}

export function renderActionButton(label: string, path: string): Markup {
  return html`<form method="post" action="${path}">
    <button class="secondary">${label}</button>
  </form>`;
}

export function renderStatusRow(title: string, status: string): Markup {
  return html`<div class="row">
    <strong>${title}</strong><span class="status ${status}">${status}</span>
  </div>`;
}

export function formatLagosTime(timestamp: number): string {
  return timeFormat.format(timestamp);
}

/** Lists the last MAX_LIST_LENGTH items, newest first. */
export function renderRecentItems<Item>(
  items: Item[],
  renderItem: (item: Item) => Markup,
  emptyText: string,
): Markup {
  if (items.length === 0) return html`<section class="description">${emptyText}</section>`;
  const recentItems = items.slice(-MAX_LIST_LENGTH).reverse();
  return html`<ul>
    ${recentItems.map((item) => html`<li>${renderItem(item)}</li>`)}
  </ul>`;
}
