import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import type { Program } from "@mortgage/core/loan/kinds";
import type { LucideIcon } from "lucide-react-native";

export type TypedKind =
    | "text"
    | "money"
    | "count"
    | "percent"
    | "date"
    | "month"
    | "ssn"
    | "phone"
    | "email"
    | "digits"
    | "state";

interface Asked {
    /** Of the answer, dotted, from the root of the application. */
    path: string;
    label: string;
    hint?: string;
    /** It does not apply. Leaving the page clears what it held. */
    hidden?: boolean;
}

export interface TypedQuestion extends Asked {
    kind: TypedKind;
    optional?: boolean;
    /** It is about the phone's owner, so the phone may offer to fill it in. */
    autofill?: boolean;
    /** Words to read before answering. Unlike a hint, an error does not replace them. */
    preface?: string;
    /** Shares its line with the next question. */
    paired?: boolean;
    /** What it stores while empty, where that differs from unanswered. */
    blank?: string;
}

export interface ChoiceQuestion extends Asked {
    kind: "choice" | "several";
    options: Record<string, string>;
    /** Lays the options out as rows, each with this line under it. */
    details?: Record<string, string | undefined>;
    icons?: Record<string, LucideIcon>;
    /** Seldom needed, so its options open in a list. */
    optional?: boolean;
}

export interface YesNoQuestion extends Asked {
    kind: "yesNo";
    /** What each answer stores. Null stands for a group of answers that does not apply. */
    yes: unknown;
    no: unknown;
    labels?: [yes: string, no: string];
    /** Asked before a no takes the place of a yes. */
    beforeNo?: { title: string; message: string; action: string };
}

export interface TickQuestion extends Asked {
    kind: "tick";
}

export interface DownPaymentQuestion extends Asked {
    kind: "downPayment";
}

export interface CardFace {
    title: string;
    detail: string;
    value?: string;
}

export interface CardsQuestion<Item = never> extends Asked {
    kind: "cards";
    /** As in "Add a job" and "Edit job". */
    noun: string;
    addLabel: string;
    icon: LucideIcon;
    blank: object;
    face: (item: Item) => CardFace;
    questions: (item: Item, path: string) => Question[];
}

export type Question =
    | TypedQuestion
    | ChoiceQuestion
    | YesNoQuestion
    | TickQuestion
    | DownPaymentQuestion
    | CardsQuestion;

/** A few questions that are asked together. */
export interface Page {
    id: string;
    title: string;
    intro?: string;
    /** Why a lender asks, for sensitive questions. */
    why?: string;
    questions: Question[];
    /** Answers, by path, that are known from elsewhere. They fill only what is blank. */
    known?: Record<string, unknown>;
    /** Stands for Continue while every list on the page is empty. */
    skipLabel?: string;
}

/** What the pages may draw on besides the answers. */
export interface Setting {
    answers: ApplicationDraft;
    account?: { name: string; email: string; phone?: string | null };
    /** An officer's correction, which leaves consents and signatures alone. */
    amending?: boolean;
    /** Undefined until the server has said. */
    hasAgent?: boolean;
    paymentFor: (program: Program) => string | undefined;
}

export function typed(
    kind: TypedKind,
    path: string,
    label: string,
    more: Partial<TypedQuestion> = {},
): TypedQuestion {
    return { kind, path, label, ...more };
}

export function choice(
    path: string,
    label: string,
    options: Record<string, string>,
    more: Partial<ChoiceQuestion> = {},
): ChoiceQuestion {
    return { kind: "choice", path, label, options, ...more };
}

export function yesNo(
    path: string,
    label: string,
    more: Partial<YesNoQuestion> = {},
): YesNoQuestion {
    return { kind: "yesNo", path, label, yes: true, no: false, ...more };
}

/** A yes that opens further questions. */
export function gate(
    path: string,
    label: string,
    more: Partial<YesNoQuestion> = {},
): YesNoQuestion {
    return yesNo(path, label, { yes: {}, no: null, ...more });
}

export function cards<Item>(question: Omit<CardsQuestion<Item>, "kind">): CardsQuestion {
    return { kind: "cards", ...question };
}

/** The questions, hidden unless they apply. */
export function onlyIf(applies: unknown, ...questions: Question[]): Question[] {
    return applies ? questions : questions.map((question) => ({ ...question, hidden: true }));
}

export function addressQuestions(path: string, autofill = false): Question[] {
    return [
        typed("text", `${path}.street`, "Street address", { autofill }),
        typed("text", `${path}.unit`, "Apartment or unit", {
            optional: true,
            autofill,
        }),
        typed("text", `${path}.city`, "City", { autofill }),
        typed("state", `${path}.state`, "State", {
            paired: true,
            autofill,
        }),
        typed("digits", `${path}.zip`, "ZIP code", { autofill }),
    ];
}

export function mortgageQuestions(path: string): Question[] {
    return [
        typed("text", `${path}.lender`, "Current lender"),
        typed("money", `${path}.balance`, "Mortgage balance"),
        typed("money", `${path}.payment`, "Mortgage payment a month", {
            hint: "Principal and interest",
        }),
    ];
}
