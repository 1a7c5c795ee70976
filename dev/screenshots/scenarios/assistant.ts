import type { Page } from '@playwright/test';
import { createUser } from '../../harness/builders/access';
import {
  confirmDraft,
  createDraft,
  createReminder,
  saveMemory,
} from '../../harness/builders/assistant';
import { createUserWithCard } from '../../harness/builders/cards';
import { buyPower, sendTransfer } from '../../harness/builders/payments';
import { createAccountNumber } from '../../sandbox/testData';
import type { Scenario } from '../Scenario';
import { openDeepLink, openTab, waitForText } from '../steps';

async function openChat(page: Page): Promise<void> {
  await openTab(page, 'Assistant');
  await waitForText(page, 'What can I do for you?');
}

async function sendMessage(page: Page, text: string, expectedReply: string): Promise<void> {
  await page.getByLabel('Message', { exact: true }).fill(text);
  await page.getByLabel('Send message').click();
  await page.getByText(expectedReply).last().waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'drafts',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: await createUserWithCard(backend) });
      await openChat(page);
      await captureScreen('chat-empty');
      await sendMessage(page, 'abeg load 5h MTN for my line', "Here's your draft");
      await captureScreen('draft');
      await page.getByLabel('Discard').click();
      await waitForText(page, 'Discarded');
      await captureScreen('draft-discarded');
      await sendMessage(page, 'buy glo data for my line', 'Which plan');
      await captureScreen('question');
      await sendMessage(page, 'I lost my card', "isn't frozen yet");
      await captureScreen('freeze-draft');
      await sendMessage(page, 'send 10k to Mum every Friday at 6pm', 'Reminder set');
      await captureScreen('reminder-set');
    },
  },
  {
    name: 'answers',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      await buyPower(user);
      await sendTransfer(user, { accountNumber: createAccountNumber('fails') });
      const phone = await openApp({ user });
      await openChat(page);
      await sendMessage(page, 'How much did I spend on power this month?', 'you spent');
      await sendMessage(page, 'Did my transfer go through?', "didn't go through");
      await captureScreen('answers');
      await sendMessage(page, 'my last token', 'last prepaid power');
      await captureScreen('token');
      await phone.evaluate(
        (platform) => void platform.firebase.dropRequests('sendAssistantMessage'),
      );
      await sendMessage(page, 'balance', "couldn't reach");
      await page.getByLabel('Message', { exact: true }).fill('my card is 4111 1111 1111 1111');
      await captureScreen('chat-errors');
    },
  },
  {
    name: 'hub',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      await saveMemory(user);
      await saveMemory(user, 'save IKEDC meter 45012345678 as Home');
      await createReminder(user);
      const reminder = await createReminder(
        user,
        'buy 5k light for Home at the end of every month',
      );
      await confirmDraft(user, await createDraft(user, `send 2k to ${createAccountNumber()} GTB`));
      await createDraft(user, 'buy 2gb for Mum');
      const phone = await openApp({ user });
      await openChat(page);
      await page.getByLabel('Assistant hub').click();
      for (const name of ['Remembers', 'Watching', 'Done', 'Needs you']) {
        await page.getByRole('tab', { name }).click();
        await captureScreen(`hub-${name.toLowerCase().replace(' ', '-')}`);
      }
      await openDeepLink(phone, `reminder/${reminder.id}`);
      await waitForText(page, "Here's your draft");
      await captureScreen('reminder');
    },
  },
  {
    name: 'empty',
    async run({ page, backend, openApp, captureScreen }) {
      const phone = await openApp({ user: await createUser(backend) });
      await openChat(page);
      await page.getByLabel('Assistant hub').click();
      await waitForText(page, 'No saved numbers yet');
      await captureScreen('hub-empty');
      await openDeepLink(phone, 'reminder/forgotten');
      await waitForText(page, 'This reminder is gone');
      await captureScreen('reminder-missing');
    },
  },
];
