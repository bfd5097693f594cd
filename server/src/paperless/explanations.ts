import type { Explanation } from "@mortgage/core/api/paperless";
import { DEPOSIT_POINTS, pointsToCover } from "@mortgage/core/conditions/explanation";
import { TEMPLATES } from "@mortgage/core/conditions/templates";
import { consentStateOf } from "@mortgage/core/documents/eConsent";
import { applicantsOf } from "@mortgage/core/loan/application/applicants";
import type { Application } from "@mortgage/core/loan/application/schema";
import { loanNumberOf } from "@mortgage/core/loan/loanNumber";
import {
    checkUncleared,
    findCondition,
    inTheirTime,
    recordOnCondition,
    type StoredCondition,
} from "../conditions/store";
import { consentsOn } from "../disclosures/consents";
import { whileWanted } from "../documents/media/lanes";
import { presentDocument } from "../documents/store";
import type { DocumentRow } from "../documents/tables";
import type { Ctx, StagedHandler } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import { borrowersOf, type LoanRecord } from "../loan/store";
import { conflict } from "../platform/errors";
import { idAfter } from "../platform/ids";
import { asBorrower } from "../signing/consent";
import { signerOf } from "../signing/signedPdf";
import { addSignedLetter, inReview, wantedUnder } from "./answers";
import { signedLetterPdf } from "./letterPdf";

const { title: TITLE, detail: STOCK_DETAIL } = TEMPLATES.explanation;

async function ownLastLetter(
    ctx: Ctx,
    { id, loanId }: StoredCondition,
): Promise<{ text: string; waiting?: DocumentRow } | undefined> {
    const row = await ctx.db
        .selectFrom("explanations")
        .selectAll()
        .where("loanId", "=", loanId)
        .where("conditionId", "=", id)
        .where("userId", "=", ctx.user.id)
        .orderBy("id", "desc")
        .executeTakeFirst();
    if (!row) return undefined;
    const waiting = await inReview(ctx, row.documentId);
    return { text: ctx.cipher.open<string>(row.sealed, row.id), waiting };
}

async function obstacleFor(
    { db, user }: Ctx,
    loan: LoanRecord,
    condition: StoredCondition,
): Promise<string | null> {
    const me = borrowersOf(loan).find(({ userId }) => userId === user.id)?.who;
    const writer = borrowersOf(loan).find(({ who }) => who === condition.who);
    if (writer && writer.who !== me)
        return `${writer.name} can write and sign this in the app${writer.userId ? "" : ", once they have joined the loan"}.`;
    if (!me) return "The borrower can write and sign this in the app.";
    return consentStateOf((await consentsOn(db, loan.id)).get(user.id)) === "withdrawn"
        ? "You chose paper, so sign a letter by hand and scan it. To sign here, agree to electronic delivery again."
        : null;
}

export async function presentExplanation(
    ctx: Ctx,
    loan: LoanRecord,
    condition: StoredCondition,
    application: Application,
): Promise<Explanation> {
    const [wanted] = (await wantedUnder(ctx, condition, application)) ?? [];
    const applicant = applicantsOf(application).find(({ who }) => who === wanted?.who);
    const last = await ownLastLetter(ctx, condition);
    return {
        conditionId: condition.id,
        points: condition.deposit ? DEPOSIT_POINTS : pointsToCover(applicant?.declarations),
        lastText: last?.text ?? null,
        inReview: Boolean(last?.waiting),
        obstacle: await obstacleFor(ctx, loan, condition),
    };
}

async function conditionToExplain(
    ctx: Ctx,
    loan: LoanRecord,
    id: string,
): Promise<StoredCondition> {
    const condition = inTheirTime(ctx, loan, await findCondition(ctx, loan, id));
    if (condition.template !== "explanation")
        throw conflict("wrong_kind", "This item is not a letter of explanation.");
    checkUncleared(condition);
    const obstacle = await obstacleFor(ctx, loan, condition);
    if (obstacle) throw conflict("cannot_sign", obstacle);
    return condition;
}

export const signExplanation: StagedHandler<
    "POST /loans/:id/conditions/:conditionId/explanation"
> = async (ctx, { params, body, reply, commit }) => {
    const wanted = whileWanted(reply);
    const text = body.text.replace(/\r\n?/g, "\n");
    const seen = await openLoan(ctx, params.id, "own");
    const { title, detail } = await conditionToExplain(ctx, seen, params.conditionId);
    const signer = signerOf(ctx, asBorrower(ctx, seen).name, body.signature);
    const facts = [
        { label: "From", value: signer.name },
        { label: "Loan number", value: loanNumberOf(seen.id) },
        { label: "In answer to", value: detail && detail !== STOCK_DETAIL ? detail : title },
    ];
    const letter = { title: TITLE, loanId: seen.id, facts, text };
    const signed = await signedLetterPdf(ctx, letter, signer, wanted);

    return ctx.files.saveFor([signed.bytes], ([storageKey], keep) =>
        commit(async (tx) => {
            const loan = await openLoanToChange(tx, params.id, "own");
            const condition = await conditionToExplain(tx, loan, params.conditionId);
            const last = await ownLastLetter(tx, condition);
            if (last?.waiting && last.text === text) return presentDocument(tx, loan, last.waiting);
            if (last?.waiting)
                throw conflict(
                    "letter_waiting",
                    "Your earlier letter arrived and is in review. To send this one instead, go back and remove that one. Your text is kept.",
                );
            const file = { ...signed, storageKey };
            const row = await addSignedLetter(tx, loan, condition, file, body.seenVerdict);
            const id = idAfter(loan.lastEventId);
            await tx.db
                .insertInto("explanations")
                .values({
                    ...{ id, loanId: loan.id, conditionId: condition.id, userId: tx.user.id },
                    ...{ documentId: row.id, sealed: tx.cipher.seal(text, id) },
                })
                .execute();
            await recordOnCondition(tx, loan, condition.id, "explanationSigned", { files: 1 });
            keep();
            return presentDocument(tx, loan, row);
        }),
    );
};
