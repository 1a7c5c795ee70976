import type { Hono } from 'hono';
import { html } from 'hono/html';
import type { SandboxState } from '../sandboxState';
import type { SandboxPush, SandboxSms } from '../sandboxTypes';
import { formatLagosTime, renderRecentItems } from './elements';
import { renderToolPage, type Markup } from './layout';

function renderMessage(message: SandboxSms | SandboxPush): Markup {
  const time = formatLagosTime(message.createdAt);
  if ('phoneNumber' in message) {
    return html`<small class="row"><span>SMS to ${message.phoneNumber}</span>${time}</small>
      <p>${message.text}</p>`;
  }
  return html`<small class="row"><span>Push to …${message.token.slice(-8)}</span>${time}</small>
    <p><strong>${message.title}</strong></p>
    <p>${message.body}</p>
    <small>${message.data.url}</small>`;
}

function renderMessages(state: SandboxState): Markup {
  const messages = [...state.smsMessages, ...state.pushMessages].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
  return renderRecentItems(messages, renderMessage, 'No messages yet. Ask the app for a code.');
}

function renderInbox(state: SandboxState): Markup {
  return renderToolPage({
    title: 'Inbox',
    description: 'Every SMS and push message, newest first. New ones appear by themselves.',
    content: html`<div id="messages">${renderMessages(state)}</div>
      <script>
        let shownMarkup = null;
        setInterval(async () => {
          const markup = await (await fetch('/inbox/messages')).text();
          // Replacing unchanged markup would clear a selection that is being copied.
          if (markup !== shownMarkup) document.getElementById('messages').innerHTML = markup;
          shownMarkup = markup;
        }, 1000);
      </script>`,
  });
}

export function addInboxRoutes(routes: Hono, state: SandboxState): void {
  routes.get('/inbox', (context) => context.html(renderInbox(state)));
  routes.get('/inbox/messages', (context) => context.html(renderMessages(state)));
}
