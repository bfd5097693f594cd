// Not expo-image-manipulator, which in a browser shrinks in JavaScript and makes a PNG of every step.
import type { Box } from "@mortgage/core/scan/crop";
import type { Size } from "@mortgage/core/scan/geometry";
import type { Pixels } from "@mortgage/core/scan/planes";

export interface Picture extends Size {
    context: OffscreenCanvasRenderingContext2D;
    release: () => void;
}

export type PictureSource = Picture | string | { uri: string };

async function open(source: PictureSource): Promise<HTMLImageElement | OffscreenCanvas> {
    if (typeof source !== "string" && "context" in source) return source.context.canvas;
    const image = new Image();
    image.src = typeof source === "string" ? source : source.uri;
    await image.decode();
    return image;
}

function draw(image: CanvasImageSource, from: Box, { width, height }: Size): Picture {
    const surface = new OffscreenCanvas(width, height);
    const context = surface.getContext("2d", { alpha: false, willReadFrequently: true })!;
    context.drawImage(
        image,
        from.originX,
        from.originY,
        from.width,
        from.height,
        0,
        0,
        width,
        height,
    );
    return { width, height, context, release: () => void (surface.width = 0) };
}

function allOf({ width, height }: Size): Box {
    return { originX: 0, originY: 0, width, height };
}

export async function drawPicture(
    source: PictureSource,
    crop: Box | undefined,
    sizes: Size[],
): Promise<Picture> {
    const image = await open(source);
    const from = crop ?? allOf(image);
    let picture = draw(image, from, sizes[0] ?? from);
    for (const size of sizes.slice(1)) {
        const larger = picture;
        picture = draw(larger.context.canvas, allOf(larger), size);
        larger.release();
    }
    return picture;
}

export async function jpegOf({ context }: Picture, quality: number): Promise<Uint8Array> {
    const file = await context.canvas.convertToBlob({ type: "image/jpeg", quality });
    return new Uint8Array(await file.arrayBuffer());
}

export async function pixelsOf({ context, width, height }: Picture): Promise<Pixels> {
    return context.getImageData(0, 0, width, height);
}
