/** Design tokens, shared by Tailwind, icons and reports. */
export const colors = {
  brand: { DEFAULT: '#00529B', dark: '#003F78', tint: '#EFF6FF', edge: '#DBEAFE' },
  page: '#F8FAFC',
  card: '#FFFFFF',
  hairline: '#E2E8F0',
  field: '#64748B',
  /** `muted` has enough contrast on white only. */
  ink: { DEFAULT: '#1E293B', soft: '#475569', muted: '#64748B' },
} as const;

export const tones = {
  overdue: { text: '#991B1B', fill: '#FEF2F2', border: '#FECACA' },
  upcoming: { text: '#92400E', fill: '#FFFBEB', border: '#FDE68A' },
  valid: { text: '#065F46', fill: '#ECFDF5', border: '#A7F3D0' },
  open: { text: '#1E40AF', fill: '#EFF6FF', border: '#DBEAFE' },
  neutral: { text: '#475569', fill: '#F1F5F9', border: '#E2E8F0' },
} as const;

export type Tone = keyof typeof tones;

export const widths = {
  phone: 375,
  tablet: 768,
  desktop: 1024,
  wide: 1440,
  page: 1200,
  drawer: 256,
} as const;

/** The colours of a new team's risk levels. */
export const riskColors = { low: '#15803D', medium: '#F59E0B', high: '#DC2626' } as const;

/** Black or white, whichever has more contrast on a `#RGB` or `#RRGGBB` colour. One of them always reaches 4.5. */
export function inkOn(color: string): string {
  const long = color.length === 4 ? color.replace(/\w/g, '$&$&') : color;
  const linear = (at: number) => {
    const channel = parseInt(long.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5) > 0.179 ? '#000000' : '#FFFFFF';
}
