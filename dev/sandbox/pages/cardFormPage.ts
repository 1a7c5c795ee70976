import type { Hono } from 'hono';
import { html } from 'hono/html';
import * as z from 'zod';
import { getCardForm, requireCardForm, submitCardForm } from '../cards/cardForms';
import {
  createFutureExpiry,
  formatExpiry,
  type CardEntry,
  type CardEntryErrors,
} from '../cards/parseCardEntry';
import type { SandboxState } from '../sandboxState';
import { renderField } from './elements';
import { renderFinalPage, renderPage, type Markup } from './layout';
import { CARD_EXAMPLES } from './testDataExamples';

const entrySchema = z.object({ cardNumber: z.string(), expiry: z.string(), cvv: z.string() });

const EMPTY_ENTRY: CardEntry = { cardNumber: '', expiry: '', cvv: '' };

const FINAL_PAGES = {
  completed: { title: 'Card details received', description: 'Finish adding it in the app.' },
  cancelled: { title: 'This form was cancelled', description: 'Start again from the app.' },
  expired: { title: 'This form has expired', description: 'Start again from the app.' },
};

function renderTestCardPicker(now: number): Markup {
  return html`<label for="example">Or fill in a test card</label>
    <select id="example" data-expiry="${formatExpiry(createFutureExpiry(now))}">
      <option value="" selected disabled>Choose what the card does</option>
      ${CARD_EXAMPLES.map(([number, result]) => html`<option value="${number}">${result}</option>`)}
    </select>
    <script>
      document.getElementById('example').addEventListener('change', ({ target }) => {
        document.getElementById('cardNumber').value = target.value;
        document.getElementById('expiry').value = target.dataset.expiry;
        document.getElementById('cvv').value = '123';
      });
    </script>`;
}

function renderCardForm(now: number, entry: CardEntry, errors: CardEntryErrors): Markup {
  function renderCardField(name: keyof CardEntry, label: string, placeholder: string): Markup {
    const field = { name, label, placeholder, value: entry[name], error: errors[name] };
    return renderField({ ...field, inputMode: 'numeric' });
  }

  return renderPage({
    title: 'Enter your card',
    description: 'These details stay with the payments partner. Do not enter a real card here.',
    content: html`<section>
        <form method="post">
          ${renderCardField('cardNumber', 'Card number', '0000 0000 0000 0000')}
          <div class="columns">
            ${renderCardField('expiry', 'Expiry', 'MM/YY')}
            ${renderCardField('cvv', 'CVV', '3 digits')}
          </div>
          <button>Save card</button>
        </form>
      </section>
      ${renderTestCardPicker(now)}`,
  });
}

export function addCardFormRoutes(routes: Hono, state: SandboxState): void {
  routes.get('/hosted/card-forms/:formId', (context) => {
    const formId = context.req.param('formId');
    const { status } = getCardForm(state, formId);
    return context.html(
      status === 'open'
        ? renderCardForm(state.clock.now(), EMPTY_ENTRY, {})
        : renderFinalPage(FINAL_PAGES[status], requireCardForm(state, formId).returnUrl),
    );
  });

  routes.post('/hosted/card-forms/:formId', async (context) => {
    const entry = entrySchema.parse(await context.req.parseBody());
    const errors = submitCardForm(state, context.req.param('formId'), entry);
    if (errors) return context.html(renderCardForm(state.clock.now(), entry, errors), 422);
    return context.redirect(context.req.path, 303);
  });
}
