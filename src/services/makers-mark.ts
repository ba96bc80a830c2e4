import { getMarkImageSize } from '../domain/commissions/workshop-details';
import type { StoragePath } from './interfaces/file-storage';
import type { Services } from './services';

/** Returns the chosen image as a small base64 JPEG, or null when the user cancels. */
export async function pickMarkImage(services: Services): Promise<string | null> {
  const { fileStorage } = services;
  const [sourceUri] = await services.photoPicker.pickFromLibrary();
  if (sourceUri === undefined) return null;

  const path: StoragePath = `cache/${services.generateId()}.jpg`;
  try {
    await fileStorage.importFile(await services.encodeJpeg(sourceUri, getMarkImageSize), path);
    return await fileStorage.readBase64(path);
  } finally {
    await fileStorage.deleteFile(path);
  }
}
