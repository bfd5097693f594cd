import { formatDollars } from "../../finance/money/cents";
import { shortName } from "../application/applicants";
import { CREDIT_RANGES } from "../application/choices";
import type { Row } from "../application/describe";
import type { Application } from "../application/schema";
import { applicantKeys, type Who } from "../application/steps";
import { homeSubject, isSameSubject, personSubject } from "../application/amending/subjects";
import { middleScore } from "./credit";
import { type Qualification, qualify, type Setting, type Verified } from "./qualify";
import type { Line } from "./worksheet";

export const VERIFIED_NAMES = {
    incomePerMonth: "Income a month",
    debtsPerMonth: "Debts a month",
    funds: "Funds at hand",
    appraisal: "Appraised value",
} satisfies Record<Exclude<keyof Verified, "scores">, string>;

export type VerifiedAmount = keyof typeof VERIFIED_NAMES;
export const VERIFIED_AMOUNTS = Object.keys(VERIFIED_NAMES) as VerifiedAmount[];

function asStated(application: Application, setting: Setting): Qualification {
    return qualify(application, { ...setting, verified: undefined });
}

/** What the application gives for each figure that can be verified. */
export function statedAmounts(
    application: Application,
    setting: Setting,
): Record<VerifiedAmount, number> {
    const { incomePerMonth, debtsPerMonth, fundsAvailable, price } = asStated(application, setting);
    return { incomePerMonth, debtsPerMonth, funds: fundsAvailable, appraisal: price };
}

export function statedScore({ people }: Application, who: Who): string {
    const range = people[who]?.creditRange;
    return range ? CREDIT_RANGES[range] : "none";
}

export function scoresLabel({ people }: Application, who: Who): string {
    return `Credit scores of ${shortName(people[who]!)}`;
}

/** Each verified figure beside the stated one. It holds scores, so it is for the officer alone. */
export function verifiedRows(application: Application, setting: Setting): Row[] {
    const { scores = {}, ...amounts } = setting.verified ?? {};
    const stated = statedAmounts(application, setting);
    return [
        ...applicantKeys(application).flatMap((who) => {
            const own = scores[who];
            if (!own?.length) return [];
            const note = `${middleScore(own)} counts. Stated: ${statedScore(application, who)}.`;
            return { label: scoresLabel(application, who), value: own.join(", "), note };
        }),
        ...VERIFIED_AMOUNTS.flatMap((name) => {
            const amount = amounts[name];
            if (amount === undefined) return [];
            const note = `Stated: ${formatDollars(stated[name])}.`;
            return { label: VERIFIED_NAMES[name], value: formatDollars(amount), note };
        }),
    ];
}

function isSameLines(was: Line[], now: Line[]): boolean {
    return (
        was.length === now.length &&
        was.every(
            ({ label, stated, counts }, at) =>
                stated === now[at].stated &&
                counts === now[at].counts &&
                isSameSubject({ name: label }, { name: now[at].label }),
        )
    );
}

function isSameHome({ property: was }: Application, { property: now }: Application): boolean {
    if (was.type !== now.type) return false;
    if (!was.address || !now.address) return !was.address && !now.address;
    return isSameSubject(homeSubject(was.address), homeSubject(now.address));
}

/** What still holds after an amendment. A figure goes once what it stood in for changes, and is named. */
export function verifiedAfter(
    before: Application,
    after: Application,
    setting: Setting,
): { verified: Verified; dropped: string[] } {
    const [was, now] = [before, after].map((each) => asStated(each, setting).worksheet);
    const holds: Record<VerifiedAmount, boolean> = {
        incomePerMonth: isSameLines(was.income, now.income),
        debtsPerMonth: isSameLines(was.debts, now.debts),
        funds: isSameLines(was.fundsAvailable, now.fundsAvailable),
        appraisal: isSameHome(before, after),
    };
    const verified = { ...setting.verified, scores: { ...setting.verified?.scores } };
    const dropped: string[] = [];
    for (const who of applicantKeys(before)) {
        const [old, amended] = [before.people[who]!, after.people[who]];
        const isSame =
            old.ssn === amended?.ssn && isSameSubject(personSubject(old), personSubject(amended));
        if (isSame || !verified.scores[who]?.length) continue;
        delete verified.scores[who];
        dropped.push(scoresLabel(before, who));
    }
    for (const name of VERIFIED_AMOUNTS) {
        if (holds[name] || verified[name] === undefined) continue;
        delete verified[name];
        dropped.push(VERIFIED_NAMES[name]);
    }
    return { verified, dropped };
}
