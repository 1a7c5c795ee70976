import { ConnectionError } from '../ConnectionError';
import { createPartnerClient } from './createPartnerClient';

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation();
const partner = createPartnerClient('https://partner.example');
const PIN_TOKEN = { url: 'https://partner.example/hosted/card-pin', token: 'token1' };

test('the token is exchanged for the PIN', async () => {
  fetchSpy.mockResolvedValue(Response.json({ pin: '0420' }));

  expect(await partner.fetchCardPin(PIN_TOKEN)).toBe('0420');
  expect(fetchSpy.mock.lastCall?.[1]).toMatchObject({ method: 'POST', body: '{"token":"token1"}' });
});

test('the request goes to the pinned host when the url names another', async () => {
  fetchSpy.mockResolvedValue(Response.json({ pin: '0420' }));

  await partner.fetchCardPin({ ...PIN_TOKEN, url: 'http://other.example/hosted/card-pin' });

  expect(fetchSpy.mock.lastCall?.[0]).toBe(PIN_TOKEN.url);
});

test.each([
  ['a used token', Response.json({ error: 'not_found' }, { status: 404 })],
  ['a captive portal', new Response('<html>')],
])('%s gives a ConnectionError', async (_description, response) => {
  fetchSpy.mockResolvedValue(response);

  await expect(partner.fetchCardPin(PIN_TOKEN)).rejects.toThrow(ConnectionError);
});

test('a request with no answer times out', async () => {
  jest.useFakeTimers();
  fetchSpy.mockReturnValue(new Promise(() => {}));

  const result = partner.fetchCardPin(PIN_TOKEN);
  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toThrow(ConnectionError);
});
