// Writes config/places.json from the CLDR data in Node: npx tsx scripts/list-places.ts
// Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf, and browsers lack some of our languages.
import { writeFileSync } from 'node:fs';
import { languages } from '../config/languages';

/** Codes that CLDR names but that are not countries, or no longer are. */
const OTHERS = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const english = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const codes = letters
  .flatMap((first) => letters.map((second) => first + second))
  .filter(
    (code) => english.of(code) && !OTHERS.includes(code) && new Intl.Locale(`und-${code}`).region === code,
  );

const countries = Object.keys(languages).map((language) => {
  const names = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
  return `"${language}":${JSON.stringify(codes.map((code) => names.of(code) ?? english.of(code)))}`;
});

writeFileSync(
  'config/places.json',
  `{"codes":${JSON.stringify(codes)},\n"timeZones":${JSON.stringify(Intl.supportedValuesOf('timeZone'))},\n"names":{\n${countries.join(',\n')}}}\n`,
);
