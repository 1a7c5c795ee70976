import { walletOperations } from '@aljihu/contracts/schemas';
import { OPERATION_ENTRIES } from '@aljihu/dev/harness/createTestDevice';
import { dumpDatabase } from '@aljihu/dev/operations/dumpDatabase';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { parseRequest } from './parseRequest';
import { startOperationTest } from './testing/startOperationTest';

const OVERSIZED_TEXT = '9'.repeat(2_000_000);
const ID_WITH_SLASH = fc.tuple(fc.uuid(), fc.string()).map((parts) => parts.join('/'));
const ARRAY = fc.array(fc.nat(), { minLength: 1 });
const INVALID_VALUES_BY_TYPE = {
  string: [fc.nat(), fc.boolean(), ARRAY, fc.constant(OVERSIZED_TEXT)],
  integer: [fc.nat().map(String), fc.nat().map((count) => count + 0.5), fc.constantFrom(-1, 1e21)],
  number: [fc.nat().map(String), fc.constantFrom(-1, 1e21)],
  boolean: [fc.string(), fc.nat()],
  array: [fc.string(), fc.constant(Array(100_000).fill('a'))],
  object: [fc.string(), fc.nat(), ARRAY],
};

/** Of a union's members, returns the one whose discriminator matches value, or else the first. */
function selectMember(schema, value) {
  const members = schema.oneOf ?? schema.anyOf;
  if (!members) {
    return schema;
  }
  const matchesValue = ({ properties = {} }) =>
    Object.entries(properties).some(
      ([name, field]) => field.const && field.const === value?.[name],
    );
  return selectMember(members.find(matchesValue) ?? members[0], value);
}

/** Returns one arbitrary per way to make one field of value invalid. Each yields a whole value. */
function listInvalidVariants(unionOrSchema, value, fieldName = '') {
  const { type, properties = {}, required = [] } = selectMember(unionOrSchema, value);
  const fieldVariants = Object.entries(properties).flatMap(([name, fieldSchema]) =>
    [
      ...listInvalidVariants(fieldSchema, value?.[name], name),
      ...(required.includes(name) ? [fc.constant(undefined)] : []),
    ].map((variant) => variant.map((fieldValue) => ({ ...value, [name]: fieldValue }))),
  );
  const isId = /^id$|Id$/.test(fieldName);
  return [
    ...INVALID_VALUES_BY_TYPE[[type].flat()[0]],
    ...(isId ? [ID_WITH_SLASH] : []),
    ...fieldVariants,
  ];
}

test.each(OPERATION_ENTRIES)(
  '$operation refuses each invalid input and writes nothing',
  async (entry) => {
    const { backend, input, buildRequest, sendRequest } = await startOperationTest(entry);
    const variants = listInvalidVariants(
      z.toJSONSchema(entry.definition.input, { io: 'input' }),
      input,
    );
    const expectedRecords = await dumpDatabase(backend.database);

    for (const variant of variants) {
      await fc.assert(
        fc.asyncProperty(variant, (invalidInput) =>
          expect(sendRequest(buildRequest(invalidInput)))
            .rejects.toMatchObject({ code: 'invalid_input' })
            .then(() => true),
        ),
        { seed: 1, numRuns: 2, endOnFailure: true },
      );
    }

    expect(await dumpDatabase(backend.database)).toEqual(expectedRecords);
  },
);

test.each([
  null,
  'text',
  {},
  { operation: 'constructor', input: {} },
  { operation: 'listCases', input: {} },
  { payload: 1 },
])('the request %j gives invalid_input', (data) => {
  expect(() => parseRequest(walletOperations, data)).toThrow(
    expect.objectContaining({ code: 'invalid_input' }),
  );
});

test('the error names the invalid field and not its value', () => {
  const data = {
    operation: 'renameCard',
    input: { cardId: 'card-1', nickname: '4111111111111111' },
  };

  expect(() => parseRequest(walletOperations, data)).toThrow(
    /^input.nickname: must not contain a card number$/,
  );
});
