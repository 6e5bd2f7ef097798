import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { useAccount } from '@/api/account';
import { isFinal } from '@/api/http';
import { useShelf } from '@/api/kept';
import { keepSending } from '@/api/retryLoop';
import { useServices } from '@/context/services';
import { photoIdOf, photoUrlOf } from '@/core/photos/photo';
import type { MediaFolder } from '@/services/mediaFiles';
import { PHOTO_OUTBOX, type PhotoChange } from '@/storage/photos';

const UPLOAD_TIMEOUT_MS = 90_000;

/** For a request whose body is an ArrayBuffer, which React Native sends as it is. */
export function asUpload(contentType: string): Pick<AxiosRequestConfig, 'headers' | 'timeout'> {
  return { headers: { 'Content-Type': contentType }, timeout: UPLOAD_TIMEOUT_MS };
}

export function useMediaFolder(): MediaFolder {
  const { mediaFolderOf } = useServices();
  const { user } = useAccount();
  return useMemo(() => mediaFolderOf(user.id), [mediaFolderOf, user.id]);
}

interface PhotoWrites {
  /** Gives the address that the photo has from now on. */
  keep: (id: string, uri: string) => Promise<string>;
  /** The server still keeps a photo that something shows. */
  discard: (id: string) => Promise<void>;
}

/** Each resolves once the change is safe on the phone. Sending follows by itself. */
export function usePhotoWrites(): PhotoWrites {
  const { user } = useAccount();
  const folder = useMediaFolder();
  const outbox = useShelf(PHOTO_OUTBOX);
  return {
    async keep(id, uri) {
      await folder.keep(id, uri);
      await outbox.put({ id, action: 'upload' });
      return photoUrlOf(user.id, id);
    },
    discard: (id) => outbox.put({ id, action: 'delete' }),
  };
}

async function sendChange(
  http: AxiosInstance,
  folder: MediaFolder,
  { id, action }: PhotoChange,
): Promise<void> {
  if (action === 'delete') return http.delete(`/v1/photos/${id}`);
  const jpeg = await folder.read(id);
  if (!jpeg) return;
  const { data } = await http.put(`/v1/photos/${id}`, jpeg, asUpload('image/jpeg'));
  // The phone's copy is removed next, so a Wi-Fi login page must not pass for our answer.
  z.object({ photoUrl: z.string() }).parse(data);
}

export function usePhotoSender(): void {
  const { http } = useAccount();
  const folder = useMediaFolder();
  const outbox = useShelf(PHOTO_OUTBOX);

  useEffect(() => {
    return keepSending(outbox, async () => {
      for (const change of outbox.list()) {
        await sendChange(http, folder, change).catch((error: unknown) => {
          if (!isFinal(error)) throw error;
        });
        await folder.remove(change.id);
        await outbox.settle(change, null);
      }
    });
  }, [http, folder, outbox]);
}

/**
 * A protected photo as a data address, from the phone until it is sent. Given the real address,
 * `Image` would keep the picture in a disk cache that signing out cannot clear.
 */
export function usePhoto(url: string): UseQueryResult<string> {
  const { http } = useAccount();
  const folder = useMediaFolder();
  return useQuery({
    queryKey: ['photo', url],
    staleTime: 'static',
    queryFn: async ({ signal }) => {
      const unsent = await folder.read(photoIdOf(url));
      const jpeg =
        unsent ?? (await http.get<ArrayBuffer>(url, { responseType: 'arraybuffer', signal })).data;
      return `data:image/jpeg;base64,${z.util.uint8ArrayToBase64(new Uint8Array(jpeg))}`;
    },
  });
}
