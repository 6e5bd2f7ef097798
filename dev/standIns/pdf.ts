import type { SharePdf } from '@/services/pdf';

/** Opens the report in a tab of its own, from which the browser can print it. */
export const openForPrinting: SharePdf = async ({ html }) => {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
};
