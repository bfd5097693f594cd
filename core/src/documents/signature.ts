import { z } from "zod";
import { optionalText } from "../api/fields";

/** A drawing's own units, whatever the size of the screen or page that shows it. */
export const PAD = { width: 600, height: 240 } as const;
const MAX_STROKES = 100;
const MAX_POINTS = 4000;
/** A stray touch is no signature. */
const LEAST_SPAN = 40;

export type Stroke = [x: number, y: number][];

const BLANK = "Type your name, or draw your signature";

function spanOf(strokes: Stroke[]): number {
    const points = strokes.flat();
    const along = (axis: 0 | 1): number => {
        const places = points.map((point) => point[axis]);
        return Math.max(...places) - Math.min(...places);
    };
    return Math.max(along(0), along(1));
}

const point = z.tuple([z.int().min(0).max(PAD.width), z.int().min(0).max(PAD.height)]);

const typed = optionalText(120).refine((name) => /\p{L}/u.test(name), BLANK);

const drawn = z
    .array(z.array(point).min(1))
    .refine((strokes) => strokes.length <= MAX_STROKES && strokes.flat().length <= MAX_POINTS, {
        message: "That is too much for a signature. Clear it and draw again",
        abort: true,
    })
    .refine((strokes) => spanOf(strokes) >= LEAST_SPAN, "Draw your whole signature, or type it");

export const signatureSchema = z
    .union([typed, drawn], BLANK)
    .describe(`A typed name, or strokes of [x, y] on a pad of ${PAD.width} by ${PAD.height}`);
export type Signature = z.infer<typeof signatureSchema>;

/** What a signer reads beside the field, and what the last page says that they agreed to. */
export const SIGNING_STATEMENT =
    "I have read this document, and I adopt this as my signature on it, with the same effect as one in ink.";

/** The strokes as an SVG path, rounded through their midpoints. A single point makes a dot. */
export function pathOf(strokes: Stroke[]): string {
    return strokes
        .map((points) => {
            const curves = points
                .slice(1)
                .map(
                    ([x, y], at) =>
                        `Q${points[at].join(" ")} ${(points[at][0] + x) / 2} ${(points[at][1] + y) / 2}`,
                );
            return `M${points[0].join(" ")}${curves.join("")}L${points.at(-1)!.join(" ")}l0.1 0`;
        })
        .join("");
}
