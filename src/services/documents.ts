import type { BuildRecord } from '../domain/commissions/build-card';
import type { QuotedCommission } from '../domain/commissions/commission';
import { formatQuoteNumber } from '../domain/commissions/quote';
import { renderBuildCard } from '../domain/documents/build-card-document';
import { getPageSize } from '../domain/documents/page-size';
import { renderQuote } from '../domain/documents/quote-document';
import type { FormatOptions } from '../domain/units/format-quantity';
import { getPhotoPath } from './photo-files';
import type { Services } from './services';
import { createSharedFilePath } from './shared-file-path';

export async function shareQuote(
  services: Services,
  commission: QuotedCommission,
  options: FormatOptions,
): Promise<void> {
  const title = `${formatQuoteNumber(commission.quote.quoteNumber)} ${commission.project.name}`;
  await sharePdf(services, title, renderQuote(commission, options));
}

export async function shareBuildCard(
  services: Services,
  record: BuildRecord,
  options: FormatOptions,
): Promise<void> {
  const { serialNumber, name, coverFileName } = record.project;
  const photoJpegBase64 = await readCoverPhoto(services, coverFileName);
  const pageSize = getPageSize(services.locale.regionCode);
  const markup = renderBuildCard(record, photoJpegBase64, pageSize, options);
  await sharePdf(services, `Build card ${serialNumber} ${name}`, markup);
}

/** Returns null for a missing file too: the card then has no photo, as its screen shows. */
async function readCoverPhoto(
  { fileStorage }: Services,
  fileName: string | null,
): Promise<string | null> {
  if (fileName === null) return null;
  return fileStorage.readBase64(getPhotoPath(fileName)).catch(() => null);
}

async function sharePdf(services: Services, title: string, markup: string): Promise<void> {
  const pdfUri = await services.printToPdf(markup, getPageSize(services.locale.regionCode));
  const path = createSharedFilePath(services, title, 'pdf');
  await services.fileStorage.importFile(pdfUri, path);
  await services.shareFile(path, 'application/pdf');
}
