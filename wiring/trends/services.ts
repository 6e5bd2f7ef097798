import type { SharePdf } from '@/services/pdf';

export interface Services {
  sharePdf: SharePdf;
}
