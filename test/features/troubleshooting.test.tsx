import { findGlossaryTerm } from '../../src/domain/glossary/glossary';
import { pressButton, pressControl, renderApp, screen } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

test.each([
  [/^The file bites/, '/troubleshooting/file-bites'],
  [/^It warped/, '/troubleshooting/warped'],
  [/^It cracked/, '/troubleshooting/cracked'],
  [/^The weld opened/, '/troubleshooting/weld-opened'],
  [/^The edge chips/, '/troubleshooting/edge-chips'],
  [/^The edge rolls/, '/troubleshooting/edge-rolls'],
])('on a fresh install, %p opens %s', async (name, expectedPathname) => {
  const app = await renderApp((await createTestDevice()).services, '/troubleshooting');

  await pressButton(name);

  expect(app.getPathname()).toBe(expectedPathname);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('a term link opens its definition without leaving the symptom', async () => {
  const app = await renderApp((await createTestDevice()).services, '/troubleshooting/file-bites');

  await pressControl('link', 'decarburization');

  expect(screen.getByText(findGlossaryTerm('decarburization').definition)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/troubleshooting/file-bites');
});

test('a "See also" row opens its screen', async () => {
  const app = await renderApp((await createTestDevice()).services, '/troubleshooting/warped');

  await pressButton('It cracked');

  expect(app.getPathname()).toBe('/troubleshooting/cracked');
});

test('an unknown symptom shows the not-found state', async () => {
  await renderApp((await createTestDevice()).services, '/troubleshooting/missing');

  expect(screen.getByText('This page is not here')).toBeOnTheScreen();
});
