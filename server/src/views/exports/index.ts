import { openLoan } from "../../loan/access";
import type { Area, Ctx, FileReply } from "../../http/call";
import { recordChange } from "../../loan/store";
import { transact } from "../../platform/services";
import { applicationPdf } from "./applicationPdf";
import { loadDeal, type Deal } from "./deal";
import { mismoXml } from "./mismo/message";

const FORMATS = {
    pdf: { name: "PDF", write: applicationPdf },
    xml: { name: "MISMO XML", write: mismoXml },
} satisfies Record<string, { name: string; write: (deal: Deal) => Promise<Buffer | string> }>;

/** An export holds the SSNs, so none leaves before the history says so. */
async function exportLoan(ctx: Ctx, loanId: string, ending: "pdf" | "xml"): Promise<FileReply> {
    const { name, write } = FORMATS[ending];
    const loan = await openLoan(ctx, loanId, "manage");
    const content = await write(await loadDeal(ctx, loan));
    const summary = `Exported the application as ${name}, with the full SSN`;
    await transact(ctx, (tx) => recordChange(tx, loan.id, summary), ctx.user.id);
    return { content, name: `Application of ${loan.borrowerName}.${ending}` };
}

export const exportsArea: Area = {
    routes(api) {
        api.on("GET /loans/:id/export/pdf", (ctx, { params }) => exportLoan(ctx, params.id, "pdf"));
        api.on("GET /loans/:id/export/mismo", (ctx, { params }) =>
            exportLoan(ctx, params.id, "xml"),
        );
    },
};
