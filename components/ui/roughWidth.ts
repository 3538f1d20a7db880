/** In ems: marks take no room, East Asian characters a square, and Greek and Cyrillic more than Latin. */
function widthOf(character: string): number {
  if (/\p{M}/u.test(character)) return 0;
  if (/[\u2E80-\uD7AF]/.test(character)) return 1;
  return /[\u0370-\u052F]/.test(character) ? 0.63 : 0.56;
}

/** About how wide a label is, for layouts that give way to a long translation. Phones cannot ask beforehand. */
export const roughWidth = (text: string, fontSize: number): number =>
  fontSize * [...text].reduce((sum, character) => sum + widthOf(character), 0);
