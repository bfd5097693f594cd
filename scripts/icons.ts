// Draws the app's icon, splash mark and favicon into the app. Run it with tsx.
import path from "node:path";
import { fileURLToPath } from "node:url";
import sharp, { type Sharp } from "sharp";
import mark from "../app/assets/mark.json";

const assets = fileURLToPath(new URL("../app/assets", import.meta.url));

interface Framing {
    share: number;
    /** The radius of the blue ground. With none, there is no ground. */
    corner?: number;
}

/** The mark is drawn in a square of 100, and fills `share` of the picture. */
function picture({ share, corner }: Framing): string {
    const ground = `<rect width="100" height="100" rx="${corner}" fill="url(#blue)"/>`;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
        <linearGradient id="blue" x2="1" y2="1">
            <stop stop-color="#0066FF"/><stop offset="1" stop-color="#0047B8"/>
        </linearGradient>
        ${corner === undefined ? "" : ground}
        <g transform="translate(${50 - 50 * share} ${50 - 50 * share}) scale(${share})" fill="none"
            stroke="#fff" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
            <path d="${mark.house}"/><path d="${mark.tick}"/>
        </g>
    </svg>`;
}

const draw = (options: Framing): Sharp => sharp(Buffer.from(picture(options)));

// The App Store refuses an icon with transparency. Android crops the mark to its middle two thirds.
await draw({ share: 0.62, corner: 0 }).removeAlpha().toFile(path.join(assets, "icon.png"));
await draw({ share: 0.46 }).toFile(path.join(assets, "mark.png"));
await draw({ share: 0.74, corner: 22 }).resize(96).toFile(path.join(assets, "favicon.png"));
