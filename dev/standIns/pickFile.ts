import { getDocumentAsync } from 'expo-document-picker';
import type { PickFile } from '@/services/pickFile';

export const pickBrowserFile: PickFile = async (maxBytes) => {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return { name: file.name, bytes: file.size > maxBytes ? null : await file.arrayBuffer() };
};
