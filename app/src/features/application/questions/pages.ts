import type { Step } from "@mortgage/core/loan/application/steps";
import { assetPages } from "./assets";
import { debtPages } from "./debts";
import { incomePages } from "./income";
import { peoplePages } from "./people";
import { propertyPages } from "./property";
import type { Page, Question, Setting } from "./question";
import { statementPages } from "./statements";

const PAGES: Record<Step, (setting: Setting) => Page[]> = {
    1: propertyPages,
    2: peoplePages,
    3: incomePages,
    4: assetPages,
    5: debtPages,
    6: statementPages,
};

/** The pages that apply, given the answers so far. */
export function pagesOf(step: Step, setting: Setting): Page[] {
    return PAGES[step](setting);
}

export function shown(questions: Question[]): Question[] {
    return questions.filter(({ hidden }) => !hidden);
}

/** Whether the answer at `path` is given here. A list answers for all that is on its cards. */
export function asks(question: Question, path: string): boolean {
    return (
        path === question.path ||
        (question.kind === "cards" && path.startsWith(`${question.path}.`))
    );
}

/** The page that asks for an answer or, failing that, the first to ask for part of it. */
export function pageAsking(pages: Page[], path: string): Page | undefined {
    return (
        pages.find(({ questions }) => questions.some((question) => asks(question, path))) ??
        pages.find(({ questions }) => questions.some((each) => each.path.startsWith(`${path}.`)))
    );
}
