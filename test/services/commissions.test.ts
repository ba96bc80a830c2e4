import {
  findBuildRecord,
  findCommission,
  findQuotedCommission,
} from '../../src/services/commissions';
import { setEstimateTax, updateClientDetails } from '../../src/services/database/client-details';
import { createPayment } from '../../src/services/database/payments';
import { listProjects } from '../../src/services/database/project-list';
import { deleteProjectRows } from '../../src/services/database/projects';
import { findQuote, saveQuote } from '../../src/services/database/quotes';
import { shareBuildCard, shareQuote } from '../../src/services/documents';
import { pickMarkImage } from '../../src/services/makers-mark';
import { addPhotos } from '../../src/services/photos';
import { saveWorkshopDetails } from '../../src/services/workshop-details';
import {
  createLine,
  createPaymentInput,
  DOLLARS,
  QUOTE_INPUT,
  VAT,
  WORKSHOP,
} from '../support/commission-fixtures';
import { seedProject } from '../support/journal-fixtures';
import { countRows, createJpegBytes, createTestDevice, US_LOCALE } from '../support/test-device';

const CLIENT_INPUT = {
  clientName: 'Orchard Lane Nursery',
  clientContact: '',
  clientBrief: '',
  estimateLines: [],
  tax: null,
};
const PICKED_JPEG_BASE64 = Buffer.from(createJpegBytes('file:///library.png')).toString('base64');

let device;
let services;
let projectId;

beforeEach(async () => {
  device = await createTestDevice({ locale: US_LOCALE });
  services = device.services;
  projectId = await seedProject(services);
});

describe('client details', () => {
  test('make the project searchable by its client', async () => {
    await updateClientDetails(services, projectId, CLIENT_INPUT);
    const page = await listProjects(services, { status: null, query: 'orchard' }, 0);
    expect(page.items).toMatchObject([{ id: projectId }]);
  });

  test('hold more lines than one statement can bind', async () => {
    const estimateLines = Array(5000).fill(createLine(1, 100));
    await updateClientDetails(services, projectId, { ...CLIENT_INPUT, estimateLines });
    expect(await countRows(device, 'estimate_lines')).toBe(5000);
  });

  test('keep their tax when the workshop rate changes', async () => {
    await updateClientDetails(services, projectId, { ...CLIENT_INPUT, tax: VAT });
    await saveWorkshopDetails(services, { ...WORKSHOP, taxName: 'GST', taxRatePercent: 10 });
    expect((await findCommission(services, projectId)).tax).toEqual(VAT);
  });
});

describe('a quote', () => {
  beforeEach(() => saveQuote(services, projectId, QUOTE_INPUT));

  test('keeps its number when it is edited', async () => {
    await saveQuote(services, projectId, { ...QUOTE_INPUT, title: 'Angebot' });
    expect(await findQuote(services, projectId)).toMatchObject({
      quoteNumber: 1,
      title: 'Angebot',
    });
  });

  test('never reuses the number of a deleted project', async () => {
    await deleteProjectRows(services, projectId);
    const secondProjectId = await seedProject(services);
    await saveQuote(services, secondProjectId, QUOTE_INPUT);
    expect((await findQuote(services, secondProjectId)).quoteNumber).toBe(2);
  });

  test('is printed on the paper size of the region', async () => {
    await shareQuote(services, await findQuotedCommission(services, projectId), DOLLARS);
    expect(services.printToPdf).toHaveBeenCalledWith(expect.any(String), {
      width: 612,
      height: 792,
    });
  });

  test('is shared under its number and the project name', async () => {
    await shareQuote(services, await findQuotedCommission(services, projectId), DOLLARS);
    expect(services.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/^cache\/shared\/.+\/q-0001-hunter\.pdf$/),
      'application/pdf',
    );
  });

  test('leaves the first file in place when it is shared again', async () => {
    const commission = await findQuotedCommission(services, projectId);
    await shareQuote(services, commission, DOLLARS);
    await shareQuote(services, commission, DOLLARS);
    expect(device.files.size).toBe(2);
  });
});

describe('a build card', () => {
  beforeEach(() => addPhotos(services, projectId, 'library'));

  async function printBuildCard() {
    await shareBuildCard(services, await findBuildRecord(services, projectId), DOLLARS);
    return services.printToPdf.mock.lastCall[0];
  }

  test('inlines the cover photo', async () => {
    expect(await printBuildCard()).toContain(`data:image/jpeg;base64,${PICKED_JPEG_BASE64}`);
  });

  test('prints without a photo whose file is missing', async () => {
    device.files.clear();
    expect(await printBuildCard()).not.toContain('<img');
  });
});

test('picking a mark returns its bytes and leaves no file', async () => {
  expect(await pickMarkImage(services)).toBe(PICKED_JPEG_BASE64);
  expect(device.files.size).toBe(0);
});

test.each(['estimate_taxes', 'quotes', 'payments'])(
  'deleting a project deletes its %s',
  async (tableName) => {
    await setEstimateTax(services, projectId, VAT);
    await saveQuote(services, projectId, QUOTE_INPUT);
    await createPayment(services, projectId, createPaymentInput(100));

    await deleteProjectRows(services, projectId);

    expect(await countRows(device, tableName)).toBe(0);
  },
);
