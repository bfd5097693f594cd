import type { TypedKind } from "@mortgage/core/loan/application/questions/kinds";
import type { ApplicationDraft, Who } from "@mortgage/core/loan/application/steps";
import type { Program } from "@mortgage/core/loan/kinds";
import type { LucideIcon } from "lucide-react-native";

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
    /** Seldom needed, so more than a few options open in a list. */
    optional?: boolean;
    /** The words of a first option that takes the answer back. */
    none?: string;
}

export interface YesNoQuestion extends Asked {
    kind: "yesNo";
    /** What each answer stores. Null stands for a group of answers that does not apply. */
    yes: unknown;
    no: unknown;
    labels?: string[];
    /** A yes comes in two ways, one of which sets the answer at this path. */
    separatelyPath?: string;
    /** A yes is so rare that it is a box to tick, and no answer is a no. */
    asTick?: boolean;
    /** Asked before a no takes the place of a yes. */
    beforeNo?: { title: string; message: string; action: string };
}

export interface TickQuestion extends Asked {
    kind: "tick";
}

export interface DownPaymentQuestion extends Asked {
    kind: "downPayment";
}

export interface CountyQuestion extends Asked {
    kind: "county";
    state?: string;
    /** The answer that takes the county's name. */
    namePath: string;
}

/** It is not drawn: the form only carries its answer. */
export interface CarriedQuestion extends Asked {
    kind: "carried";
}

export interface CardFace {
    title: string;
    detail: string;
    value?: string;
}

/** Its label names one card, as in "Edit job". */
export interface CardsQuestion extends Asked {
    kind: "cards";
    addLabel: string;
    icon: LucideIcon;
    /** What a new card starts with. */
    blank?: object;
    face: (card: never) => CardFace;
    questions: (card: object, index: number) => Question[];
}

/** One of core's questions as the form draws it. */
export type Question =
    | TypedQuestion
    | ChoiceQuestion
    | YesNoQuestion
    | TickQuestion
    | DownPaymentQuestion
    | CountyQuestion
    | CarriedQuestion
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
export interface PageSetting {
    answers: ApplicationDraft;
    account?: { name: string; email: string; phone?: string | null };
    /** An officer's correction, which leaves consents and signatures alone. */
    amending?: boolean;
    /** The user's part, once both borrowers have signed in. Only its pages and the shared ones are asked. */
    yours?: Who;
    /** The co-borrower's invite has gone, so their name and address are no longer asked. */
    isInvited?: boolean;
    /** Undefined until the server has said. */
    hasAgent?: boolean;
    paymentFor: (program: Program) => string | undefined;
}
