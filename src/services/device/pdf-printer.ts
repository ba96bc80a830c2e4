import { printToFileAsync } from 'expo-print';
import { PAGE_MARGIN_PT } from '../../domain/documents/page-size';
import type { PdfPrinter } from '../interfaces/pdf-printer';

export const printToPdf: PdfPrinter = async (html, pageSize) => {
  const { uri } = await printToFileAsync({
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
  });
  return uri;
};
