import type { Received } from "@mortgage/core/api/routes";
import { withdrawFindings } from "../events/retract";
import type { Area, UserTx } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import { nextVersion, recordEvent } from "../loan/events";
import { type LoanRecord, namedBorrower } from "../loan/store";
import { flag } from "../platform/database/types";
import { conflict } from "../platform/errors";
import { reminders } from "./reminders";
import {
    askFor,
    conditionsOf,
    describeCondition,
    dueOn,
    findCondition,
    presentCondition,
    recordOnCondition,
    updateCondition,
    type StoredCondition,
} from "./store";

type Edit = Received<"PATCH /loans/:id/conditions/:conditionId", "body">;

async function reword(
    tx: UserTx,
    loan: LoanRecord,
    old: StoredCondition,
    edit: Edit,
): Promise<StoredCondition> {
    const { title, detail, note, personal, dueDate, who } = { ...old, ...edit };
    const words = { title, detail: detail ?? "", note: note || null, personal: flag(personal) };
    const changes = { ...words, who, ...(dueDate !== old.dueDate && dueOn(dueDate)) };
    if (Object.entries(changes).every(([name, value]) => old[name as keyof typeof old] === value))
        return old;
    await updateCondition(tx, old, changes);
    const isPrivate =
        dueDate === old.dueDate &&
        words.personal === old.personal &&
        (old.personal || (title === old.title && who === old.who && words.detail === old.detail));
    const type = isPrivate ? "conditionEditedPrivately" : "conditionEdited";
    return recordOnCondition(tx, loan, old.id, type, {});
}

async function clear(
    tx: UserTx,
    loan: LoanRecord,
    condition: StoredCondition,
): Promise<StoredCondition> {
    const accepted = await tx.db
        .updateTable("documents")
        .set({ status: "accepted" })
        .where("conditionId", "=", condition.id)
        .where("status", "=", "uploaded")
        .returning("id")
        .execute();
    await withdrawFindings(
        tx,
        accepted.map(({ id }) => id),
    );
    await updateCondition(tx, condition, { clearedAt: nextVersion(loan) });
    return recordOnCondition(tx, loan, condition.id, "conditionCleared", {});
}

async function reopen(
    tx: UserTx,
    loan: LoanRecord,
    condition: StoredCondition,
): Promise<StoredCondition> {
    if (condition.waiting > 0)
        throw conflict("condition_waiting", "Its files wait for review. Accept or reject them.");
    await updateCondition(tx, condition, { openedAt: nextVersion(loan) });
    return recordOnCondition(tx, loan, condition.id, "conditionReopened", {});
}

export const conditionsArea: Area = {
    jobs: [reminders],
    routes(api) {
        api.on("GET /loans/:id/conditions", async (ctx, { params }) => {
            const loan = await openLoan(ctx, params.id, "follow");
            const all = await conditionsOf(ctx, loan.id);
            return {
                items: await Promise.all(all.map((each) => presentCondition(ctx, loan, each))),
                nextCursor: null,
            };
        });

        api.on("POST /loans/:id/conditions", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            if (body.who) namedBorrower(loan, body.who);
            return presentCondition(tx, loan, await askFor(tx, loan, body));
        });

        api.on("PATCH /loans/:id/conditions/:conditionId", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            if (body.who) namedBorrower(loan, body.who);
            const condition = await reword(
                tx,
                loan,
                await findCondition(tx, loan, params.conditionId),
                body,
            );
            const move =
                body.status !== condition.status &&
                body.status &&
                { cleared: clear, open: reopen }[body.status];
            return presentCondition(tx, loan, move ? await move(tx, loan, condition) : condition);
        });

        api.on("DELETE /loans/:id/conditions/:conditionId", async (tx, { params }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const condition = await findCondition(tx, loan, params.conditionId);
            if (condition.files > 0)
                throw conflict("has_files", "This condition has files. Clear it instead.");
            await tx.db.deleteFrom("conditions").where("id", "=", condition.id).execute();
            await recordEvent(tx, loan, "conditionRemoved", describeCondition(loan, condition), {
                refId: condition.id,
            });
            return { ok: true };
        });
    },
};
