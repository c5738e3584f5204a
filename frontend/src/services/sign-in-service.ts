import type { SignInResult } from '@carpool/common';
import { useSettings } from '../stores/settings.store';
import { api } from './api';
import { switchLanguage } from './language-service';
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
  const { language: shown, isLanguagePicked } = useSettings.getState();
  const language = user && !isLanguagePicked ? user.language : shown;
  // Set first, or the signed-in app would send the phone's own choices to the account.
  useSettings.setState({
    language,
    isLanguagePicked: false,
    ...(user && { theme: user.theme }),
  });
  await saveSession(token, user ?? null);
  if (language !== shown) await switchLanguage(language);
}

/** Works offline too: the phone forgets the token whether or not the server hears. */
export async function signOut(): Promise<void> {
  void api.post('/auth/sign-out').catch(() => undefined);
  await forgetSession();
}
