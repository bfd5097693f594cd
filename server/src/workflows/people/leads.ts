import { STEPS, type Step } from "@mortgage/core/loan/application/steps";
import type { EventType } from "@mortgage/core/loan/events/table";
import { DAYS_BETWEEN_NUDGES, mayNudge } from "@mortgage/core/loan/leads";
import { announceLeads } from "../../accounts/leads";
import { loadLender } from "../../accounts/lender";
import { lockUser } from "../../accounts/users";
import { afterDelivery } from "../../events/deliver";
import { tell } from "../../events/publish";
import type { Api, UserTx } from "../../http/call";
import { tellStaff } from "../../loan/events";
import type { LoanRecord } from "../../loan/store";
import { conflict, Refusal } from "../../platform/errors";
import { queueMail } from "../../platform/mail";
import type { Tx } from "../../platform/services";
import { leadsOf } from "../../views/leads";

async function stepOf({ db }: Tx, draft: LoanRecord): Promise<Step> {
    const done = await db
        .selectFrom("applicationSteps")
        .select("step")
        .where("loanId", "=", draft.id)
        .where("complete", "=", 1)
        .execute();
    return STEPS.find((step) => !done.some((each) => each.step === step)) ?? STEPS.at(-1)!;
}

/** A lead is listed only while they are on nobody else's loan. */
const MOVES_CO_BORROWER: EventType[] = ["coBorrowerJoined", "coBorrowerLeft", "coBorrowerRemoved"];

/** Staff are woken when a draft reaches another step, and never by the typing within one. */
export async function followLead(tx: Tx, loan: LoanRecord, type: EventType): Promise<void> {
    const { db } = tx;
    if (type === "submitted") {
        const applicants = loan.members.map(({ userId }) => userId);
        await db.deleteFrom("leads").where("userId", "in", applicants).execute();
    }
    if (MOVES_CO_BORROWER.includes(type)) await announceLeads(tx);
    const borrower = loan.members.find(({ part }) => part === "borrower");
    if (loan.status !== "draft" || !borrower) return;
    const place = { loanId: loan.id, step: await stepOf(tx, loan) };
    const moved = await db
        .insertInto("leads")
        .values({ userId: borrower.userId, ...place })
        .onConflict((clash) =>
            clash
                .column("userId")
                .doUpdateSet(place)
                .where((eb) => eb("leads.loanId", "is", null).or("leads.step", "!=", place.step)),
        )
        .returning("userId")
        .executeTakeFirst();
    if (moved) await tellStaff(tx, loan, "leadsChanged");
}

async function nudge(tx: UserTx, leadId: string): Promise<{ emailed: boolean }> {
    const { db } = tx;
    const listed = leadsOf(tx).where("leads.userId", "=", leadId);
    const gone = (): Refusal =>
        new Refusal(404, "not_found", "They are no longer among your leads.");
    await listed.executeTakeFirstOrThrow(gone);
    const { email, emailEnabled } = await lockUser(tx, leadId);
    // Read again under the lock, so that of two nudges at once only one goes.
    const lead = await listed.executeTakeFirstOrThrow(gone);
    if (!mayNudge(lead, tx.now()))
        throw conflict(
            "nudged_lately",
            `${lead.name} has had a reminder in the last ${DAYS_BETWEEN_NUDGES} days.`,
        );
    await db
        .updateTable("leads")
        .set({ nudgedAt: tx.now() })
        .where("userId", "=", leadId)
        .execute();
    await announceLeads(tx);
    const hasStarted = lead.loanId !== null;
    await tell(tx, [leadId], "leadNudged", { name: tx.user.name, hasStarted }, leadId);
    // It has a mail of its own, so the batch of unread news leaves it out.
    const notice = db.updateTable("notifications").set({ mailAt: null });
    afterDelivery(tx, () =>
        notice.where("refId", "=", leadId).where("userId", "=", leadId).execute(),
    );
    if (!emailEnabled) return { emailed: false };
    await queueMail(tx, {
        to: email,
        subject: `Your application with ${(await loadLender(db)).name}`,
        text: [
            hasStarted
                ? "Your application is saved, and you can pick it up where you left off."
                : "You can start your application whenever you are ready.",
            "If you have a question, write to your loan officer in the app.",
            `\n${tx.publicUrl()}/app/\n`,
            "You can turn these e-mails off in the app, under More.\n",
        ].join("\n"),
    });
    return { emailed: true };
}

export function nudgeRoute(api: Api): void {
    api.on("POST /leads/:id/nudge", (tx, { params }) => nudge(tx, params.id));
}
