import type { DocumentPickerAsset } from 'expo-document-picker';

export function readPicked({ uri, file }: DocumentPickerAsset): Promise<ArrayBuffer> {
  URL.revokeObjectURL(uri);
  return (file ?? new Blob()).arrayBuffer();
}
