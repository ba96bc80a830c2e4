import { fireEvent, within } from 'expo-router/testing-library';
import { EMPTY_DIMENSIONS } from '../../src/domain/dimensions';
import { seedForgingSession, seedHeatTreatment, seedProject } from '../support/journal-fixtures';
import {
  fillFields,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
  selectMenuAction,
} from '../support/render-app';
import { createTestDevice, US_LOCALE } from '../support/test-device';

async function openNewForm(projectFields = {}, deviceOptions = {}) {
  const { services } = await createTestDevice(deviceOptions);
  await renderApp(
    services,
    `/heat-treatments/new?projectId=${await seedProject(services, projectFields)}`,
  );
}

async function selectChoice(groupLabel, name) {
  fireEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name }));
  await flushUpdates();
}

async function addStep(stepLabel) {
  await pressButton('Add step');
  await pressButton(stepLabel);
}

test('an AEB-L record with a pre-quench and cryo reads back exactly as typed', async () => {
  await openNewForm({ steel: { id: 'aeb-l', text: '' } }, { locale: US_LOCALE });

  for (const stepLabel of ['Austenitize', 'Quench', 'Cold treatment', 'Temper'])
    await addStep(stepLabel);
  await pressButton('More temper cycles');
  await selectChoice('Quench medium', 'Plate');
  await selectChoice('Quench 2 medium', 'Plate');
  await pressButton('Add HRC reading');
  await pressButton('Add HRC reading');
  await selectChoice('Reading 1 taken', 'As quenched');
  await fillFields({
    'Thickness at the quench': '1/8',
    'Austenitize temperature': '1725',
    'Austenitize time': '20',
    'Austenitize 2 temperature': '1975',
    'Austenitize 2 time': '10',
    'Cold treatment temperature': '−320',
    'Cold treatment time': '60',
    'Temper temperature': '350',
    'Temper time': '2 h',
    'Reading 1 hardness': '63',
    'Reading 2 hardness': '61.5',
  });
  await pressButton('Save heat treatment');

  const figures = screen.getAllByText(/^(Hardened|Plate|1\/8 in)$|\d (°F|HRC)|crack/);
  expect(figures.map(({ props }) => props.children)).toEqual([
    'Hardened',
    '1725 °F · 20 min',
    'Plate',
    '1975 °F · 10 min',
    'Plate',
    '−320 °F · 60 min',
    '2 × 350 °F · 2 h',
    '63 HRC',
    '61.5 HRC',
    '1/8 in',
  ]);
});

test('a leaf spring judged by magnet and file reads back with no estimate', async () => {
  await openNewForm({ steel: { id: null, text: 'leaf spring' } });

  await pressControl('radio', 'By magnet');
  await pressControl('radio', 'Canola');
  await pressButton('Add file test');
  await pressControl('radio', 'File skates');
  await pressButton('Save heat treatment');

  for (const expectedText of ['No estimate for this steel', 'By magnet', 'Canola', 'File skates']) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('descending normalizing cycles keep their order', async () => {
  await openNewForm();
  await pressButton('Load schedule');
  await addStep('Normalize');
  await addStep('Normalize');
  await fillFields({
    'Normalize temperature': '900',
    'Normalize time': '',
    'Normalize 2 temperature': '845',
    'Normalize 3 temperature': '790',
  });
  await pressButton('Save heat treatment');

  expect(screen.getAllByText(/^\d+ °C$/).map(({ props }) => props.children)).toEqual([
    '900 °C',
    '845 °C',
    '790 °C',
  ]);
});

test('400 °F is still 400 °F when the record is reopened', async () => {
  await openNewForm({}, { locale: US_LOCALE });
  await pressControl('radio', 'Fast oil');
  await pressButton('More temper cycles');
  await fillFields({ 'Temper temperature': '400' });
  await pressButton('Save heat treatment');
  await selectMenuAction('Edit heat treatment');

  expect(screen.getByLabelText('Temper temperature')).toHaveDisplayValue('400');
});

test('loading a schedule replaces typed steps only after asking', async () => {
  await openNewForm();
  await fillFields({ 'Austenitize temperature': '830' });
  await pressButton('Load schedule');
  await pressButton('Replace');

  expect(screen.getByLabelText('Austenitize temperature')).toHaveDisplayValue('815');
});

test('removing a step keeps the input of the others', async () => {
  await openNewForm();
  await fillFields({ 'Austenitize temperature': '830' });
  await pressButton('Move or remove Normalize');
  await pressButton('Remove step');

  expect(screen.getByLabelText('Austenitize temperature')).toHaveDisplayValue('830');
});

test('a warning shows while typing', async () => {
  await openNewForm();
  await fillFields({ 'Austenitize temperature': '870' });

  expect(screen.getByText('Hotter than the 785–845 °C usual for 1084.')).toBeOnTheScreen();
});

test('the thickness defaults to the latest session', async () => {
  const { services } = await createTestDevice();
  const projectId = await seedProject(services);
  await seedForgingSession(services, projectId, {
    dimensions: { ...EMPTY_DIMENSIONS, thicknessMm: 5 },
  });
  await renderApp(services, `/heat-treatments/new?projectId=${projectId}`);

  expect(screen.getByLabelText('Thickness at the quench')).toHaveDisplayValue('5');
});

test('a piece can be created from the form', async () => {
  await renderApp((await createTestDevice()).services, '/heat-treatments/new');
  await pressButton('Piece: Choose');
  await fillFields({ 'Search, or name a new piece': 'Test coupon' });
  await pressButton('Create “Test coupon”');

  expect(screen.getByRole('button', { name: 'Piece: Test coupon' })).toBeOnTheScreen();
});

test('a record opened from its project can be deleted', async () => {
  const { services } = await createTestDevice();
  const projectId = await seedProject(services);
  await seedHeatTreatment(services, projectId);
  await renderApp(services, `/projects/${projectId}`);

  await selectMenuAction('Heat treatments');
  await pressButton(/Hardened/);
  await selectMenuAction('Delete heat treatment');
  await pressButton('Delete');

  expect(screen.getByText('No heat treatments yet')).toBeOnTheScreen();
});
