import { dayOf, daysBetween, earliest, shiftDay, type Day } from "../time/days";
import { daysAfter, isSetDay, lastStart, openOn, USUAL_OPEN_DAYS } from "./clocks/businessDays";
import { deadlinesOf, ESTIMATE_OPEN_DAYS, type LenderCalendar } from "./clocks/deadlines";
import { WAITS } from "./clocks/disclosures";
import { DECISIONS, pendingNeeds, type Need, type NeedFacts } from "./needs";

/** In open days: for someone who waits for an answer, and for other work. */
const [ANSWER_WITHIN, WORK_WITHIN] = [1, 2];
const DECISION_WARNING_DAYS = 7;
/** What is later than this gives way to what can still be done in time. */
const STALE_AFTER_DAYS = 7;

export type NeedsSince = Partial<Record<Need, string>>;

export interface AgendaFacts extends NeedFacts {
    /** When each pending need came up. */
    since: NeedsSince;
    closingDate: Day | null;
    lockEndsOn: Day | null;
    fileWaitsSince: string | null;
}

export interface DueNeed {
    need: Need;
    day: Day;
}

interface Task {
    kind: "legal" | "answer" | "work";
    day: Day;
    /** Before this day it is not yet a need. */
    from?: Day;
    /** Shopping can take months, and a screenful of such loans would hide everyone who waits. */
    isShopping?: boolean;
}

function taskOf(need: Need, loan: AgendaFacts, lender: LenderCalendar, today: Day): Task {
    const isOpen = openOn(lender.openDays ?? USUAL_OPEN_DAYS);
    const after = (start: string | null | undefined, openDays: number): Day =>
        daysAfter(start ? dayOf(start, lender.timeZone) : today, openDays, isOpen);
    const answer = (start = loan.since[need]): Task => ({
        kind: "answer",
        day: after(start, ANSWER_WITHIN),
    });
    const work = (start = loan.since[need]): Task => ({
        kind: "work",
        day: after(start, WORK_WITHIN),
    });
    switch (need) {
        case "estimate":
            return { kind: "legal", day: deadlinesOf(loan, lender).estimateDue! };
        case "revisedEstimate":
            return {
                kind: "legal",
                day: daysAfter(loan.changeKnownOn!, ESTIMATE_OPEN_DAYS, isOpen),
            };
        case "closingDisclosure":
        case "closingTooSoon":
            return {
                kind: "legal",
                day: lastStart(loan.closingDate ?? today, WAITS.closingDisclosure, isSetDay),
            };
        case "decision": {
            const day = deadlinesOf(loan, lender).decisionDue!;
            const from = shiftDay(day, -DECISION_WARNING_DAYS);
            return { kind: "legal", day, from, isShopping: loan.estimateClockAt === null };
        }
        case "message":
            return answer(loan.unansweredAt!);
        case "withdrawal":
            return answer(loan.withdrawalAskedAt!);
        case "lockRequest":
            return answer(loan.lockAskedAt!);
        case "contract":
        case "letters":
        case "addedPart":
        case "paper":
            return answer();
        case "overdue":
            return { kind: "work", day: loan.conditionDue!, from: shiftDay(loan.conditionDue!, 1) };
        case "closingPassed":
            return { kind: "work", day: loan.closingDate ?? today };
        case "lockEnded":
        case "lockTooShort":
            return { kind: "work", day: loan.lockEndsOn ?? today };
        case "documents":
            return work(loan.fileWaitsSince!);
        case "application":
            return work(loan.submittedAt!);
        case "limits":
        case "terms":
        case "cleared":
            return work();
    }
}

/** Legal deadlines up to tomorrow, those long missed, people who wait, other legal deadlines, and the rest. */
function groupOf({ kind, day, isShopping }: Task, today: Day): number {
    const left = daysBetween(today, day);
    const isStale = left < -STALE_AFTER_DAYS;
    if (kind !== "legal") return kind === "answer" && !isStale ? 2 : 4;
    if (isStale) return isShopping ? 3 : 1;
    return left <= 1 ? 0 : 3;
}

/** The days on which a task comes up or moves to another group. */
function turningDays({ kind, day, from }: Task): (Day | undefined)[] {
    if (kind === "work") return [from];
    const stale = shiftDay(day, STALE_AFTER_DAYS + 1);
    return kind === "legal" ? [from, shiftDay(day, -1), stale] : [stale];
}

export interface Agenda {
    /** What the loan needs today and by when, the most pressing first. */
    due: DueNeed[];
    /** Sorts loans for Needs me, as text. Null if it needs nothing. */
    rank: string | null;
    /** The next day on which time alone may change these. */
    changesOn: Day | null;
}

export function agendaOf(
    loan: AgendaFacts,
    lender: LenderCalendar,
    today: Day,
    decides = true,
): Agenda {
    const needs = pendingNeeds(loan).filter((need) => decides || !DECISIONS.includes(need));
    const tasks = needs.map((need) => {
        const task = taskOf(need, loan, lender, today);
        return { ...task, need, rank: `${groupOf(task, today)}${task.day}` };
    });
    const current = tasks
        .filter(({ from = today }) => from <= today)
        .sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank));
    return {
        due: current.map(({ need, day }) => ({ need, day })),
        rank: current[0]?.rank ?? null,
        changesOn: earliest(tasks.flatMap(turningDays).filter((day) => day && day > today)),
    };
}

export interface ThreadLine {
    senderId: string;
    /** The agent who may read it. */
    agentId: string | null;
    byStaff: boolean;
}

/**
 * The last message that waits for the staff, of a thread given newest first. Any colleague's reply
 * answers it, if its writer can read that reply. `readers` says whether each one reads all of it.
 */
export function unansweredIn<Line extends ThreadLine>(
    thread: Line[],
    readers: { userId: string; readsAll: boolean }[],
): Line | undefined {
    return thread.find(({ senderId, byStaff }, at) => {
        const asker = readers.find(({ userId }) => userId === senderId);
        if (byStaff || !asker) return false;
        return !thread
            .slice(0, at)
            .some((later) => later.byStaff && (asker.readsAll || later.agentId === senderId));
    });
}
