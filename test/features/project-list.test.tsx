import { seedGeneratedProjects } from '../../dev/sample/generated-projects';
import { seedForgingSession, seedProject } from '../support/journal-fixtures';
import { fillFields, pressButton, pressControl, renderApp, screen } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

describe('with two projects', () => {
  beforeEach(async () => {
    const { services } = await createTestDevice();
    await seedProject(services, { name: 'Santoku', deadline: '2027-01-12' });
    await seedForgingSession(services, await seedProject(services, { name: 'Hatchet' }));
    await renderApp(services);
  });

  test('a status chip hides the other statuses', async () => {
    await pressControl('radio', 'Active 1');
    expect(screen.getByText(/Santoku|Hatchet/)).toHaveTextContent('Hatchet');
  });

  test('a card says how overdue it is', () => {
    expect(screen.getByRole('button', { name: /Santoku/ })).toHaveTextContent(/3 days overdue/);
  });

  test('a misspelt name falls back to fuzzy matches', async () => {
    await fillFields({ 'Search pieces': 'santuko' });
    await screen.findByText('No exact match. Did you mean:');
    expect(screen.getByText(/Santoku|Hatchet/)).toHaveTextContent('Santoku');
  });

  test('a search without results offers the way back', async () => {
    await fillFields({ 'Search pieces': '1080' });
    await pressButton('Show all pieces');
    expect(screen.getAllByText(/Santoku|Hatchet/)).toHaveLength(2);
  });
});

test('shows the first page while the filter counts are loading', async () => {
  const device = await createTestDevice();
  await seedProject(device.services, { name: 'Santoku' });
  const { executeSql } = device;
  device.executeSql = (sql, parameters) =>
    sql.includes('group by "projects"."status"')
      ? new Promise(() => {})
      : executeSql(sql, parameters);

  await renderApp(device.services);

  expect(screen.getByText('Santoku')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All' })).toBeOnTheScreen();
});

test('mounts only the visible cards of a long list', async () => {
  const { services } = await createTestDevice();
  await seedGeneratedProjects(services, 100);
  await renderApp(services);
  expect(screen.getAllByLabelText(/stages done/).length).toBeLessThan(20);
});
