/** Lower-cases and strips accents, so that `muller` finds `Müller`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replaceAll('ß', 'ss');
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s-]+/)
    .filter((term) => term !== '');
}

export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a subtitle. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
