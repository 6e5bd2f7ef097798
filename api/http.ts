import { type AxiosInstance, create, isAxiosError } from 'axios';
import { z } from 'zod';
import { StorageError } from '@/storage/shelf';

const TIMEOUT_MS = 15_000;

export function createHttp(apiUrl: string, token?: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

const refusalSchema = z.object({ code: z.string(), message: z.string() });

export interface Refusal extends z.infer<typeof refusalSchema> {
  status: number;
}

/** The API's own answer to a failed request, as opposed to a proxy's or none at all. */
export function refusalOf(error: unknown): Refusal | undefined {
  if (!isAxiosError(error) || !error.response) return undefined;
  const { data } = refusalSchema.safeParse(error.response.data);
  return data && { ...data, status: error.response.status };
}

/** Whether sending the same request again could never help. */
export function isFinal(error: unknown): boolean {
  const status = refusalOf(error)?.status ?? 500;
  return status < 500 && status !== 401 && status !== 429;
}

export function messageOf(error: unknown): string {
  const refusal = refusalOf(error);
  if (refusal) return refusal.message;
  if (error instanceof StorageError) return error.message;
  if (isAxiosError(error))
    return 'Evenkeel cannot be reached. Check your connection and try again.';
  return 'Something went wrong. Please try again.';
}
