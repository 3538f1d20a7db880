/** What people paste: a form feed, markup, a formula, signs, an emoji, and Arabic with digits. */
export const AWKWARD_PARTS = ['<b>&"', '=1+1', '≥ 5 kΩ ✓', '🧯', 'رقم الجهاز 12345 معطل'];
export const AWKWARD = `=1+1\f${AWKWARD_PARTS.join(' ')}`;
