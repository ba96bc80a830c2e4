import { normalizeSearchText } from '../text';

const MAX_STEM_LENGTH = 80;

/** Returns a name of ASCII letters, digits and hyphens, which any file system and URI can hold. */
export function createFileName(title: string, extension: string): string {
  const stem = normalizeSearchText(title)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/^-|-$/g, '');
  return `${stem}.${extension}`;
}
