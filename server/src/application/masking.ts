import type { SavedStep } from "@mortgage/core/api/application";
import { isMaskedSsn, maskSsn, ssnDigits } from "@mortgage/core/loan/application/ssn";
import {
    type ApplicationDraft,
    type StepPayload,
    type Who,
    WHO,
} from "@mortgage/core/loan/application/steps";
import type { StoredStep } from "./store";

type People = NonNullable<ApplicationDraft["people"]>;

function mapSsns(people: People, change: (ssn: string, who: Who) => string | undefined): People {
    const changed = WHO.flatMap((who) => {
        const person = people[who];
        return person?.ssn ? [[who, { ...person, ssn: change(person.ssn, who) }]] : [];
    });
    return { ...people, ...Object.fromEntries(changed) };
}

/** A half-typed number has no last four digits to show, so it is left out. */
export function presentStep({ edit: _, ...saved }: StoredStep): SavedStep {
    if (saved.step !== 2) return saved;
    const masked = (ssn: string): string | undefined =>
        /^\d{9}$/.test(ssnDigits(ssn)) ? maskSsn(ssn) : undefined;
    return { ...saved, payload: mapSsns(saved.payload, masked) };
}

/** Puts the stored numbers back behind their masks. A mask that stands for none is dropped. */
export function unmask(people: StepPayload, stored: People = {}): StepPayload {
    return mapSsns(people, (ssn, who) => {
        if (!isMaskedSsn(ssn)) return ssn;
        const real = stored[who]?.ssn;
        return real && maskSsn(real) === ssn ? real : undefined;
    });
}
