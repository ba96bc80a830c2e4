import { createHardeningSteps, seedHeatTreatment, seedProject } from '../support/journal-fixtures';
import { pressButton, renderApp, screen } from '../support/render-app';
import { seedRun } from '../support/run-fixtures';
import { createTestDevice } from '../support/test-device';

const LEAF_SPRING = { steel: { id: null, text: 'leaf spring' } };
const BITING_FILE = { readings: [{ method: 'file', condition: 'as_quenched', result: 'bites' }] };
const SOFT_READING = {
  readings: [{ method: 'rockwell', condition: 'as_quenched', hardnessHrc: 45 }],
};
const HARD_AFTER_AIR = {
  steps: createHardeningSteps(815, 'air'),
  readings: [{ method: 'rockwell', condition: 'as_quenched', hardnessHrc: 64 }],
};

async function openRecord(fields) {
  const { services } = await createTestDevice();
  const id = await seedHeatTreatment(services, await seedProject(services), fields);
  return renderApp(services, `/heat-treatments/${id}`);
}

test.each([
  [
    'a failed verdict',
    '/troubleshooting/file-bites',
    { steps: createHardeningSteps(815, 'air') },
    /why it is soft/,
  ],
  ['a biting file', '/troubleshooting/file-bites', BITING_FILE, /why it is soft/],
  ['a soft reading', '/troubleshooting/file-bites', SOFT_READING, /why it is soft/],
  ['an unknown steel', '/steels/unknown', LEAF_SPRING, /coupon test/],
  ['a library steel', '/steels/1084', {}, /More on 1084/],
  ['a free-text steel', '/steels/own', LEAF_SPRING, /More on leaf spring/],
])('%s links to %s', async (_, expectedPathname, fields, linkName) => {
  const app = await openRecord(fields);
  await pressButton(linkName);
  expect(app.getPathname()).toBe(expectedPathname);
});

test('a hardened record has no troubleshooting link', async () => {
  await openRecord({});
  expect(screen.getByRole('heading', { name: 'Hardened' })).toBeOnTheScreen();
  expect(screen.queryByText(/why it is soft/)).toBeNull();
});

test('a record that tested hard has no troubleshooting link', async () => {
  await openRecord(HARD_AFTER_AIR);
  expect(screen.getByRole('heading', { name: 'Your test: 64 HRC' })).toBeOnTheScreen();
  expect(screen.queryByText(/why it is soft/)).toBeNull();
});

test('a record shows the serial number of its project', async () => {
  await openRecord({});
  expect(screen.getByText('No. 1')).toBeOnTheScreen();
});

test.each([
  ['Tested soft', SOFT_READING],
  ['Tested hard', HARD_AFTER_AIR],
])('the list shows "%s" in place of a contradicted estimate', async (expectedLabel, fields) => {
  const { services } = await createTestDevice();
  await seedHeatTreatment(services, await seedProject(services), fields);
  await renderApp(services, '/heat-treat');
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('the page of a free-text steel opens the form with that steel', async () => {
  const { services } = await createTestDevice();
  await seedHeatTreatment(services, await seedProject(services), LEAF_SPRING);
  await renderApp(services, '/steels/own?name=leaf%20spring');
  await pressButton('Record a heat treatment');
  expect(screen.getByRole('button', { name: 'Steel: leaf spring' })).toBeOnTheScreen();
});

describe('a project with no heat treatment', () => {
  let services;
  let projectId;

  beforeEach(async () => {
    ({ services } = await createTestDevice());
    projectId = await seedProject(services);
  });

  test('opens the form in one tap', async () => {
    await renderApp(services, `/projects/${projectId}`);
    await pressButton('Record a heat treatment');
    expect(screen.getByRole('button', { name: 'Piece: Hunter' })).toBeOnTheScreen();
  });

  test('offers none when it is ornamental', async () => {
    await renderApp(services, `/projects/${await seedProject(services, { type: 'ornamental' })}`);
    expect(screen.getByText('Heat treatments')).toBeOnTheScreen();
    expect(screen.queryByText('Record a heat treatment')).toBeNull();
  });

  test('is flagged in a form that names another steel', async () => {
    await renderApp(services, '/heat-treatments/new?steelId=aeb-l');
    await pressButton(/^Piece/);
    await pressButton(/Hunter/);
    expect(screen.getByText('“Hunter” is 1084, but this form says AEB-L.')).toBeOnTheScreen();
  });

  test.each(['', '/heat-treatments'])('leads back to its run from /projects/id%s', async (path) => {
    const runId = await seedRun(services, [projectId]);
    const app = await renderApp(services, `/projects/${projectId}${path}`);
    await pressButton('Back to the timed run');
    expect(app.getPathname()).toBe(`/runs/${runId}`);
  });
});
