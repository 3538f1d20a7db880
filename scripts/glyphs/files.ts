import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface FontPath {
  family: string;
  weight: number;
  path: string;
}

/** The files that `fontFiles.ts` names. Only Metro can load that module, so it is read as text. */
export function fontPaths(): FontPath[] {
  const source = readFileSync('services/export/pdf/fontFiles.ts', 'utf8');
  return [...source.matchAll(/^ {2}'?([\w ]+)'?: \{([^}]+)\}/gm)].flatMap(([, family, files]) =>
    [...files!.matchAll(/(\d+): require\('(.+?)'\)/g)].map(([, weight, file]) => ({
      family: family!,
      weight: Number(weight),
      path: join('node_modules', file!),
    })),
  );
}
