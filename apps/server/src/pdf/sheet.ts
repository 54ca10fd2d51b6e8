import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { letOthersRun } from '../db/batches';

// An embedded font, because PDF's built-in ones stop at Western European letters.
const fontFile = (name: string) => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

const MARGIN = 48;
const FOOT_ROOM = 64;
const CELL_GAP = 10;
const ROWS_BETWEEN_PAUSES = 50;
const INK = { text: '#0F172A', muted: '#475569', line: '#CBD5E1', accent: '#0369A1', warning: '#B91C1C' };

export interface TextStyle {
  size?: number;
  bold?: boolean;
  ink?: keyof typeof INK;
  align?: 'left' | 'right';
}

export interface Column {
  title: string;
  /** Its part of the page's width, against the other columns'. */
  share: number;
  align?: 'right';
}

type Cell = TextStyle & { text: string; share: number };

/** An A4 page that is written from top to bottom, and continues on further pages. Every PDF is made with it. */
export class Sheet {
  private readonly width: number;

  constructor(private readonly pdf: PDFKit.PDFDocument) {
    this.width = pdf.page.width - 2 * MARGIN;
  }

  private styled({ size = 9.5, bold, ink = 'text' }: TextStyle) {
    return this.pdf
      .font(bold ? 'bold' : 'regular')
      .fontSize(size)
      .fillColor(INK[ink]);
  }

  private placed(cells: Cell[]) {
    const unit =
      (this.width - CELL_GAP * (cells.length - 1)) / cells.reduce((sum, { share }) => sum + share, 0);
    let x = MARGIN;
    return cells.map((cell) => {
      const box = { width: cell.share * unit, align: cell.align, lineGap: 2 };
      const text = cell.text
        .replace(/\r\n?/g, '\n')
        .replace(/\n{3,}/g, '\n\n')
        .replace(/[^\P{Cc}\n]/gu, ' ');
      const place = { ...cell, text, x, box, height: this.styled(cell).heightOfString(text, box) };
      x += box.width + CELL_GAP;
      return place;
    });
  }

  /** Writes cells side by side, on a new page if they do not fit on this one. */
  private row(cells: Cell[], onNewPage?: () => void): void {
    const placed = this.placed(cells);
    const height = Math.max(...placed.map((cell) => cell.height));
    if (this.makeRoom(height)) onNewPage?.();
    const top = this.pdf.y;
    for (const cell of placed) this.styled(cell).text(cell.text, cell.x, top, cell.box);
    this.pdf.y = top + height;
  }

  private makeRoom(height: number): boolean {
    const isFull = this.pdf.y + height > this.pdf.page.maxY();
    if (isFull) this.pdf.addPage();
    return isFull;
  }

  private rule(): void {
    const y = this.pdf.y + 3;
    this.pdf
      .moveTo(MARGIN, y)
      .lineTo(MARGIN + this.width, y)
      .lineWidth(0.5)
      .stroke(INK.line);
    this.pdf.y = y + 5;
  }

  space(points = 18): void {
    this.pdf.y += points;
  }

  paragraph(text: string, style: TextStyle = {}): void {
    this.row([{ text, share: 1, ...style }]);
  }

  /** The document's kind in large letters, with lines such as its number and date at the right. */
  title(title: string, details: string[]): void {
    this.row([
      { text: title.toUpperCase(), share: 3, size: 20, bold: true, ink: 'accent' },
      { text: details.join('\n'), share: 2, align: 'right' },
    ]);
    this.space(8);
    this.rule();
    this.space(12);
  }

  heading(text: string): void {
    this.space();
    this.makeRoom(70);
    this.paragraph(text, { size: 12, bold: true });
    this.space(6);
  }

  /** Labelled blocks side by side, such as seller and buyer. Empty lines are left out. */
  parties(blocks: { label: string; name: string; lines: (string | null)[] }[]): void {
    this.row(blocks.map(({ label }) => ({ text: label.toUpperCase(), share: 1, size: 8, ink: 'muted' })));
    this.row(blocks.map(({ name }) => ({ text: name, share: 1, size: 11, bold: true })));
    this.row(blocks.map(({ lines }) => ({ text: lines.filter(Boolean).join('\n'), share: 1 })));
    this.space();
  }

  /** The column titles repeat on each page. */
  async table(columns: Column[], rows: string[][], total?: string[]): Promise<void> {
    const cells = (texts: string[], style: TextStyle) =>
      columns.map(({ share, align }, at) => ({ text: texts[at] ?? '', share, align, size: 8.5, ...style }));
    const writeTitles = () => {
      this.row(
        cells(
          columns.map(({ title }) => title),
          { size: 8, bold: true, ink: 'muted' },
        ),
      );
      this.rule();
    };
    this.makeRoom(50);
    writeTitles();
    for (const [at, texts] of rows.entries()) {
      this.row(cells(texts, {}), writeTitles);
      this.rule();
      if (at % ROWS_BETWEEN_PAUSES === ROWS_BETWEEN_PAUSES - 1) await letOthersRun();
    }
    if (total) this.row(cells(total, { bold: true }), writeTitles);
  }

  /** Labels and amounts at the right of the page; the last is the grand total. */
  totals(lines: [label: string, amount: string][]): void {
    this.space(8);
    this.makeRoom(18 * lines.length);
    for (const [at, [label, amount]] of lines.entries()) {
      const style = { align: 'right', ...(at === lines.length - 1 && { bold: true, size: 11 }) } as const;
      this.row([
        { text: label, share: 3, ...style },
        { text: amount, share: 1, ...style },
      ]);
      this.space(3);
    }
  }

  /** Writes the reference and page number at the foot of every page. */
  numberPages(reference: string): void {
    const { count } = this.pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      this.pdf.switchToPage(page);
      const box = { width: this.width, height: 12, align: 'center', ellipsis: true } as const;
      this.styled({ size: 7.5, ink: 'muted' }).text(
        `Page ${page + 1} of ${count} · ${reference}`,
        MARGIN,
        this.pdf.page.height - 44,
        box,
      );
    }
  }
}

/** The same content and date give the same bytes. */
export async function makePdf(
  about: { title: string; date: number },
  write: (sheet: Sheet) => Promise<void>,
): Promise<Buffer> {
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOT_ROOM },
    bufferPages: true,
    lang: 'en',
    info: { Title: about.title, CreationDate: new Date(about.date), Creator: 'Fleet Manager' },
  });
  pdf.registerFont('regular', fontFile('DejaVuSans')).registerFont('bold', fontFile('DejaVuSans-Bold'));
  const sheet = new Sheet(pdf);
  await write(sheet);
  sheet.numberPages(about.title);
  pdf.end();
  return buffer(pdf);
}
