import latinExtended from "@fontsource-variable/manrope/files/manrope-latin-ext-wght-normal.woff2";
import latin from "@fontsource-variable/manrope/files/manrope-latin-wght-normal.woff2";
import vietnamese from "@fontsource-variable/manrope/files/manrope-vietnamese-wght-normal.woff2";
import { FACE_WEIGHTS } from "@/theme/typography";

/**
 * Each file holds every weight. The page preloads the Latin one, and `optional` never swaps it in
 * under text that is already drawn. The others are fetched when a name needs one of their letters.
 */
const SUBSETS: [url: string, descriptors: FontFaceDescriptors][] = [
    [vietnamese, { display: "swap", unicodeRange: "U+1EA0-1EF9" }],
    [latinExtended, { display: "swap", unicodeRange: "U+100-21B" }],
    [latin, { display: "optional", unicodeRange: "U+0-FF, U+2013-2026, U+20AC, U+2122, U+2212" }],
];

export function loadFonts(): void {
    for (const [face, weight] of Object.entries(FACE_WEIGHTS)) {
        for (const [url, descriptors] of SUBSETS) {
            const options = { ...descriptors, weight: String(weight) };
            const font = new FontFace(`Manrope-${face}`, `url("${url}")`, options);
            document.fonts.add(font);
            // Without it the system's font stands in.
            if (url === latin) font.load().catch(() => {});
        }
    }
}
