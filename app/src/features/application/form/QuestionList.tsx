import type { ReactElement, ReactNode } from "react";
import { Columns } from "@/components/Columns";
import { Stack } from "@/components/Stack";
import { shown } from "../questions/pages";
import type { CardsQuestion, Question } from "../questions/question";
import { fieldName } from "./answers";
import { QuestionField } from "./QuestionField";
import type { QuestionForm } from "./useQuestionForm";

interface QuestionListProps {
    form: QuestionForm;
    questions: Question[];
    renderCards?: (question: CardsQuestion) => ReactNode;
    /** Called when a typed field is left. */
    onBlur?: () => void;
}

function isPaired(question: Question | undefined): boolean {
    return question !== undefined && "paired" in question && Boolean(question.paired);
}

export function QuestionList({
    form,
    questions,
    renderCards,
    onBlur,
}: QuestionListProps): ReactElement {
    const field = (question: Question): ReactNode =>
        question.kind === "cards" ? (
            renderCards?.(question)
        ) : (
            <QuestionField key={fieldName(question)} {...{ form, question, onBlur }} />
        );
    return (
        <Stack gap="gutter">
            {shown(questions).map((question, index, all) => {
                if (isPaired(all[index - 1])) return null;
                if (!isPaired(question)) return field(question);
                return (
                    <Columns least={145} key={fieldName(question)}>
                        {field(question)}
                        {field(all[index + 1])}
                    </Columns>
                );
            })}
        </Stack>
    );
}
