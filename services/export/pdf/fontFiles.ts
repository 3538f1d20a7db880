/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset when it is required. */
import type { Family } from '@/reports/fonts';

/** Each family's asset by weight. After changing one, run `npx tsx scripts/list-glyphs.ts`. */
export const fontFiles: Record<Family, { 400: number; 600?: number }> = {
  Inter: {
    400: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    600: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  },
  'IBM Plex Sans Arabic': {
    400: require('@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-400-normal.woff2'),
    600: require('@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-600-normal.woff2'),
  },
  'Noto Sans Hebrew': {
    400: require('@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-400-normal.woff2'),
    600: require('@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-600-normal.woff2'),
  },
  'Noto Sans Devanagari': {
    400: require('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2'),
    600: require('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-600-normal.woff2'),
  },
  'Noto Sans Thai': {
    400: require('@fontsource/noto-sans-thai/files/noto-sans-thai-thai-400-normal.woff2'),
    600: require('@fontsource/noto-sans-thai/files/noto-sans-thai-thai-600-normal.woff2'),
  },
  'Noto Sans JP': { 400: require('@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-400-normal.woff2') },
  'Noto Sans KR': { 400: require('@fontsource/noto-sans-kr/files/noto-sans-kr-korean-400-normal.woff2') },
  'Noto Sans SC': {
    400: require('@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2'),
  },
  'Noto Emoji': { 400: require('@fontsource/noto-emoji/files/noto-emoji-emoji-400-normal.woff2') },
  'Noto Sans Symbols': {
    400: require('@fontsource/noto-sans-symbols/files/noto-sans-symbols-symbols-400-normal.woff2'),
  },
  'Noto Sans Symbols 2': {
    400: require('@fontsource/noto-sans-symbols-2/files/noto-sans-symbols-2-symbols-400-normal.woff2'),
  },
  'Noto Sans Math': {
    400: require('@fontsource/noto-sans-math/files/noto-sans-math-latin-400-normal.woff2'),
  },
};
