import { randomBytes } from "node:crypto";
import sharp from "sharp";

export function fileOf(bytes: Uint8Array | string, name: string, type = "") {
    return new File([bytes as Uint8Array<ArrayBuffer>], name, { type });
}

/** White, with a red top left quarter to tell which way up it is. */
export function markedPhoto(width = 400, height = 300) {
    const plain = (share: number, background: string) =>
        ({
            create: { width: width * share, height: height * share, channels: 3, background },
        }) as const;
    return sharp(plain(1, "white")).composite([{ input: plain(0.5, "red"), left: 0, top: 0 }]);
}

/** A JPEG that does not compress: about 1 byte a pixel. */
export function noisyPhoto(width: number, height: number, quality = 95) {
    return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
        .jpeg({ quality })
        .toBuffer();
}

/** Which quarter of a picture is red. */
export async function redCorner(image: Buffer) {
    const pixels = await sharp(image).resize(2, 2, { fit: "fill" }).removeAlpha().raw().toBuffer();
    const corners = ["top left", "top right", "bottom left", "bottom right"];
    return corners.filter((_, index) => pixels[index * 3] - pixels[index * 3 + 2] > 128).join();
}
