import { afterAll, beforeAll, beforeEach } from '@jest/globals';
import { Jobs } from '../../src/core/jobs.ts';
import { createApp } from '../../src/create-app.ts';
import { launch, START, type TestServer } from './test-server.ts';

export function startServer(options = {}) {
  return launch({ createApp, Jobs }, options);
}

/** One server for the file. Its clock goes back to `START` before each test. */
export function useServer(options = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startServer(options));
  });
  beforeEach(() => server.clock.set(START));
  afterAll(() => server.close());
  return server;
}
