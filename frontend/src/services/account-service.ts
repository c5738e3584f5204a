import { api } from './api';
import { forgetSession } from './saved-session';
import { discardSharedFile, shareJsonFile } from './sharing';
import { signOut } from './sign-in-service';

const EXPORT_NAME = 'shared-ride-data.json';

export async function exportAccount(): Promise<void> {
  const data = await api.get('/me/export');
  await shareJsonFile(EXPORT_NAME, JSON.stringify(data, null, 2));
}

export async function leaveThisPhone(): Promise<void> {
  await signOut();
  discardSharedFile(EXPORT_NAME);
}

export async function deleteAccount(): Promise<void> {
  await api.delete('/me');
  await forgetSession();
  discardSharedFile(EXPORT_NAME);
}
