import { html, raw } from 'hono/html';
import { STYLESHEET } from './stylesheet';

/** Hono's html tag escapes every interpolated string. */
export type Markup = ReturnType<typeof html>;

interface Page {
  title: string;
  description: string;
  content?: Markup;
}

const TOOL_PAGES = [
  { title: 'Test data', path: '/' },
  { title: 'Inbox', path: '/inbox' },
  { title: 'Merchant', path: '/merchant' },
  { title: 'Payments', path: '/payments' },
];

/** A page that a vendor would host for the app's users. */
export function renderPage({ title, description, content }: Page, navigation?: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Partner sandbox</title>
        ${raw(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        <header>Partner sandbox · No real money ${navigation}</header>
        <main>
          <h1>${title}</h1>
          <p class="description">${description}</p>
          ${content}
        </main>
      </body>
    </html>`;
}

/** A page for developers, with links to the others. */
export function renderToolPage(page: Page): Markup {
  const links = TOOL_PAGES.map(
    ({ title, path }) =>
      html`<a href="${path}" aria-current="${title === page.title ? 'page' : 'false'}"
        >${title}</a
      >`,
  );
  return renderPage(page, html`<nav>${links}</nav>`);
}

/**
 * The last page of a hosted flow. It redirects to returnUrl, except in a frame, where it messages
 * the parent: the browser preview cannot observe a redirect to the app's scheme.
 */
export function renderFinalPage(page: Page, returnUrl: string): Markup {
  const content = html`<a id="return" class="button" href="${returnUrl}">Return to the app</a>
    <script>
      const url = document.getElementById('return').href;
      if (parent !== window) parent.postMessage({ type: 'hosted-page-redirect', url }, '*');
      else location.replace(url);
    </script>`;
  return renderPage({ ...page, content });
}
