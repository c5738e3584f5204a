import type { SignInResult } from '@carpool/common';
import { useSettings } from '../stores/settings.store';
import { api } from './api';
import { forgetSession, saveSession } from './saved-session';

export function requestCode(phone: string): Promise<unknown> {
  return api.post('/auth/otp/request', { phone });
}

export async function signIn(input: {
  phone: string;
  code: string;
}): Promise<void> {
  const { token, user } = await api.post<SignInResult>(
    '/auth/otp/verify',
    input,
  );
  if (user) useSettings.setState({ theme: user.theme });
  await saveSession(token, user ?? null);
}

/** Works offline too: the phone forgets the token whether or not the server hears. */
export async function signOut(): Promise<void> {
  void api.post('/auth/sign-out').catch(() => undefined);
  await forgetSession();
}
