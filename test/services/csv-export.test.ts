import { parse } from 'papaparse';
import { createHoldStep } from '../../src/domain/heat-treatment/step';
import { shareCsv } from '../../src/services/csv-export';
import { setEstimateTax } from '../../src/services/database/client-details';
import { createPayment } from '../../src/services/database/payments';
import {
  createLine,
  createPaymentInput,
  DOLLARS,
  EUROS,
  VAT,
} from '../support/commission-fixtures';
import {
  createHardeningSteps,
  seedForgingSession,
  seedHeatTreatment,
  seedProject,
} from '../support/journal-fixtures';
import { createTestDevice } from '../support/test-device';

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = device.services;
});

async function exportText(table, options) {
  await shareCsv(services, table, options);
  const [path] = services.shareFile.mock.lastCall;
  return Buffer.from(device.files.get(path)).toString();
}

async function exportRows(table, options) {
  return parse(await exportText(table, options), { header: true, skipEmptyLines: true }).data;
}

test.each([
  ['\uFEFFPiece no.,Piece,', DOLLARS],
  ['\uFEFFPiece no.;Piece;', EUROS],
])(
  'starts with a byte order mark and the delimiter of the region: %s',
  async (expectedStart, options) => {
    expect((await exportText('projects', options)).slice(0, expectedStart.length)).toBe(
      expectedStart,
    );
  },
);

test('exports a project with its work and money totals', async () => {
  const projectId = await seedProject(services, {
    estimateLines: [createLine(1, 4000), createLine(1, 550)],
  });
  await setEstimateTax(services, projectId, VAT);
  await createPayment(services, projectId, createPaymentInput(6000));
  await seedForgingSession(services, projectId, { heatCount: 12, durationMinutes: 45 });
  await seedForgingSession(services, projectId, { heatCount: 8 });

  expect(await exportRows('projects', EUROS)).toMatchObject([
    {
      Piece: 'Hunter',
      Steel: '1084',
      'Finished length (mm)': '200',
      Heats: '20',
      'Logged time (min)': '45',
      'Tax (€)': '8,65',
      'Total (€)': '54,15',
      'Balance (€)': '-5,85',
    },
  ]);
});

test('leaves the total of a project without an estimate empty', async () => {
  await seedProject(services);
  expect(await exportRows('projects', EUROS)).toMatchObject([{ 'Total (€)': '' }]);
});

test('exports session measurements as decimal inches', async () => {
  const dimensions = { lengthMm: 203.2, widthMm: null, thicknessMm: 4.7625 };
  await seedForgingSession(services, await seedProject(services), { dimensions });

  expect(await exportRows('sessions', DOLLARS)).toMatchObject([
    {
      Date: '2027-01-14',
      'Measured length (in)': '8',
      'Measured width (in)': '',
      'Measured thickness (in)': '0.1875',
    },
  ]);
});

test('exports the figures of a heat treatment as numbers', async () => {
  await seedHeatTreatment(services, await seedProject(services), {
    steps: [
      ...createHardeningSteps(1060, 'plate'),
      createHoldStep('cold_treatment', { temperatureC: -70 }),
      createHoldStep('temper', { temperatureC: 200, cycleCount: 2 }),
    ],
    readings: [{ method: 'rockwell', condition: 'tempered', hardnessHrc: 60.5 }],
  });

  expect(await exportRows('heatTreatments', DOLLARS)).toMatchObject([
    {
      'Austenitize (°F)': '1940',
      Quench: 'Plate',
      'Cold treatment (°F)': '-94',
      'Temper cycles': '2',
      'As quenched (HRC)': '',
      'Tempered (HRC)': '60.5',
    },
  ]);
});

test.each([
  ['<b>A & B</b>', '<b>A & B</b>'],
  ['Tür; 6", "alt"\nzweite Zeile', 'Tür; 6", "alt"\nzweite Zeile'],
  ['=1+1', "'=1+1"],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ['-1+2', "'-1+2"],
  ['+49 30 1234', "'+49 30 1234"],
  ['@forge', "'@forge"],
  ['0171234567', "'0171234567"],
  ['3/16', "'3/16"],
  ['1.2519', "'1.2519"],
])('keeps the name %j as text', async (name, expectedCell) => {
  await seedProject(services, { name });
  expect(await exportRows('projects', EUROS)).toMatchObject([{ Piece: expectedCell }]);
});

test('opens no share sheet when the file cannot be written', async () => {
  device.onFileChange = () => Promise.reject(new Error('ENOSPC'));
  await expect(shareCsv(services, 'projects', EUROS)).rejects.toThrow('ENOSPC');
  expect(services.shareFile).not.toHaveBeenCalled();
});

test('exports 50,000 sessions', async () => {
  const projectId = await seedProject(services);
  await device.executeSql(
    `with recursive series(value) as (select 1 union all select value + 1 from series limit 50000)
     insert into forging_sessions (id, projectId, kind, date, heatCount, dimensions, behaviours, note, createdAt)
     select value, ?, 'forge', '2027-01-14', 1, '{}', '[]', '', value from series`,
    [projectId],
  );
  expect(await exportRows('sessions', EUROS)).toHaveLength(50_000);
});
