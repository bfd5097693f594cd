import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { WrappedPdfiumModule } from "@embedpdf/pdfium";
import { LAST_RESORT } from "../../platform/pdf/fonts";

const require = createRequire(import.meta.url);

/** Windows' numbers for character sets, which PDFium asks by. */
const SYMBOL = 2;
const EAST_ASIAN = [128, 129, 134, 136];
const PITCH = { fixed: 1, serif: 16 };

/** The file that stands in for a font. The Latin ones have the widths of Helvetica, Times and Courier. */
function standIn(
    name: string,
    weight: number,
    italic: boolean,
    charset: number,
    pitch: number,
): string {
    // It alone has these scripts and the digits between them in one file.
    if (EAST_ASIAN.includes(charset)) return LAST_RESORT;
    const family =
        pitch & PITCH.fixed || /courier/i.test(name)
            ? "Cousine"
            : pitch & PITCH.serif || /times/i.test(name)
              ? "Tinos"
              : "Arimo";
    const thickness = weight > 600 || /bold/i.test(name) ? "700Bold" : "400Regular";
    const style = italic || /italic|oblique/i.test(name) ? `${thickness}_Italic` : thickness;
    return `@expo-google-fonts/${family.toLowerCase()}/${style}/${family}_${style}.ttf`;
}

const unpacked = new Map<string, Buffer>();

/** PDFium cannot read WOFF, and asks for each font twice. */
function readFont(file: string): Buffer {
    if (!unpacked.has(file)) {
        const woff: { toSfnt(bytes: Buffer): Buffer } = require("woff2sfnt-sfnt2woff");
        const bytes = readFileSync(require.resolve(file));
        unpacked.set(file, file.endsWith(".woff") ? woff.toSfnt(bytes) : bytes);
    }
    return unpacked.get(file)!;
}

/**
 * Gives PDFium fonts for those that a PDF names and leaves out. Its own have only Western
 * European letters, and it leaves any other blank. See `FPDF_SYSFONTINFO` in fpdf_sysfontinfo.h.
 */
export function installFonts({ pdfium, FPDF_SetSystemFontInfo }: WrappedPdfiumModule): void {
    // A font's handle is its place here, from 1.
    const files: string[] = [];

    function mapFont(
        _: number,
        weight: number,
        italic: number,
        charset: number,
        pitch: number,
        name: number,
    ): number {
        if (charset === SYMBOL) return 0;
        const file = standIn(pdfium.UTF8ToString(name), weight, italic !== 0, charset, pitch);
        return files.indexOf(file) + 1 || files.push(file);
    }

    function getFontData(
        _: number,
        handle: number,
        table: number,
        to: number,
        room: number,
    ): number {
        if (table !== 0) return 0;
        const bytes = readFont(files[handle - 1]);
        if (bytes.length <= room) pdfium.HEAPU8.set(bytes, to);
        return bytes.length;
    }

    const UNUSED = 0;
    const fields = {
        version: 1,
        Release: UNUSED,
        EnumFonts: UNUSED,
        MapFont: pdfium.addFunction(mapFont, "iiiiiiii"),
        GetFont: UNUSED,
        GetFontData: pdfium.addFunction(getFontData, "iiiiii"),
        GetFaceName: UNUSED,
        GetFontCharset: UNUSED,
        DeleteFont: UNUSED,
    };
    const struct = Int32Array.from(Object.values(fields));
    const at = pdfium.wasmExports.malloc(struct.byteLength);
    pdfium.HEAP32.set(struct, at / 4);
    FPDF_SetSystemFontInfo(at);
}
