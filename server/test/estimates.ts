import { arrayBuffer } from "node:stream/consumers";
import {
    SAMPLE_TYPE,
    type SampleChanges,
    sampleForm,
} from "@mortgage/core/reading/estimates/samples";
import PdfKit from "pdfkit";

const POINTS = 0.612;

/** An invented Loan Estimate or Closing Disclosure, or some of its pages. */
export async function estimatePdf(changes?: SampleChanges, only?: number[]) {
    const pdf = new PdfKit({ autoFirstPage: false }).fontSize(SAMPLE_TYPE.size * POINTS * 0.95);
    for (const rows of sampleForm(changes).filter((_, at) => only?.includes(at + 1) ?? true)) {
        pdf.addPage();
        rows.forEach((row, at) => {
            const y = (SAMPLE_TYPE.top + at * SAMPLE_TYPE.leading) * POINTS;
            for (const [x, text] of row)
                pdf.text(text, x < 0 ? -x * POINTS - pdf.widthOfString(text) : x * POINTS, y, {
                    lineBreak: false,
                });
        });
    }
    pdf.end();
    return new File([await arrayBuffer(pdf)], "disclosure.pdf");
}
