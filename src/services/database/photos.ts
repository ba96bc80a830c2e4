import { desc, eq } from 'drizzle-orm';
import { getLocalDate } from '../../domain/local-date';
import type { Photo } from '../../domain/projects/photo';
import type { Services } from '../services';
import { runProjectTransaction } from './project-activity';
import { photos } from './schema/photos';

/** Lists a project's photos, the newest first. */
export function listPhotos({ database }: Services, projectId: string): Promise<Photo[]> {
  return database.runTransaction((transaction) =>
    transaction
      .select()
      .from(photos)
      .where(eq(photos.projectId, projectId))
      .orderBy(desc(photos.createdAt)),
  );
}

export function listPhotoFileNames({ database }: Services): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction.select({ fileName: photos.fileName }).from(photos);
    return rows.map(({ fileName }) => fileName);
  });
}

export function insertPhotoRow(
  services: Services,
  projectId: string,
  fileName: string,
): Promise<void> {
  const createdAt = services.getCurrentTime();
  return runProjectTransaction(services, projectId, async (transaction) => {
    await transaction.insert(photos).values({
      id: services.generateId(),
      projectId,
      fileName,
      caption: '',
      date: getLocalDate(createdAt),
      isCover: false,
      createdAt,
    });
  });
}

export function setPhotoCaption(
  { database }: Services,
  photoId: string,
  caption: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.update(photos).set({ caption }).where(eq(photos.id, photoId));
  });
}

export function setCoverPhoto({ database }: Services, photo: Photo): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction
      .update(photos)
      .set({ isCover: eq(photos.id, photo.id) })
      .where(eq(photos.projectId, photo.projectId));
  });
}

/** Returns the file names that no row refers to any more. */
export function deletePhotoRow({ database }: Services, photoId: string): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction
      .delete(photos)
      .where(eq(photos.id, photoId))
      .returning({ fileName: photos.fileName });
    return rows.map(({ fileName }) => fileName);
  });
}
