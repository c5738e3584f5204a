import { useServerSync } from '../hooks/use-server-sync';

/** What runs for as long as someone is signed in, whichever screen shows. */
export function SignedInTasks(): null {
  useServerSync();
  return null;
}
