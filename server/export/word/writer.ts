import { colors } from '@/config/theme';
import { markup, type Content, type Markup } from '@/reports/html/markup';
import { printable, RIGHT_TO_LEFT, startsRightToLeft } from '@/reports/text';
import { Refusal } from '../../errors';

// The body is written as WordprocessingML text, since the library's tree of a long report fills 900 MB and is
// serialised in one step. Word is strict about the order of the elements within a set of properties.

/** About twice a report of 2,000 findings. Each run costs time and memory, however short its text. */
const MOST_RUNS = 100_000;

const RIGHT_LETTER = `[${RIGHT_TO_LEFT}]`;
const LEFT_LETTER = `[^\\P{L}${RIGHT_TO_LEFT}]`;
/** A stretch of one direction's letters, with the signs between them and the digits that they end in. */
const stretchOf = (letter: string) =>
  new RegExp(`(${letter}(?:\\P{L}*${letter})*(?:[\\p{M}\\d./:-]*[\\p{M}\\d])?)`, 'u');
const [RIGHT_STRETCH, LEFT_STRETCH] = [stretchOf(RIGHT_LETTER), stretchOf(LEFT_LETTER)];

export interface Cell {
  content: Markup[];
  fill?: string;
  /** Reaches to the end of its row. */
  wide?: boolean;
}

interface Layout {
  style?: string;
  keepNext?: boolean;
  spaceBefore?: number;
  rightToLeft?: boolean;
  alignEnd?: boolean;
}

interface Look {
  bold?: boolean;
  color?: string;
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

const toggle = (name: string, on: boolean): Markup => markup`<w:${name}${!on && markup` w:val="false"`}/>`;

function run(text: string, { bold, color }: Look, rightToLeft: boolean): Markup {
  const properties = markup`
    ${bold && markup`<w:b/><w:bCs/>`}
    ${color && markup`<w:color w:val="${hex(color)}"/>`}
    ${rightToLeft && markup`<w:rtl/>`}`;
  return markup`
    <w:r>
      ${properties.source !== '' && markup`<w:rPr>${properties}</w:rPr>`}
      <w:t xml:space="preserve">${text}</w:t>
    </w:r>`;
}

/** A value that the word processor works out. */
export const field = (name: 'PAGE' | 'NUMPAGES'): Markup => markup`
  <w:r>
    <w:fldChar w:fldCharType="begin"/><w:instrText xml:space="preserve">${name}</w:instrText>
    <w:fldChar w:fldCharType="separate"/><w:fldChar w:fldCharType="end"/>
  </w:r>`;

function tableCell({ content, fill, wide }: Cell, widthsOnward: number[]): Markup {
  return markup`
    <w:tc>
      <w:tcPr>
        <w:tcW w:type="dxa" w:w="${wide ? sum(widthsOnward) : widthsOnward[0]}"/>
        ${wide && markup`<w:gridSpan w:val="${widthsOnward.length}"/>`}
        ${fill && markup`<w:shd w:fill="${hex(fill)}" w:color="auto" w:val="clear"/>`}
      </w:tcPr>
      ${content.length > 0 ? content : markup`<w:p/>`}
    </w:tc>`;
}

/** Paragraphs and tables in a document's writing direction. Lengths are in twentieths of a point. */
export class Writer {
  private runCount = 0;

  constructor(
    private readonly rightToLeft: boolean,
    private readonly width: number,
  ) {}

  /** Word takes a run's direction from its mark and not from its letters, so mixed text is split. */
  runs(line: string, rightToLeft = this.rightToLeft, look: Look = {}): Content {
    const pieces = line.split(rightToLeft ? LEFT_STRETCH : RIGHT_STRETCH);
    this.runCount += pieces.length;
    if (this.runCount > MOST_RUNS) {
      throw new Refusal(413, 'tooLarge', `A Word file can hold at most ${MOST_RUNS} lines of text.`);
    }
    return pieces.map((text, index) => text && run(text, look, rightToLeft === (index % 2 === 0)));
  }

  paragraph(runs: Content, layout: Layout = {}): Markup {
    const { style, keepNext, spaceBefore, alignEnd, rightToLeft = this.rightToLeft } = layout;
    return markup`
      <w:p>
        <w:pPr>
          ${style && markup`<w:pStyle w:val="${style}"/>`}
          ${keepNext && markup`<w:keepNext/>`}
          ${toggle('bidi', rightToLeft)}
          ${!!spaceBefore && markup`<w:spacing w:before="${spaceBefore}"/>`}
          ${alignEnd && markup`<w:jc w:val="end"/>`}
        </w:pPr>
        ${runs}
      </w:p>`;
  }

  /** A paragraph per line, each read in its own direction and set against the document's starting edge. */
  text(text: string, layout: Layout = {}, look?: Look): Markup[] {
    return printable(text)
      .split('\n')
      .map((line) => {
        const rightToLeft = startsRightToLeft(line) ?? (line ? false : this.rightToLeft);
        const alignEnd = rightToLeft !== this.rightToLeft;
        return this.paragraph(this.runs(line, rightToLeft, look), { rightToLeft, alignEnd, ...layout });
      });
  }

  /** As wide as the page, with columns in the proportions of `shares`. It comes a row at a time. */
  *table(shares: number[], rows: Iterable<Cell[]>, options: TableOptions = {}): Generator<Markup> {
    const { whole, ruled = true } = options;
    const widths = shares.map((share) => Math.floor((this.width * share) / sum(shares)));
    const none = markup`w:val="nil"`;
    const rule = ruled ? markup`w:val="single" w:color="${hex(colors.hairline)}" w:sz="4"` : none;
    yield markup`
      <w:tbl>
        <w:tblPr>
          ${toggle('bidiVisual', this.rightToLeft)}
          <w:tblW w:type="dxa" w:w="${this.width}"/>
          <w:tblBorders>
            <w:top ${rule}/><w:left ${none}/><w:bottom ${rule}/><w:right ${none}/>
            <w:insideH ${rule}/><w:insideV ${none}/>
          </w:tblBorders>
          <w:tblLayout w:type="fixed"/>
          <w:tblCellMar>
            <w:top w:type="dxa" w:w="50"/><w:left w:type="dxa" w:w="100"/>
            <w:bottom w:type="dxa" w:w="50"/><w:right w:type="dxa" w:w="100"/>
          </w:tblCellMar>
        </w:tblPr>
        <w:tblGrid>${widths.map((width) => markup`<w:gridCol w:w="${width}"/>`)}</w:tblGrid>`;
    let heads = options.headed;
    for (const cells of rows) {
      const properties = markup`${whole && markup`<w:cantSplit/>`}${heads && markup`<w:tblHeader/>`}`;
      yield markup`
        <w:tr>
          ${properties.source !== '' && markup`<w:trPr>${properties}</w:trPr>`}
          ${cells.map((cell, column) => tableCell(cell, widths.slice(column)))}
        </w:tr>`;
      heads = false;
    }
    yield markup`</w:tbl>`;
  }
}
