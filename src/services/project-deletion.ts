import { deleteProjectRows } from './database/projects';
import { deletePhotoFiles } from './photo-files';
import type { Services } from './services';

export async function deleteProject(services: Services, projectId: string): Promise<void> {
  const photoFileNames = await deleteProjectRows(services, projectId);
  await deletePhotoFiles(services, photoFileNames);
}
