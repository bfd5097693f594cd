// Draws the app's icon, splash mark and favicon into app/assets. Run it after changing the mark.
import path from "node:path";
import sharp from "sharp";
import { readFileSync } from "node:fs";
import { ROOT } from "./run.js";

const assets = path.join(ROOT, "app/assets");
const { house, tick } = JSON.parse(readFileSync(path.join(assets, "mark.json"), "utf8"));

/** The mark is drawn in a square of 100, and fills `share` of the picture. */
function picture({ share, corner }) {
    const ground = `<rect width="100" height="100" rx="${corner}" fill="url(#blue)"/>`;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
        <linearGradient id="blue" x2="1" y2="1">
            <stop stop-color="#3A5CFF"/><stop offset=".5" stop-color="#2F3FD4"/><stop offset="1" stop-color="#1E2A8A"/>
        </linearGradient>
        ${corner === undefined ? "" : ground}
        <g transform="translate(${50 - 50 * share} ${50 - 50 * share}) scale(${share})" fill="none"
            stroke="#fff" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
            <path d="${house}"/><path d="${tick}"/>
        </g>
    </svg>`;
}

const draw = (options) => sharp(Buffer.from(picture(options)));

// The App Store refuses an icon with transparency. Android crops the mark to its middle two thirds.
await draw({ share: 0.62, corner: 0 }).removeAlpha().toFile(path.join(assets, "icon.png"));
await draw({ share: 0.46 }).toFile(path.join(assets, "mark.png"));
await draw({ share: 0.74, corner: 22 }).resize(96).toFile(path.join(assets, "favicon.png"));
