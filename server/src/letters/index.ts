import { propertyOf, type Letter } from "@mortgage/core/api/letters";
import { letterFileName, letterStanding, mayWithdraw } from "@mortgage/core/loan/letters";
import { hasRight, rightsOf } from "@mortgage/core/loan/rights";
import { dayOf } from "@mortgage/core/time/days";
import { lenderToday, loadLender } from "../accounts/lender";
import type { Api, Area, Ctx, Reply, UserTx } from "../http/call";
import { openLoan } from "../loan/access";
import type { LoanRecord } from "../loan/store";
import { mapPage, newestFirst } from "../platform/database/paging";
import { conflict, forbidden, Refusal } from "../platform/errors";
import { answerRequest, asWaiting, coveredLetters, type Asking } from "./issuing";
import { letterTerms, loadRules, revisionOfLimits, widestOffers } from "./limits";
import { sellerPageRoute } from "./sellerPage";
import { offerOf, openLetter, presentLetter, requestOf } from "./store";
import type { LetterRow } from "./tables";
import { declineLetter, revokeLetter, withdrawRequest } from "./voiding";

type LetterReply = Reply<"GET /letters/:id">;

async function present(ctx: Ctx, loan: LoanRecord, row: LetterRow): Promise<Letter> {
    return presentLetter(ctx, row, await letterTerms(ctx, loan));
}

async function openWaiting(ctx: Ctx, id: string): Promise<Asking> {
    const { loan, row } = await openLetter(ctx, id, "decide");
    return asWaiting(ctx, loan, row);
}

async function openExpired(ctx: Ctx, id: string): Promise<Asking> {
    const { loan, row } = await openLetter(ctx, id, "follow");
    if (letterStanding(row, await lenderToday(ctx)) !== "expired") {
        throw conflict("letter_not_expired", "Only an expired letter can be renewed.");
    }
    if (row.renewedAs) throw conflict("letter_renewed", "That letter has already been renewed.");
    return { loan, request: requestOf(ctx, row), expired: row };
}

function ask(
    ctx: Ctx,
    commit: (work: (tx: UserTx) => Promise<LetterReply>) => Promise<LetterReply>,
    open: (now: Ctx) => Promise<Asking>,
): Promise<LetterReply> {
    const asCaller = async (now: Ctx): Promise<Asking> => ({ ...(await open(now)), by: ctx.user });
    return answerRequest(
        ctx,
        () => asCaller(ctx),
        (answer) =>
            commit(async (tx) => {
                const asking = await asCaller(tx);
                return present(tx, asking.loan, await answer(tx, asking));
            }),
    );
}

function readingRoutes(api: Api): void {
    api.on("GET /loans/:id/letters", async (ctx, { params, query }) => {
        const loan = await openLoan(ctx, params.id, "follow");
        const letters = ctx.db.selectFrom("letters").selectAll().where("loanId", "=", loan.id);
        const terms = await letterTerms(ctx, loan);
        const page = await newestFirst(letters, "id", query.cursor);
        return mapPage(page, (row) => presentLetter(ctx, row, terms));
    });

    api.on("GET /loans/:id/letter-limits", async (ctx, { params }) => {
        const loan = await openLoan(ctx, params.id, "follow");
        const { timeZone } = await loadLender(ctx.db);
        const widest = await widestOffers(ctx, loan.id, dayOf(ctx.now(), timeZone));
        const revision = hasRight(ctx.user.id, loan, "decide")
            ? await revisionOfLimits(ctx, loan)
            : 0;
        return { ...(await loadRules(ctx, loan)), timeZone, ...widest, revision };
    });

    api.on("GET /letters/:id", async (ctx, { params }) => {
        const { loan, row } = await openLetter(ctx, params.id, "follow");
        return present(ctx, loan, row);
    });

    api.on("GET /letters/:id/pdf", async (ctx, { params }) => {
        const { row } = await openLetter(ctx, params.id, "follow");
        if (!row.pdfKey) throw new Refusal(404, "not_issued", "That letter has not been issued.");
        return { content: await ctx.files.read(row.pdfKey), name: letterFileName(offerOf(row)) };
    });
}

function changingRoutes(api: Api): void {
    api.staged("POST /loans/:id/letters", (ctx, { params, body, commit }) =>
        ask(ctx, commit, async (now) => ({
            loan: await openLoan(now, params.id, "follow"),
            request: { ...body, address: propertyOf(body) },
        })),
    );

    api.staged("POST /letters/:id/issue", (ctx, { params, commit }) =>
        ask(ctx, commit, (now) => openWaiting(now, params.id)),
    );

    api.staged("POST /letters/:id/renew", (ctx, { params, commit }) =>
        ask(ctx, commit, (now) => openExpired(now, params.id)),
    );

    api.on("POST /letters/:id/decline", async (tx, { params, body }) => {
        const { loan, waiting } = await openWaiting(tx, params.id);
        await declineLetter(tx, loan, waiting!, body.message);
        return present(tx, loan, waiting!);
    });

    api.on("POST /letters/:id/withdraw", async (tx, { params }) => {
        const { loan, row } = await openLetter(tx, params.id, "follow");
        if (!mayWithdraw(tx.user.id, rightsOf(tx.user.id, loan), row))
            throw forbidden("Only whoever asked, or the borrower, can take a request back.");
        await withdrawRequest(tx, loan, asWaiting(tx, loan, row).waiting!);
        return present(tx, loan, row);
    });

    // This works on a finished loan too: one that release 0.1.0 closed can still have valid letters.
    api.on("POST /letters/:id/revoke", async (tx, { params }) => {
        const { loan, row } = await openLetter(tx, params.id, "decide");
        if (row.status !== "issued") {
            throw conflict("not_issued", "That letter has not been issued.");
        }
        if (!row.voidedAt) await revokeLetter(tx, loan, row);
        return present(tx, loan, row);
    });
}

export const lettersArea: Area = {
    routes(api) {
        readingRoutes(api);
        changingRoutes(api);
        sellerPageRoute(api);
    },
    jobs: [coveredLetters],
    fileColumns: [["letters", "pdfKey"]],
};
