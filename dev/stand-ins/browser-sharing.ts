import { PAGE_MARGIN_PT } from '../../src/domain/documents/page-size';
import type { PdfPrinter } from '../../src/services/interfaces/pdf-printer';
import type { Services } from '../../src/services/services';

/** A page cannot write a PDF file, so the preview's "PDF" is the HTML that a phone would print. */
export const printInBrowser: PdfPrinter = async (html, { width, height }) => {
  const pageStyle = `<style>
    @page { size: ${width}pt ${height}pt }
    @media screen { body { width: ${width}pt; margin: auto; padding: ${PAGE_MARGIN_PT}pt } }
  </style>`;
  return URL.createObjectURL(new Blob([html, pageStyle]));
};

/** Downloads the file where a phone would open the share sheet. */
export function createBrowserSharing({ getUri }: Services['fileStorage']): Services['shareFile'] {
  return async (path) => {
    const download = path.replace(/.*\//, '').replace(/\.pdf$/, '.html');
    Object.assign(document.createElement('a'), { href: getUri(path), download }).click();
  };
}
