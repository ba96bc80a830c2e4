import { createHardeningSteps, seedHeatTreatment, seedProject } from '../support/journal-fixtures';
import { pressButton, renderApp, screen } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const LEAF_SPRING = { steel: { id: null, text: 'leaf spring' } };
const BITING_FILE = { readings: [{ method: 'file', condition: 'as_quenched', result: 'bites' }] };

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
