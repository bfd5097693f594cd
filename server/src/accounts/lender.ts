import type { Lender } from "@mortgage/core/api/accounts";
import { type Day, dayOf, DEFAULT_TIME_ZONE } from "@mortgage/core/time/days";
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

export function storedLender(db: Db): Promise<Lender | undefined> {
    return readValue<Lender>(db, "lender");
}

export async function loadLender(db: Db): Promise<Lender> {
    return (await storedLender(db)) ?? UNSET;
}

/** The day in the lender's time zone. */
export async function lenderToday({ db, now }: Services): Promise<Day> {
    return dayOf(now(), (await loadLender(db)).timeZone);
}

export function saveLender(db: Db, lender: Lender): Promise<void> {
    return writeValue(db, "lender", lender);
}
