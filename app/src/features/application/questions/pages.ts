import { groupBy } from "@mortgage/core/loan/application/describe";
import { INVITE_PATHS, isFor } from "@mortgage/core/loan/application/joint/ownParts";
import { type Asked, questionsOf } from "@mortgage/core/loan/application/questions/asked";
import type { Step } from "@mortgage/core/loan/application/steps";
import { controlsFor } from "./controls";
import { pageWords } from "./pageWords";
import type { Page, Question, PageSetting } from "./question";
import { partIn } from "./wording";

const BORROWERS_ONLY = ["together", "demographics", "sign"];

/** The questions that are for this user, each with the id of its page. */
function placed(step: Step, setting: PageSetting): (Asked & { pageId: string })[] {
    const part = partIn(setting);
    const isInviting = part !== null && !setting.yours && !setting.isInvited;
    return questionsOf(step, setting.answers).flatMap((asked) => {
        const { who, page = "", path } = asked;
        if (isInviting && INVITE_PATHS.includes(path))
            return { ...asked, hidden: false, pageId: "together" };
        if (page === "together" ? setting.yours : !isFor(part, path)) return [];
        if (path === "statements.shareWithAgent")
            return { ...asked, pageId: `${part ?? "borrower"}-sign` };
        return { ...asked, pageId: who ? `${who}-${page}` : page };
    });
}

/** The pages that apply, given the answers so far. */
export function pagesOf(step: Step, setting: PageSetting): Page[] {
    const pages = groupBy(placed(step, setting), ({ pageId }) => pageId);
    return [...pages].flatMap(([id, asked]) => {
        const [{ page = "", who }] = asked;
        if (asked.every(({ hidden }) => hidden)) return [];
        if (setting.amending && BORROWERS_ONLY.includes(page)) return [];
        const signsLast = ({ path }: Asked): number => Number(path.endsWith(".signature"));
        let controls: Question[] | undefined;
        return {
            id,
            ...pageWords(page, setting, who),
            // A keystroke reads one page, and the programs' page prices six loans.
            get questions() {
                return (controls ??= asked
                    .sort((a, b) => signsLast(a) - signsLast(b))
                    .flatMap((each) => controlsFor(each, setting)));
            },
        };
    });
}

export function shown(questions: Question[]): Question[] {
    return questions.filter(({ hidden }) => !hidden);
}

/** Equal for two lists that show the same questions. */
export function outlineOf(questions: Question[]): string {
    return questions.map(({ path, hidden }) => (hidden ? "" : path)).join();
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

/** The first page that asks for one of these answers, or else the first of all. */
export function firstPageAsking(pages: Page[], paths: string[]): Page {
    const asking = paths.map((path) => pageAsking(pages, path));
    return pages.find((page) => asking.includes(page)) ?? pages[0];
}

/** An open page as it now stands. It stays on screen even if an answer on it has just ruled it out. */
export function pageNow(pages: Page[], open: Page): Page {
    return pages.find(({ id }) => id === open.id) ?? open;
}
