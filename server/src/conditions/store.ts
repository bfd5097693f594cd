import type { Condition, ConditionFields } from "@mortgage/core/api/conditions";
import {
    byUrgency,
    isVoluntary,
    MAX_CONDITIONS,
    REMIND_DAYS_BEFORE,
    sharedTitle,
    waitsForBorrower,
} from "@mortgage/core/conditions/rules";
import { sharedTemplate } from "@mortgage/core/conditions/templates";
import type { ConditionData } from "@mortgage/core/loan/events/paperwork";
import type { EventData, EventType } from "@mortgage/core/loan/events/table";
import { hasRight, whoOf } from "@mortgage/core/loan/rights";
import { shiftDay, type Day } from "@mortgage/core/time/days";
import type { Ctx } from "../http/call";
import { recordEvent } from "../loan/events";
import { mayKnowContent, type NeutralWords } from "../loan/formerCoBorrower";
import { paperworkOf, type JudgedCondition } from "../loan/paperwork";
import { borrowersOf, type LoanRecord } from "../loan/store";
import { flag } from "../platform/database/types";
import { conflict, Refusal } from "../platform/errors";
import { newId } from "../platform/ids";
import type { Services, Tx } from "../platform/services";
import type { ConditionRow, ConditionWords, Rejection } from "./tables";

/** A row with its words unsealed, and the status that its files give it. */
export type StoredCondition = JudgedCondition & ConditionWords;

function unseal({ cipher }: Services, row: JudgedCondition): StoredCondition {
    const { title, detail, note, template, deposit, quotes } = cipher.open<ConditionWords>(
        row.sealed,
        row.id,
    );
    return { ...row, title, detail, note, template, deposit, quotes };
}

function isKeptFromCoBorrower(
    loan: LoanRecord,
    { who, quotes = Infinity }: StoredCondition,
): boolean {
    return who !== "coBorrower" && quotes < loan.formerTimeEnd;
}

/** A later co-borrower reads a condition that quotes the former's time as an agent does. */
export function inTheirTime(
    { user }: Ctx,
    loan: LoanRecord,
    condition: StoredCondition,
): StoredCondition {
    const isKept = whoOf(user.id, loan) === "coBorrower" && isKeptFromCoBorrower(loan, condition);
    return isKept ? withSharedWords(condition) : condition;
}

function withSharedWords(condition: StoredCondition): StoredCondition {
    return {
        ...condition,
        title: sharedTitle(condition),
        detail: condition.personal ? "" : condition.detail,
        note: null,
        template: sharedTemplate(condition),
    };
}

export async function conditionsOf(services: Services, loanId: string): Promise<StoredCondition[]> {
    const { conditions } = await paperworkOf(services.db, loanId);
    return conditions.map((row) => unseal(services, row)).sort(byUrgency);
}

export async function findCondition(
    services: Services,
    loan: LoanRecord,
    id: string,
): Promise<StoredCondition> {
    const [row] = (await paperworkOf(services.db, loan.id, id)).conditions;
    if (!row) throw new Refusal(404, "not_found", "That condition is no longer on the list.");
    return unseal(services, row);
}

export function checkUncleared({ status }: StoredCondition): void {
    if (status === "cleared")
        throw conflict("condition_cleared", "This item is already cleared, so it needs no more.");
}

async function rejectionOf(
    ctx: Ctx,
    loan: LoanRecord,
    { rejected }: StoredCondition,
): Promise<Rejection | undefined> {
    if (!rejected) return undefined;
    const row = await ctx.db
        .selectFrom("documents")
        .selectAll()
        .where("id", "=", rejected.id)
        .executeTakeFirstOrThrow();
    const { rejection } = ctx.cipher.open<{ rejection: Rejection }>(row.sealed, rejected.id);
    return mayKnowContent(ctx, loan, row) ? rejection : { ...rejection, note: null };
}

/** Not the version itself, from which an agent could count what is kept from them. */
export function verdictMark({ cipher }: Services, { id, verdictAt }: StoredCondition): string {
    return cipher.digest(id, String(verdictAt)).slice(0, 12);
}

/** A condition as the caller may see it. */
export async function presentCondition(
    ctx: Ctx,
    loan: LoanRecord,
    condition: StoredCondition,
): Promise<Condition> {
    const trusted = hasRight(ctx.user.id, loan, "finances");
    const rejection = await rejectionOf(ctx, loan, condition);
    const isNamed = loan.coBorrowerName && (trusted || !condition.personal);
    const owner = isNamed ? borrowersOf(loan).find(({ who }) => who === condition.who) : undefined;
    return {
        ...(trusted ? inTheirTime(ctx, loan, condition) : withSharedWords(condition)),
        personal: condition.personal === 1,
        who: owner?.who ?? null,
        whoName: owner?.name ?? null,
        rejectReason: rejection?.reason ?? null,
        rejectNote: rejection?.note || null,
        voluntary: isVoluntary(loan),
        verdict: verdictMark(ctx, condition),
    };
}

/** The most urgent condition that waits for the caller, else for the other borrower, as the caller may see it. */
export async function nextCondition(ctx: Ctx, loan: LoanRecord): Promise<Condition | null> {
    if (loan.openConditions === 0) return null;
    const me = whoOf(ctx.user.id, loan);
    const all = await conditionsOf(ctx, loan.id);
    const next =
        all.find(({ who, status }) => waitsForBorrower(status) && (!me || (who ?? me) === me)) ??
        all[0];
    return next ? presentCondition(ctx, loan, next) : null;
}

export function dueOn(dueDate: Day | null): Pick<ConditionRow, "dueDate" | "remindOn"> {
    return { dueDate, remindOn: dueDate && shiftDay(dueDate, -REMIND_DAYS_BEFORE) };
}

export async function addCondition(
    tx: Tx,
    loan: LoanRecord,
    fields: ConditionFields & Pick<ConditionWords, "deposit" | "quotes">,
): Promise<string> {
    const id = newId();
    const words: ConditionWords = {
        title: fields.title,
        detail: fields.detail ?? "",
        note: fields.note || null,
        template: fields.template ?? null,
        deposit: fields.deposit,
        quotes: fields.quotes,
    };
    await tx.db
        .insertInto("conditions")
        .values({
            id,
            loanId: loan.id,
            sealed: tx.cipher.seal(words, id),
            personal: flag(fields.personal),
            who: fields.who ?? null,
            openedAt: 0,
            ...dueOn(fields.dueDate ?? null),
            createdAt: tx.now(),
        })
        .execute();
    return id;
}

/** An event must follow. */
export async function updateCondition(
    tx: Tx,
    condition: StoredCondition,
    changes: Partial<ConditionRow & ConditionWords>,
): Promise<void> {
    const {
        title = condition.title,
        detail = condition.detail,
        note = condition.note,
        template = condition.template,
        deposit = condition.deposit,
        quotes = condition.quotes,
        ...columns
    } = changes;
    const sealed = tx.cipher.seal({ title, detail, note, template, deposit, quotes }, condition.id);
    await tx.db
        .updateTable("conditions")
        .set({ ...columns, sealed })
        .where("id", "=", condition.id)
        .execute();
}

type ConditionEvent = {
    [Type in EventType]: EventData<Type> extends ConditionData ? Type : never;
}[EventType];

/** Records an event with the condition as the change left it, and gives that condition. */
export async function recordOnCondition<Type extends ConditionEvent>(
    tx: Tx,
    loan: LoanRecord,
    id: string,
    type: Type,
    more: Omit<EventData<Type>, keyof ConditionData>,
): Promise<StoredCondition> {
    const condition = await findCondition(tx, loan, id);
    const data = { ...describeCondition(loan, condition), ...more } as EventData<Type>;
    await recordEvent(tx, loan, type, data, { refId: id });
    return condition;
}

/** Adds a condition that staff ask for, and tells of it. */
export async function askFor(
    tx: Tx,
    loan: LoanRecord,
    fields: Parameters<typeof addCondition>[2],
): Promise<StoredCondition> {
    const count = loan.openConditions + loan.submittedConditions + loan.clearedConditions;
    if (count >= MAX_CONDITIONS)
        throw conflict("too_many", `A loan has at most ${MAX_CONDITIONS} conditions.`);
    return recordOnCondition(tx, loan, await addCondition(tx, loan, fields), "conditionAdded", {});
}

export function describeCondition(
    loan: LoanRecord,
    condition: StoredCondition,
): ConditionData & NeutralWords {
    const { title, status, dueDate } = condition;
    const neutral = isKeptFromCoBorrower(loan, condition) && {
        neutralTitle: sharedTitle(condition),
    };
    return { title, status, dueDate, voluntary: isVoluntary(loan), ...neutral };
}
