// The seams to the server, real or local, chosen by `EXPO_PUBLIC_SERVICES`.
import { useSession } from '../stores/session.store';
import { useSettings } from '../stores/settings.store';
import type { ApiClient } from './api-client';
import { createServerGeo, type Geo } from './geo';
import { createHttpClient, type Credentials } from './http-client';
import type { Realtime } from './realtime';
import { SERVER_URL } from './server-address';
import { createSocketRealtime } from './socket-realtime';

export interface Backend {
  client: ApiClient;
  realtime: Realtime;
  geo: Geo;
}

/**
 * False on the local stand-ins, which cover the core calls only. Previews,
 * standing seats, circles, alerts and the like are then hidden.
 */
export const HAS_SERVER: boolean = process.env.EXPO_PUBLIC_SERVICES !== 'local';

const credentials: Credentials = () => ({
  token: useSession.getState().token,
  language: useSettings.getState().language,
});

function createBackend(): Backend {
  const client = createHttpClient(SERVER_URL, credentials);
  return {
    client,
    realtime: createSocketRealtime(SERVER_URL),
    geo: createServerGeo(client),
  };
}

export const { client, realtime, geo } = createBackend();
