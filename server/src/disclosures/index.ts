import type { Received } from "@mortgage/core/api/routes";
import { copiesOwed } from "@mortgage/core/documents/sent";
import { receivedOn } from "@mortgage/core/loan/clocks/disclosures";
import { lenderToday } from "../accounts/lender";
import type { Area, UserTx } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import { checkNotTooEarly } from "../loan/clocks";
import { recordEvent } from "../loan/events";
import { disclosuresOf, sendingsOf } from "../loan/sendings";
import { borrowersOf, type LoanRecord, namedBorrower } from "../loan/store";
import { invalidField, notFound } from "../platform/errors";
import { newId } from "../platform/ids";
import { deliverOwed, giveDisclosure } from "./store";

type Outside = Received<"POST /loans/:id/disclosures", "body">;

async function record(
    tx: UserTx,
    loan: LoanRecord,
    { who, hasTodaysTerms, ...given }: Outside,
): Promise<string> {
    const { kind, by, sentOn } = given;
    const today = await lenderToday(tx);
    if (sentOn > today)
        throw invalidField("sentOn", "That day has not come yet. Record it once it is given.");
    checkNotTooEarly(loan, "sentOn", sentOn);
    const to = who ? [namedBorrower(loan, who)] : borrowersOf(loan);
    const [whom, names] = [to.map((each) => each.who), to.map(({ name }) => name)];
    const sendings = await sendingsOf(tx.db, loan.id);
    // The paper copy of one that went through the app is part of that sending.
    const original = whom
        .flatMap((each) => copiesOwed(sendings, each))
        .find(
            (sent) =>
                sent.notice === kind &&
                sent.sentOn <= sentOn &&
                (sent.restartsWait || !given.restartsWait),
        );
    const { id: sendingId, restartsWait } = original ?? { ...given, id: newId() };
    const termsOn = hasTodaysTerms ? today : undefined;
    await giveDisclosure(tx, loan, whom, { ...given, sendingId, restartsWait, termsOn });
    await recordEvent(tx, loan, "disclosureRecorded", { kind, by, sentOn, names });
    return sendingId;
}

export const disclosuresArea: Area = {
    routes(api) {
        api.on("GET /loans/:id/disclosures", async (ctx, { params }) => {
            const loan = await openLoan(ctx, params.id, "finances");
            const given = await disclosuresOf(ctx.db, loan.id);
            const items = given.map((each) => ({ ...each, receivedOn: receivedOn(each) }));
            return { items, nextCursor: null };
        });

        api.on("POST /loans/:id/disclosures", async (tx, { params, body }) => ({
            sendingId: await record(tx, await openLoanToChange(tx, params.id, "manage"), body),
        }));

        api.on("DELETE /loans/:id/disclosures/:sendingId", async (tx, { params, query }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const [gone] = await tx.db
                .deleteFrom("disclosures")
                .where("loanId", "=", loan.id)
                .where("sendingId", "=", params.sendingId)
                .where("documentId", "is", null)
                .$if(query.who !== undefined, (rows) => rows.where("who", "=", query.who!))
                .returning("kind")
                .execute();
            if (!gone) throw notFound("record");
            for (const each of borrowersOf(loan)) await deliverOwed(tx, loan, each);
            await recordEvent(tx, loan, "disclosureUnrecorded", gone);
            return { ok: true };
        });
    },
};
