// The seams to the server, real or local, chosen by `EXPO_PUBLIC_SERVICES`.
import { useSession } from '../stores/session.store';
import { useSettings } from '../stores/settings.store';
import { learnAddresses } from './addresses';
import type { Credentials } from './http-client';
import { type Backend, createServerBackend } from './seams';
import { SERVER_URL } from './server-address';

/**
 * False on the local stand-ins, which cover the core calls only. Previews,
 * standing seats, circles, alerts and the like are then hidden.
 */
export const HAS_SERVER: boolean = process.env.EXPO_PUBLIC_SERVICES !== 'local';

const credentials: Credentials = () => ({
  token: useSession.getState().token,
  language: useSettings.getState().language,
});

export const { client, realtime, geo }: Backend =
  process.env.EXPO_PUBLIC_SERVICES === 'local'
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- The bundler leaves out the branch not taken.
      require('./local/local-backend').createLocalBackend(
        credentials,
        learnAddresses,
      )
    : createServerBackend(SERVER_URL, credentials, learnAddresses);
