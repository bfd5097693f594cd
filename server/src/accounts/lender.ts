import type { Lender } from "@mortgage/core/api/accounts";
import { type Day, dayOf, DEFAULT_TIME_ZONE, lastDayAtHour } from "@mortgage/core/time/days";
import type { Db } from "../platform/database/types";
import { readValue, writeValue } from "../platform/storedValues";
import type { Services } from "../platform/services";

/** What stands in until an officer gives the details. Whatever prints them leaves out blank ones. */
const UNSET: Lender = {
    name: "Mortgage Lending",
    address: "",
    nmls: "",
    timeZone: DEFAULT_TIME_ZONE,
    regulator: "",
};

const MORNING_HOUR = 8;

/** One change asks for it up to eight times. */
const readInTransaction = new WeakMap<Db, Promise<Lender | undefined>>();

export function storedLender(db: Db): Promise<Lender | undefined> {
    const lender = readInTransaction.get(db) ?? readValue<Lender>(db, "lender");
    if (db.isTransaction) readInTransaction.set(db, lender);
    return lender;
}

export async function loadLender(db: Db): Promise<Lender> {
    return (await storedLender(db)) ?? UNSET;
}

/** The day in the lender's time zone. */
export async function lenderToday({ db, now }: Services): Promise<Day> {
    return dayOf(now(), (await loadLender(db)).timeZone);
}

export function saveLender(db: Db, lender: Lender): Promise<void> {
    readInTransaction.delete(db);
    return writeValue(db, "lender", lender);
}

/** The last day whose morning has come at the lender's. Reminders wait for that. */
export async function lenderMorning({ db, now }: Services): Promise<Day> {
    return lastDayAtHour(now(), (await loadLender(db)).timeZone, MORNING_HOUR);
}
