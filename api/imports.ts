import { ENTRIES_KEY } from '@/api/entries';
import { useWrite, type Write } from '@/api/requests';
import type { DateOrder, ImportReport } from '@/core/devices/imports';

/** Long enough for the largest file to cross a slow connection and be saved. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface Upload {
  bytes: ArrayBuffer;
  dateOrder?: DateOrder;
}

export function useGlucoseImport(step: 'preview' | 'save'): Write<Upload, ImportReport> {
  const preview = step === 'preview';
  return useWrite(preview ? [] : [ENTRIES_KEY], (http, { bytes, dateOrder }: Upload) =>
    http.post<ImportReport>('/v1/imports/glucose', bytes, {
      params: { preview, dateOrder },
      headers: { 'Content-Type': 'text/csv' },
      timeout: UPLOAD_TIMEOUT_MS,
    }),
  );
}
