import { useServerClock } from '../stores/clock.store';
import { useSettings } from '../stores/settings.store';
import { switchLanguage } from './language-service';
import { restoreSession } from './saved-session';

/** Loads what the phone has kept. It needs no network. */
export async function startApp(): Promise<void> {
  await Promise.all([
    useSettings.persist.rehydrate(),
    useServerClock.persist.rehydrate(),
    restoreSession(),
  ]);
  await switchLanguage(useSettings.getState().language);
}
