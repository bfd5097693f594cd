import { hasReceivedEstimate } from "@mortgage/core/documents/sent";
import type { Api, UserTx } from "../http/call";
import { openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import { type LoanRecord, namedBorrower } from "../loan/store";
import { conflict, invalidField } from "../platform/errors";
import { newId } from "../platform/ids";
import { asBorrower } from "./consent";
import { signingRecordsOf } from "./records";
import type { IntentRow } from "./tables";

async function storeIntent(
    tx: UserTx,
    loan: LoanRecord,
    intent: Omit<IntentRow, "id" | "loanId">,
): Promise<void> {
    await tx.db
        .insertInto("intents")
        .values({ ...intent, id: newId(), loanId: loan.id })
        .execute();
    await recordEvent(tx, loan, "intentGiven", intent);
}

export function intentRoutes(api: Api): void {
    api.on("POST /loans/:id/intent", async (tx, { params }) => {
        const loan = await openLoanToChange(tx, params.id, "own");
        const { who, name } = asBorrower(tx, loan);
        const { counted, today, intent } = await signingRecordsOf(tx, loan);
        if (!hasReceivedEstimate(counted, who, today))
            throw conflict(
                "estimate_not_received",
                "First read your Loan Estimate and confirm that you received it.",
            );
        if (!intent) await storeIntent(tx, loan, { who, name, by: "app", givenOn: today });
        return { ok: true };
    });

    api.on("POST /loans/:id/intent/record", async (tx, { params, body: { who, by, givenOn } }) => {
        const loan = await openLoanToChange(tx, params.id, "manage");
        const { counted, today, intent } = await signingRecordsOf(tx, loan);
        const { name } = namedBorrower(loan, who);
        if (intent)
            throw conflict("has_intent", `${intent.name} has already given intent to proceed.`);
        if (givenOn > today) throw invalidField("givenOn", "That day has not come yet.");
        if (!hasReceivedEstimate(counted, who, givenOn))
            throw invalidField(
                "givenOn",
                `${name} had not received the Loan Estimate by that day, and intent counts only after that.`,
            );
        await storeIntent(tx, loan, { who, name, by, givenOn });
        return { ok: true };
    });

    api.on("DELETE /loans/:id/intent/record", async (tx, { params }) => {
        const loan = await openLoanToChange(tx, params.id, "manage");
        const gone = await tx.db
            .deleteFrom("intents")
            .where("loanId", "=", loan.id)
            .returning("by")
            .executeTakeFirst();
        if (gone?.by === "app")
            throw conflict(
                "given_in_app",
                "The borrower gave this in the app, so it stays on record.",
            );
        if (gone) await recordEvent(tx, loan, "intentUnrecorded", {});
        return { ok: true };
    });
}
