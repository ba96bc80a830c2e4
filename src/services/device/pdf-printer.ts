import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { PAGE_MARGIN_PT } from '../../domain/documents/page-size';
import type { PdfPrinter } from '../interfaces/pdf-printer';

export const printToPdf: PdfPrinter = async (html, pageSize) => {
  const { uri, base64 } = await printToFileAsync({
    html,
    ...pageSize,
    // Only iOS reads `margins`. Android reads the same value from the document's `@page` rule.
    margins: {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    },
    // Android's WebView otherwise scales the text by the phone's font size setting.
    textZoom: 100,
    base64: true,
  });
  if (!base64) throw new Error(`printToFileAsync returned no base64: uri=${uri}`);

  // In Expo Go on Android, `uri` is outside the directories that the app may read.
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.write(base64, { encoding: 'base64' });
  return file.uri;
};
