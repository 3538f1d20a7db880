import ranges from '@fontsource-variable/inter/unicode.json';
import { Asset } from 'expo-asset';

const subsets: Partial<Record<keyof typeof ranges, number>> = {
  cyrillic: require('@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2'),
  greek: require('@fontsource-variable/inter/files/inter-greek-wght-normal.woff2'),
  vietnamese: require('@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2'),
  'latin-ext': require('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2'),
  latin: require('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
};

// The browser fetches a subset when a screen first shows one of its characters, and draws the text meanwhile.
for (const [subset, file] of Object.entries(subsets)) {
  const unicodeRange = ranges[subset as keyof typeof ranges];
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace('Inter', source, { unicodeRange, weight: '100 900', display: 'swap' }));
}
