import type { SavedStep } from "@mortgage/core/api/application";
import {
    AMENDMENT_NOTE_LENGTH,
    amendmentProblems,
} from "@mortgage/core/loan/application/amendment";
import { findChanges } from "@mortgage/core/loan/application/changes";
import { stepPayload } from "@mortgage/core/loan/application/problems";
import type { Application } from "@mortgage/core/loan/application/schema";
import {
    type ApplicationDraft,
    draftFrom,
    type Step,
    STEP_NAMES,
    STEPS,
} from "@mortgage/core/loan/application/steps";
import { dayOf } from "@mortgage/core/time/days";
import { type ReactElement, type ReactNode, useState } from "react";
import { createStore, useStore } from "zustand";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { FieldFrame, TextBox } from "@/components/form";
import { ErrorState } from "@/components/States";
import { toast } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { returnTo } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { QueryScreen, StackScreen, useLeaveGuard } from "@/features/shell/StackScreen";
import { ChangeList } from "../components/ChangeList";
import { PageScreen } from "../form/PageScreen";
import { PageTitle } from "../form/PageTitle";
import type { AnswerStore } from "../form/useQuestionForm";
import { LiveSummary } from "../components/LiveSummary";
import { pageAsking } from "../questions/pages";
import { usePages } from "../hooks/usePages";

interface AmendmentFormProps {
    loanId: string;
    step: Step;
    steps: SavedStep[];
}

function AmendmentForm({ loanId, step, steps }: AmendmentFormProps): ReactElement {
    const [original] = useState(() => draftFrom(steps) as Application);
    const [store] = useState(() =>
        createStore<{ answers: ApplicationDraft; saved?: boolean }>(() => ({ answers: original })),
    );
    const answers = useStore(store, (state) => state.answers);
    const [index, setIndex] = useState(0);
    const [card, setCard] = useState<string>();
    const [note, setNote] = useState("");
    const pagesFor = usePages({ amending: true });
    const pages = pagesFor(step, answers);
    const changes = findChanges(step, original, answers);
    useLeaveGuard(changes.length > 0, () => Boolean(store.getState().saved));

    const amend = useApiMutation("POST /loans/:id/amendments", {
        onSuccess() {
            store.setState({ saved: true });
            toast("Amended. The borrower has been told.");
            returnTo("ApplicationCopy", { loanId });
        },
    });
    const answerStore: AnswerStore = {
        read: () => store.getState().answers,
        write: (changed) => store.setState({ answers: changed }),
        problems: (draft) => amendmentProblems(original, step, draft, dayOf(new Date())),
    };

    if (index < pages.length) {
        return (
            <PageScreen
                key={index}
                step={step}
                subtitle={`Amending, page ${index + 1} of ${pages.length}`}
                store={answerStore}
                pageFor={(draft) => pagesFor(step, draft)[index] ?? pages[index]}
                openCard={card}
                onOpenCard={setCard}
                onBack={index > 0 ? () => setIndex(index - 1) : undefined}
                onContinue={() => setIndex(index + 1)}
                onReview={() => setIndex(pages.length)}
            />
        );
    }

    const [fault] = Object.entries(answerStore.problems(answers));
    const faultyPage = fault && pageAsking(pages, fault[0]);
    const body = {
        step,
        note,
        payload: stepPayload(step, answers),
        baseRevision: steps[step - 1].revision,
    };
    return (
        <StackScreen
            title={STEP_NAMES[step]}
            subtitle="Amending"
            footer={
                <Columns least={100}>
                    <Button
                        kind="outline"
                        label="Back"
                        onPress={() => setIndex(pages.length - 1)}
                    />
                    <Button
                        label="Save amendment"
                        busy={amend.pending}
                        disabled={!amend.online || changes.length === 0 || Boolean(faultyPage)}
                        onPress={() => amend.run({ params: { id: loanId }, body })}
                    />
                </Columns>
            }
        >
            <PageTitle
                title={changes.length > 0 ? "Check the changes" : "Nothing is changed yet"}
                intro="The signed original is kept, and the borrower is told of the amendment."
            />
            {faultyPage && (
                <Banner
                    tone="bad"
                    title={faultyPage.title}
                    message={fault[1]}
                    action={{
                        label: "Go there",
                        onPress: () => setIndex(pages.indexOf(faultyPage)),
                    }}
                />
            )}
            {amend.error && <Banner tone="bad" message={amend.error.message} />}
            {changes.length > 0 && (
                <Card>
                    <ChangeList changes={changes} />
                </Card>
            )}
            <FieldFrame label="Note to the borrower" optional>
                <TextBox
                    multiline
                    aria-label="Note to the borrower"
                    maxLength={AMENDMENT_NOTE_LENGTH}
                    value={note}
                    onChangeText={setNote}
                />
            </FieldFrame>
            <LiveSummary answers={answers} title="After this amendment" withRatios />
        </StackScreen>
    );
}

export default function AmendScreen({ loanId, step: asked }: ScreenProps<"Amend">): ReactNode {
    const query = useApiQuery("GET /loans/:id/application", { params: { id: loanId } });
    const step = STEPS.find((number) => number === asked);
    if (!step)
        return (
            <StackScreen title="Amend">
                <ErrorState message="An application has steps 1 to 6." />
            </StackScreen>
        );
    return (
        <QueryScreen title="Amend" query={query}>
            {({ items }) => (
                <AmendmentForm
                    key={`${step} ${items[step - 1].revision}`}
                    loanId={loanId}
                    step={step}
                    steps={items}
                />
            )}
        </QueryScreen>
    );
}
