import { sql } from 'drizzle-orm';
import { PHOTO_DIRECTORY } from './photo-files';
import type { Services } from './services';

export type StorageUsage = { recordBytes: number; photoBytes: number; freeBytes: number };

export async function getStorageUsage({ database, fileStorage }: Services): Promise<StorageUsage> {
  const [sizeRow] = await database.runTransaction((transaction) =>
    transaction.values<[number]>(
      sql`select (page_count - freelist_count) * page_size from pragma_page_count, pragma_freelist_count, pragma_page_size`,
    ),
  );
  return {
    recordBytes: sizeRow?.[0] ?? 0,
    photoBytes: await fileStorage.getDirectorySize(PHOTO_DIRECTORY),
    freeBytes: await fileStorage.getFreeBytes(),
  };
}
