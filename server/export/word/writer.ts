import {
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
  type IParagraphOptions,
  type IRunOptions,
  type ParagraphChild,
} from 'docx';
import { colors } from '@/config/theme';
import { printable, startsRightToLeft } from '@/reports/text';
import { Refusal } from '../../errors';

/** About twice a report of 2,000 findings. Each run costs time and memory, however short its text. */
const MOST_RUNS = 100_000;

const RIGHT_TO_LEFT = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFF';
const RIGHT_LETTER = `[${RIGHT_TO_LEFT}]`;
const LEFT_LETTER = `[^\\P{L}${RIGHT_TO_LEFT}]`;
/** A stretch of one direction's letters, with the signs between them and the digits that they end in. */
const stretchOf = (letter: string) =>
  new RegExp(`(${letter}(?:\\P{L}*${letter})*(?:[\\p{M}\\d./:-]*[\\p{M}\\d])?)`, 'u');
const [RIGHT_STRETCH, LEFT_STRETCH] = [stretchOf(RIGHT_LETTER), stretchOf(LEFT_LETTER)];

export interface Cell {
  content: Paragraph[];
  fill?: string;
  /** Reaches to the end of its row. */
  wide?: boolean;
}

interface TableOptions {
  /** The first row is repeated on each page. */
  headed?: boolean;
  ruled?: boolean;
  /** No row breaks across pages. Word would cut off one that is taller than a page. */
  whole?: boolean;
}

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

export const hex = (color: string): string => color.slice(1).replace(/^(.)(.)(.)$/, '$1$1$2$2$3$3');

/** Paragraphs and tables in a document's writing direction. Lengths are in twentieths of a point. */
export class Writer {
  private runCount = 0;

  constructor(
    private readonly rightToLeft: boolean,
    private readonly width: number,
  ) {}

  /** Word takes a run's direction from its mark and not from its letters, so mixed text is split. */
  runs(line: string, rightToLeft = this.rightToLeft, look: IRunOptions = {}): TextRun[] {
    const pieces = line.split(rightToLeft ? LEFT_STRETCH : RIGHT_STRETCH);
    this.runCount += pieces.length;
    if (this.runCount > MOST_RUNS) {
      throw new Refusal(413, 'tooLarge', `A Word file can hold at most ${MOST_RUNS} lines of text.`);
    }
    return pieces.flatMap((text, index) =>
      text ? new TextRun({ ...look, text, rightToLeft: rightToLeft === (index % 2 === 0) || undefined }) : [],
    );
  }

  paragraph(children: ParagraphChild[], options: IParagraphOptions = {}): Paragraph {
    return new Paragraph({ bidirectional: this.rightToLeft, ...options, children });
  }

  /** A paragraph per line, each read in its own direction and set against the document's starting edge. */
  text(text: string, options: IParagraphOptions = {}, look?: IRunOptions): Paragraph[] {
    return printable(text)
      .split('\n')
      .map((line) => {
        const bidirectional = startsRightToLeft(line) ?? (line ? false : this.rightToLeft);
        const alignment = bidirectional === this.rightToLeft ? undefined : 'end';
        return this.paragraph(this.runs(line, bidirectional, look), { bidirectional, alignment, ...options });
      });
  }

  /** As wide as the page, with columns in the proportions of `shares`. */
  table(shares: number[], rows: Cell[][], { headed, whole, ruled = true }: TableOptions = {}): Table {
    const widths = shares.map((share) => Math.floor((this.width * share) / sum(shares)));
    const none = { style: 'nil' } as const;
    const rule = ruled ? ({ style: 'single', size: 4, color: hex(colors.hairline) } as const) : none;
    return new Table({
      width: { size: this.width, type: 'dxa' },
      columnWidths: widths,
      layout: 'fixed',
      visuallyRightToLeft: this.rightToLeft,
      margins: { top: 50, bottom: 50, left: 100, right: 100 },
      borders: {
        top: rule,
        bottom: rule,
        insideHorizontal: rule,
        left: none,
        right: none,
        insideVertical: none,
      },
      rows: rows.map(
        (cells, index) =>
          new TableRow({
            cantSplit: whole,
            tableHeader: (headed && index === 0) || undefined,
            children: cells.map(
              ({ content, fill, wide }, column) =>
                new TableCell({
                  children: content,
                  columnSpan: wide ? widths.length - column : undefined,
                  width: { size: wide ? sum(widths.slice(column)) : widths[column]!, type: 'dxa' },
                  shading: fill ? { type: 'clear', color: 'auto', fill: hex(fill) } : undefined,
                }),
            ),
          }),
      ),
    });
  }
}
