import { randomBytes } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { isSameRequest } from "@mortgage/core/api/letters";
import { toCents } from "@mortgage/core/finance/money/cents";
import { applicantsOf } from "@mortgage/core/loan/application/applicants";
import { letterOutcome } from "@mortgage/core/loan/letters";
import { oneLine } from "@mortgage/core/loan/propertyAddress";
import { hasRight } from "@mortgage/core/loan/rights";
import { dayOf, MINUTE, shiftDay } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import type { UserRow } from "../accounts/tables";
import { personOn } from "../accounts/users";
import { currentApplication } from "../application/store";
import { recordEvent } from "../loan/events";
import { loadLoan, type LoanRecord } from "../loan/store";
import { AFTER_NEW_LOAN_LIMITS } from "../loanLimits/changed";
import { conflict, loggable } from "../platform/errors";
import { idAfter } from "../platform/ids";
import type { Job } from "../platform/jobs";
import { transact, type Services, type Tx } from "../platform/services";
import type { LetterContent } from "./content";
import { letterPdf } from "./letterPdf";
import { loadRules } from "./limits";
import {
    offerOf,
    requestOf,
    tokenHash,
    updateLetter,
    waitingRequests,
    type Asked,
    type LetterDetails,
} from "./store";
import type { LetterRow } from "./tables";

/** What is asked for, once the caller's right to ask has been checked. */
export interface Asking {
    loan: LoanRecord;
    request: Asked;
    /** Nobody, when the limits have come to cover a waiting request. */
    by?: UserRow;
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

/** The letter that may be issued now, or the reason why the request must wait for the officer. */
async function decide(
    services: Services,
    { loan, request, by }: Asking,
    token: string,
): Promise<Approval | string> {
    const lender = await loadLender(services.db);
    const today = dayOf(services.now(), lender.timeZone);
    const limits = await loadRules(services, loan);
    const outcome = letterOutcome(
        loan.status,
        limits,
        { ...request, purpose: loan.purpose },
        today,
    );
    if (outcome.kind === "refused") throw conflict("no_letters", outcome.reason);
    const approver = by && hasRight(by.id, loan, "decide") ? by : undefined;
    if (outcome.kind === "officer" && !approver) return outcome.reason;

    const instant = outcome.kind === "instant" && !approver;
    const application = await currentApplication(services, loan);
    // Whoever approved it, by hand or by their limits, signs it.
    const { id, name, email, phone, nmls } = await personOn(
        services.db,
        approver?.id ?? limits.setById!,
    );
    return {
        approvedById: id,
        approvedByName: name,
        limitsSetAt: instant ? limits.setAt : null,
        content: {
            lender: {
                name: oneLine(lender.name),
                address: oneLine(lender.address),
                nmls: lender.nmls,
            },
            officer: { name: oneLine(name), email, phone, nmls },
            borrowers: applicantsOf(application).map((applicant) => oneLine(applicant.name)),
            purpose: loan.purpose,
            program: loan.program,
            ...request,
            issuedOn: today,
            expiresOn: instant ? outcome.expiresOn : shiftDay(today, limits.days),
            verifyUrl: `${services.publicUrl()}/verify/${token}`,
        },
    };
}

async function insertRequest(tx: Tx, { loan, request, by }: Asking): Promise<LetterRow> {
    const id = idAfter(loan.lastEventId);
    const details: LetterDetails = {
        address: request.address,
        message: null,
        requestedByName: by!.name,
        approvedByName: null,
        content: null,
    };
    return tx.db
        .insertInto("letters")
        .values({
            id,
            loanId: loan.id,
            priceCents: toCents(request.price),
            downPaymentCents: toCents(request.downPayment),
            program: loan.program,
            status: "requested",
            requestedById: by!.id,
            sealed: tx.cipher.seal(details, id),
            createdAt: tx.now(),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
}

/** A waiting request for the same offer, so that asking twice makes one. */
async function alreadyWaiting(tx: Tx, { loan, request }: Asking): Promise<LetterRow | undefined> {
    const waiting = await waitingRequests(tx, loan);
    return waiting.find((row) => isSameRequest(requestOf(tx, row), request));
}

function namesHome({ loan, request }: Asking): boolean {
    return request.address !== null && !loan.estimateClockAt;
}

async function queue(tx: Tx, asking: Asking, message: string): Promise<LetterRow> {
    if (asking.waiting) return asking.waiting;
    const row = await insertRequest(tx, asking);
    await recordEvent(
        tx,
        asking.loan,
        "letterRequested",
        { ...offerOf(row, asking.loan), message, namesHome: namesHome(asking) },
        { refId: row.id },
    );
    return row;
}

async function issue(
    tx: Tx,
    asking: Asking,
    { content, approvedByName, ...approval }: Approval,
    keys: Pick<LetterRow, "pdfKey" | "tokenHash">,
): Promise<LetterRow> {
    const row = asking.waiting ?? (await insertRequest(tx, asking));
    const { program, expiresOn } = content;
    await updateLetter(
        tx,
        row,
        { ...keys, ...approval, program, expiresOn, status: "issued", issuedAt: tx.now() },
        { content, approvedByName, address: content.address, message: null },
    );
    const withinLimitsOf = approval.limitsSetAt && approvedByName;
    await recordEvent(
        tx,
        asking.loan,
        "letterIssued",
        { ...offerOf(row, content), withinLimitsOf, namesHome: namesHome(asking) },
        { refId: row.id },
    );
    return row;
}

/** Decides again under the loan's lock, and stores the answer. */
type Answer = (tx: Tx, asking: Asking) => Promise<LetterRow>;

/**
 * The PDF is made outside the transaction, so everything is decided again under the loan's lock.
 * If a withdrawal, new limits or an amendment came in between, the PDF goes and it starts over.
 */
export async function answerRequest<Result>(
    services: Services,
    open: () => Promise<Asking>,
    commit: (answer: Answer) => Promise<Result>,
    triesLeft = TRIES,
): Promise<Result> {
    const token = randomBytes(16).toString("base64url");
    const planned = await decide(services, await open(), token);
    const pdfKey =
        typeof planned === "string"
            ? null
            : await services.files.save(await letterPdf(planned.content));
    try {
        return await commit(async (tx, asked) => {
            if (!isDeepStrictEqual(planned, await decide(tx, asked, token))) throw OVERTAKEN;
            const asking = {
                ...asked,
                waiting: asked.waiting ?? (await alreadyWaiting(tx, asked)),
            };
            const row = await (typeof planned === "string"
                ? queue(tx, asking, planned)
                : issue(tx, asking, planned, { pdfKey, tokenHash: tokenHash(tx, token) }));
            if (asking.expired) await updateLetter(tx, asking.expired, { renewedAs: row.id });
            return row;
        });
    } catch (error) {
        if (error !== OVERTAKEN || triesLeft === 1) throw error;
        return await answerRequest(services, open, commit, triesLeft - 1);
    } finally {
        if (pdfKey) await removeIfUnused(services, token, pdfKey);
    }
}

/** The database is asked, since a commit can succeed and still report a failure. */
async function removeIfUnused(services: Services, token: string, pdfKey: string): Promise<void> {
    const used = await services.db
        .selectFrom("letters")
        .select("id")
        .where("tokenHash", "=", tokenHash(services, token))
        .executeTakeFirst();
    if (!used) await services.files.remove(pdfKey);
}

export function asWaiting(services: Services, loan: LoanRecord, row: LetterRow): Asking {
    if (row.status !== "requested") {
        const outcome = row.status === "declined" && row.voidedAt ? "taken back" : row.status;
        throw conflict("letter_decided", `That request has already been ${outcome}.`);
    }
    return { loan, request: requestOf(services, row), waiting: row };
}

/** Issues the waiting requests that their loan's limits now cover, on one loan or on all. */
export async function issueCovered(services: Services, loanId?: string): Promise<void> {
    const candidates = await services.db
        .selectFrom("letters")
        .innerJoin("loans", "loans.id", "letters.loanId")
        .select(["letters.id", "loanId"])
        .where("letters.status", "=", "requested")
        .whereRef("letters.priceCents", "<=", "letterMaxPriceCents")
        .$if(loanId !== undefined, (query) => query.where("loanId", "=", loanId!))
        .orderBy("letters.id")
        .execute();
    for (const letter of candidates) {
        const open = async (now: Services): Promise<Asking> => {
            const loan = (await loadLoan(now, letter.loanId))!;
            return asWaiting(
                now,
                loan,
                await now.db
                    .selectFrom("letters")
                    .selectAll()
                    .where("id", "=", letter.id)
                    .executeTakeFirstOrThrow(),
            );
        };
        await answerRequest(
            services,
            () => open(services),
            (answer) => transact(services, async (tx) => answer(tx, await open(tx))),
        ).catch(
            // The change that called for it stands, and the job tries again.
            (error) =>
                services.log.warn({ fault: loggable(error) }, "a waiting letter was not issued"),
        );
    }
}

/** After new loan limits, and for when the server stopped between a change and the letters that it covered. */
export const coveredLetters: Job = {
    name: AFTER_NEW_LOAN_LIMITS,
    every: 10 * MINUTE,
    run: (services) => issueCovered(services),
};
