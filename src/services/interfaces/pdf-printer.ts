import type { PageSize } from '../../domain/documents/page-size';

/** Renders `html` to a temporary PDF file and returns its URI. */
export type PdfPrinter = (html: string, pageSize: PageSize) => Promise<string>;
