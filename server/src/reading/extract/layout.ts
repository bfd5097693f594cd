import { centerOf, heightOf, median, middleOf, widthOf, type Blob } from "./ink";

export interface Layout {
    /** Of the lines of text, clockwise. Whether they are upside down is not known yet. */
    degrees: number;
    letterHeight: number;
    /** How many letters stand in lines, roughly. */
    letters: number;
    /** Their share of all marks. */
    share: number;
}

/** Enough to judge by, however grainy the picture. */
const MOST_LETTERS = 12_000;

function mayBeLetter(blob: Blob): boolean {
    const long = Math.max(widthOf(blob), heightOf(blob));
    return long >= 6 && long <= 160 && blob.area >= 12;
}

/** Each letter and the one of a like size that is closest to it. */
function neighbours(letters: Blob[], reach: number): [Blob, Blob][] {
    return letters.flatMap((letter, index) => {
        let [nearest, least] = [letter, reach];
        // Blobs are listed from the top down.
        for (const step of [-1, 1]) {
            for (
                let at = index + step;
                Math.abs(letters[at]?.top - letter.top) < 3 * reach;
                at += step
            ) {
                const other = letters[at];
                const across = Math.max(0, other.left - letter.right, letter.left - other.right);
                if (across >= least || other.area > 4 * letter.area || letter.area > 4 * other.area)
                    continue;
                const gap = Math.hypot(
                    across,
                    Math.max(0, other.top - letter.bottom, letter.top - other.bottom),
                );
                if (gap < least) [nearest, least] = [other, gap];
            }
        }
        return nearest === letter ? [] : [[letter, nearest]];
    });
}

/** Highest at the angle at which the letters fall into rows. */
function rowScore(letters: Blob[], degrees: number, rowHeight: number): number {
    const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
    const rows = new Float32Array(1 << 13);
    for (const letter of letters) {
        const place =
            (middleOf(letter) * cos - centerOf(letter) * sin) / rowHeight + rows.length / 2;
        const row = Math.floor(place);
        rows[row] += row + 1 - place;
        rows[row + 1] += place - row;
    }
    let score = 0;
    for (let row = 2; row < rows.length; row++) score += (rows[row] - rows[row - 2]) ** 2;
    return score;
}

function bestAngle(
    letters: Blob[],
    size: number,
    around: number,
    reach: number,
    step: number,
): number {
    const angles = Array.from({ length: 2 * reach + 1 }, (_, at) => around + (at - reach) * step);
    const scores = angles.map((degrees) => rowScore(letters, degrees, size / 3));
    return angles[scores.indexOf(Math.max(...scores))];
}

/** How text lies in a picture. Undefined if its marks do not stand side by side as letters do. */
export function layoutOf(blobs: Blob[]): Layout | undefined {
    const letters = blobs.filter(mayBeLetter).slice(0, MOST_LETTERS);
    if (letters.length < 6) return undefined;
    const size = median(letters.map((blob) => Math.max(widthOf(blob), heightOf(blob))));
    // Angles are doubled, so that left and right add up, and up and down count against them.
    let [x, y] = [0, 0];
    const pairs = neighbours(letters, size);
    for (const [one, other] of pairs) {
        const angle =
            2 * Math.atan2(middleOf(other) - middleOf(one), centerOf(other) - centerOf(one));
        x += Math.cos(angle);
        y += Math.sin(angle);
    }
    const inLines = Math.hypot(x, y);
    if (inLines <= 2.5 * Math.sqrt(pairs.length)) return undefined;
    const paired = pairs.map(([letter]) => letter);
    const rough = bestAngle(paired, size, Math.round((Math.atan2(y, x) * 90) / Math.PI), 40, 0.5);
    const degrees = bestAngle(paired, size, rough, 5, 0.1);
    const isSideways = Math.abs(degrees) > 45;
    return {
        degrees,
        letterHeight: median(paired.map(isSideways ? widthOf : heightOf)),
        letters: inLines,
        share: inLines / letters.length,
    };
}
