import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';
import { describeApi } from './support/openapi';

const FILE = fileURLToPath(new URL('../../docs/api.openapi.json', import.meta.url));

test('docs/api.openapi.json is current (to rewrite it: npx vitest run openapi --update)', async () => {
  const options = { ...(await resolveConfig(FILE)), filepath: FILE };
  await expect(await format(JSON.stringify(await describeApi()), options)).toMatchFileSnapshot(FILE);
});
