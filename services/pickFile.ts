import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  /** Null for a file over the limit, which is never read. */
  bytes: ArrayBuffer | null;
}

/** Gives null when the member cancels. */
export type PickFile = (maxBytes: number) => Promise<PickedFile | null>;

export const pickDocument: PickFile = async (maxBytes) => {
  // No filter by type: phones give CSV files several, and the server says what a wrong file is.
  const { assets } = await getDocumentAsync();
  const [picked] = assets ?? [];
  if (!picked) return null;

  const copy = new File(picked.uri);
  try {
    return { name: picked.name, bytes: copy.size > maxBytes ? null : await copy.arrayBuffer() };
  } finally {
    // The picker made this copy in our cache, where health data should not linger.
    copy.delete();
  }
};
