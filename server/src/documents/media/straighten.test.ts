import { cornersField } from "@mortgage/core/scan/cornersField";
import { WHOLE_PHOTO, type Quad } from "@mortgage/core/scan/geometry";
import sharp from "sharp";
import { expect, test } from "vitest";
import { straighten } from "./straighten";

const PAGE: Quad = [
    [0.25, 0.1],
    [0.75, 0.1],
    [0.9, 0.9],
    [0.1, 0.9],
];

/** A white page, tilted away on a black desk, with a red mark at its top left. */
const photo = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="400" height="600">
        <rect width="400" height="600"/>
        <path d="M100 60H300L360 540H40Z" fill="#fff"/><path d="M100 60H150L92 120Z" fill="#f00"/>
    </svg>`),
).jpeg();

async function cornerColours(image: Buffer) {
    const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
    return WHOLE_PHOTO.map(([u, v]) => {
        const [x, y] = [u ? info.width - 8 : 8, v ? info.height - 8 : 8];
        const [red, green] = data.subarray((y * info.width + x) * 3);
        return red < 128 ? "desk" : green < 128 ? "mark" : "paper";
    });
}

test("the page fills the result and none of the desk is left", async () => {
    const page = await straighten(sharp(await photo.toBuffer()), PAGE);
    expect(await cornerColours(page)).toEqual(["mark", "paper", "paper", "paper"]);
    expect(await sharp(page).metadata()).toMatchObject({ format: "jpeg", width: 320, height: 484 });
});

test("starting from the bottom left turns the page clockwise", async () => {
    const page = await straighten(sharp(await photo.toBuffer()), [
        PAGE[3],
        PAGE[0],
        PAGE[1],
        PAGE[2],
    ]);
    expect(await cornerColours(page)).toEqual(["paper", "mark", "paper", "paper"]);
});

test("corners belong to the upright photo, and its EXIF data is dropped", async () => {
    const sideways = await sharp(await photo.toBuffer())
        .rotate(-90)
        .withMetadata({ orientation: 6 })
        .toBuffer();
    const page = await straighten(sharp(sideways), PAGE);
    expect(await cornerColours(page)).toEqual(["mark", "paper", "paper", "paper"]);
    expect((await sharp(page).metadata()).exif).toBeUndefined();
});

test("a grey picture with transparency comes out on white", async () => {
    const clear = sharp({ create: { width: 40, height: 40, channels: 4, background: "#0000" } });
    const page = await straighten(
        sharp(await clear.toColourspace("b-w").png().toBuffer()),
        WHOLE_PHOTO,
    );
    expect(await cornerColours(page)).toEqual(["paper", "paper", "paper", "paper"]);
});

test("the form field reads four corners", () => {
    expect(cornersField.parse(JSON.stringify(PAGE))).toEqual(PAGE);
});

test.each([
    ["no JSON", "top left"],
    ["three corners", "[[0,0],[1,0],[1,1]]"],
    ["pixels", "[[0,0],[400,0],[400,600],[0,600]]"],
    ["a twist", "[[0,0],[1,1],[1,0],[0,1]]"],
    ["a mirror image", "[[0,0],[0,1],[1,1],[1,0]]"],
    ["a speck", "[[0,0],[0.01,0],[0.01,0.01],[0,0.01]]"],
])("the form field refuses %s", (_, text) => {
    expect(cornersField.safeParse(text).error?.issues[0].message).toMatch(/four corners clockwise/);
});
