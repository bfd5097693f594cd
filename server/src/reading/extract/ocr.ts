import { fileURLToPath } from "node:url";
import type { PageText } from "@mortgage/core/reading/page";
import type { Sharp } from "sharp";
import { createWorker, OEM, PSM, type Worker } from "tesseract.js";

let worker: Promise<Worker> | undefined;

export async function recognize(picture: Sharp): Promise<PageText> {
    worker ??= createWorker("eng", OEM.LSTM_ONLY, {
        langPath: fileURLToPath(
            new URL("4.0.0_best_int", import.meta.resolve("@tesseract.js-data/eng")),
        ),
        cacheMethod: "none",
    });
    const { data: png, info } = await picture
        .flatten({ background: "white" })
        .resize(2200, 2200, { fit: "inside" })
        .toColourspace("b-w")
        .png({ compressionLevel: 0 })
        .toBuffer({ resolveWithObject: true });
    const { data } = await (
        await worker
    ).recognize(
        png,
        { rotateAuto: true, ...{ tessedit_pageseg_mode: PSM.SPARSE_TEXT } },
        { text: false, blocks: true },
    );
    const scale = 1000 / info.width;
    const words = (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => lines)
        .flatMap((line) =>
            line.words.map(({ text, bbox, confidence }) => ({
                text,
                left: bbox.x0 * scale,
                top: line.bbox.y0 * scale,
                right: bbox.x1 * scale,
                bottom: line.bbox.y1 * scale,
                confidence: confidence / 100,
            })),
        );
    return { source: "ocr", height: info.height * scale, words };
}
