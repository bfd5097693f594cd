import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import type { CardsQuestion, Question } from "../questions/question";
import { movedCard } from "../storage/merging";
import { answerAt } from "./answers";
import { QuestionList } from "./QuestionList";
import { type AnswerStore, useQuestionForm } from "./useQuestionForm";

interface CardSheetProps {
    store: AnswerStore;
    answers: ApplicationDraft;
    list: CardsQuestion;
    path: string;
    isNew: boolean;
    onClose: () => void;
    onRemove: () => void;
}

/** Edits one card in place, so that a kill in mid-field loses nothing. */
export function CardSheet({
    store,
    answers,
    list,
    path,
    isNew,
    onClose,
    onRemove,
}: CardSheetProps): ReactElement {
    function questionsFor(draft: ApplicationDraft): Question[] {
        const now = movedCard(path, answers, draft) ?? path;
        return list.questions(answerAt(draft, now) ?? {}, Number(now.split(".").at(-1)));
    }
    const { form, current } = useQuestionForm(store, store.read(), questionsFor);
    const questions = questionsFor(answers);
    function save(): void {
        store.write(current());
        onClose();
    }
    return (
        <Sheet open title={`${isNew ? "Add" : "Edit"} ${list.label}`} onClose={onClose}>
            <QuestionList form={form} questions={questions} />
            <Button size="large" label={`Save ${list.label}`} onPress={form.submit(save)} />
            {!isNew && (
                <Button kind="text" danger label={`Remove ${list.label}`} onPress={onRemove} />
            )}
        </Sheet>
    );
}
