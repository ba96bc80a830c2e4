import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../interfaces/pdf-printer';

export const printToPdf: PdfPrinter = async (html, pageSize) => {
  const { uri } = await printToFileAsync({ html, ...pageSize });
  return uri;
};
