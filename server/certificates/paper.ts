import { join } from 'node:path';
import PDFDocument from 'pdfkit';
import { serverRoot } from '../root';

const MARGIN = 56;
const LABEL_WIDTH = 176;
const BODY_SIZE = 11;
const LINE_GAP = 3;
/** A taller entry may run over the end of a page, so that no page is left half empty. */
const MAX_KEPT_TOGETHER = 260;
const PHOTO = { width: 108, height: 81, gap: 6, above: 2, inRow: 4 };
const ink = {
  heading: '#295E94',
  body: '#1E293B',
  quiet: '#5B6B82',
  rule: '#CBD5E1',
  tile: '#F1F5F9',
  tick: '#047857',
};
const words = new Intl.Segmenter('th', { granularity: 'word' });

interface TextStyle {
  size?: number;
  bold?: boolean;
  colour?: keyof typeof ink;
  indent?: number;
}

/** Thai has no spaces between words, so PDFKit is shown where a line may break. */
const breakable = (text: string): string =>
  text
    .replaceAll('\t', ' ')
    .replace(/\p{Script=Thai}+/gu, (run) => Array.from(words.segment(run), (word) => word.segment).join('\u200b'));

/** The font has no emoji and would print empty boxes, so the paper says where they stood. */
const withoutEmoji = (text: string): string =>
  text.replace(/(?:(?:\p{Extended_Pictographic}\ufe0f|\p{Emoji_Presentation})\u200d?)+/gu, '[emoji]');

const printable = (text: string): string => breakable(withoutEmoji(text));

/** An A4 document in Thai and English, written from top to bottom over as many pages as it needs. */
export class Paper {
  private readonly pdf: PDFKit.PDFDocument;
  private readonly width: number;
  private headingEnd = 0;

  constructor(title: string, date: Date) {
    const font = (weight: string): string => join(serverRoot, 'fonts', `Sarabun-${weight}.ttf`);
    this.pdf = new PDFDocument({
      size: 'A4',
      margin: MARGIN,
      bufferPages: true,
      font: font('Regular'),
      info: { Title: title, CreationDate: date },
    });
    this.pdf.registerFont('regular', font('Regular')).registerFont('bold', font('Bold'));
    this.width = this.pdf.page.width - 2 * MARGIN;
  }

  private makeRoom(height: number): void {
    if (this.pdf.y + height > this.pdf.page.height - MARGIN) this.pdf.addPage();
  }

  private heightOf(text: string, { size = BODY_SIZE, indent = 0 }: TextStyle): number {
    const layout = { width: this.width - indent, lineGap: LINE_GAP };
    return this.pdf.font('regular').fontSize(size).heightOfString(printable(text), layout);
  }

  text(text: string, { size = BODY_SIZE, bold = false, colour = 'body', indent = 0 }: TextStyle = {}): void {
    this.pdf
      .font(bold ? 'bold' : 'regular')
      .fontSize(size)
      .fillColor(ink[colour]);
    this.pdf.text(printable(text), MARGIN + indent, this.pdf.y, { width: this.width - indent, lineGap: LINE_GAP });
  }

  rule(): void {
    const y = this.pdf.y + 3;
    this.pdf
      .moveTo(MARGIN, y)
      .lineTo(MARGIN + this.width, y)
      .lineWidth(0.6)
      .stroke(ink.rule);
    this.pdf.y = y + 9;
  }

  heading(text: string): void {
    this.pdf.y += 14;
    this.makeRoom(PHOTO.height + 44);
    this.text(text, { size: 13, bold: true, colour: 'heading' });
    this.rule();
    this.headingEnd = this.pdf.y;
  }

  fact(label: string, value: string): void {
    this.makeRoom(40);
    const top = this.pdf.y;
    this.text(label, { size: 10, colour: 'quiet' });
    this.pdf.y = top - 1;
    this.text(value, { bold: true, indent: LABEL_WIDTH });
    this.pdf.y += 4;
  }

  /** A ticked or bulleted entry, with quieter lines and photos under it. */
  entry(mark: 'tick' | 'bullet', text: string, notes: string[], photoPaths: string[]): void {
    const indent = 18;
    const noteStyle = { size: 9.5, colour: 'quiet', indent } as const;
    const photoRows = Math.ceil(photoPaths.length / PHOTO.inRow);
    const wordsHeight = this.heightOf(text, { indent }) + this.heightOf(notes.join('\n'), noteStyle);
    const height = wordsHeight + photoRows * (PHOTO.above + PHOTO.height + PHOTO.gap);
    // The first entry stays with its heading, which has made room for it to start.
    if (this.pdf.y !== this.headingEnd) this.makeRoom(Math.min(height, MAX_KEPT_TOGETHER));

    const { pdf } = this;
    if (mark === 'bullet') pdf.circle(MARGIN + 5, pdf.y + 8, 2).fill(ink.quiet);
    else
      pdf
        .path(`M ${MARGIN} ${pdf.y + 8} l 3.5 3.5 l 7 -8`)
        .lineWidth(1.6)
        .stroke(ink.tick);
    this.text(text, { indent });
    notes.forEach((note) => this.text(note, noteStyle));
    this.photos(photoPaths, indent);
    pdf.y += 5;
  }

  photos(paths: string[], indent = 0): void {
    const { width, height, gap, above, inRow } = PHOTO;
    for (let first = 0; first < paths.length; first += inRow) {
      this.makeRoom(height + gap);
      const top = this.pdf.y + above;
      paths.slice(first, first + inRow).forEach((path, column) => {
        const left = MARGIN + indent + column * (width + gap);
        this.pdf.rect(left, top, width, height).fill(ink.tile);
        this.pdf.image(path, left, top, { fit: [width, height], align: 'center', valign: 'center' });
      });
      this.pdf.y = top + height + gap;
    }
  }

  /** Numbers the pages, and answers with the file's bytes. */
  finish(footer: string): NodeJS.ReadableStream {
    const { pdf } = this;
    const { count } = pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      pdf.switchToPage(page);
      pdf.page.margins.bottom = 0;
      pdf.y = pdf.page.height - MARGIN + 12;
      this.text(`${footer} · ${page + 1}/${count}`, { size: 8, colour: 'quiet' });
    }
    pdf.end();
    return pdf;
  }
}
