// Asks the system to wake the app now and then. `background-tasks.ts` does the work.
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';

export const CHECK_TASK = 'inbox-check';
/** The least that Android allows. Both systems may wait much longer. */
const EVERY_MINUTES = 15;

export function setBackgroundCheck(isOn: boolean): Promise<void> {
  return isOn
    ? registerTaskAsync(CHECK_TASK, { minimumInterval: EVERY_MINUTES })
    : unregisterTaskAsync(CHECK_TASK);
}
