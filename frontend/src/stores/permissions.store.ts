import { create } from 'zustand';

export type Permission = 'granted' | 'denied' | 'undetermined';
/** `off` is allowed, but with the phone's location switched off. */
export type LocationAccess = Permission | 'off';

/** Each is absent until the phone has answered. */
interface Permissions {
  location?: LocationAccess;
  notifications?: Permission;
}

export const usePermissions = create<Permissions>(() => ({}));
