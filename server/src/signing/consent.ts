import {
    CONSENT_CODE_DIGITS,
    consentStateOf,
    E_CONSENT_POINTS,
    E_CONSENT_STATEMENT,
    E_CONSENT_VERSION,
    type ConsentPoint,
} from "@mortgage/core/documents/eConsent";
import { MINUTE } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { consentsOn } from "../disclosures/consents";
import { deliverOwed } from "../disclosures/store";
import type { ConsentRow } from "../disclosures/tables";
import type { Api, Ctx, UserTx } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import { borrowersOf, type Borrower, type LoanRecord } from "../loan/store";
import { countAttempt, refundAttempt, type AttemptLimit } from "../platform/attempts";
import { flag } from "../platform/database/types";
import { conflict, invalidField } from "../platform/errors";
import { idAfter } from "../platform/ids";
import { letterhead } from "../platform/pdf/letterhead";
import { INK } from "../platform/pdf/page";
import { renderPdf } from "../platform/pdf/render";
import { formatMoment } from "./signedPdf";

const GUESSES: AttemptLimit = { name: "consent codes", most: 5, window: 15 * MINUTE };

interface ConsentWords {
    points: ConsentPoint[];
    statement: string;
}

const TODAYS_WORDS: ConsentWords = { points: E_CONSENT_POINTS, statement: E_CONSENT_STATEMENT };

/** The caller as a borrower of a submitted loan. */
export function asBorrower({ user }: Ctx, loan: LoanRecord): Borrower {
    const own = loan.submittedAt && borrowersOf(loan).find(({ userId }) => userId === user.id);
    if (!own) throw conflict("not_submitted", "This comes once the lender has your application.");
    return own;
}

async function lastConsent(ctx: Ctx, loan: LoanRecord): Promise<ConsentRow | undefined> {
    return (await consentsOn(ctx.db, loan.id)).get(ctx.user.id);
}

/** Each person's own, and new after every withdrawal. */
function codeFor({ cipher, user }: Ctx, loan: LoanRecord, last?: ConsentRow): string {
    const digest = cipher.digest("consent code", loan.id, user.id, last?.id ?? "");
    const number = Buffer.from(digest, "base64url").readUInt32BE() % 10 ** CONSENT_CODE_DIGITS;
    return String(number).padStart(CONSENT_CODE_DIGITS, "0");
}

async function consentPdf(ctx: Ctx, loan: LoanRecord): Promise<Buffer> {
    const { name } = asBorrower(ctx, loan);
    const lender = await loadLender(ctx.db);
    const last = await lastConsent(ctx, loan);
    const given = consentStateOf(last) === "given" ? last : undefined;
    const words = given ? ctx.cipher.open<ConsentWords>(given.sealed, given.id) : TODAYS_WORDS;
    const code = codeFor(ctx, loan, last);
    // A screen reader says the title first.
    const title = given ? "Your electronic consent" : `Your code is ${code}`;
    const footer = `Version ${E_CONSENT_VERSION}`;
    return renderPdf({ title, author: lender.name, footer }, (page) => {
        letterhead(page, lender);
        if (!given) {
            page.text("Your code", { size: 20, color: INK.quiet });
            page.text(code, { size: 56, bold: true, color: INK.accent, after: 10 });
        }
        page.text("Consent to electronic records and signatures", { size: 16, bold: true });
        for (const point of words.points) {
            page.heading(point.title);
            page.text(point.text);
        }
        if (!given) return;
        page.heading(`Agreed by ${name} on ${formatMoment(given.at, lender.timeZone)}`);
        page.text(words.statement);
    });
}

async function storeConsent(tx: UserTx, loan: LoanRecord, given: boolean): Promise<void> {
    const id = idAfter(loan.lastEventId);
    await tx.db
        .insertInto("eConsents")
        .values({
            ...{ id, loanId: loan.id, userId: tx.user.id, version: E_CONSENT_VERSION },
            ...{ given: flag(given), at: tx.now() },
            sealed: tx.cipher.seal(given ? TODAYS_WORDS : null, id),
        })
        .execute();
}

/** The disclosures that waited for it count from today. */
async function giveConsent(tx: UserTx, loan: LoanRecord): Promise<void> {
    const own = asBorrower(tx, loan);
    await storeConsent(tx, loan, true);
    const delivered = await deliverOwed(tx, loan, own);
    await recordEvent(tx, loan, "eConsentGiven", { name: own.name, delivered });
}

export function consentRoutes(api: Api): void {
    api.on("GET /loans/:id/e-consent/pdf", async (ctx, { params }) => ({
        content: await consentPdf(ctx, await openLoan(ctx, params.id, "own")),
        name: "Electronic consent.pdf",
    }));

    api.staged("POST /loans/:id/e-consent", async (ctx, { params, body, commit }) => {
        asBorrower(ctx, await openLoan(ctx, params.id, "own"));
        if (body.version && body.version !== E_CONSENT_VERSION)
            throw conflict(
                "consent_outdated",
                "These words have changed. Update the app, then read them again.",
            );
        await countAttempt(ctx, GUESSES, ctx.user.id);
        return commit(async (tx) => {
            const loan = await openLoanToChange(tx, params.id, "own");
            const last = await lastConsent(tx, loan);
            const isNew = consentStateOf(last) !== "given";
            if (isNew && body.code !== codeFor(tx, loan, last))
                throw invalidField("code", "That isn't the code. Open the PDF and check it.");
            await refundAttempt(tx, GUESSES, tx.user.id);
            if (isNew) await giveConsent(tx, loan);
            return { ok: true };
        });
    });

    api.on("DELETE /loans/:id/e-consent", async (tx, { params }) => {
        const loan = await openLoanToChange(tx, params.id, "own");
        const { name } = asBorrower(tx, loan);
        if (consentStateOf(await lastConsent(tx, loan)) !== "withdrawn") {
            await storeConsent(tx, loan, false);
            await recordEvent(tx, loan, "eConsentWithdrawn", { name });
        }
        return { ok: true };
    });
}
