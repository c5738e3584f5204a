import type { ImagePickerAsset } from 'expo-image-picker';

export type PickedPhoto = ImagePickerAsset;

/** React Native's FormData streams a file from its `uri`. */
export function toUploadPart({ uri, mimeType }: PickedPhoto): Blob {
  return {
    uri,
    name: 'photo',
    type: mimeType ?? 'image/jpeg',
  } as unknown as Blob;
}
