// For the web, which has no lock screen. The phones have `.ios` and `.android` twins.
import type { LockScreen } from './live-status';

export const lockScreen: LockScreen = {
  show: async () => undefined,
  clear: async () => undefined,
};
