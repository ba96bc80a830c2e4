import { z } from 'zod';

export const DOCUMENT_FILE_NAME = 'backup.json';
export const MANIFEST_FILE_NAME = 'manifest.json';

/** A plain file name, which can neither leave its directory nor collide with the JSON files. */
export const photoFileNameSchema = z.string().regex(/^[\w-]+\.jpg$/);

const manifestFileSchema = z.object({
  name: photoFileNameSchema.or(z.literal(DOCUMENT_FILE_NAME)),
  sizeBytes: z.int(),
  md5: z.string(),
});
export type ManifestFile = z.infer<typeof manifestFileSchema>;

export const manifestSchema = z.object({
  files: z
    .array(manifestFileSchema)
    .refine((files) => files.some(({ name }) => name === DOCUMENT_FILE_NAME)),
});
