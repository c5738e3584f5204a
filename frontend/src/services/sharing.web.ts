import { setStringAsync } from 'expo-clipboard';

/** Most desktop browsers have no share sheet. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await setStringAsync(message);
    return 'copied';
  }
  // Closing the sheet rejects.
  await navigator.share({ text: message }).catch(() => undefined);
  return 'shared';
}

export async function shareJsonFile(name: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([json], { type: 'application/json' }),
  );
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download is the user's own. */
export function discardSharedFile(_name: string): void {}
