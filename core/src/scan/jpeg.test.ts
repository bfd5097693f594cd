import sharp from "sharp";
import { expect, test } from "vitest";
import { decodeBaselineJpeg } from "./jpeg";
import { yccOf } from "./planes";

/** Smooth colour under sharp, noisy brightness, at a size that fills no whole block. */
function picture(width: number, height: number) {
    const data = Uint8Array.from({ length: width * height * 3 }, (_, i) => {
        const at = Math.floor(i / 3);
        const hue = [at % width, at / width, 0][i % 3];
        return 40 + hue + (((at * at) % 251) >> 1);
    });
    return sharp(data, { raw: { width, height, channels: 3 } });
}

test.each([{ quality: 95 }, { quality: 100, optimiseCoding: false }, { quality: 70 }])(
    "it reads what libjpeg reads, from %o",
    async (options) => {
        const file = await picture(61, 43).jpeg(options).toBuffer();
        const { data, info } = await sharp(file)
            .ensureAlpha()
            .raw()
            .toBuffer({ resolveWithObject: true });
        const [found, expected] = [decodeBaselineJpeg(file)!, yccOf({ ...info, data })];
        expect([found.width, found.height]).toEqual([61, 43]);
        for (const plane of ["luma", "cb", "cr"] as const) {
            expect(found[plane]).toHaveLength(expected[plane].length);
            const errors = [...found[plane]].map((value, at) =>
                Math.abs(value - expected[plane][at]),
            );
            expect(Math.max(...errors)).toBeLessThan(4);
        }
    },
);

test("it starts afresh at the restart markers that iOS writes", async () => {
    const strip = await picture(48, 16).jpeg({ quality: 95, optimiseCoding: false }).toBuffer();
    const [frame, scan] = [0xc0, 0xda].map((marker) => strip.indexOf(Uint8Array.of(0xff, marker)));
    const rows = strip.subarray(scan + 14, -2);
    const file = Buffer.concat([
        strip.subarray(0, scan),
        Uint8Array.of(0xff, 0xdd, 0, 4, 0, 3),
        strip.subarray(scan, -2),
        ...[0xd0, 0xd1].flatMap((marker) => [Uint8Array.of(0xff, marker), rows]),
        strip.subarray(-2),
    ]);
    file.writeUInt16BE(48, frame + 5);
    const [one, three] = [strip, file].map((each) => [...decodeBaselineJpeg(each)!.luma]);
    expect(three).toEqual([...one, ...one, ...one]);
    expect((await sharp(file).raw().toBuffer()).length).toBe(48 * 48 * 3);
});

test("it leaves other kinds to the library, and ends on a file that is cut off", async () => {
    const small = picture(20, 20);
    const others = [
        small.clone().jpeg({ progressive: true }),
        small.clone().toColourspace("b-w").jpeg(),
        small.clone().jpeg({ chromaSubsampling: "4:4:4" }),
        small.clone().png(),
    ];
    for (const other of others) expect(decodeBaselineJpeg(await other.toBuffer())).toBeNull();
    expect(decodeBaselineJpeg((await small.jpeg().toBuffer()).subarray(0, -60))?.width).toBe(20);
});
