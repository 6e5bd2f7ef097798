import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/api/account';
import type { Write } from '@/api/requests';
import { useServices } from '@/context/services';
import { useSession } from '@/context/session';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };
export type ExportFormat = keyof typeof MIME_TYPES;

export function useExport(format: ExportFormat): Write {
  const { apiUrl, shareDownload } = useServices();
  const { token } = useAccount();
  return useMutation({
    mutationFn: () =>
      shareDownload({
        url: `${apiUrl}/v1/me/export.${format}`,
        token,
        fileName: `evenkeel.${format}`,
        mimeType: MIME_TYPES[format],
      }),
  });
}

export function useDeleteAccount(): Write<{ confirmation: string }, void> {
  const { http } = useAccount();
  const { end } = useSession();
  return useMutation({
    mutationFn: async (data: { confirmation: string }) => {
      await http.delete('/v1/me', { data });
      await end('everything');
    },
  });
}
