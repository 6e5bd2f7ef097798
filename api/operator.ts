import { useRead } from '@/api/requests';

export function useContactEmail(): string | undefined {
  return useRead<{ contactEmail: string }>(['operator'], '/v1/operator', { staleTime: Infinity })
    .data?.contactEmail;
}
