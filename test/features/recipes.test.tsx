import { within } from 'expo-router/testing-library';
import { listProjectHeatTreatments } from '../../src/services/database/heat-treatment-list';
import { listRecipes, updateRecipe } from '../../src/services/database/recipes';
import {
  createHardeningSteps,
  seedHeatTreatment,
  seedProject,
  STEEL_1084,
} from '../support/journal-fixtures';
import {
  fillFields,
  pressButton,
  renderApp,
  screen,
  selectMenuAction,
} from '../support/render-app';
import { RECIPE_STEPS, seedRecipe, TEMPER } from '../support/run-fixtures';
import { createTestDevice } from '../support/test-device';

let services;

beforeEach(async () => {
  ({ services } = await createTestDevice());
});

test('a record’s steps are saved as a named recipe', async () => {
  await renderApp(
    services,
    `/heat-treatments/${await seedHeatTreatment(services, await seedProject(services))}`,
  );
  await selectMenuAction('Save as recipe');
  await fillFields({ Name: ' Hunters ' });
  await pressButton('Save recipe');

  expect(await listRecipes(services)).toMatchObject([
    { name: 'Hunters', steel: STEEL_1084, steps: createHardeningSteps() },
  ]);
});

test('a recipe needs a name', async () => {
  await renderApp(services, '/recipes');
  await pressButton('Write a recipe');
  await pressButton('Save recipe');
  expect(screen.getByText('Give the recipe a name.')).toBeOnTheScreen();
});

test('an edited recipe shows its new steps', async () => {
  await renderApp(services, `/recipes/${await seedRecipe(services)}`);
  await selectMenuAction('Edit recipe');
  await fillFields({ 'Temper temperature': '190' });
  await pressButton('Save recipe');
  expect(screen.getByText('2 × 190 °C · 2 h')).toBeOnTheScreen();
});

test('editing a recipe leaves the records made from it unchanged', async () => {
  const projectId = await seedProject(services);
  const recipeId = await seedRecipe(services);
  await renderApp(services, `/heat-treatments/new?projectId=${projectId}&recipeId=${recipeId}`);
  await pressButton('Save heat treatment');

  await updateRecipe(services, recipeId, { name: 'Changed', steel: STEEL_1084, steps: [TEMPER] });

  expect(await listProjectHeatTreatments(services, projectId)).toMatchObject([
    { steps: RECIPE_STEPS },
  ]);
});

test('a duplicate has the steps of its original', async () => {
  await renderApp(services, `/recipes/${await seedRecipe(services)}`);
  await selectMenuAction('Duplicate recipe');
  await pressButton('Save recipe');

  expect(await listRecipes(services)).toMatchObject([
    { name: 'House recipe', steps: RECIPE_STEPS },
    { name: 'House recipe (copy)', steps: RECIPE_STEPS },
  ]);
});

test('a deleted recipe leaves the list', async () => {
  await seedRecipe(services);
  await renderApp(services, '/recipes');
  await pressButton(/House recipe/);
  await selectMenuAction('Delete recipe');
  await pressButton('Delete');
  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
});

test('Load schedule offers recipes and the last record before the library’s', async () => {
  const projectId = await seedProject(services);
  await seedHeatTreatment(services, projectId);
  await seedRecipe(services);
  await seedRecipe(services, { name: 'Axe recipe', steel: { id: '5160', text: '' } });
  await renderApp(services, `/heat-treatments/new?projectId=${projectId}`);
  await pressButton('Load schedule');

  const titles = within(screen.getByTestId('modal')).getAllByText(/recipe|last|Library|other/);
  expect(titles.map(({ props }) => props.children)).toEqual([
    'House recipe',
    'Your last 1084',
    'Library schedule for 1084',
    'For other steels',
    'Axe recipe',
  ]);
});

test('a free-text steel loads its latest record, however the name was typed', async () => {
  const projectId = await seedProject(services, { steel: { id: null, text: 'leaf spring' } });
  for (const [text, date, temperatureC] of [
    ['Leaf Spring', '2027-01-10', 840],
    ['leaf spring', '2027-01-02', 820],
    ['Coil spring', '2027-01-12', 860],
  ]) {
    await seedHeatTreatment(services, projectId, {
      steel: { id: null, text },
      date,
      steps: createHardeningSteps(temperatureC),
    });
  }
  await renderApp(services, `/heat-treatments/new?projectId=${projectId}`);
  await pressButton('Load schedule');
  await pressButton(/Your last/);

  expect(screen.getByLabelText('Austenitize temperature')).toHaveDisplayValue('840');
});
