import type { Lender } from "@mortgage/core/api/accounts";
import type { DenialFields } from "@mortgage/core/api/denials";
import { toDollars } from "@mortgage/core/finance/money/cents";
import { applicantsOf } from "@mortgage/core/loan/application/applicants";
import { WHO, type Who } from "@mortgage/core/loan/application/steps";
import { denialNotice, NOTICE_TITLE, type NoticePart } from "@mortgage/core/loan/denial";
import { hasRight, whoOf } from "@mortgage/core/loan/rights";
import { dayOf } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { activeUser, personOn } from "../accounts/users";
import { currentApplication } from "../application/store";
import type { Api, Area, Ctx } from "../http/call";
import { openLoan } from "../loan/access";
import { checkNotTooEarly } from "../loan/clocks";
import { holderOf, type LoanRecord } from "../loan/store";
import { conflict, forbidden, invalidField, notFound } from "../platform/errors";
import { letterhead } from "../platform/pdf/letterhead";
import { renderPdf } from "../platform/pdf/render";
import { placeIn } from "../platform/sealedRows";
import type { Tx } from "../platform/services";

/** The notice with its letterhead, as it was sent. */
interface SentNotice {
    lender: Lender;
    parts: NoticePart[];
    /** In its place, for each borrower whose score was used. */
    withScore?: Partial<Record<Who, NoticePart[]>>;
}

interface Copy extends Pick<SentNotice, "lender" | "parts"> {
    scoreByMail: boolean;
}

export async function recordDenial(tx: Tx, loan: LoanRecord, denial: DenialFields): Promise<void> {
    const { reasons, creditReport, otherSource } = denial;
    if (!reasons) throw invalidField("reasons", "Give at least one reason for the denial.");
    const lender = await loadLender(tx.db);
    if (!lender.address || !lender.regulator) {
        const message = "The notice needs the lender's address and regulator. Add them first.";
        throw conflict("lender_unset", message);
    }
    const at = tx.now();
    const applicants = applicantsOf(await currentApplication(tx, loan));
    const facts = {
        day: dayOf(at, lender.timeZone),
        applicants: applicants.map(({ name }) => name),
        program: loan.program,
        amount: toDollars(loan.amountCents ?? 0),
        reasons: [...new Set(reasons)],
        bureaus: creditReport?.bureaus,
        otherSource,
        lender,
        officer: await personOn(tx.db, holderOf(loan, "officer")),
    };
    const withScore: SentNotice["withScore"] = {};
    for (const who of WHO) {
        const score = creditReport?.scores?.[who];
        if (!score) continue;
        const field = `creditReport.scores.${who}`;
        const name = applicants.find((each) => each.who === who)?.name;
        if (!name) throw invalidField(field, "This loan has no co-borrower.");
        if (score.date > facts.day)
            throw invalidField(`${field}.date`, "A score's date can't be in the future.");
        checkNotTooEarly(loan, `${field}.date`, score.date);
        withScore[who] = denialNotice({ ...facts, score: { ...score, name } });
    }
    const notice: SentNotice = { lender, parts: denialNotice(facts), withScore };
    const sealed = tx.cipher.seal(notice, placeIn("denials", { loanId: loan.id }));
    await tx.db.insertInto("denials").values({ loanId: loan.id, sealed, at }).execute();
}

/** The borrower can invite any address, so only the one on the application shows who has joined. */
async function isListedCoBorrower(ctx: Ctx, loan: LoanRecord): Promise<boolean> {
    const joined = await activeUser(ctx.db, holderOf(loan, "coBorrower"));
    if (!joined) return false;
    const { people } = await currentApplication(ctx, loan);
    return joined.email === people.coBorrower?.email;
}

/** A borrower's own copy, or for the officer the one asked for. */
async function noticeOf(ctx: Ctx, loanId: string, asked?: Who): Promise<Copy> {
    const loan = await openLoan(ctx, loanId, "finances");
    const own = whoOf(ctx.user.id, loan);
    if (asked && asked !== own && !hasRight(ctx.user.id, loan, "manage"))
        throw forbidden("Each borrower reads only their own notice.");
    const { sealed } = await ctx.db
        .selectFrom("denials")
        .select("sealed")
        .where("loanId", "=", loan.id)
        .executeTakeFirstOrThrow(() => notFound("notice"));
    const { lender, parts, withScore } = ctx.cipher.open<SentNotice>(
        sealed,
        placeIn("denials", { loanId: loan.id }),
    );
    const manages = hasRight(ctx.user.id, loan, "manage");
    const who = manages ? (asked ?? "borrower") : own;
    const scoreByMail =
        (manages || who === "coBorrower") &&
        withScore?.coBorrower !== undefined &&
        !(await isListedCoBorrower(ctx, loan));
    const isWhole = who && (manages || !scoreByMail);
    return { lender, parts: (isWhole && withScore?.[who]) || parts, scoreByMail };
}

function denialRoutes(api: Api): void {
    api.on("GET /loans/:id/denial", (ctx, { params, query }) =>
        noticeOf(ctx, params.id, query.who),
    );

    api.on("GET /loans/:id/denial/pdf", async (ctx, { params, query }) => {
        const { lender, parts } = await noticeOf(ctx, params.id, query.who);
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
