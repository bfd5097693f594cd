import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { confirmDiscard } from "@/components/confirm";
import { Sheet } from "@/components/Sheet";
import { same } from "../mergeAnswers";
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
    unedited?: object;
    isNew?: boolean;
    onSave: () => void;
    onCancel: () => void;
    onRemove: () => void;
}

/** Edits one card in place, so that a kill in mid-field loses nothing. */
export function CardSheet({
    store,
    answers,
    list,
    path,
    unedited,
    isNew,
    onSave,
    onCancel,
    onRemove,
}: CardSheetProps): ReactElement {
    function questionsFor(draft: ApplicationDraft): Question[] {
        const now = movedCard(path, answers, draft) ?? path;
        return list.questions(answerAt(draft, now) ?? {}, Number(now.split(".").at(-1)));
    }
    const isEdited = (draft: ApplicationDraft): boolean =>
        !same(answerAt(draft, movedCard(path, answers, draft) ?? path), unedited);
    const [dirty, setDirty] = useState(() => unedited !== undefined && isEdited(store.read()));
    function write(changed: ApplicationDraft, typing?: boolean): void {
        store.write(changed, typing);
        setDirty(unedited !== undefined && isEdited(changed));
    }
    const { form, current } = useQuestionForm({ ...store, write }, store.read(), questionsFor);
    const questions = questionsFor(answers);
    function save(): void {
        store.write(current());
        onSave();
    }
    async function cancel(): Promise<void> {
        if (!dirty || (await confirmDiscard())) onCancel();
    }
    return (
        <Sheet
            open
            title={`${isNew ? "Add" : "Edit"} ${list.label}`}
            dirty={dirty}
            onClose={onCancel}
        >
            <QuestionList form={form} questions={questions} />
            <Columns>
                <Button size="large" kind="tinted" label="Cancel" onPress={cancel} />
                <Button size="large" label={`Save ${list.label}`} onPress={form.submit(save)} />
            </Columns>
            {!isNew && (
                <Button kind="text" danger label={`Remove ${list.label}`} onPress={onRemove} />
            )}
        </Sheet>
    );
}
