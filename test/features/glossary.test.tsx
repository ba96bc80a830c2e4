import { act } from 'expo-router/testing-library';
import { fillFields, pressButton, pressControl, renderApp, screen } from '../support/render-app';
import { createTestDevice, US_LOCALE } from '../support/test-device';

async function renderSearch(query, deviceOptions) {
  await renderApp((await createTestDevice(deviceOptions)).services, '/glossary');
  await fillFields({ 'Search terms': query });
}

function pauseTyping() {
  return act(() => jest.advanceTimersByTimeAsync(300));
}

test('substring matches show without a pause in typing', async () => {
  await renderSearch('marten');

  expect(screen.getByText('Martensite')).toBeOnTheScreen();
});

test('fuzzy matches do not show during typing', async () => {
  await renderSearch('martinsite');

  expect(screen.queryByText('Martensite')).toBeNull();
});

test('fuzzy matches show as suggestions after a pause in typing', async () => {
  await renderSearch('martinsite');

  await pauseTyping();

  expect(screen.getByText('No exact match. Did you mean:')).toBeOnTheScreen();
  expect(screen.getByText('Martensite')).toBeOnTheScreen();
});

test('a search with no match in its topic can be widened to all topics', async () => {
  await renderSearch('martensite');
  await pressControl('radio', 'Axes');
  await pauseTyping();

  await pressButton('Search all topics');

  expect(screen.getByText('Martensite')).toBeOnTheScreen();
});

test('a related term replaces the open definition', async () => {
  await renderSearch('cold shut');
  await pressButton(/^Cold shut/);

  await pressButton('Stress riser');

  expect(screen.getByRole('heading', { name: 'Stress riser' })).toBeOnTheScreen();
});

test('definitions follow the unit setting', async () => {
  await renderSearch('austenitizing', { locale: US_LOCALE });

  expect(screen.getByText(/For 1084 that is 1500\s°F/)).toBeOnTheScreen();
});
