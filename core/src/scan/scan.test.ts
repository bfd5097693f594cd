import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { cropAround } from "./crop";
import { findPage } from "./findPage";
import {
    inPixels,
    isPageShape,
    startingAt,
    turn,
    turnedWithPhoto,
    WHOLE_PHOTO,
    withCornerAt,
    type Point,
    type Quad,
} from "./geometry";
import { overlap } from "./overlap";
import { project, projectionOnto } from "./perspective";
import { busiestPatch, warningFor } from "./quality";

type Colour = number[];

const quad = (...n: number[]) => [0, 2, 4, 6].map((i) => [n[i], n[i + 1]]) as Quad;
const within = (shape: Quad, point: Point) =>
    shape.every((corner, i) => turn(corner, shape[(i + 1) % 4], point) >= 0);
const grey = (level: number) => [level, level, level];

/** A picture from the colour at each fraction of it, with a little noise. */
function picture(colourAt: (point: Point) => Colour, width = 192, height = 256) {
    const data = new Uint8ClampedArray(width * height * 4);
    for (let at = 0, seed = 1; at < width * height; at++) {
        seed = (seed * 48_271) % 2_147_483_647;
        const colour = colourAt([
            ((at % width) + 0.5) / width,
            (Math.floor(at / width) + 0.5) / height,
        ]);
        data.set([...colour.map((value) => value + (seed % 5) - 2), 255], at * 4);
    }
    return { data, width, height };
}

const isPrint = ([x, y]: Point) =>
    (y * 40) % 1 < 0.3 && (x * 23 + Math.floor(y * 40) * 0.37) % 1 < 0.75;

function pageOn(corners: Quad, desk: (point: Point) => Colour) {
    const text = inPixels(WHOLE_PHOTO, { width: 0.76, height: 0.8 }).map(([u, v]) =>
        project(projectionOnto(corners), u + 0.12, v + 0.1),
    ) as Quad;
    return (point: Point) =>
        !within(corners, point)
            ? desk(point)
            : grey(within(text, point) && isPrint(point) ? 110 : 232);
}

const TILTED = quad(0.24, 0.14, 0.8, 0.18, 0.9, 0.86, 0.1, 0.82);
const wood = ([x, y]: Point) =>
    [150, 100, 60].map((value) => value + 14 * Math.sin(x * 90 + y * 12));

describe("finding a page", () => {
    const onWood = pageOn(TILTED, wood);
    const mat = quad(0.04, 0.06, 0.96, 0.06, 0.96, 0.94, 0.04, 0.94);

    test.each<[string, (point: Point) => Colour]>([
        ["on wood", onWood],
        ["on a pale desk", pageOn(TILTED, () => [224, 219, 208])],
        ["on a dark mat", pageOn(TILTED, (point) => grey(within(mat, point) ? 30 : 190))],
        [
            "half in a hard shadow",
            (point) => onWood(point).map((value) => value * (point[0] + point[1] > 1.1 ? 0.6 : 1)),
        ],
        [
            "under a thumb",
            ([x, y]) =>
                Math.hypot((x - 0.05) / 2, y - 0.6) < 0.1 ? [200, 150, 120] : onWood([x, y]),
        ],
    ])("%s", (_, colourAt) => {
        const found = findPage(picture(colourAt))!;
        expect(overlap(found, TILTED)).toBeGreaterThan(0.96);
        expect(found[0]).toEqual([expect.closeTo(0.24, 1), expect.closeTo(0.14, 1)]);
    });

    test("a receipt that runs out of the photo is cut at its border", () => {
        const receipt = quad(0.3, 0, 0.68, 0, 0.72, 1, 0.26, 1);
        expect(overlap(findPage(picture(pageOn(receipt, wood)))!, receipt)).toBeGreaterThan(0.96);
    });

    test.each<[string, ReturnType<typeof picture>]>([
        ["a page that fills the frame", picture(pageOn(WHOLE_PHOTO, wood))],
        ["a bare desk", picture(wood)],
        ["a covered lens", picture(() => grey(0))],
        ["a sliver", picture(wood, 1, 256)],
    ])("%s gives the whole photo", (_, photo) => expect(findPage(photo)).toBeNull());
});

describe("warnings", () => {
    const onWood = pageOn(TILTED, wood);
    /** Dots of print whose edges take this many pixels to cross, in each direction. */
    const patch = (across: number, down: number) => {
        const wave = (at: number, ramp: number) =>
            Math.max(0, Math.min(1, 0.5 + (Math.abs(((at * 192) % 24) - 12) - 6) / ramp));
        return picture(([x, y]) => grey(230 - 180 * wave(x, across) * wave(y, down)), 192, 192);
    };

    test("a sharp, bright page has none, even on a black desk", () => {
        expect(warningFor(picture(pageOn(TILTED, () => grey(5))), TILTED, patch(1, 1))).toBeNull();
    });

    test("out of focus or shaken one way, it is blurred", () => {
        const warnings = [patch(8, 8), patch(8, 1), patch(1, 8)].map((close) =>
            warningFor(picture(onWood), TILTED, close),
        );
        expect(warnings).toEqual(["blurred", "blurred", "blurred"]);
    });

    test("in poor light it is dark", () => {
        const dim = picture((point) => onWood(point).map((value) => value / 4));
        expect(warningFor(dim, TILTED, patch(1, 1))).toBe("dark");
    });

    test("blur is judged where the print is", () => {
        const note = picture((point) =>
            grey(point[0] > 0.6 && point[1] > 0.7 && isPrint(point) ? 90 : 230),
        );
        const { originX, originY, width } = busiestPatch(note, WHOLE_PHOTO, {
            width: 3000,
            height: 4000,
        });
        expect(originX + width / 2).toBeGreaterThan(1800);
        expect(originY + width / 2).toBeGreaterThan(2800);
    });
});

describe("corners", () => {
    const near = fc.double({ min: 0, max: 0.24, noNaN: true });
    const pages = fc
        .array(near, { minLength: 8, maxLength: 8 })
        .map((n) => quad(n[0], n[1], 1 - n[2], n[3], 1 - n[4], 1 - n[5], n[6], 1 - n[7]));
    const close = (corners: Point[], digits = 6) =>
        corners.map((point) => point.map((value) => expect.closeTo(value, digits)));
    const forPages = (check: (corners: Quad) => void) =>
        fc.assert(fc.property(pages, check), { seed: 4, numRuns: 50 });

    test("the projection takes the square's corners to the page's", () => {
        forPages((corners) => {
            expect(WHOLE_PHOTO.map(([u, v]) => project(projectionOnto(corners), u, v))).toEqual(
                close(corners),
            );
        });
    });

    test("the crop holds the whole page, and its corners name the same pixels", () => {
        const size = { width: 3024, height: 4032 };
        forPages((page) => {
            const { box, corners } = cropAround(page, size);
            expect(box.originX + box.width).toBeLessThanOrEqual(size.width);
            expect(box.originY + box.height).toBeLessThanOrEqual(size.height);
            const again = inPixels(corners, box).map(([x, y]) => [
                x + box.originX,
                y + box.originY,
            ]);
            expect(again).toEqual(close(inPixels(page, size), 1));
        });
    });

    test("a quarter turn brings the bottom left to the top left, and three more undo it", () => {
        const turned = turnedWithPhoto(TILTED, 1);
        expect([turned[0]]).toEqual(close([[0.18, 0.1]]));
        expect(startingAt(TILTED, -1)[0]).toEqual([0.1, 0.82]);
        expect(turnedWithPhoto(turned, 3)).toEqual(close(TILTED));
    });

    test("a corner stays in the photo and never folds the page", () => {
        expect(withCornerAt(TILTED, 0, [-1, -1])[0]).toEqual([0, 0]);
        expect(withCornerAt(TILTED, 0, [0.95, 0.5])).toBe(TILTED);
        expect(isPageShape(TILTED)).toBe(true);
    });

    test("overlap is intersection over union", () => {
        expect(overlap(WHOLE_PHOTO, quad(0.5, 0, 1.5, 0, 1.5, 1, 0.5, 1))).toBeCloseTo(1 / 3);
        expect(overlap(WHOLE_PHOTO, quad(2, 0, 3, 0, 3, 1, 2, 1))).toBe(0);
    });
});
