import type { Lender } from "@mortgage/core/api/accounts";
import { toDollars } from "@mortgage/core/finance/money/cents";
import { applicantsOf } from "@mortgage/core/loan/application/applicants";
import { denialNotice, NOTICE_TITLE, type NoticePart } from "@mortgage/core/loan/denial";
import { dayOf } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { personOn } from "../accounts/users";
import { loadApplication } from "../application/store";
import type { Api, Area, Ctx } from "../http/call";
import { openLoan } from "../loan/access";
import { holderOf, type LoanRecord } from "../loan/store";
import { notFound } from "../platform/errors";
import { letterhead } from "../platform/pdf/letterhead";
import { renderPdf } from "../platform/pdf/render";
import type { Tx } from "../platform/services";

/** The notice with its letterhead, as it was sent. */
interface SentNotice {
    lender: Lender;
    parts: NoticePart[];
}

export async function recordDenial(tx: Tx, loan: LoanRecord, reasons: string[]): Promise<void> {
    const at = tx.now();
    const lender = await loadLender(tx.db);
    const { application } = await loadApplication(tx, loan.id);
    const parts = denialNotice({
        day: dayOf(at, lender.timeZone),
        applicants: applicantsOf(application).map(({ name }) => name),
        program: loan.program,
        amount: toDollars(loan.amountCents ?? 0),
        reasons: [...new Set(reasons)],
        lender,
        officer: await personOn(tx.db, holderOf(loan, "officer")),
    });
    const sealed = tx.cipher.seal({ lender, parts } satisfies SentNotice, `denial/${loan.id}`);
    await tx.db.insertInto("denials").values({ loanId: loan.id, sealed, at }).execute();
}

async function noticeOf(ctx: Ctx, loanId: string): Promise<SentNotice> {
    const loan = await openLoan(ctx, loanId, "finances");
    const { sealed } = await ctx.db
        .selectFrom("denials")
        .select("sealed")
        .where("loanId", "=", loan.id)
        .executeTakeFirstOrThrow(() => notFound("notice"));
    return ctx.cipher.open(sealed, `denial/${loan.id}`);
}

function denialRoutes(api: Api): void {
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

export const denialsArea: Area = { routes: denialRoutes };
