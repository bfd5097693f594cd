import { letterFileName, letterStanding } from "@mortgage/core/loan/letters";
import { dayOf } from "@mortgage/core/time/days";
import { openLoan } from "../loan/access";
import { lenderToday, loadLender } from "../accounts/lender";
import type { Api, Area, Ctx } from "../http/call";
import { mapPage, newestFirst } from "../platform/database/paging";
import { conflict, Refusal } from "../platform/errors";
import { answerRequest, type Asking } from "./issuing";
import { loadLimits, widestOffer } from "./limits";
import { sellerPageRoute } from "./sellerPage";
import { detailsOf, offerOf, openLetter, presentLetter } from "./store";
import type { LetterRow } from "./tables";
import { declineLetter, revokeLetter } from "./voiding";

function requestOf(ctx: Ctx, row: LetterRow): Asking["request"] {
    return { ...offerOf(row), address: detailsOf(ctx, row).address };
}

async function openWaiting(ctx: Ctx, id: string): Promise<Asking & { waiting: LetterRow }> {
    const { loan, row } = await openLetter(ctx, id, "manage");
    if (row.status !== "requested") {
        throw conflict("letter_decided", `That request has already been ${row.status}.`);
    }
    return { loan, request: requestOf(ctx, row), waiting: row };
}

async function openExpired(ctx: Ctx, id: string): Promise<Asking> {
    const { loan, row } = await openLetter(ctx, id, "follow");
    if (letterStanding(row, await lenderToday(ctx)) !== "expired") {
        throw conflict("letter_not_expired", "Only an expired letter can be renewed.");
    }
    if (row.renewedAs) throw conflict("letter_renewed", "That letter has already been renewed.");
    return { loan, request: requestOf(ctx, row), expired: row };
}

function readingRoutes(api: Api): void {
    api.on("GET /loans/:id/letters", async (ctx, { params, query }) => {
        const loan = await openLoan(ctx, params.id, "follow");
        const letters = ctx.db.selectFrom("letters").selectAll().where("loanId", "=", loan.id);
        const today = await lenderToday(ctx);
        const page = await newestFirst(letters, "id", query.cursor);
        return mapPage(page, (row) => presentLetter(ctx, row, today));
    });

    api.on("GET /loans/:id/letter-limits", async (ctx, { params }) => {
        const loan = await openLoan(ctx, params.id, "follow");
        const { timeZone } = await loadLender(ctx.db);
        const widest = await widestOffer(ctx, loan.id, dayOf(ctx.now(), timeZone));
        return { ...(await loadLimits(ctx, loan)), timeZone, widest };
    });

    api.on("GET /letters/:id", async (ctx, { params }) => {
        const { row } = await openLetter(ctx, params.id, "follow");
        return presentLetter(ctx, row, await lenderToday(ctx));
    });

    api.on("GET /letters/:id/pdf", async (ctx, { params }) => {
        const { row } = await openLetter(ctx, params.id, "follow");
        if (!row.pdfKey) throw new Refusal(404, "not_issued", "That letter has not been issued.");
        return { content: await ctx.files.read(row.pdfKey), name: letterFileName(offerOf(row)) };
    });
}

function changingRoutes(api: Api): void {
    api.staged("POST /loans/:id/letters", (ctx, { params, body, commit }) =>
        answerRequest(ctx, commit, async (now) => ({
            loan: await openLoan(now, params.id, "follow"),
            request: body,
        })),
    );

    api.staged("POST /letters/:id/issue", (ctx, { params, commit }) =>
        answerRequest(ctx, commit, (now) => openWaiting(now, params.id)),
    );

    api.staged("POST /letters/:id/renew", (ctx, { params, commit }) =>
        answerRequest(ctx, commit, (now) => openExpired(now, params.id)),
    );

    api.on("POST /letters/:id/decline", async (tx, { params, body }) => {
        const { loan, waiting } = await openWaiting(tx, params.id);
        await declineLetter(tx, loan, waiting, body.message);
        return presentLetter(tx, waiting, await lenderToday(tx));
    });

    // This works on a closed loan too, whose letters stay valid until they expire.
    api.on("POST /letters/:id/revoke", async (tx, { params }) => {
        const { loan, row } = await openLetter(tx, params.id, "manage");
        if (row.status !== "issued") {
            throw conflict("not_issued", "That letter has not been issued.");
        }
        if (!row.voidedAt) await revokeLetter(tx, loan, row);
        return presentLetter(tx, row, await lenderToday(tx));
    });
}

export const lettersArea: Area = {
    routes(api) {
        readingRoutes(api);
        changingRoutes(api);
        sellerPageRoute(api);
    },
    fileColumns: [["letters", "pdfKey"]],
};
