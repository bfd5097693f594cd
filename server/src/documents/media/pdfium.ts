/// <reference types="emscripten" />
import { init } from "@embedpdf/pdfium";
import { installFonts } from "./pdfFonts";
import { refuseFile } from "./refusal";

/** From fpdfview.h and fpdf_formfill.h. */
const ERRORS_OF_A_LOCK = [4, 5];
const NO_FORM = 0;
const DYNAMIC_XFA = 2;
const WITHOUT_LOCK = 3;

export const api = await init({});
const { pdfium } = api;
const { malloc, free } = pdfium.wasmExports;
api.PDFiumExt_Init();
installFonts(api);

/** What throws part-way leaks PDFium's memory, and the process is then replaced. */
export function withPdf<Result>(bytes: Uint8Array, use: (pdf: number) => Result): Result {
    const at = malloc(bytes.length);
    pdfium.HEAPU8.set(bytes, at);
    const pdf = api.FPDF_LoadMemDocument(at, bytes.length, "");
    try {
        if (pdf) return use(pdf);
        const isLocked = ERRORS_OF_A_LOCK.includes(api.FPDF_GetLastError());
        throw refuseFile(isLocked ? "file_locked" : "file_damaged");
    } finally {
        api.FPDF_CloseDocument(pdf);
        free(at);
    }
}

/** It is no longer locked against editing, so that pdf-lib can read it. */
function savedCopy(pdf: number): Uint8Array {
    const writer = api.PDFiumExt_OpenFileWriter();
    if (!api.FPDF_SaveAsCopy(pdf, writer, WITHOUT_LOCK)) throw refuseFile("file_damaged");
    const size = api.PDFiumExt_GetFileWriterSize(writer);
    const at = malloc(size);
    api.PDFiumExt_GetFileWriterData(writer, at, size);
    const bytes = pdfium.HEAPU8.slice(at, at + size);
    free(at);
    api.PDFiumExt_CloseFileWriter(writer);
    return bytes;
}

/** Refuses a PDF whose pages are only a cover for what it really holds. */
export async function countPages(bytes: Uint8Array): Promise<number> {
    const { pages, withFiles } = withPdf(bytes, (pdf) => {
        if (api.FPDF_GetFormType(pdf) === DYNAMIC_XFA) throw refuseFile("file_dynamic_form");
        return {
            pages: api.FPDF_GetPageCount(pdf),
            withFiles: api.FPDFDoc_GetAttachmentCount(pdf) > 0 && savedCopy(pdf),
        };
    });
    if (withFiles) {
        const { PDFDocument, PDFName } = await import("pdf-lib");
        const { catalog } = await PDFDocument.load(withFiles, { updateMetadata: false });
        if (catalog.has(PDFName.of("Collection"))) throw refuseFile("file_portfolio");
    }
    return pages;
}

/** Opens a page with its form fields filled in. */
export function withPage<Result>(
    pdf: number,
    index: number,
    use: (page: number, form: number) => Result,
): Result {
    const formInfo = api.PDFiumExt_OpenFormFillInfo();
    const form = api.PDFiumExt_InitFormFillEnvironment(pdf, formInfo);
    const page = api.FPDF_LoadPage(pdf, index);
    if (!page) throw refuseFile("file_damaged");
    api.FORM_OnAfterLoadPage(page, form);
    const result = use(page, form);
    api.FORM_OnBeforeClosePage(page, form);
    api.FPDF_ClosePage(page);
    api.PDFiumExt_ExitFormFillEnvironment(form);
    api.PDFiumExt_CloseFormFillInfo(formInfo);
    return result;
}

/** Its answers can no longer be changed, and no reader draws it from XFA, which has only the old pages. */
async function lockForm(bytes: Uint8Array): Promise<Uint8Array> {
    const { PDFDocument, PDFName, PDFSignature } = await import("pdf-lib");
    const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
    for (const field of pdf.getForm().getFields()) {
        field.enableReadOnly();
        // A certificate over the old bytes would now read as tampered with.
        if (field instanceof PDFSignature) field.acroField.dict.delete(PDFName.of("V"));
    }
    pdf.catalog.delete(PDFName.of("Perms"));
    return pdf.save({ updateFieldAppearances: false });
}

/** Adds to the document itself, whose pages thus keep their layers, turns and answers. */
export async function appendPages(
    bytes: Uint8Array,
    more: Uint8Array,
): Promise<{ bytes: Uint8Array; pages: number }> {
    const { isForm, ...joined } = withPdf(bytes, (pdf) => {
        const end = api.FPDF_GetPageCount(pdf);
        if (!withPdf(more, (last) => api.FPDF_ImportPagesByIndex(pdf, last, 0, 0, end)))
            throw refuseFile("file_damaged");
        const isForm = api.FPDF_GetFormType(pdf) !== NO_FORM;
        return { isForm, bytes: savedCopy(pdf), pages: api.FPDF_GetPageCount(pdf) };
    });
    return isForm ? { ...joined, bytes: await lockForm(joined.bytes) } : joined;
}

/** Tries a last page on it, so that its sender hears of a fault and not its signer. */
export async function checkSignable(bytes: Uint8Array, pages: number): Promise<void> {
    const { PDFDocument } = await import("pdf-lib");
    const blank = await (await PDFDocument.create()).save();
    const count = await appendPages(bytes, blank)
        .then((joined) => countPages(joined.bytes))
        .catch(() => 0);
    if (count !== pages + 1) throw refuseFile("file_not_signable");
}
