// Writes reports/coverage.json: the characters that each of the reports' fonts has.
import { writeFileSync } from 'node:fs';
import { fontCoverage } from './glyphs/coverage';

writeFileSync('reports/coverage.json', `${JSON.stringify(fontCoverage(), null, 2)}\n`);
