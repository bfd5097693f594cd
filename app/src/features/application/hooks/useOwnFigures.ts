import { figuresFrom, type OwnFigures } from "@mortgage/core/finance/afford/affordAnswers";
import { useSetting } from "./useSetting";
import { useOwnAnswers } from "./useOwnAnswers";

/** What the borrower's draft or latest application says. Null until it has some income. */
export function useOwnFigures(): OwnFigures | null {
    const { answers = {} } = useOwnAnswers();
    return figuresFrom(answers, useSetting());
}
