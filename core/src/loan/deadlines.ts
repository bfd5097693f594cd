import { dayOf, shiftDay, type Day } from "../time/days";
import { isFinal, type LoanStatus } from "./status";

const ESTIMATE_BUSINESS_DAYS = 3;
const DECISION_DAYS = 30;

const [SUNDAY, MONDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 4, 5, 6];

/** The federal holidays of 5 U.S.C. 6103: those with a date, and those with a week to fall in. */
const DATED_HOLIDAYS = ["01-01", "06-19", "07-04", "11-11", "12-25"];
const WEEKDAY_HOLIDAYS = [
    { weekday: MONDAY, from: "01-15", to: "01-21" },
    { weekday: MONDAY, from: "02-15", to: "02-21" },
    { weekday: MONDAY, from: "05-25", to: "05-31" },
    { weekday: MONDAY, from: "09-01", to: "09-07" },
    { weekday: MONDAY, from: "10-08", to: "10-14" },
    { weekday: THURSDAY, from: "11-22", to: "11-28" },
];

function isDatedHoliday(day: Day): boolean {
    return DATED_HOLIDAYS.includes(day.slice(5));
}

/** Monday to Friday, but for holidays. One on a weekend is observed on the weekday beside it. */
export function isBusinessDay(day: Day): boolean {
    const weekday = new Date(day).getUTCDay();
    const date = day.slice(5);
    return !(
        weekday === SATURDAY ||
        weekday === SUNDAY ||
        isDatedHoliday(day) ||
        (weekday === FRIDAY && isDatedHoliday(shiftDay(day, 1))) ||
        (weekday === MONDAY && isDatedHoliday(shiftDay(day, -1))) ||
        WEEKDAY_HOLIDAYS.some(
            (one) => one.weekday === weekday && date >= one.from && date <= one.to,
        )
    );
}

export function addBusinessDays(day: Day, count: number): Day {
    if (count === 0) return day;
    const next = shiftDay(day, 1);
    return addBusinessDays(next, isBusinessDay(next) ? count - 1 : count);
}

export interface Clocks {
    status: LoanStatus;
    submittedAt: string | null;
    estimateClockAt: string | null;
    estimateSentAt: string | null;
}

/** Each is null once it is met, or while its clock has not started. */
export interface Deadlines {
    estimateDue: Day | null;
    decisionDue: Day | null;
}

export function deadlinesOf(loan: Clocks, timeZone: string): Deadlines {
    const { status, submittedAt, estimateClockAt, estimateSentAt } = loan;
    const undecided = status === "submitted" || status === "processing";
    return {
        estimateDue:
            estimateClockAt && !estimateSentAt && !isFinal(status)
                ? addBusinessDays(dayOf(estimateClockAt, timeZone), ESTIMATE_BUSINESS_DAYS)
                : null,
        decisionDue:
            submittedAt && undecided ? shiftDay(dayOf(submittedAt, timeZone), DECISION_DAYS) : null,
    };
}
