import { openSync, type Font } from 'fontkit';
import { fontPaths } from './files';

/** The lengths of the runs of code points that the font lacks and has, in turn. */
function runsOf(font: Font): number[] {
  const runs: number[] = [];
  let next = 0;
  for (const code of font.characterSet
    .filter((one) => font.hasGlyphForCodePoint(one))
    .sort((a, b) => a - b)) {
    if (runs.length > 0 && code === next) runs[runs.length - 1]!++;
    else runs.push(code - next, 1);
    next = code + 1;
  }
  return runs;
}

export const fontCoverage = (): Record<string, string> =>
  Object.fromEntries(
    fontPaths()
      .filter(({ weight }) => weight === 400)
      .map(({ family, path }) => [
        family,
        runsOf(openSync(path) as Font)
          .map((run) => run.toString(36))
          .join(' '),
      ]),
  );
