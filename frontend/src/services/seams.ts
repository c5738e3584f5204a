import type { ApiClient } from './api-client';
import { createServerGeo, type Geo } from './geo';
import { createHttpClient, type Credentials, type Learn } from './http-client';
import type { Realtime } from './realtime';
import { createSocketRealtime } from './socket-realtime';

export interface Backend {
  client: ApiClient;
  realtime: Realtime;
  geo: Geo;
}

export function createServerBackend(
  url: string,
  credentials: Credentials,
  learn: Learn,
): Backend {
  const client = createHttpClient(url, credentials, learn);
  return {
    client,
    realtime: createSocketRealtime(url, learn),
    geo: createServerGeo(client),
  };
}
