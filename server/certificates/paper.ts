import { join } from 'node:path';
import PDFDocument from 'pdfkit';
import { serverRoot } from '../root';

const MARGIN = 56;
const LABEL_WIDTH = 176;
const PHOTO = { width: 108, height: 81, gap: 6 };
const ink = { heading: '#295E94', body: '#1E293B', quiet: '#5B6B82', rule: '#CBD5E1', tick: '#047857' };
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

/** An A4 document in Thai and English, written from top to bottom over as many pages as it needs. */
export class Paper {
  private readonly pdf: PDFKit.PDFDocument;
  private readonly width: number;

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

  text(text: string, { size = 11, bold = false, colour = 'body', indent = 0 }: TextStyle = {}): void {
    this.pdf
      .font(bold ? 'bold' : 'regular')
      .fontSize(size)
      .fillColor(ink[colour]);
    this.pdf.text(breakable(text), MARGIN + indent, this.pdf.y, { width: this.width - indent, lineGap: 3 });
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
    this.makeRoom(40);
    const { pdf } = this;
    if (mark === 'bullet') pdf.circle(MARGIN + 5, pdf.y + 8, 2).fill(ink.quiet);
    else
      pdf
        .path(`M ${MARGIN} ${pdf.y + 8} l 3.5 3.5 l 7 -8`)
        .lineWidth(1.6)
        .stroke(ink.tick);
    this.text(text, { indent });
    notes.forEach((note) => this.text(note, { size: 9.5, colour: 'quiet', indent }));
    this.photos(photoPaths, indent);
    pdf.y += 5;
  }

  photos(paths: string[], indent = 0): void {
    const { width, height, gap } = PHOTO;
    const inRow = Math.floor((this.width - indent + gap) / (width + gap));
    for (let first = 0; first < paths.length; first += inRow) {
      this.makeRoom(height + gap);
      const top = this.pdf.y + 2;
      paths.slice(first, first + inRow).forEach((path, column) => {
        this.pdf.image(path, MARGIN + indent + column * (width + gap), top, { fit: [width, height] });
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
