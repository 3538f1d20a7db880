import { colors } from './theme';

/** The app's mark for a brand-blue ground: a site pin with a tick, over a signature line. */
export const logo = {
  size: 64,
  paths: [
    { d: 'M32 4a20 20 0 0 1 20 20c0 12-12 22-20 28-8-6-20-16-20-28A20 20 0 0 1 32 4Z', fill: colors.card },
    { d: 'm23 25 6.5 6.5L41.5 19', fill: 'none', stroke: colors.brand.DEFAULT, strokeWidth: 5 },
    { d: 'M18 59h28', fill: 'none', stroke: '#FBBF24', strokeWidth: 4 },
  ],
} as const;
