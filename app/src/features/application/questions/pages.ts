import { groupBy } from "@mortgage/core/loan/application/describe";
import { questionsOf } from "@mortgage/core/loan/application/questions";
import type { Step } from "@mortgage/core/loan/application/steps";
import { controlsFor } from "./controls";
import { pageWords } from "./pageWords";
import type { Page, Question, Setting } from "./question";

const BORROWERS_ONLY = ["together", "demographics", "sign"];

/** The pages that apply, given the answers so far. */
export function pagesOf(step: Step, setting: Setting): Page[] {
    const pages = groupBy(questionsOf(step, setting.answers), ({ who, page = "" }) =>
        who ? `${who}-${page}` : page,
    );
    return [...pages].flatMap(([id, asked]) => {
        const [{ page = "", who }] = asked;
        if (asked.every(({ hidden }) => hidden)) return [];
        if (setting.amending && BORROWERS_ONLY.includes(page)) return [];
        const questions = asked
            .sort(
                (a, b) =>
                    Number(a.path.endsWith(".signature")) - Number(b.path.endsWith(".signature")),
            )
            .flatMap((each) => controlsFor(each, setting));
        return { id, questions, ...pageWords(page, setting, who) };
    });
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

/** An open page as it now stands. It stays on screen even if an answer on it has just ruled it out. */
export function pageNow(pages: Page[], open: Page): Page {
    return pages.find(({ id }) => id === open.id) ?? open;
}
