import type { Line, Run, Typesetter } from "./typesetter";

export const INK = {
    text: "#26231D",
    quiet: "#656158",
    accent: "#0059E0",
    rule: "#E7E2D8",
    tint: "#F7F4EF",
} as const;

/** Lengths are in points. */
export interface TextStyle {
    size?: number;
    bold?: boolean;
    color?: string;
    align?: "left" | "center" | "right";
    /** The left edge and the room. The page's own, unless given. */
    x?: number;
    width?: number;
    /** Space below. */
    after?: number;
}

export type Cell = string | (TextStyle & { text: string });

export interface TableStyle {
    /** Each column's share of the width. */
    widths: number[];
    columns?: TextStyle[];
    /** The first row is a heading, repeated on each page. */
    header?: boolean;
    size?: number;
}

/** South and Southeast Asian scripts draw letters out of order, so copying needs the text itself. */
const REORDERED_SCRIPTS = /[\u0900-\u109f\u1780-\u17ff]/;

const BODY_SIZE = 10;
const LEADING = 1.4;
const CELL_GAP = 10;
const CELL_PADDING = 3;

/**
 * Writes downwards from `y`, and goes on to a new page when one is full. Draw shapes with `doc`,
 * but never text: only this class finds a font for every character.
 */
export class Page {
    readonly left: number;
    readonly width: number;
    y: number;

    constructor(
        readonly doc: PDFKit.PDFDocument,
        private readonly typesetter: Typesetter,
    ) {
        const { margins, width } = doc.page;
        this.left = margins.left;
        this.width = width - margins.left - margins.right;
        this.y = margins.top;
    }

    get bottom(): number {
        return this.doc.page.maxY();
    }

    newPage(): void {
        this.doc.addPage();
        this.y = this.doc.page.margins.top;
    }

    /** Starts a new page unless this much room is left. */
    keep(height: number): void {
        if (this.y + height > this.bottom) this.newPage();
    }

    heightOf(text: string, style: TextStyle = {}): number {
        return this.lines(text, style).length * lineHeight(style);
    }

    /** A paragraph at `y`. */
    text(text: string, style: TextStyle = {}): void {
        for (const line of this.lines(text, style)) {
            this.keep(lineHeight(style));
            this.y = this.draw(line, this.y, style);
        }
        this.y += style.after ?? 0;
    }

    /** Text at a place of its own, which leaves `y` alone. Gives the height at which it ends. */
    textAt(text: string, top: number, style: TextStyle = {}): number {
        const end = this.lines(text, style).reduce((y, line) => this.draw(line, y, style), top);
        return end + (style.after ?? 0);
    }

    heading(text: string, size = 12): void {
        this.y += size * 0.8;
        this.keep(size * 5);
        this.text(text, { size, bold: true, after: 3 });
    }

    rule(color: string = INK.rule, thickness = 0.5): void {
        this.doc.rect(this.left, this.y, this.width, thickness).fill(color);
    }

    /** Labels with their values beside them. */
    rows(rows: { label: string; value: string }[], size?: number): void {
        const cells = rows.map(({ label, value }) => [label, value]);
        this.table(cells, { widths: [2, 3], columns: [{ color: INK.quiet }], size });
    }

    table(rows: Cell[][], table: TableStyle): void {
        for (const [index, row] of rows.entries()) {
            const cells = this.placeCells(row, table, Boolean(table.header) && index === 0);
            const height = Math.max(...cells.map((cell) => this.heightOf(cell.text, cell)));
            if (this.y + height + 2 * CELL_PADDING > this.bottom) {
                this.newPage();
                if (table.header && index > 0) this.table([rows[0]], table);
            }
            for (const cell of cells) this.textAt(cell.text, this.y + CELL_PADDING, cell);
            this.y += height + 2 * CELL_PADDING;
            this.rule();
        }
    }

    private placeCells(row: Cell[], table: TableStyle, bold: boolean): Exclude<Cell, string>[] {
        const { widths, columns, size } = table;
        const unit = (this.width + CELL_GAP) / widths.reduce((sum, share) => sum + share);
        let x = this.left;
        return row.map((cell, at) => {
            const place = { x, width: widths[at] * unit - CELL_GAP };
            x += widths[at] * unit;
            const own = typeof cell === "string" ? { text: cell } : cell;
            return { size, bold, ...columns?.[at], ...own, ...place };
        });
    }

    private lines(text: string, style: TextStyle): Line[] {
        const { bold, width = this.width, size = BODY_SIZE } = style;
        return this.typesetter.lines(text, bold ? "bold" : "regular", width, (run) =>
            this.measure(run, size),
        );
    }

    private measure({ font, text }: Run, size: number): number {
        // pdfkit takes a parsed font, which its types do not yet know.
        return this.doc.font(font as never, size).widthOfString(text);
    }

    private draw(line: Line, top: number, style: TextStyle): number {
        const { size = BODY_SIZE, width = this.width, align = "left" } = style;
        let x =
            (style.x ?? this.left) +
            (width - line.width) * { left: 0, center: 0.5, right: 1 }[align];
        this.doc.fillColor(style.color ?? INK.text);
        for (const run of line.runs) {
            const advance = this.measure(run, size);
            const reordered = REORDERED_SCRIPTS.test(run.text);
            if (reordered) this.doc.markContent("Span", { actual: run.text });
            this.doc.text(run.text, x, top + size * 1.05, {
                lineBreak: false,
                baseline: "alphabetic",
            });
            if (reordered) this.doc.endMarkedContent();
            x += advance;
        }
        return top + lineHeight(style);
    }
}

function lineHeight({ size = BODY_SIZE }: TextStyle): number {
    return size * LEADING;
}
