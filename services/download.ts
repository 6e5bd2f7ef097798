import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface Download {
  url: string;
  token: string;
  fileName: string;
  mimeType: string;
}

export type ShareDownload = (download: Download) => Promise<void>;

/** The file goes straight to disk, since years of readings would not fit in the phone's memory. */
export const shareDownload: ShareDownload = async ({ url, token, fileName, mimeType }) => {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
    headers: { Authorization: `Bearer ${token}` },
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType });
};
