import type { MikroORM } from '@mikro-orm/core';

export async function migrate(orm: MikroORM): Promise<void> {
  await orm.migrator.up();
}
