import type { Received } from "@mortgage/core/api/routes";
import { MAX_CONDITIONS, waitsForBorrower } from "@mortgage/core/conditions/rules";
import { openLoan, openLoanToChange } from "../loan/access";
import type { Area, UserTx } from "../http/call";
import { recordChange } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { flag } from "../platform/database/types";
import { conflict } from "../platform/errors";
import { announceCleared, announceCondition, announceRequest, dueWords } from "./announce";
import { reminders } from "./reminders";
import {
    addCondition,
    conditionsOf,
    dueOn,
    findCondition,
    presentConditions,
    recount,
    talliesOf,
    updateCondition,
    type StoredCondition,
} from "./store";

type Edit = Received<"PATCH /loans/:id/conditions/:conditionId", "body">;

async function reword(tx: UserTx, loan: LoanRow, old: StoredCondition, edit: Edit): Promise<void> {
    const { title, detail, note, personal, dueDate } = { ...old, ...edit };
    const words = { title, detail: detail ?? "", note: note || null, personal: flag(personal) };
    const changes = { ...words, ...(dueDate !== old.dueDate && dueOn(dueDate)) };
    if (Object.entries(changes).every(([name, value]) => old[name as keyof typeof old] === value))
        return;
    await updateCondition(tx, loan, old, changes);
    await recordChange(tx, loan.id, `Edited the condition "${title}"`);
    if (waitsForBorrower(old.status)) {
        announceCondition(tx, loan, old, "A request was updated", { detail: dueWords(loan, old) });
    }
}

async function clear(tx: UserTx, loan: LoanRow, condition: StoredCondition): Promise<void> {
    await tx.db
        .updateTable("documents")
        .set({ status: "accepted" })
        .where("conditionId", "=", condition.id)
        .where("status", "=", "uploaded")
        .execute();
    await updateCondition(tx, loan, condition, { status: "cleared", rejection: null });
    await recordChange(tx, loan.id, `Cleared "${condition.title}"`);
    announceCleared(tx, loan, condition);
}

async function reopen(tx: UserTx, loan: LoanRow, condition: StoredCondition): Promise<void> {
    if (condition.status === "submitted") {
        throw conflict("condition_waiting", "Its files wait for review. Accept or reject them.");
    }
    await updateCondition(tx, loan, condition, { status: "open", rejection: null });
    await recordChange(tx, loan.id, `Reopened "${condition.title}"`);
    announceCondition(tx, loan, condition, "A condition is open again");
}

export const conditionsArea: Area = {
    jobs: [reminders],
    routes(api) {
        api.on("GET /loans/:id/conditions", async (ctx, { params }) => {
            const loan = await openLoan(ctx, params.id, "follow");
            const items = await presentConditions(ctx, loan, await conditionsOf(ctx, loan.id));
            return { items, nextCursor: null };
        });

        api.on("POST /loans/:id/conditions", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const count = loan.openConditions + loan.submittedConditions + loan.clearedConditions;
            if (count >= MAX_CONDITIONS) {
                throw conflict("too_many", `A loan has at most ${MAX_CONDITIONS} conditions.`);
            }
            const condition = await addCondition(tx, loan, body);
            await recount(tx, loan);
            await recordChange(tx, loan.id, `Asked for "${condition.title}"`);
            announceRequest(tx, loan, condition);
            return (await presentConditions(tx, loan, [condition]))[0];
        });

        api.on("PATCH /loans/:id/conditions/:conditionId", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const condition = await findCondition(tx, loan, params.conditionId);
            await reword(tx, loan, condition, body);
            if (body.status && body.status !== condition.status) {
                await (body.status === "cleared" ? clear : reopen)(tx, loan, condition);
            }
            return (await presentConditions(tx, loan, [condition]))[0];
        });

        api.on("DELETE /loans/:id/conditions/:conditionId", async (tx, { params }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const condition = await findCondition(tx, loan, params.conditionId);
            if ((await talliesOf(tx.db, loan.id))(condition.id).files > 0) {
                throw conflict("has_files", "This condition has files. Clear it instead.");
            }
            await tx.db.deleteFrom("conditions").where("id", "=", condition.id).execute();
            await recount(tx, loan);
            await recordChange(tx, loan.id, `Removed the condition "${condition.title}"`);
            announceCondition(tx, loan, condition, "A document is no longer needed");
            return { ok: true };
        });
    },
};
