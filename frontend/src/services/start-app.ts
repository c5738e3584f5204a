import { useAddresses } from '../stores/addresses.store';
import { useServerClock } from '../stores/clock.store';
import { useRides } from '../stores/live.store';
import { useSettings } from '../stores/settings.store';
import { useTold } from '../stores/told.store';
import { reportError } from './crash-reports';
import { readPermissions } from './device/permissions';
import { switchLanguage } from './language-service';
import { restoreSession } from './saved-session';
import { runSessionTasks } from './session-tasks';

async function start(): Promise<void> {
  await Promise.all([
    useSettings.persist.rehydrate(),
    useServerClock.persist.rehydrate(),
    useAddresses.persist.rehydrate(),
    useRides.persist.rehydrate(),
    useTold.persist.rehydrate(),
    restoreSession().catch(reportError),
    readPermissions().catch(reportError),
  ]);
  await switchLanguage(useSettings.getState().language);
  runSessionTasks();
}

let started: Promise<void> | undefined;

/** Loads what the phone has kept, once, for the screens or a background task. It needs no network. */
export function startApp(): Promise<void> {
  return (started ??= start());
}
