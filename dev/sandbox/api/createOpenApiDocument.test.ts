import { format } from 'prettier';
import { expect, test } from 'vitest';
import { createOpenApiDocument } from './createOpenApiDocument';

test('docs/partner-openapi.json matches the wire schemas (regenerate it with --update)', async () => {
  const json = JSON.stringify(createOpenApiDocument());

  const formattedJson = await format(json, { parser: 'json', printWidth: 100 });

  await expect(formattedJson).toMatchFileSnapshot('../../../docs/partner-openapi.json');
});
