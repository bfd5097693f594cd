import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import type { Worker } from "tesseract.js";
import type { Word } from "@mortgage/core/reading/page";
import type { Raster } from "./raster";

/** Its edges are pixels of its line's picture. */
export type LineWord = Omit<Word, "top" | "bottom">;

/** No core is left free, since this process gives way to requests. */
const MOST_WORKERS = Math.min(availableParallelism(), 4);
/** Fewer are read sooner than another worker starts. */
const LETTERS_FOR_A_WORKER = 250;
/** What is left of a table's lines, read as part of a word. */
const STRAY = /^[\s|~_‘“"]+|[\s|~_]+$/g;
/** The room that the model was trained with above and below a line's baseline, in capitals. */
const [ABOVE, BELOW] = [1.3, 0.55];

const workers: Promise<Worker>[] = [];

async function startWorker(): Promise<Worker> {
    const { createWorker, OEM, PSM } = await import("tesseract.js");
    const model = new URL("4.0.0_best_int", import.meta.resolve("@tesseract.js-data/eng"));
    // Without these two it downloads the model, and keeps a copy in the working folder.
    const files = { langPath: fileURLToPath(model), cacheMethod: "none" };
    const worker = await createWorker("eng", OEM.LSTM_ONLY, files);
    await worker.setParameters({
        tessedit_pageseg_mode: PSM.RAW_LINE,
        tessedit_do_invert: "0",
        user_defined_dpi: "300",
    });
    return worker;
}

/** Starts the workers that so much text is worth. */
export function expectLetters(letters: number): void {
    while (workers.length < Math.min(MOST_WORKERS, letters / LETTERS_FOR_A_WORKER))
        workers.push(startWorker());
}

export function textOf(words: LineWord[]): string {
    return words.map(({ text }) => text).join(" ");
}

/** From 0 to 1, by the letter. */
export function confidenceOf(words: LineWord[]): number {
    const letters = words.reduce((sum, { text }) => sum + text.length, 0);
    return (
        words.reduce((sum, { text, confidence }) => sum + text.length * confidence, 0) /
        (letters || 1)
    );
}

/** As a PGM file. Figures have no tails, and without room for those their commas are passed over. */
function framed({ data, width, height }: Raster): Buffer {
    const inks = Array.from({ length: height }, (_, y) =>
        data
            .subarray(y * width, (y + 1) * width)
            .reduce((sum, grey) => sum + Number(grey < 128), 0),
    );
    const baseline = inks.findLastIndex((ink) => ink >= Math.max(...inks) / 3) + 1;
    const capital = baseline - inks.findIndex((ink) => ink > 0);
    const rows = (count: number): Buffer =>
        Buffer.alloc(Math.max(0, Math.round(count)) * width, 255);
    const pixels = Buffer.concat([
        rows(ABOVE * capital - baseline),
        data,
        rows(BELOW * capital + baseline - height),
    ]);
    return Buffer.concat([Buffer.from(`P5 ${width} ${pixels.length / width} 255\n`), pixels]);
}

/** Tesseract's edges are often far out, so each word is moved to the gaps in the ink around it. */
function snapped(words: LineWord[], { data, width, height }: Raster): LineWord[] {
    const gaps = [{ left: 0, right: 0 }];
    for (let x = 0; x < width; x++) {
        let y = 0;
        while (y < height && data[y * width + x] >= 128) y++;
        if (y < height) continue;
        if (gaps.at(-1)!.right < x) gaps.push({ left: x, right: x });
        gaps.at(-1)!.right++;
    }
    let before = gaps[0];
    return words.map((word, index) => {
        const next = words[index + 1]?.left ?? width;
        const misfit = ({ left, right }: typeof before): number =>
            Math.abs(right - next) - 2 * Math.min(right - left, height / 2);
        const [after = { left: next, right: next }] = gaps
            .filter(({ left }) => left > before.right)
            .sort((one, other) => misfit(one) - misfit(other));
        const edges = { left: before.right, right: Math.max(after.left, before.right + 1) };
        before = after;
        return { ...word, ...edges };
    });
}

async function wordsIn(worker: Worker, line: Raster): Promise<LineWord[]> {
    const { blocks } = (await worker.recognize(framed(line), {}, { text: false, blocks: true }))
        .data;
    const words = (blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => lines)
        .flatMap((each) => each.words)
        .map(({ text, bbox, confidence }) => ({
            text: text.replace(STRAY, ""),
            left: bbox.x0,
            right: bbox.x1,
            // Only a PDF's own text is certain.
            confidence: Math.min(confidence, 99) / 100,
        }));
    return snapped(words, line).filter(({ text }) => text);
}

/** The words in pictures of one line each. */
export async function readLines(lines: Raster[]): Promise<LineWord[][]> {
    expectLetters(1);
    const read: LineWord[][] = [];
    let next = 0;
    async function work(starting: Promise<Worker>): Promise<void> {
        for (const worker = await starting; next < lines.length;) {
            const index = next++;
            read[index] = await wordsIn(worker, lines[index]);
        }
    }
    await Promise.all(workers.map(work));
    return read;
}
