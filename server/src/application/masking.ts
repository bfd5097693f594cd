import { randomUUID } from "node:crypto";
import { isMaskedSsn, isSameSsn, maskSsn, ssnDigits } from "@mortgage/core/loan/application/ssn";
import {
    type ApplicationDraft,
    type StepPayload,
    type Who,
    WHO,
} from "@mortgage/core/loan/application/steps";
import { withValueAt } from "@mortgage/core/text/typed";

type People = NonNullable<ApplicationDraft["people"]>;
type Person = NonNullable<People["borrower"]>;

function mapSsns(people: People, change: (ssn: string, who: Who) => string | undefined): People {
    const changed = WHO.flatMap((who) => {
        const person = people[who];
        return person?.ssn ? [[who, { ...person, ssn: change(person.ssn, who) }]] : [];
    });
    return { ...people, ...Object.fromEntries(changed) };
}

/** A half-typed number has no last four digits to show, so it is left out. */
export function withMasks(people: People): StepPayload {
    const masked = (ssn: string): string | undefined =>
        /^\d{9}$/.test(ssnDigits(ssn)) ? maskSsn(ssn) : undefined;
    const { borrower, coBorrower } = people;
    const isShared = isSameSsn(borrower?.ssn, coBorrower?.ssn);
    const flagged = isShared && { coBorrower: { ...coBorrower, sameSsn: true } };
    return mapSsns({ ...people, ...flagged }, masked);
}

/**
 * A phone makes a new mark as it changes a number, so that it can sign offline. Where a sender
 * did not, the server adds to the mark, and sending the old one again does not take that back.
 */
function markFor(sent: Person, stored: Person): string | undefined {
    if (isMaskedSsn(sent.ssn)) return stored.ssnMark;
    const [given, kept] = [sent, stored].map(({ ssnMark = "" }) => ssnMark.split("+")[0]);
    if (given && given !== kept) return sent.ssnMark;
    if (!stored.ssn && !stored.ssnMark) return undefined;
    const isSame = ssnDigits(sent.ssn ?? "") === ssnDigits(stored.ssn ?? "");
    return isSame ? stored.ssnMark : `${kept}+${randomUUID()}`;
}

/** Puts the stored numbers back behind their masks. A mask that stands for none is dropped. */
export function unmask(shown: People, stored: People = {}): StepPayload {
    const people = shown.coBorrower
        ? withValueAt(shown, ["coBorrower", "sameSsn"], undefined)
        : shown;
    const marked = WHO.flatMap((who) => {
        const [sent, kept] = [people[who], stored[who]];
        if (!sent || !kept) return [];
        const { ssnMark: _, ...person } = sent;
        const ssnMark = markFor(sent, kept);
        return [[who, ssnMark ? { ...person, ssnMark } : person]];
    });
    return mapSsns({ ...people, ...Object.fromEntries(marked) }, (ssn, who) => {
        if (!isMaskedSsn(ssn)) return ssn;
        const real = stored[who]?.ssn;
        return real && maskSsn(real) === ssn ? real : undefined;
    });
}
