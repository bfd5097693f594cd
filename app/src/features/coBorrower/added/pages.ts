import {
    ADDED_LISTS,
    addedAnswersIn,
    addedProblems,
    asAskedOfAdded,
    withAddedPart,
    withSignatureTied,
} from "@mortgage/core/loan/application/joint/addedPart";
import { hasLapsed } from "@mortgage/core/loan/application/signatures";
import { type ApplicationDraft, type Step, STEP_KEYS } from "@mortgage/core/loan/application/steps";
import { dayOf } from "@mortgage/core/time/days";
import { useUser } from "@/data/session/session";
import { answerAt, withAnswer } from "@/features/application/form/answers";
import type { AnswerStore } from "@/features/application/form/useQuestionForm";
import { usePages, type PagesFor } from "@/features/application/hooks/usePages";
import { CARD_LOOKS } from "@/features/application/questions/cards";
import type { Page } from "@/features/application/questions/question";
import { withSsnMarks } from "@/features/application/ssnMarks";
import { keepAnswers, keptPart } from "./storage";

export const SIGNING = { step: 6, page: "coBorrower-sign" } as const;

const LIST_TITLES: Record<string, string> = {
    accounts: "Any accounts of your own?",
    properties: "Own any other real estate?",
    debts: "Any debts of your own?",
};

/** Of a shared step, only the lists that they add to. */
function listPages(application: ApplicationDraft, pages: Page[]): Page[] {
    return pages.flatMap((page) => {
        const list = page.questions.find(({ path }) => ADDED_LISTS.includes(path));
        if (list?.kind !== "cards") return [];
        const { face } = CARD_LOOKS[page.id](false, application);
        const listed = ((answerAt(application, list.path) ?? []) as never[]).map(
            (card) => face(card).title,
        );
        const intro =
            listed.length > 0
                ? `Already on the application: ${listed.join(", ")}. Add only what is missing.`
                : "The application lists none yet.";
        return {
            ...page,
            title: LIST_TITLES[page.id],
            intro,
            questions: [{ ...list, blank: undefined }],
        };
    });
}

/** The wizard's pages for an added co-borrower. */
export function useAddedPages(application: ApplicationDraft): PagesFor {
    const pagesFor = usePages({ account: useUser(), yours: "coBorrower", hasAgent: false });
    return (step, answers) => {
        const pages = pagesFor(step, answers);
        if (step === 4 || step === 5) return listPages(application, pages);
        const intro = "Nobody else sees your answers until you send them.";
        return pages.map((page) => (page.id === SIGNING.page ? { ...page, intro } : page));
    };
}

function withoutSignature(part: ApplicationDraft): ApplicationDraft {
    const blank = withAnswer(part, "statements.coBorrower.signature", undefined);
    return withAnswer(blank, "statements.coBorrower.signedFor", undefined);
}

/** What one step's pages read and write. A lapsed signature has to be typed again, so its field starts empty. */
export function addedAnswers(application: ApplicationDraft, step: Step): AnswerStore {
    const key = STEP_KEYS[step];
    function stored(): ApplicationDraft {
        const part = keptPart.useStore.getState().value?.answers ?? {};
        const isLapsed = step === 6 && hasLapsed(withAddedPart(application, part), "coBorrower");
        return isLapsed ? withoutSignature(part) : part;
    }
    const read = (): ApplicationDraft => asAskedOfAdded(application, stored());
    function partFrom(answers: ApplicationDraft): ApplicationDraft {
        const before = stored();
        const typed = addedAnswersIn(step === 2 ? withSsnMarks(answers, read()) : answers);
        const part = { ...before, [key]: typed[key] };
        const [was, is] = [before, part].map(({ statements }) => statements?.coBorrower?.signature);
        return was === is
            ? part
            : withSignatureTied(
                  application,
                  withAnswer(part, "statements.coBorrower.signedFor", undefined),
              );
    }
    return {
        read,
        write: (answers) => keepAnswers(partFrom(answers)),
        problems: (answers) =>
            addedProblems(application, partFrom(answers), dayOf(new Date()), [step]),
    };
}
