import { createQuoteInput } from '../../src/domain/commissions/quote';
import type { WorkshopDetails } from '../../src/domain/commissions/workshop-details';
import { setEstimateTax } from '../../src/services/database/client-details';
import { createPayment } from '../../src/services/database/payments';
import { saveQuote } from '../../src/services/database/quotes';
import type { Services } from '../../src/services/services';
import { saveWorkshopDetails } from '../../src/services/workshop-details';
import { getOffsetDate, shiftClock } from './sample-time';

const SAMPLE_TAX = { name: 'Sales tax', ratePercent: 10 };

const SAMPLE_WORKSHOP: WorkshopDetails = {
  name: 'Alder Creek Forge',
  address: '4 Mill Race Lane\nAlder Creek',
  contact: 'forge@example.com',
  markText: 'AC',
  markJpegBase64: null,
  hourlyRateCents: 5500,
  steelPriceCentsPerGram: 1.2,
  taxName: SAMPLE_TAX.name,
  taxRatePercent: SAMPLE_TAX.ratePercent,
  standardTerms:
    'Work starts once a deposit is paid. The balance is due on collection.\nForged work varies a little from piece to piece.',
};

export async function seedSample(
  services: Services,
  projectIdsByName: Map<string, string>,
): Promise<void> {
  const projectName = 'Garden gate scrolls';
  const projectId = projectIdsByName.get(projectName);
  if (projectId === undefined) throw new Error(`Sample project not found: name=${projectName}`);

  const pastServices = shiftClock(services, -1);
  const quoteInput = createQuoteInput(getOffsetDate(services, -16), SAMPLE_WORKSHOP.standardTerms);
  await saveWorkshopDetails(services, SAMPLE_WORKSHOP);
  await setEstimateTax(pastServices, projectId, SAMPLE_TAX);
  await saveQuote(pastServices, projectId, quoteInput);
  await createPayment(pastServices, projectId, {
    kind: 'deposit',
    date: getOffsetDate(services, -12),
    amountCents: 20_000,
    note: 'Bank transfer',
  });
}
