import { formatDay, shiftDay, type Day } from "../time/days";

/** When a teammate is on a loan. Both days count, and null leaves that end open. */
export interface TeammateDays {
    startsOn: Day | null;
    endsOn: Day | null;
}

export function isInForce({ startsOn, endsOn }: TeammateDays, today: Day): boolean {
    return (startsOn ?? today) <= today && today <= (endsOn ?? today);
}

/** The next day on which their access starts or is gone. Null once it is gone, or stays for good. */
export function nextChangeOf({ startsOn, endsOn }: TeammateDays, today: Day): Day | null {
    if (startsOn && startsOn > today) return startsOn;
    return endsOn && endsOn >= today ? shiftDay(endsOn, 1) : null;
}

/** Those who have started, and so are listed with no first day. Each is given once. */
export function presentAmong<Teammate extends TeammateDays & { id: string }>(
    teammates: Teammate[],
): Teammate[] {
    const started = teammates.filter(({ startsOn }) => startsOn === null);
    return started.filter(({ id }, at) => started.findIndex((other) => other.id === id) === at);
}

/** "from Jul 1, 2030 through Jul 14, 2030", or nothing if it is for good. */
export function describeDays({ startsOn, endsOn }: Partial<TeammateDays>): string {
    if (startsOn && startsOn === endsOn) return `on ${formatDay(startsOn)}`;
    return [startsOn && `from ${formatDay(startsOn)}`, endsOn && `through ${formatDay(endsOn)}`]
        .filter(Boolean)
        .join(" ");
}

export function staffTitle({ nmls }: { nmls: string | null }): string {
    return nmls === null ? "Processor" : "Loan officer";
}
