/** In points: US Letter is 612 × 792, and A4 is 595 × 842. */
export type PageSize = { width: number; height: number };

/** Renders `html` to a temporary PDF file and returns its URI. */
export type PdfPrinter = (html: string, pageSize: PageSize) => Promise<string>;
