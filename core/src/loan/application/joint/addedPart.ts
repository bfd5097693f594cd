import { valueAt, withValueAt } from "../../../text/typed";
import type { Day } from "../../../time/days";
import { applicable } from "../questions/applicable";
import { ownerOf, seenBy } from "./ownParts";
import { type Problems, stepProblems } from "../problems";
import { isQuestionOfStep6, type PartProgress } from "./progress";
import { hasLapsed, marksOf } from "../signatures";
import { type ApplicationDraft, type Step, STEP_KEYS } from "../steps";

/** Where the part of a co-borrower who is added after Submit stands, until the officer accepts it. */
export const ADDED_STATES = ["open", "sent", "returned", "lapsed"] as const;
export type AddedState = (typeof ADDED_STATES)[number];

export const ADDED_STEPS: readonly Step[] = [2, 3, 4, 5, 6];

/** The shared lists to which they add cards of their own. */
export const ADDED_LISTS = ["assets.accounts", "assets.properties", "debts.debts"];

const PARTS = ["people.coBorrower", "income.coBorrower", "statements.coBorrower"];

/** What of a person's part only the server writes. */
const NOT_ASKED = [
    "people.coBorrower.separately",
    "people.coBorrower.sameSsn",
    "statements.coBorrower.shareWithAgent",
];

function at(draft: ApplicationDraft, path: string): unknown {
    return valueAt(draft, path.split("."));
}

function put(draft: ApplicationDraft, path: string, value: unknown): ApplicationDraft {
    return withValueAt(draft, path.split("."), value);
}

function cardsAt(draft: ApplicationDraft, list: string): unknown[] {
    return (at(draft, list) as unknown[] | undefined) ?? [];
}

/** An added co-borrower's own answers, laid out like an application, and nothing else of `draft`. */
export function addedAnswersIn(draft: ApplicationDraft): ApplicationDraft {
    const own = [...PARTS, ...ADDED_LISTS]
        .filter((path) => at(draft, path))
        .reduce((part, path) => put(part, path, at(draft, path)), {});
    return NOT_ASKED.filter((path) => at(own, path) !== undefined).reduce(
        (part, path) => put(part, path, undefined),
        own,
    );
}

function laidOver(
    application: ApplicationDraft,
    part: ApplicationDraft,
    join: (shared: unknown[], own: unknown[]) => unknown[],
): ApplicationDraft {
    const listed = ADDED_LISTS.reduce(
        (all, list) => put(all, list, join(cardsAt(application, list), cardsAt(part, list))),
        application,
    );
    return PARTS.reduce((all, path) => put(all, path, at(part, path) ?? {}), listed);
}

/** The application as it would be with the part accepted. It is what the added co-borrower signs. */
export function withAddedPart(
    application: ApplicationDraft,
    part: ApplicationDraft,
): ApplicationDraft {
    return laidOver(application, part, (shared, own) => [...shared, ...own]);
}

/** The same with only their own cards on the shared lists, for the pages that they fill in. */
export function asAskedOfAdded(
    application: ApplicationDraft,
    part: ApplicationDraft,
): ApplicationDraft {
    return laidOver(application, part, (_, own) => own);
}

/** A signature that has no marks yet is for the answers as they stand. */
export function withSignatureTied(
    application: ApplicationDraft,
    part: ApplicationDraft,
): ApplicationDraft {
    const { signature, signedFor } = part.statements?.coBorrower ?? {};
    if (!signature || signedFor) return part;
    const marks = marksOf(applicable(withAddedPart(application, part)), "coBorrower");
    return put(part, "statements.coBorrower.signedFor", marks.join("."));
}

/** What they must put right before sending. A card's index is its place among their own. */
export function addedProblems(
    application: ApplicationDraft,
    part: ApplicationDraft,
    today: Day,
    steps = ADDED_STEPS,
): Problems {
    const whole = seenBy(withAddedPart(application, part), "coBorrower");
    const all = steps.flatMap((step) => Object.entries(stepProblems(step, whole, today)));
    const own = all.flatMap(([path, message]) => {
        const list = ADDED_LISTS.find((each) => `${path}.`.startsWith(`${each}.`));
        if (!list) return ownerOf(path) === "coBorrower" ? [[path, message]] : [];
        if (path === list) return [[path, message]];
        const [, , index, ...rest] = path.split(".");
        const place = Number(index) - cardsAt(application, list).length;
        return place >= 0 ? [[[list, place, ...rest].join("."), message]] : [];
    });
    return Object.fromEntries(own);
}

/** A step is to do until it has answers, if only an empty list, and while one of them is at fault. */
export function addedProgress(
    application: ApplicationDraft,
    part: ApplicationDraft,
    today: Day,
): PartProgress {
    const faults = Object.keys(addedProblems(application, part, today));
    const isSigning = (path: string): boolean =>
        path.startsWith("statements.") && !isQuestionOfStep6(path);
    const isToDo = (step: Step): boolean =>
        !part[STEP_KEYS[step]] ||
        faults.some((path) => path.startsWith(`${STEP_KEYS[step]}.`) && !isSigning(path));
    const lapsed = hasLapsed(withAddedPart(application, part), "coBorrower");
    return {
        toDo: ADDED_STEPS.filter(isToDo),
        signature: lapsed ? "lapsed" : faults.some(isSigning) ? "unsigned" : "signed",
    };
}
