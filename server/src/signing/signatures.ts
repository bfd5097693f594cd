import { hasConsented } from "../disclosures/consents";
import { readDocument, signedReply } from "../documents/downloads";
import { uploadLane, whileWanted } from "../documents/media/lanes";
import {
    asRecipient,
    recipientsOf,
    recordFor,
    storeReceipt,
    titledIn,
    titleOf,
} from "../documents/sending";
import { findDocument, updateDocument } from "../documents/store";
import type { DocumentRow, SignatureRow } from "../documents/tables";
import type { Api, Ctx, StagedHandler, UserTx } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { conflict } from "../platform/errors";
import { idAfter } from "../platform/ids";
import { isCancelled, signingRecordsOf } from "./records";
import { signedPdf, signerOf, type Signer } from "./signedPdf";

/** The other borrower signed while this copy was being made, so it lacks their signature. */
class Overtaken extends Error {}

export async function checkConsent(ctx: Ctx, loan: LoanRecord): Promise<void> {
    if (!(await hasConsented(ctx.db, loan.id, ctx.user.id)))
        throw conflict("consent_needed", "To sign in the app, first agree to electronic delivery.");
}

/** The signatures that a request has so far. It refuses one that takes no more. */
async function openRequest(ctx: Ctx, loan: LoanRecord, row: DocumentRow): Promise<SignatureRow[]> {
    if (row.asks !== "signature")
        throw conflict("not_for_signing", "This document needs no signature.");
    const records = await signingRecordsOf(ctx, loan);
    if (isCancelled(records, row))
        throw conflict("request_cancelled", "This document no longer needs your signature.");
    return records.signatures.filter(
        ({ documentId, storageKey }) => documentId === row.id && storageKey,
    );
}

function hasSigned(userId: string | null, signatures: SignatureRow[]): boolean {
    return signatures.some((each) => each.userId === userId);
}

/** While a request is the co-borrower's too, an account that was taken off that place is left out. */
function carriedOver(loan: LoanRecord, row: DocumentRow, earlier: SignatureRow[]): SignatureRow[] {
    const recipients = recipientsOf(loan, row);
    if (!recipients.some(({ who }) => who === "coBorrower")) return earlier;
    return earlier.filter((each) => recipients.some(({ userId }) => userId === each.userId));
}

async function storeAnswer(
    tx: UserTx,
    loan: LoanRecord,
    row: DocumentRow,
    content: Signer | string,
    storageKey: string | null,
): Promise<void> {
    const id = idAfter(loan.lastEventId);
    const at = typeof content === "string" ? tx.now() : content.at;
    await tx.db
        .insertInto("signatures")
        .values({
            id,
            loanId: loan.id,
            documentId: row.id,
            userId: tx.user.id,
            at,
            storageKey,
            sealed: tx.cipher.seal(content, id),
        })
        .execute();
}

/** A signature is a receipt too. `storageKey` is the copy that records it. */
export async function storeSignature(
    tx: UserTx,
    loan: LoanRecord,
    row: DocumentRow,
    signer: Signer,
    storageKey: string,
): Promise<void> {
    await storeAnswer(tx, loan, row, signer, storageKey);
    await storeReceipt(tx, loan, row);
    await recordEvent(
        tx,
        loan,
        "documentSigned",
        { name: signer.name, ...titledIn(tx, loan, row) },
        { refId: row.id },
    );
}

const sign: StagedHandler<"POST /documents/:id/sign"> = async (
    ctx,
    { params, body, reply, commit },
) => {
    const wanted = whileWanted(reply);

    async function attempt(): Promise<{ ok: boolean }> {
        const { loan, row } = await findDocument(ctx, params.id, openLoan, "own");
        const earlier = await openRequest(ctx, loan, row);
        const { name } = asRecipient(ctx.user.id, loan, row);
        if (hasSigned(ctx.user.id, earlier)) return { ok: true };
        await checkConsent(ctx, loan);
        const signer = signerOf(ctx, name, body.signature);
        const signers = [
            ...carriedOver(loan, row, earlier).map(({ sealed, id }) =>
                ctx.cipher.open<Signer>(sealed, id),
            ),
            signer,
        ];
        const original = { title: titleOf(ctx, row), bytes: await readDocument(ctx, row) };
        const { bytes } = await signedPdf(ctx, original, signers, wanted);
        try {
            return await ctx.files.saveFor([bytes], ([storageKey], keep) =>
                commit(async (tx) => {
                    const locked = await findDocument(tx, params.id, openLoanToChange, "own");
                    if ((await openRequest(tx, locked.loan, locked.row)).length !== earlier.length)
                        throw new Overtaken();
                    await checkConsent(tx, locked.loan);
                    await storeSignature(tx, locked.loan, locked.row, signer, storageKey);
                    keep();
                    return { ok: true };
                }),
            );
        } catch (error) {
            if (error instanceof Overtaken) return await attempt();
            throw error;
        }
    }

    const { loan } = await findDocument(ctx, params.id, openLoan, "own");
    return uploadLane(loan.id, attempt);
};

export function signatureRoutes(api: Api): void {
    api.staged("POST /documents/:id/sign", sign);

    api.on("POST /documents/:id/decline", async (tx, { params, body: { note } }) => {
        const { loan, row } = await findDocument(tx, params.id, openLoanToChange, "own");
        const signatures = await openRequest(tx, loan, row);
        const { name } = asRecipient(tx.user.id, loan, row);
        if (hasSigned(tx.user.id, signatures))
            throw conflict(
                "already_signed",
                "You have signed this. Message your loan officer if something is wrong.",
            );
        await storeAnswer(tx, loan, row, note, null);
        await recordEvent(
            tx,
            loan,
            "signatureDeclined",
            { name, note, ...titledIn(tx, loan, row) },
            { refId: row.id },
        );
        return { ok: true };
    });

    api.on("POST /documents/:id/cancel", async (tx, { params }) => {
        const { loan, row } = await findDocument(tx, params.id, openLoanToChange, "manage");
        if (row.cancelledAt) return { ok: true };
        const signatures = await openRequest(tx, loan, row);
        const unsigned = recipientsOf(loan, row).filter(
            ({ userId }) => !hasSigned(userId, signatures),
        );
        if (unsigned.length === 0)
            throw conflict("already_signed", "Everyone has signed this, so it stays on record.");
        await updateDocument(tx, row, { cancelledAt: tx.now() });
        await recordFor(tx, loan, unsigned, row.id, "signatureCancelled", titledIn(tx, loan, row));
        return { ok: true };
    });

    api.on("GET /documents/:id/signed", async (ctx, { params }) => {
        const { loan, row } = await findDocument(ctx, params.id, openLoan, "finances");
        return signedReply(ctx, loan, row);
    });
}
