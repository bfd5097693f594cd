import { phone } from "@mortgage/core/api/fields";
import { readAmount, readCount, readDecimal, readPercent } from "@mortgage/core/text/amounts";
import { dayAsTyped, readDay } from "@mortgage/core/text/dates";
import { formatPhone } from "@mortgage/core/text/phone";
import { formatSsn, readSsn } from "@mortgage/core/text/ssn";
import { formatTimeOfDay, readTime } from "@mortgage/core/text/times";
import type { Notation } from "./TypedField";

/** Unlike `formatDollars` it never rounds, so that a third decimal stays beside its message. */
function showAmount(value: string | number): string {
    if (typeof value === "string") return value;
    const [whole, fraction] = String(value).split(".");
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ",");
    return fraction ? `${grouped}.${fraction.padEnd(2, "0")}` : grouped;
}

export const DOLLARS: Notation = { read: readAmount, show: showAmount };
export const PERCENT: Notation = { read: readPercent, show: String };
export const DECIMAL: Notation = { read: readDecimal, show: String };
export const COUNT: Notation = { read: readCount, show: String };
export const DATE: Notation = { read: readDay, show: (value) => dayAsTyped(String(value)) };
export const TIME: Notation = { read: readTime, show: (value) => formatTimeOfDay(String(value)) };
export const SSN: Notation = { read: readSsn, show: (value) => formatSsn(String(value)) };

export const PHONE: Notation = {
    read(text) {
        const { data, error } = phone.safeParse(text);
        return error ? { problem: error.issues[0].message } : { value: data };
    },
    show: (value) => formatPhone(String(value)),
};
