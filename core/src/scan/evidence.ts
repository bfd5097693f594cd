import { area, type Point, type Size } from "./geometry";
import type { Outline } from "./outlines";
import { project, type Projection, projectionOnto } from "./perspective";
import type { Planes } from "./planes";
import { countEnclosed, PRINT_SPOTS, printSpots, spreadOf } from "./printSpots";
import { gridWithin, likeness, type Rim, rimOf, whiteLevel } from "./paperColours";

/** What speaks for or against an outline being the page. Each is roughly between -1 and 1. */
export interface Evidence {
    /** Edge strength along the sides, along the worst side, at the corners and on past them. */
    backing: number;
    worstBacking: number;
    endBacking: number;
    overrun: number;
    /** The change of colour across the sides, and across the worst side. */
    contrast: number;
    worstContrast: number;
    brighterInside: number;
    /** How much has the colour of the outline's middle: within it, just inside it, just outside it. */
    paperWithin: number;
    paperAtRim: number;
    paperOutside: number;
    paperOutsideWorst: number;
    whiteness: number;
    /** The share of the photo's print that is enclosed, and how much print lies on the margin. */
    printEnclosed: number;
    printDensity: number;
    printAtRim: number;
    /** A ruled line along the sides, and white beyond them: a table on the page, not the page. */
    inkOnSides: number;
    whiteOutside: number;
    darkerInside: number;
    size: number;
    offCentre: number;
    /** How far it is from any rectangle seen through a phone's lens. */
    skew: number;
    borderSides: number;
    /** It runs out of the photo at both ends, as a long receipt does. */
    runsThrough: number;
    wholePhoto: number;
    /** For the whole photo: how much of it has print, as a page that fills the frame does. */
    printAllOver: number;
}

const ZOOMS = [0.7, 1, 1.5];

/** Prepares what all outlines of one photo share, and returns the measure of one outline. */
export function evidenceIn(planes: Planes): (outline: Outline) => Evidence {
    const { width, height } = planes;
    const white = whiteLevel(planes);
    const spots = printSpots(planes, white);
    const rims = new Map<Point, Map<Point, Rim>>();
    function rimBetween(from: Point, to: Point): Rim {
        const known = rims.get(from) ?? new Map<Point, Rim>();
        const rim = known.get(to) ?? rimOf(from, to, planes);
        rims.set(from, known.set(to, rim));
        return rim;
    }
    return ({ corners, sides }) => {
        const projection = projectionOnto(corners);
        const { within, colour, print } = gridWithin(projection, planes);
        const middle = project(projection, 0.5, 0.5);
        const seen = sides.filter((side) => !side.isBorder).length;
        const worst = seen === 0 ? 0 : Infinity;
        const found: Evidence = {
            backing: 0,
            worstBacking: worst,
            endBacking: 0,
            overrun: 0,
            contrast: 0,
            worstContrast: worst,
            brighterInside: 0,
            paperWithin: likeness(within, colour),
            paperAtRim: 0,
            paperOutside: 0,
            paperOutsideWorst: 0,
            whiteness: (colour.light - Math.hypot(colour.red, colour.yellow) / 2) / white,
            printEnclosed: countEnclosed(corners, spots) / PRINT_SPOTS,
            printDensity: Math.sqrt(print),
            printAtRim: 0,
            inkOnSides: 0,
            whiteOutside: 0,
            darkerInside: 0,
            size: Math.log(area(corners) / (width * height)) / 3,
            offCentre: Math.hypot(middle[0] / width - 0.5, middle[1] / height - 0.5),
            skew: skewOf(projection, planes),
            borderSides: 1 - seen / 4,
            runsThrough: seen === 2 && sides[0].isBorder === sides[2].isBorder ? 1 : 0,
            wholePhoto: seen === 0 ? 1 : 0,
            printAllOver: seen === 0 ? spreadOf(spots, planes) : 0,
        };
        sides.forEach((side, i) => {
            const rim = rimBetween(corners[i], corners[(i + 1) % 4]);
            found.paperAtRim += likeness(rim.insides, colour) / 4;
            found.printAtRim += rim.print / 4;
            if (side.isBorder) return;
            const paperOut = likeness(rim.outsides, colour);
            found.backing += side.backing / 4;
            found.worstBacking = Math.min(found.worstBacking, side.backing);
            found.endBacking += side.endBacking / 4;
            found.overrun += side.overrun / 4;
            found.contrast += rim.contrast / 4;
            found.worstContrast = Math.min(found.worstContrast, rim.contrast);
            found.brighterInside += rim.brighter / 4;
            found.paperOutside += paperOut / 4;
            found.paperOutsideWorst = Math.max(found.paperOutsideWorst, paperOut);
            found.inkOnSides += rim.ruled / 4;
            found.whiteOutside += Math.max(0, rim.lightOut / white) ** 4 / 4;
            found.darkerInside += Math.max(0, -rim.brighter) / 4;
        });
        return found;
    };
}

/** The cosine of the corner that the shape has in space, under the lens that makes it squarest. */
function skewOf({ a, b, d, e, g, h }: Projection, { width, height }: Size): number {
    const acrossX = a - (g * width) / 2;
    const acrossY = d - (g * height) / 2;
    const downX = b - (h * width) / 2;
    const downY = e - (h * height) / 2;
    const cosines = ZOOMS.map((zoom) => {
        const focus = zoom * Math.max(width, height);
        const product = acrossX * downX + acrossY * downY + g * h * focus * focus;
        const lengths =
            Math.hypot(acrossX, acrossY, g * focus) * Math.hypot(downX, downY, h * focus);
        return Math.abs(product) / lengths;
    });
    return Math.min(...cosines);
}
