import type { ReportContent } from '@/domain/report';
import { printable } from './text';

/** File systems allow 255 bytes a name; three parts of this size leave room for " (1)" and the extension. */
const PART_BYTES = 76;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function clip(text: string): string {
  let clipped = '';
  let bytes = 0;
  for (const character of text) {
    const code = character.codePointAt(0)!;
    bytes += code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
    if (bytes > PART_BYTES) break;
    clipped += character;
  }
  return clipped;
}

const safe = (part: string): string =>
  clip(
    printable(part)
      .replace(/[\u061C\u200E\u200F]/g, '')
      // Forbidden on Windows, or in the file addresses of Android.
      .replace(/[<>:"/\\|?*%#[\]{}^`\s]+/g, ' ')
      .replace(/^[. ]+/, ''),
  ).replace(/[. ]+$/, '');

/** A name that every system accepts, from up to three parts in any script. */
export function fileName(parts: readonly string[], extension: string): string {
  const stem = parts.map(safe).filter(Boolean).join(' - ') || '_';
  return `${stem.replace(RESERVED_ON_WINDOWS, '$1_')}.${extension}`;
}

export const reportFileName = ({ client, inspection }: ReportContent, extension: 'pdf' | 'docx'): string =>
  fileName([client.name, inspection.title, inspection.date], extension);
