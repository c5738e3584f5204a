import type { ImagePickerAsset } from 'expo-image-picker';

export function toUploadPart({ file }: ImagePickerAsset): Blob {
  return file as File;
}
