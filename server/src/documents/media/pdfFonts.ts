import { readFileSync } from "node:fs";
import type { WrappedPdfiumModule } from "@embedpdf/pdfium";

/** Windows' numbers for character sets, which PDFium asks by. */
const CHARSET = { symbol: 2, japanese: 128, korean: 129, simplified: 134, traditional: 136 };
const PITCH = { fixed: 1, serif: 16 };

function regularOf(fontPackage: string, file: string): string {
    return new URL(`../fonts/${file}-Regular.otf`, import.meta.resolve(fontPackage)).href;
}

/** The file that stands in for a font. The Latin ones have the widths of Helvetica, Times and Courier. */
function standIn(
    name: string,
    weight: number,
    italic: boolean,
    charset: number,
    pitch: number,
): string {
    if (charset === CHARSET.korean) return regularOf("@embedpdf/fonts-kr", "NotoSansKR");
    if ([CHARSET.japanese, CHARSET.simplified, CHARSET.traditional].includes(charset))
        return regularOf("@embedpdf/fonts-sc", "NotoSansHans");
    const family =
        pitch & PITCH.fixed || /courier/i.test(name)
            ? "Cousine"
            : pitch & PITCH.serif || /times/i.test(name)
              ? "Tinos"
              : "Arimo";
    const thickness = weight > 600 || /bold/i.test(name) ? "700Bold" : "400Regular";
    const style = italic || /italic|oblique/i.test(name) ? `${thickness}_Italic` : thickness;
    return import.meta.resolve(
        `@expo-google-fonts/${family.toLowerCase()}/${style}/${family}_${style}.ttf`,
    );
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
        if (charset === CHARSET.symbol) return 0;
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
        const bytes = readFileSync(new URL(files[handle - 1]));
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
