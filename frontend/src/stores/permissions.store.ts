import { create } from 'zustand';

export type Permission = 'granted' | 'denied' | 'undetermined';
/** `off` is allowed, but with the phone's location switched off. `approximate` may be kilometres out. */
export type LocationAccess = Permission | 'off' | 'approximate';

/** Each is absent until the phone has answered. */
interface Permissions {
  location?: LocationAccess;
  notifications?: Permission;
  /** Without Android's "Alarms & reminders", a reminder may come after departure. */
  remindsOnTime?: boolean;
}

export const usePermissions = create<Permissions>(() => ({}));
