import { expect, it } from '@jest/globals';
import { MikroORM } from '@mikro-orm/core';
import { useServer } from './support/use-server.ts';

const server = useServer();

it('has migrations that build what the entities describe', async () => {
  const missing = await server.app
    .get(MikroORM)
    .schema.getUpdateSchemaSQL({ wrap: false });
  // On failure, this is the SQL for the next migration.
  expect(missing.trim()).toBe('');
});
