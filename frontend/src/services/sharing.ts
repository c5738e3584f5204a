import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}

/** Opens the system's share sheet, from which the file can be saved or sent. */
export async function shareJsonFile(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(json);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
}

/** Not done on sharing, since the receiving app may read the file later. */
export function discardSharedFile(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
