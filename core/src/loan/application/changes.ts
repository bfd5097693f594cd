import { describeStep, SSN_LABEL } from "./describe";
import { maskSsn } from "./ssn";
import type { ApplicationDraft, Step } from "./steps";

/** An answer that differs between two versions. Null is an answer that one of them lacks. */
export interface Change {
    label: string;
    before: string | null;
    after: string | null;
}

function answersOf(step: Step, draft: ApplicationDraft): Map<string, string> {
    return new Map(
        describeStep(step, draft, { showSsn: true }).groups.flatMap(({ title, rows }) =>
            rows.map(({ label, value }) => [`${title}: ${label}`, value] as const),
        ),
    );
}

/** SSNs are compared whole and shown masked. */
export function findChanges(
    step: Step,
    before: ApplicationDraft,
    after: ApplicationDraft,
): Change[] {
    const [old, current] = [answersOf(step, before), answersOf(step, after)];
    return [...new Set([...current.keys(), ...old.keys()])]
        .filter((label) => old.get(label) !== current.get(label))
        .map((label) => {
            const shown = (value?: string): string | null =>
                value && label.endsWith(SSN_LABEL) ? maskSsn(value) : (value ?? null);
            return { label, before: shown(old.get(label)), after: shown(current.get(label)) };
        });
}
