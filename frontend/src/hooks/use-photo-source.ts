import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { SERVER_URL } from '../services/server-address';
import { useSession } from '../stores/session.store';

/** A `photoUrl` with the token that it needs. A picked file's own address passes through. */
export function usePhotoSource(
  photoUrl: string | undefined,
): ImageSource | undefined {
  const token = useSession((session) => session.token);
  // On the web, a new object makes expo-image fetch the photo again.
  return useMemo(() => {
    if (!photoUrl) return undefined;
    return photoUrl.startsWith('/')
      ? {
          uri: SERVER_URL + photoUrl,
          headers: { Authorization: `Bearer ${token}` },
        }
      : { uri: photoUrl };
  }, [photoUrl, token]);
}
