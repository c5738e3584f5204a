// Each released format stays here for good: every later release must open it.
import { globSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, it } from '@jest/globals';
import { MikroORM } from '@mikro-orm/core';
import { viewsOf } from './support/community.ts';
import { signIn, signUp } from './support/people.ts';
import { createDatabase, query } from './support/test-server.ts';
import { startServer } from './support/use-server.ts';

const cwd = fileURLToPath(new URL('stored-data', import.meta.url));
const read = (file) => readFileSync(`${cwd}/${file}`, 'utf8');

it.each(globSync('*.sql', { cwd }))(
  'migrates %s, answers as it did then, and carries on',
  async (file) => {
    const { now, phones, views } = JSON.parse(
      read(file.replace(/sql$/, 'json')),
    );
    const databaseUrl = await createDatabase();
    await query(databaseUrl, read(file));
    const server = await startServer({ databaseUrl });
    try {
      server.clock.set(now);
      expect(
        (
          await server.app
            .get(MikroORM)
            .schema.getUpdateSchemaSQL({ wrap: false })
        ).trim(),
      ).toBe('');
      const people = await Promise.all(
        phones.map((phone) => signIn(server, phone)),
      );
      // A later release may add fields, but may not drop or change one.
      expect(await viewsOf(people)).toMatchObject(views);
      await people[0]
        .get(views[0]['/me'].photoUrl)
        .expect('Content-Type', 'image/jpeg');

      // A week on, the old schedule has new days, and its regular holds a seat on them.
      server.clock.set('2027-01-17T06:00');
      await server.runTimedJobs();
      const newcomer = await signUp(server, { phone: '01099990000' });
      const [trip] = await newcomer.search({ date: '2027-01-26T09:00' });
      expect(trip.seatsTaken).toBe(1);
      await people[0].ok.post(
        `/requests/${(await newcomer.ask(trip)).id}/accept`,
      );
    } finally {
      await server.close();
    }
  },
);
