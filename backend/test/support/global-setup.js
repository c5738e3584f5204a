import { startPostgres } from '../../../scripts/postgres.ts';

export default async function setUp() {
  globalThis.postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = globalThis.postgres.url;
}
