import { fireEvent } from 'expo-router/testing-library';
import { listProjectHeatTreatments } from '../../src/services/database/heat-treatment-list';
import { seedHeatTreatment, seedProject } from '../support/journal-fixtures';
import {
  fillFields,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../support/render-app';
import { RECIPE_STEPS, seedRecipe } from '../support/run-fixtures';
import { createTestDevice } from '../support/test-device';

const STEEL_5160 = { id: '5160', text: '' };

let services;
let recipeId;

beforeEach(async () => {
  ({ services } = await createTestDevice());
  recipeId = await seedRecipe(services);
});

async function seedProjects(fieldSets) {
  const projectIds = [];
  for (const fields of fieldSets) projectIds.push(await seedProject(services, fields));
  return projectIds;
}

async function listRecords(projectIds) {
  const lists = await Promise.all(projectIds.map((id) => listProjectHeatTreatments(services, id)));
  return lists.flat();
}

async function openBatchForm(names) {
  await renderApp(services, `/heat-treatments/new?recipeId=${recipeId}`);
  await pressButton('Piece: Choose');
  await pressButton('Choose several');
  for (const name of names) await pressControl('checkbox', new RegExp(name));
  await pressButton(`Use ${names.length} pieces`);
}

async function addReading(itemIndex) {
  fireEvent.press(screen.getAllByRole('button', { name: 'Add HRC reading' })[itemIndex]);
  await flushUpdates();
}

test('a saved recipe is recorded for six blades in at most 14 taps and no typing', async () => {
  const names = [1, 2, 3, 4, 5, 6].map((number) => `Blade ${number}`);
  const projectIds = await seedProjects(names.map((name) => ({ name })));
  await renderApp(services, '/heat-treat');
  const taps = [
    ['button', 'Record a heat treatment'],
    ['button', 'Piece: Choose'],
    ['button', 'Choose several'],
    ...names.map((name) => ['checkbox', new RegExp(name)]),
    ['button', 'Use 6 pieces'],
    ['button', 'Load schedule'],
    ['button', /House recipe/],
    ['button', 'Save heat treatment'],
  ];

  for (const [role, name] of taps) await pressControl(role, name);

  expect(taps.length).toBeLessThanOrEqual(14);
  expect(await listRecords(projectIds)).toMatchObject(
    projectIds.map((projectId) => ({ projectId, steps: RECIPE_STEPS })),
  );
});

test('each piece gets its own thickness, readings and note', async () => {
  const projectIds = await seedProjects([
    {},
    { name: 'Petty', target: { lengthMm: 135, widthMm: 30, thicknessMm: 2.5 } },
  ]);
  await openBatchForm(['Hunter', 'Petty']);
  await addReading(1);
  await fillFields({ 'Reading 1 hardness, No. 2': '61', 'Note, No. 1': 'Slight warp' });
  await pressButton('Save heat treatment');

  expect(await listRecords(projectIds)).toMatchObject([
    { thicknessMm: 4, readings: [], note: 'Slight warp' },
    { thicknessMm: 2.5, readings: [{ hardnessHrc: 61 }], note: '' },
  ]);
});

test('unticking a piece leaves the input of the other with its own piece', async () => {
  const projectIds = await seedProjects([{}, { name: 'Petty' }]);
  await openBatchForm(['Hunter', 'Petty']);
  await addReading(1);
  await fillFields({ 'Note, No. 1': 'Cracked', 'Reading 1 hardness, No. 2': '61' });
  await pressButton('Pieces: 2 pieces');
  await pressControl('checkbox', /Hunter/);
  await pressButton('Use 1 piece');
  await pressButton('Save heat treatment');

  expect(await listRecords(projectIds)).toMatchObject([
    { projectId: projectIds[1], readings: [{ hardnessHrc: 61 }], note: '' },
  ]);
});

test('input typed before the piece is chosen is kept', async () => {
  const projectIds = await seedProjects([{}]);
  await renderApp(services, `/heat-treatments/new?recipeId=${recipeId}`);
  await addReading(0);
  await fillFields({ 'Thickness at the quench': '3', 'Reading 1 hardness': '60', Note: 'First' });
  for (const label of ['Piece: Choose', /Hunter/, 'Save heat treatment']) await pressButton(label);

  expect(await listRecords(projectIds)).toMatchObject([
    { thicknessMm: 3, readings: [{ hardnessHrc: 60 }], note: 'First' },
  ]);
});

test('saving without a piece names the cause', async () => {
  await renderApp(services, `/heat-treatments/new?recipeId=${recipeId}`);
  await pressButton('Save heat treatment');
  expect(screen.getByText('Choose the piece.')).toBeOnTheScreen();
});

test('each piece of a mixed batch keeps its own steel', async () => {
  const projectIds = await seedProjects([{}, { name: 'Axe', steel: STEEL_5160 }]);
  await openBatchForm(['Hunter', 'Axe']);
  await pressButton('Save heat treatment');

  expect((await listRecords(projectIds)).map(({ steel }) => steel.id)).toEqual(['1084', '5160']);
});

test('a steel chosen for the form does not override the pieces of a mixed batch', async () => {
  const projectIds = await seedProjects([{}, { name: 'Axe', steel: STEEL_5160 }]);
  await openBatchForm(['Hunter', 'Axe']);
  await pressButton('Steel: 1084');
  await fillFields({ 'Search, or type your own': '5160' });
  await pressButton(/^5160/);
  await pressButton('Save heat treatment');

  expect((await listRecords(projectIds)).map(({ steel }) => steel.id)).toEqual(['1084', '5160']);
});

test('a recipe for another steel does not change the steel of the piece', async () => {
  await seedProjects([{ name: 'Axe', steel: STEEL_5160 }]);
  await renderApp(services, `/heat-treatments/new?recipeId=${recipeId}`);
  await pressButton('Piece: Choose');
  await pressButton(/Axe/);

  expect(screen.getByText('These steps were written for 1084, not 5160.')).toBeOnTheScreen();
});

test('hardness is added to a saved batch in one form', async () => {
  const projectIds = await seedProjects([{}, { name: 'Petty' }]);
  const ids = await Promise.all(projectIds.map((id) => seedHeatTreatment(services, id)));
  await renderApp(services, `/heat-treatments/batch?ids=${ids.join(',')}`);
  await pressButton('Add hardness');
  await addReading(0);
  await addReading(1);
  await fillFields({ 'Reading 1 hardness, No. 1': '64', 'Reading 1 hardness, No. 2': '65' });
  await pressButton('Save results');

  expect((await listRecords(projectIds)).map(({ readings }) => readings[0].hardnessHrc)).toEqual([
    64, 65,
  ]);
});
