import { otherThan, OWN_STEPS, partToFill } from "@mortgage/core/loan/application/joint/ownParts";
import { type PartProgress, progressOf } from "@mortgage/core/loan/application/joint/progress";
import { STEPS, type Who } from "@mortgage/core/loan/application/steps";
import { dayOf } from "@mortgage/core/time/days";
import { isDone } from "./draftAnswers";
import { answersOf, type StoredDraft } from "./storage/drafts";

/** Both sign once both parts are in, so that neither's answers lapse the other's signature. */
export type Turn = "answer" | "awaitAnswers" | "sign" | "awaitSignature" | "submit";

export interface Joint {
    part: Who;
    /** The other borrower's first name. */
    name: string;
    other: PartProgress;
    turn: Turn;
}

const NOT_BEGUN: PartProgress = { toDo: [...OWN_STEPS], signature: "unsigned" };

function turnOf(draft: StoredDraft, part: Who, other: PartProgress): Turn {
    const { toDo } = progressOf(answersOf(draft), part, [], dayOf(new Date()));
    if (STEPS.some((step) => (step === 6 ? toDo.includes(step) : !isDone(step, draft))))
        return "answer";
    if (other.toDo.length > 0) return "awaitAnswers";
    if (!isDone(6, draft)) return "sign";
    return other.signature === "signed" ? "submit" : "awaitSignature";
}

/** Where a draft stands that two fill in, each for themselves. Null for any other. */
export function jointOf(draft: StoredDraft): Joint | null {
    const answers = answersOf(draft);
    const part = partToFill(answers, draft.yours);
    if (!part) return null;
    const { other = NOT_BEGUN } = draft;
    const name = answers.people?.[otherThan(part)]?.firstName?.trim() || "the other borrower";
    return { part, name, other, turn: turnOf(draft, part, other) };
}

/** What to say of it, once the user's own answers are in. */
export function headlineOf(joint: Joint | null): { title: string; intro: string } | undefined {
    if (!joint || joint.turn === "answer") return undefined;
    const { name, turn } = joint;
    return {
        awaitAnswers: {
            title: `Waiting for ${name}`,
            intro: "Your answers are in. You both sign once theirs are too, and we'll tell you when.",
        },
        sign: {
            title: "Ready to sign",
            intro: "Both parts are in. Check the whole application, then sign for yourself.",
        },
        awaitSignature: {
            title: `Waiting for ${name} to sign`,
            intro: "You have signed. If an answer changes now, you sign again.",
        },
        submit: {
            title: "Ready to submit",
            intro: "You have both signed, so either of you can submit. After that, only your loan officer can change it.",
        },
    }[turn];
}
