import type { Lender } from "@mortgage/core/api/accounts";
import { toDollars } from "@mortgage/core/finance/money/cents";
import { applicantsOf } from "@mortgage/core/loan/application/applicants";
import { denialNotice, NOTICE_TITLE, type NoticePart } from "@mortgage/core/loan/denial";
import { dayOf } from "@mortgage/core/time/days";
import { openLoan } from "../loan/access";
import { loadLender } from "../accounts/lender";
import { loadApplication } from "../application/store";
import type { Api, Ctx } from "../http/call";
import { letterhead } from "../platform/pdf/letterhead";
import { renderPdf } from "../platform/pdf/render";
import { notFound } from "../platform/errors";
import type { Tx } from "../platform/services";
import { personOn } from "../loan/store";
import type { LoanRow } from "../loan/tables";

export async function recordDenial(tx: Tx, loan: LoanRow, reasons: string[]): Promise<void> {
    const sealed = tx.cipher.seal([...new Set(reasons)], `denial/${loan.id}`);
    await tx.db.insertInto("denials").values({ loanId: loan.id, sealed, at: tx.now() }).execute();
}

async function noticeOf(
    ctx: Ctx,
    loanId: string,
): Promise<{ lender: Lender; parts: NoticePart[] }> {
    const loan = await openLoan(ctx, loanId, "finances");
    const { sealed, at } = await ctx.db
        .selectFrom("denials")
        .selectAll()
        .where("loanId", "=", loan.id)
        .executeTakeFirstOrThrow(() => notFound("notice"));
    const lender = await loadLender(ctx.db);
    const { application } = await loadApplication(ctx, loan.id);
    const parts = denialNotice({
        day: dayOf(at, lender.timeZone),
        applicants: applicantsOf(application).map(({ name }) => name),
        program: loan.program,
        amount: toDollars(loan.amountCents ?? 0),
        reasons: ctx.cipher.open(sealed, `denial/${loan.id}`),
        lender,
        officer: await personOn(ctx.db, loan.officerId),
    });
    return { lender, parts };
}

export function denialRoutes(api: Api): void {
    api.on("GET /loans/:id/denial", (ctx, { params }) => noticeOf(ctx, params.id));

    api.on("GET /loans/:id/denial/pdf", async (ctx, { params }) => {
        const { lender, parts } = await noticeOf(ctx, params.id);
        const content = await renderPdf(
            { title: NOTICE_TITLE, author: lender.name, margin: 72 },
            (page) => {
                letterhead(page, lender);
                page.text(NOTICE_TITLE, { size: 16, bold: true });
                for (const { heading, paragraphs } of parts) {
                    page.heading(heading);
                    for (const paragraph of paragraphs)
                        page.text(paragraph, { size: 11, after: 6 });
                }
            },
        );
        return { content, name: `${NOTICE_TITLE}.pdf` };
    });
}
