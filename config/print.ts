/** Long side of a photo's print copy, in pixels: about 200 dpi of the largest box that a report gives it. */
export const PRINT_COPY_PIXELS = 720;

/** In CSS pixels, 96 to the inch. */
export const papers = {
  a4: { width: 793.7, height: 1122.5 },
  letter: { width: 816, height: 1056 },
} as const;

export type Paper = keyof typeof papers;

/** The countries that print on US Letter, after the Unicode CLDR. */
const LETTER = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const paperFor = (country: string): Paper =>
  LETTER.includes(country.toUpperCase()) ? 'letter' : 'a4';
