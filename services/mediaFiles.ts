import { Directory, File, Paths } from 'expo-file-system';

/** One account's photos and recordings, while they wait to be sent. */
export interface MediaFolder {
  /** Takes over a temporary file. */
  keep: (id: string, uri: string) => Promise<void>;
  /** Null if there is no such file. */
  read: (id: string) => Promise<ArrayBuffer | null>;
  remove: (id: string) => Promise<void>;
  removeAll: () => Promise<void>;
}

/** Among the documents, since the system may empty the cache. By id, since iOS moves the folder. */
export function mediaFolderOf(userId: string): MediaFolder {
  const folder = new Directory(Paths.document, 'media', userId);

  async function remove(item: File | Directory): Promise<void> {
    if (item.exists) item.delete();
  }

  return {
    async keep(id, uri) {
      folder.create({ intermediates: true, idempotent: true });
      await new File(uri).move(new File(folder, id));
    },
    async read(id) {
      const file = new File(folder, id);
      return file.exists ? file.arrayBuffer() : null;
    },
    remove: (id) => remove(new File(folder, id)),
    removeAll: () => remove(folder),
  };
}
