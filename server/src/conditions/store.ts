import type { Condition, ConditionFields } from "@mortgage/core/api/conditions";
import {
    byUrgency,
    isVoluntary,
    NEUTRAL_TITLE,
    REMIND_DAYS_BEFORE,
    waitsForBorrower,
    type ConditionStatus,
} from "@mortgage/core/conditions/rules";
import { shiftDay, type Day } from "@mortgage/core/time/days";
import { hasRight } from "../loan/access";
import type { Ctx } from "../http/call";
import { updateLoan } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { flag, type Db } from "../platform/database/types";
import { notFound } from "../platform/errors";
import { newId } from "../platform/ids";
import type { Services, Tx } from "../platform/services";
import type { ConditionRow, ConditionWords } from "./tables";

/** A row with its words unsealed. */
export type StoredCondition = Omit<ConditionRow, "sealed"> & ConditionWords;

export interface Tally {
    pages: number;
    waiting: number;
    files: number;
}

function unseal({ cipher }: Services, { sealed, ...row }: ConditionRow): StoredCondition {
    return { ...row, ...cipher.open<ConditionWords>(sealed, row.id) };
}

function seal({ cipher }: Services, condition: StoredCondition): ConditionRow {
    const { title, detail, note, rejection, ...row } = condition;
    return { ...row, sealed: cipher.seal({ title, detail, note, rejection }, row.id) };
}

export async function conditionsOf(services: Services, loanId: string): Promise<StoredCondition[]> {
    const rows = await services.db
        .selectFrom("conditions")
        .selectAll()
        .where("loanId", "=", loanId)
        .execute();
    return rows.map((row) => unseal(services, row)).sort(byUrgency);
}

export async function findCondition(
    services: Services,
    loan: LoanRow,
    id: string,
): Promise<StoredCondition> {
    const row = await services.db
        .selectFrom("conditions")
        .selectAll()
        .where("id", "=", id)
        .where("loanId", "=", loan.id)
        .executeTakeFirst();
    if (!row) throw notFound("condition");
    return unseal(services, row);
}

/** A lookup of what each of a loan's conditions holds. */
export async function talliesOf(db: Db, loanId: string): Promise<(conditionId: string) => Tally> {
    const files = await db
        .selectFrom("documents")
        .select(["conditionId", "status", "pages"])
        .where("loanId", "=", loanId)
        .execute();
    const tallies = new Map<string | null, Tally>();
    const of = (id: string | null): Tally => tallies.get(id) ?? { pages: 0, waiting: 0, files: 0 };
    for (const { conditionId, status, pages } of files) {
        const tally = of(conditionId);
        tally.files += 1;
        if (status !== "rejected") tally.pages += pages;
        if (status === "uploaded") tally.waiting += 1;
        tallies.set(conditionId, tally);
    }
    return of;
}

export function titleForAgent({ personal, title }: StoredCondition): string {
    return personal ? NEUTRAL_TITLE : title;
}

/** Conditions as the caller may see them. */
export async function presentConditions(
    ctx: Ctx,
    loan: LoanRow,
    conditions: StoredCondition[],
): Promise<Condition[]> {
    const tallyOf = await talliesOf(ctx.db, loan.id);
    const trusted = hasRight(ctx.user, loan, "finances");
    return conditions.map((condition) => {
        const { id, status, dueDate, createdAt, personal } = condition;
        const { pages, waiting } = tallyOf(id);
        const rejection = status === "rejected" ? condition.rejection : null;
        return {
            id,
            loanId: loan.id,
            title: trusted ? condition.title : titleForAgent(condition),
            detail: trusted || !personal ? condition.detail : "",
            note: trusted ? condition.note : null,
            personal: personal === 1,
            status,
            rejectReason: rejection?.reason ?? null,
            rejectNote: (trusted && rejection?.note) || null,
            dueDate,
            voluntary: isVoluntary(loan),
            pages,
            waiting,
            createdAt,
        };
    });
}

/** The most urgent condition that waits for the borrower, as the caller may see it. */
export async function nextCondition(ctx: Ctx, loan: LoanRow): Promise<Condition | null> {
    if (loan.openConditions === 0) return null;
    const [next] = await presentConditions(ctx, loan, await conditionsOf(ctx, loan.id));
    return next;
}

export async function recount(tx: Tx, loan: LoanRow): Promise<void> {
    const rows = await tx.db
        .selectFrom("conditions")
        .select("status")
        .where("loanId", "=", loan.id)
        .execute();
    const count = (matches: (status: ConditionStatus) => boolean): number =>
        rows.filter(({ status }) => matches(status)).length;
    await updateLoan(tx, loan, {
        openConditions: count(waitsForBorrower),
        submittedConditions: count((status) => status === "submitted"),
        clearedConditions: count((status) => status === "cleared"),
    });
}

export function dueOn(dueDate: Day | null): Pick<ConditionRow, "dueDate" | "remindOn"> {
    return { dueDate, remindOn: dueDate && shiftDay(dueDate, -REMIND_DAYS_BEFORE) };
}

export async function addCondition(
    tx: Tx,
    loan: LoanRow,
    fields: ConditionFields,
): Promise<StoredCondition> {
    const condition: StoredCondition = {
        id: newId(),
        loanId: loan.id,
        title: fields.title,
        detail: fields.detail ?? "",
        note: fields.note || null,
        personal: flag(fields.personal),
        status: "open",
        rejection: null,
        ...dueOn(fields.dueDate ?? null),
        createdAt: tx.now(),
    };
    await tx.db.insertInto("conditions").values(seal(tx, condition)).execute();
    return condition;
}

/** Stores the changes, applies them to `condition` too, and keeps the loan's counters. */
export async function updateCondition(
    tx: Tx,
    loan: LoanRow,
    condition: StoredCondition,
    changes: Partial<StoredCondition>,
): Promise<void> {
    const { id, ...row } = seal(tx, Object.assign(condition, changes));
    await tx.db.updateTable("conditions").set(row).where("id", "=", id).execute();
    await recount(tx, loan);
}
