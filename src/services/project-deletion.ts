import { deleteProjectRows } from './database/projects';
import { deletePhotoFiles } from './photo-files';
import { syncRunNotifications } from './run-notifications';
import type { Services } from './services';

export async function deleteProject(services: Services, projectId: string): Promise<void> {
  const photoFileNames = await deleteProjectRows(services, projectId);
  await syncRunNotifications(services);
  await deletePhotoFiles(services, photoFileNames);
}
