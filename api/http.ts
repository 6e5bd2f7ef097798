import { create, isAxiosError, type AxiosInstance } from 'axios';
import { refusalSchema, type RefusalReply } from '@/core/realtime/acknowledgement';
import { StorageError } from '@/storage/shelf';

export const TIMEOUT_MS = 15_000;

export function createHttp(apiUrl: string, token?: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

/** A socket event that was refused or, with no refusal, not answered. */
export class SocketError extends Error {
  readonly refusal?: RefusalReply;

  constructor(refusal?: RefusalReply) {
    super(refusal?.message ?? 'The socket did not answer');
    this.refusal = refusal;
  }
}

/** The API's own answer to a failed request, as opposed to a proxy's or none at all. */
export function refusalOf(error: unknown): RefusalReply | undefined {
  if (error instanceof SocketError) return error.refusal;
  if (!isAxiosError(error) || !error.response) return undefined;
  const { status, data } = error.response;
  return refusalSchema.safeParse({ status, code: data?.code, message: data?.message }).data;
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
  if (isAxiosError(error) || error instanceof SocketError) {
    return 'Evenkeel cannot be reached. Check your connection and try again.';
  }
  return 'Something went wrong. Please try again.';
}
