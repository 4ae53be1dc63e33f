import type { DocumentPickerAsset } from 'expo-document-picker';

export function readBase64({ file }: DocumentPickerAsset): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(new Error('This file cannot be opened. Choose it again.'));
    reader.readAsDataURL(file ?? new Blob());
  });
}
