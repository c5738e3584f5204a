import type { ProfileInput, User } from '@carpool/common';
import {
  type QueryClient,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PickedPhoto } from '../services/photo-upload';
import {
  changeProfile,
  removePhoto,
  uploadPhoto,
} from '../services/profile-service';
import { RIDE_GROUPS } from '../services/query-cache';
import { useSession } from '../stores/session.store';
import { useSettings } from '../stores/settings.store';
import { useIsOffline } from './use-is-offline';
import { useWrite, type Write } from './use-write';

export interface ProfileEdit extends Partial<ProfileInput> {
  /** Null removes the photo. */
  photo?: PickedPhoto | null;
}

async function keep(queries: QueryClient, user: User): Promise<void> {
  // A read that set out before the change would put the old profile back.
  await queries.cancelQueries({ queryKey: ['me'] });
  if (user.id !== useSession.getState().user?.id) return;
  queries.setQueryData(['me'], user);
  useSession.setState({ user });
}

export function useEditProfile(): Write<ProfileEdit, void> {
  const queries = useQueryClient();
  return useWrite(
    async ({ photo, ...patch }) => {
      await keep(queries, await changeProfile(patch));
      if (photo === undefined) return;
      await keep(queries, await (photo ? uploadPhoto(photo) : removePhoto()));
    },
    ['trust', ...RIDE_GROUPS],
  );
}

/** Language and theme change on the phone at once, offline too. This tells the server when it can. */
export function usePreferencesSync(): void {
  const queries = useQueryClient();
  const isOffline = useIsOffline();
  const chosen = useSettings(({ language, theme }) => `${language} ${theme}`);
  const { mutate } = useMutation({
    // One at a time, so that the last choice is the one that stays.
    scope: { id: 'preferences' },
    retry: 2,
    mutationFn: async () => {
      const { language, theme } = useSettings.getState();
      const { user } = useSession.getState();
      if (user && (user.language !== language || user.theme !== theme)) {
        await keep(queries, await changeProfile({ language, theme }));
      }
    },
  });
  useEffect(() => {
    if (!isOffline) mutate();
  }, [chosen, isOffline, mutate]);
}
