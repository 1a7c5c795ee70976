import { createUser } from '@aljihu/dev/harness/builders/access';
import {
  confirmDraft,
  createDraft,
  getDraftRequest,
  saveMemory,
  selectChoice,
  sendMessage,
} from '@aljihu/dev/harness/builders/assistant';
import { addCard } from '@aljihu/dev/harness/builders/cards';
import {
  buyAirtime,
  buyPower,
  getCardSource,
  RAIL_SOURCE,
  sendTransfer,
  topUpRail,
} from '@aljihu/dev/harness/builders/payments';
import { createSmartcardNumber } from '@aljihu/dev/sandbox/testData';
import { describe, expect, test } from 'vitest';
import { OWN_PHONE_NUMBER, startAssistantTest } from '../testing/startAssistantTest';

test.each([
  [
    'tura dubu biyu zuwa 0123456789 GTB',
    { type: 'transfer', target: '0123456789', amountKobo: 200_000 },
  ],
  ['abeg load 5h for my line', { type: 'airtime', target: OWN_PHONE_NUMBER, amountKobo: 50_000 }],
  ['ra data 1gb si nomba mi', { type: 'data', target: OWN_PHONE_NUMBER, amountKobo: 80_000 }],
  ['dstv compact plus 7012345678', { type: 'cable', target: '7012345678', amountKobo: 3_000_000 }],
  [
    'zụta ọkụ puku atọ EEDC 45012345678',
    { type: 'power', target: '45012345678', amountKobo: 300_000 },
  ],
])('the draft of "%s" is a request that the payment engine accepts', async (text, expected) => {
  const { user } = await startAssistantTest();

  const transaction = await confirmDraft(user, await createDraft(user, text));

  expect(transaction).toMatchObject({ ...expected, status: 'success' });
});

test('a draft charges nothing', async () => {
  const { backend, user } = await startAssistantTest();

  await createDraft(user, 'buy 700 airtime for my line');

  expect(await backend.sandbox.listCharges({ amountKobo: 70_000 })).toEqual([]);
});

describe('payee', () => {
  test("a past recipient's first name resolves to the account", async () => {
    const { user } = await startAssistantTest();
    const { target, targetName } = await sendTransfer(user, { accountNumber: '0123456789' });

    const draft = await createDraft(user, `send 1k to ${targetName.split(' ')[0]}`);

    expect(draft.payload).toMatchObject({ payee: { name: targetName, target } });
  });

  test('the start of a name does not resolve', async () => {
    const { user } = await startAssistantTest();
    await saveMemory(user, 'save 0123456789 GTB as Adamu');

    const reply = await sendMessage(user, 'send 1k to Ada');

    expect(reply).toMatchObject({
      key: 'askNumberOfName',
      parameters: { name: 'Ada' },
      item: null,
    });
  });

  test('a name with two matches is a question, and the choice continues the draft', async () => {
    const { backend, user } = await startAssistantTest();
    await saveMemory(user, 'save 0123456789 GTB as Ada Obi');
    backend.clock.skipTime(1000);
    await saveMemory(user, 'save 2087654321 Zenith as Ada Eze');

    const reply = await selectChoice(user, await sendMessage(user, 'send 1k to Ada'), 1);

    expect(reply.item?.payload).toMatchObject({ amountKobo: 100_000, payee: { name: 'Ada Obi' } });
  });

  test('a typed name is not shown as the holder of an unknown account', async () => {
    const { user } = await startAssistantTest();

    const draft = await createDraft(user, '0123456789 GTB Ada 5k');

    expect(draft.payload).toMatchObject({ payee: { name: null } });
  });

  test('a transfer to a phone number offers OPay and PalmPay first', async () => {
    const { user } = await startAssistantTest();

    const { choices } = await sendMessage(user, 'send 2k to 08034567890');

    expect(choices.slice(0, 2).map(({ label }) => label)).toEqual(['OPay', 'PalmPay']);
  });

  test('the only meter that the user has paid needs no number', async () => {
    const { user } = await startAssistantTest();
    const { target } = await buyPower(user);

    const draft = await createDraft(user, 'I wan buy light 2k');

    expect(getDraftRequest(draft)).toMatchObject({ billerSlug: 'ikedc', customerId: target });
  });

  test("the network of the last purchase outranks a ported number's prefix", async () => {
    const { user } = await startAssistantTest();
    await buyAirtime(user, { billerSlug: 'glo', customerId: OWN_PHONE_NUMBER });

    const draft = await createDraft(user, 'load 200 on my line');

    expect(getDraftRequest(draft)).toMatchObject({ billerSlug: 'glo' });
  });

  test.each(['send 1k to 012345678 GTB', `renew dstv ${createSmartcardNumber('notFound')}`])(
    '"%s" asks for a valid number',
    async (text) => {
      const { user } = await startAssistantTest();

      expect(await sendMessage(user, text)).toMatchObject({ key: 'askValidNumber' });
    },
  );
});

describe('price', () => {
  test.each([
    ['send ₦100.000 to 0123456789 GTB', 'askAmount'],
    ['buy 1k light IBEDC 45012345678', 'askLargerAmount'],
    ['buy data for my line', 'askPlan'],
    ['buy 7gb for my line', 'askOtherPlan'],
    ['buy 1gb for 300 naira on my line', 'askOtherPlan'],
  ])('"%s" gets the question %s', async (text, key) => {
    const { user } = await startAssistantTest();

    expect(await sendMessage(user, text)).toMatchObject({ key, item: null });
  });

  test('cable with no bouquet renews the current one', async () => {
    const { user } = await startAssistantTest();
    const customer = await user.client.validateCustomer({
      billerSlug: 'gotv',
      customerId: '7012345678',
    });

    const draft = await createDraft(user, 'renew gotv 7012345678');

    expect(draft.payload).toMatchObject({
      planName: customer.planName,
      amountKobo: customer.renewalAmountKobo,
    });
  });
});

describe('source', () => {
  test('the Rail is the default when it covers the amount', async () => {
    const { user } = await startAssistantTest();
    await topUpRail(user, 100_000);

    expect(getDraftRequest(await createDraft(user)).source).toEqual(RAIL_SOURCE);
  });

  test('a named card is used', async () => {
    const { backend, user } = await startAssistantTest();
    await topUpRail(user, 100_000);
    const card = await addCard(backend, user);

    const draft = await createDraft(user, `load 500 on my line with the card ending ${card.last4}`);

    expect(getDraftRequest(draft).source).toEqual(getCardSource(card));
  });

  test('a named source that cannot pay is not replaced', async () => {
    const { user } = await startAssistantTest();

    const draft = await createDraft(user, 'load 500 on my line from my rail');

    expect(getDraftRequest(draft).source).toEqual(RAIL_SOURCE);
  });

  test('a user with no card and an empty Rail gets a draft with no source', async () => {
    const { backend } = await startAssistantTest();

    expect(getDraftRequest(await createDraft(await createUser(backend))).source).toBeNull();
  });
});
