import { fireEvent } from '@testing-library/react-native';
import { addPhotos } from '../../src/services/photos';
import { seedProject } from '../support/journal-fixtures';
import { pressControl, renderApp, screen } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

test('a photo whose file does not load shows a placeholder', async () => {
  const { services } = await createTestDevice();
  const projectId = await seedProject(services);
  await addPhotos(services, projectId, 'library');
  await renderApp(services, `/projects/${projectId}`);
  await pressControl('tab', 'Photos');

  fireEvent(screen.getByLabelText('Photo'), 'error', { nativeEvent: { error: 'ENOENT' } });

  expect(screen.getByText('Photo missing')).toBeOnTheScreen();
});
