import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { MediaFolder } from '@/services/mediaFiles';

async function base64At(uri: string): Promise<string> {
  if (uri.startsWith('data:')) return uri.slice(uri.indexOf(',') + 1);
  const response = await fetch(uri);
  return z.util.uint8ArrayToBase64(new Uint8Array(await response.arrayBuffer()));
}

/** For where there is no file system. */
export function storedMediaFolderOf(userId: string): MediaFolder {
  const folder = `media/${userId}/`;
  return {
    keep: async (id, uri) => AsyncStorage.setItem(folder + id, await base64At(uri)),
    async read(id) {
      const base64 = await AsyncStorage.getItem(folder + id);
      return base64 ? z.util.base64ToUint8Array(base64).buffer : null;
    },
    remove: (id) => AsyncStorage.removeItem(folder + id),
    async removeAll() {
      const keys = await AsyncStorage.getAllKeys();
      for (const key of keys) if (key.startsWith(folder)) await AsyncStorage.removeItem(key);
    },
  };
}
