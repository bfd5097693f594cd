import { z } from "zod";
import { isPageShape, type Quad } from "./geometry";

const MESSAGE =
    "Give the page's four corners clockwise from its top left, as fractions of the photo: [[0,0],[1,0],[1,1],[0,1]]";

const fraction = z.number(MESSAGE).min(0, MESSAGE).max(1, MESSAGE);
const point = z.tuple([fraction, fraction], MESSAGE);

function readJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

/** The `corners` field of an upload's form: a `Quad` as JSON text. */
export const cornersField = z
    .string(MESSAGE)
    .max(400, MESSAGE)
    .transform(readJson)
    .pipe(z.tuple([point, point, point, point], MESSAGE))
    .pipe(z.custom<Quad>((corners) => isPageShape(corners as Quad), MESSAGE));
