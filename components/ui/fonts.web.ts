/// <reference lib="dom.iterable" />
/* eslint-disable @typescript-eslint/no-require-imports -- Metro loads assets through require. */
import { Asset } from 'expo-asset';

/** Where ranges overlap, the browser tries the later one first. Other scripts use the system's fonts. */
const subsets: [unicodeRange: string, file: number][] = [
  ['U+400-45F, U+490-491', require('@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2')],
  ['U+370-3FF', require('@fontsource-variable/inter/files/inter-greek-wght-normal.woff2')],
  ['U+100-2FF, U+1E00-1E9F', require('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2')],
  ['U+1A0-1B0, U+1EA0-1EF9', require('@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2')],
  ['U+0-FF, U+131, U+2000-2212', require('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2')],
];

// The browser fetches a subset when a screen first shows one of its characters, and draws the text meanwhile.
for (const [unicodeRange, file] of subsets) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace('Inter', source, { unicodeRange, weight: '100 900', display: 'swap' }));
}
