import { html } from 'hono/html';
import { renderToolPage, type Markup } from './layout';
import { EXAMPLES_BY_TITLE } from './testDataExamples';

export function renderTestDataPage(): Markup {
  const sections = Object.entries(EXAMPLES_BY_TITLE).map(([title, examples]) => {
    const rows = examples.map(
      ([number, result]) =>
        html`<li class="example"><code>${number}</code><span>${result}</span></li>`,
    );
    return html`<h2>${title}</h2>
      <ul>
        ${rows}
      </ul>`;
  });
  return renderToolPage({
    title: 'Test data',
    description:
      'Type one of these numbers in the app to choose what happens. Other well-formed numbers succeed. Cards take any future expiry and any CVV.',
    content: html`${sections}`,
  });
}
