/** In points. */
export type PageSize = { width: number; height: number };

export const PAGE_MARGIN_PT = 48;

const LETTER: PageSize = { width: 612, height: 792 };
const A4: PageSize = { width: 595, height: 842 };

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
