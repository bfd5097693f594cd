import type { Api, Ctx, FileReply } from "../../http/call";
import { openLoan } from "../../loan/access";
import { recordEvent } from "../../loan/events";
import { transact } from "../../platform/services";
import { applicationPdf } from "./applicationPdf";
import { asSigned, loadExportedLoan, type ExportedLoan } from "./exportedLoan";
import { mismoXml } from "./mismo/message";

const FORMATS = {
    pdf: { name: "PDF", write: applicationPdf },
    xml: { name: "MISMO XML", write: mismoXml },
} satisfies Record<
    string,
    { name: string; write: (exported: ExportedLoan) => Promise<Buffer | string> }
>;

/** An export holds the SSNs, so none leaves before the history says so. */
async function exportLoan(
    ctx: Ctx,
    loanId: string,
    ending: "pdf" | "xml",
    version?: string,
): Promise<FileReply> {
    const { name, write } = FORMATS[ending];
    const loan = await openLoan(ctx, loanId, "manage");
    const exported = await loadExportedLoan(ctx, loan);
    const content = await write(version === "signed" ? asSigned(exported) : exported);
    await transact(
        ctx,
        async (tx) =>
            recordEvent(tx, await openLoan({ ...ctx, ...tx }, loanId, "manage"), "exported", {
                format: name,
            }),
        ctx.user.id,
    );
    return { content, name: `Application of ${loan.borrowerName}.${ending}` };
}

export function exportRoutes(api: Api): void {
    api.on("GET /loans/:id/export/pdf", (ctx, { params, query }) =>
        exportLoan(ctx, params.id, "pdf", query.version),
    );
    api.on("GET /loans/:id/export/mismo", (ctx, { params }) => exportLoan(ctx, params.id, "xml"));
}
