import { type Answer, answersIn, groupBy, rowsOf, shownValue } from "../describe";
import { privateTo } from "../joint/ownParts";
import { type ApplicationDraft, type Step, STEPS, type Who } from "../steps";

/** What differs between two versions. Null is an answer that one of them lacks. */
export interface Change {
    label: string;
    before: string | null;
    after: string | null;
    /** A whole card came or went. Its answers stand one to a line. */
    card?: "added" | "removed";
    /** The other borrower may not read it. */
    privateTo?: Who;
}

/** "Debt (Harbor Visa)": a card goes by its first name-like answer, never by its place. */
export function titleOf(answers: Answer[]): string {
    const [{ heading, asked }] = answers;
    const named = answers.find((answer) => answer.asked.question.kind === "text") ?? answers[0];
    return asked.card ? `${heading} (${named.value})` : heading;
}

function wholeCard(answers: Answer[], card: "added" | "removed"): Change {
    const lines = rowsOf(answers)
        .map(({ label, value }) => `${label}${/\?$/.test(label) ? "" : ":"} ${value}`)
        .join("\n");
    return card === "added"
        ? { label: `Added: ${titleOf(answers)}`, before: null, after: lines, card }
        : { label: `Removed: ${titleOf(answers)}`, before: lines, after: null, card };
}

/** Compares by each card's id and each field. SSNs are compared whole and shown masked. */
export function findChanges(
    step: Step,
    before: ApplicationDraft,
    after: ApplicationDraft,
): Change[] {
    const [old, current] = [before, after].map((draft) =>
        groupBy(
            answersIn(step, draft),
            ({ asked }) => asked.card?.key ?? `${asked.who} ${asked.heading}`,
        ),
    );
    return [...new Set([...current.keys(), ...old.keys()])].flatMap((group) => {
        const [was, is] = [old.get(group) ?? [], current.get(group) ?? []];
        const named = is.length > 0 ? is : was;
        if (named[0].asked.card && (was.length === 0 || is.length === 0))
            return wholeCard(named, named === is ? "added" : "removed");
        return [...new Set([...is, ...was].map(({ key }) => key))].flatMap((key) => {
            const [from, to] = [was, is].map((answers) => answers.find((each) => each.key === key));
            if (from?.value === to?.value) return [];
            const label = `${titleOf(named)}: ${(to ?? from)!.label}`;
            const owner = privateTo(key);
            return {
                ...(owner && { privateTo: owner }),
                label,
                before: from ? shownValue(from) : null,
                after: to ? shownValue(to) : null,
            };
        });
    });
}

/** An amendment's own step first, then what it rules out in the others. */
export function amendedChanges(
    step: Step,
    before: ApplicationDraft,
    after: ApplicationDraft,
): Change[] {
    return [...new Set([step, ...STEPS])].flatMap((each) => findChanges(each, before, after));
}
