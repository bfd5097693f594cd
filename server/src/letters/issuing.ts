import { randomBytes } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { Letter, LetterRequest } from "@mortgage/core/api/letters";
import { toCents } from "@mortgage/core/finance/money/cents";
import { applicantsOf } from "@mortgage/core/loan/application/applicants";
import { describeOffer, letterOutcome } from "@mortgage/core/loan/letters";
import { dayOf, shiftDay } from "@mortgage/core/time/days";
import { lenderToday, loadLender } from "../accounts/lender";
import { loadApplication } from "../application/store";
import type { Ctx, UserTx } from "../http/call";
import { recordChange } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { conflict } from "../platform/errors";
import { newId } from "../platform/ids";
import type { LetterContent } from "./content";
import { letterPdf } from "./letterPdf";
import { loadLimits } from "./limits";
import {
    countWaiting,
    offerOf,
    presentLetter,
    tokenHash,
    updateLetter,
    type LetterDetails,
} from "./store";
import type { LetterRow } from "./tables";
import { tellOfLetter } from "./voiding";

/** What is asked for, once the caller's right to ask has been checked. */
export interface Asking {
    loan: LoanRow;
    request: LetterRequest;
    /** The waiting request that this issues. */
    waiting?: LetterRow;
    /** The expired letter that this renews. */
    expired?: LetterRow;
}

interface Approval {
    content: LetterContent;
    approvedById: string;
    approvedByName: string;
    limitsSetAt: string | null;
}

const TRIES = 3;
const OVERTAKEN = conflict("loan_changed", "The loan was changing just then. Ask again.");

function oneLine(text: string): string {
    return text.replace(/\s*\n\s*/g, ", ").replace(/\s+/g, " ");
}

/** The letter that may be issued now, or the reason why the request must wait for the officer. */
async function decide(
    ctx: Ctx,
    { loan, request }: Asking,
    token: string,
): Promise<Approval | string> {
    const lender = await loadLender(ctx.db);
    const today = dayOf(ctx.now(), lender.timeZone);
    const limits = await loadLimits(ctx, loan);
    const outcome = letterOutcome(loan.status, limits, request, today);
    if (outcome.kind === "refused") throw conflict("no_letters", outcome.reason);
    const byOfficer = ctx.user.id === loan.officerId;
    if (outcome.kind === "officer" && !byOfficer) return outcome.reason;

    const instant = outcome.kind === "instant" && !byOfficer;
    const { application } = await loadApplication(ctx, loan.id);
    const officer = await ctx.db
        .selectFrom("users")
        .select(["name", "email", "phone", "nmls"])
        .where("id", "=", loan.officerId)
        .executeTakeFirstOrThrow();
    return {
        approvedById: instant ? limits.setById! : ctx.user.id,
        approvedByName: instant ? limits.setByName! : ctx.user.name,
        limitsSetAt: instant ? limits.setAt : null,
        content: {
            lender: {
                name: oneLine(lender.name),
                address: oneLine(lender.address),
                nmls: lender.nmls,
            },
            officer: { ...officer, name: oneLine(officer.name) },
            borrowers: applicantsOf(application).map(({ name }) => oneLine(name)),
            purpose: loan.purpose,
            program: loan.program,
            price: request.price,
            downPayment: request.downPayment,
            address: request.address ? oneLine(request.address) : null,
            issuedOn: today,
            expiresOn: instant ? outcome.expiresOn : shiftDay(today, limits.days),
            verifyUrl: `${ctx.publicUrl()}/verify/${token}`,
        },
    };
}

async function insertRequest(
    tx: UserTx,
    { loan, request, expired }: Asking,
    message: string | null,
): Promise<LetterRow> {
    const id = newId();
    const details: LetterDetails = {
        address: request.address ? oneLine(request.address) : null,
        message,
        requestedByName: tx.user.name,
        approvedByName: null,
        content: null,
    };
    if (expired) await updateLetter(tx, expired, { renewedAs: id });
    return tx.db
        .insertInto("letters")
        .values({
            id,
            loanId: loan.id,
            priceCents: toCents(request.price),
            downPaymentCents: toCents(request.downPayment),
            program: loan.program,
            status: "requested",
            sealed: tx.cipher.seal(details, id),
            createdAt: tx.now(),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
}

async function queue(tx: UserTx, asking: Asking, reason: string): Promise<LetterRow> {
    const row = await insertRequest(tx, asking, reason);
    const offer = describeOffer(offerOf(row));
    await countWaiting(tx, asking.loan, 1);
    await recordChange(tx, row.loanId, `Asked for a letter for ${offer}`);
    tellOfLetter(tx, asking.loan, row.id, "Letter requested", `${offer}. ${reason}`);
    return row;
}

async function issue(
    tx: UserTx,
    asking: Asking,
    { content, approvedByName, ...approval }: Approval,
    keys: Pick<LetterRow, "pdfKey" | "tokenHash">,
): Promise<LetterRow> {
    const row = asking.waiting ?? (await insertRequest(tx, asking, null));
    const { program, expiresOn } = content;
    await updateLetter(
        tx,
        row,
        { ...keys, ...approval, program, expiresOn, status: "issued", issuedAt: tx.now() },
        { content, approvedByName, message: null },
    );
    if (asking.waiting) await countWaiting(tx, asking.loan, -1);
    const offer = describeOffer(content);
    const basis = approval.limitsSetAt ? `, within the limits that ${approvedByName} set` : "";
    await recordChange(tx, row.loanId, `Issued a letter for ${offer}${basis}`);
    tellOfLetter(tx, asking.loan, row.id, "Pre-approval letter ready", `${offer}.`);
    return row;
}

/**
 * The PDF is made outside the transaction, so everything is decided again under the loan's lock.
 * If a withdrawal, new limits or an amendment came in between, the PDF goes and it starts over.
 */
export async function answerRequest(
    ctx: Ctx,
    commit: (work: (tx: UserTx) => Promise<Letter>) => Promise<Letter>,
    open: (ctx: Ctx) => Promise<Asking>,
    triesLeft = TRIES,
): Promise<Letter> {
    const token = randomBytes(16).toString("base64url");
    const planned = await decide(ctx, await open(ctx), token);
    const pdfKey =
        typeof planned === "string" ? null : await ctx.files.save(await letterPdf(planned.content));
    try {
        return await commit(async (tx) => {
            const asking = await open(tx);
            if (!isDeepStrictEqual(planned, await decide(tx, asking, token))) throw OVERTAKEN;
            const row = await (typeof planned === "string"
                ? queue(tx, asking, planned)
                : issue(tx, asking, planned, { pdfKey, tokenHash: tokenHash(tx, token) }));
            return presentLetter(tx, row, await lenderToday(tx));
        });
    } catch (error) {
        if (error !== OVERTAKEN || triesLeft === 1) throw error;
        return await answerRequest(ctx, commit, open, triesLeft - 1);
    } finally {
        if (pdfKey) await removeIfUnused(ctx, token, pdfKey);
    }
}

/** The database is asked, since a commit can succeed and still report a failure. */
async function removeIfUnused(ctx: Ctx, token: string, pdfKey: string): Promise<void> {
    const used = await ctx.db
        .selectFrom("letters")
        .select("id")
        .where("tokenHash", "=", tokenHash(ctx, token))
        .executeTakeFirst();
    if (!used) await ctx.files.remove(pdfKey);
}
