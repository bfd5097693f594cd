import { decode, encode } from "jpeg-js";

/** Stands in for expo-image-manipulator, with real pixels. Like the real one, it saves to the cache. */
export interface Bitmap {
    width: number;
    height: number;
    data: Uint8Array;
}

export const images = { unreleased: new Set<object>(), steepestShrink: 1, saved: 0 };

export function paint(
    width: number,
    height: number,
    colourAt: (x: number, y: number) => ArrayLike<number>,
): Bitmap {
    const data = new Uint8Array(width * height * 4);
    for (let at = 0; at < width * height; at++)
        data.set(colourAt(at % width, Math.floor(at / width)), at * 4);
    return { width, height, data };
}

export function pixel({ width, data }: Bitmap, x: number, y: number) {
    const at = (Math.floor(y) * width + Math.floor(x)) * 4;
    return data.subarray(at, at + 4);
}

function held<Shared extends object>(members: Shared) {
    const shared = { ...members, release: () => void images.unreleased.delete(shared) };
    images.unreleased.add(shared);
    return shared;
}

function imageOf(bitmap: Bitmap) {
    return held({
        width: bitmap.width,
        height: bitmap.height,
        bitmap,
        async saveAsync({ compress }: { compress: number }) {
            const { Directory, File, Paths } = require("expo-file-system");
            const folder = new Directory(Paths.cache, "ImageManipulator");
            folder.create({ intermediates: true, idempotent: true });
            const file = new File(folder, `${++images.saved}.jpg`);
            file.write(new Uint8Array(encode(bitmap, compress * 100).data));
            return { uri: file.uri };
        },
    });
}

export const SaveFormat = { JPEG: "jpeg" };

export const ImageManipulator = {
    manipulate(source: string | { bitmap: Bitmap }) {
        let bitmap: Bitmap =
            typeof source === "string"
                ? decode(Buffer.from(source.split(",")[1], "base64"))
                : source.bitmap;
        return held({
            crop({ originX, originY, width, height }: Record<string, number>) {
                const from = bitmap;
                if (originX + width > from.width || originY + height > from.height)
                    throw new Error("Invalid crop");
                bitmap = paint(width, height, (x, y) => pixel(from, originX + x, originY + y));
            },
            resize({ width, height }: Record<string, number>) {
                const from = bitmap;
                images.steepestShrink = Math.max(images.steepestShrink, from.height / height);
                bitmap = paint(width, height, (x, y) =>
                    pixel(from, (x * from.width) / width, (y * from.height) / height),
                );
            },
            renderAsync: async () => imageOf(bitmap),
        });
    },
};
