import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export type SharePdf = (document: { html: string; fileName: string }) => Promise<void>;

/** In points. Only iOS reads these: Android takes its margins from the page's own `@page` rule. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const sharePdf: SharePdf = async ({ html, fileName }) => {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  const named = new File(Paths.cache, fileName);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};
