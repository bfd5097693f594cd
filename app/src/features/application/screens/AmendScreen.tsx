import type { SavedApplication } from "@mortgage/core/api/application";
import {
    AMENDMENT_NOTE_LENGTH,
    amendmentProblems,
} from "@mortgage/core/loan/application/amending/amendment";
import { finishDraft } from "@mortgage/core/loan/application/questions/applicable";
import { amendedChanges } from "@mortgage/core/loan/application/amending/changes";
import { stepPayload } from "@mortgage/core/loan/application/questions/asked";
import { draftFrom, type Step, STEP_NAMES, STEPS } from "@mortgage/core/loan/application/steps";
import { ANSWERS_VERSION } from "@mortgage/core/loan/application/upgrades";
import { dayOf } from "@mortgage/core/time/days";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { FieldFrame, TextBox } from "@/components/form";
import { ErrorState } from "@/components/States";
import { toast } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { returnTo } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { QueryScreen, StackScreen, useLeaveGuard } from "@/features/shell/StackScreen";
import { AmendmentPreview } from "@/features/qualifying/components/AmendmentPreview";
import { Amendments } from "../components/Amendments";
import { mergeAnswers } from "../mergeAnswers";
import { ChangeList } from "../components/ChangeList";
import type { OpenCard } from "../storage/drafts";
import { PageScreen } from "../form/PageScreen";
import { PageTitle } from "../form/PageTitle";
import type { AnswerStore } from "../form/useQuestionForm";
import { pageAsking, pageNow } from "../questions/pages";
import { useAmendmentTyping } from "../hooks/useAmendmentTyping";
import { amending } from "../storage/amending";
import { usePages } from "../hooks/usePages";

interface AmendmentFormProps {
    loanId: string;
    step: Step;
    saved: SavedApplication;
    reload: () => unknown;
}

const REVIEW = Infinity;
const OVERTAKEN = "This step was just amended on another device";

/** What another device amends meanwhile is laid under the typing, and shown before saving. */
function AmendmentForm({ loanId, step, saved, reload }: AmendmentFormProps): ReactElement {
    const latest = useMemo(() => finishDraft(draftFrom(saved.items)), [saved.items]);
    const store = useAmendmentTyping(loanId, step, latest, saved.amendments.length);
    const { base, typed, note, seen, resumed } = useStore(store);
    const [index, setIndex] = useState(resumed ? REVIEW : 0);
    const [card, setCard] = useState<OpenCard>({});
    const pagesFor = usePages({ amending: true });
    const meanwhile = saved.amendments.slice(seen).filter((each) => each.step === step);
    const answers = mergeAnswers(base, finishDraft(typed), latest);
    const changes = amendedChanges(step, latest, answers);
    const pages = pagesFor(step, typed);
    useLeaveGuard(changes.length > 0, () => Boolean(store.getState().sent));

    function turnTo(page: number): void {
        const now = store.getState();
        if (now.base !== latest)
            store.setState({
                base: latest,
                typed: mergeAnswers(now.base, finishDraft(now.typed), latest),
            });
        setIndex(page);
    }

    const whenInFront = useWhenInFront();
    const amend = useApiMutation("POST /loans/:id/amendments", {
        onSuccess() {
            store.setState({ sent: true });
            toast("Amended. The borrower has been told.");
            whenInFront(() => returnTo("ApplicationCopy", { loanId }));
        },
        onError: reload,
    });
    const answerStore: AnswerStore = {
        read: () => store.getState().typed,
        write: (changed) => store.setState({ typed: changed }),
        problems: (draft) => amendmentProblems(latest, step, draft, dayOf(new Date())),
    };

    if (index < pages.length) {
        return (
            <PageScreen
                key={index}
                step={step}
                subtitle={`Amending, page ${index + 1} of ${pages.length}`}
                store={answerStore}
                pageFor={(draft) => pageNow(pagesFor(step, draft), pages[index])}
                open={card}
                onOpenCard={setCard}
                onBack={index > 0 ? () => turnTo(index - 1) : undefined}
                onContinue={() => turnTo(index + 1)}
                onReview={() => turnTo(REVIEW)}
                above={
                    meanwhile.length > 0 && (
                        <Banner
                            tone="warn"
                            title={OVERTAKEN}
                            message="What you typed is kept. Review shows both."
                        />
                    )
                }
            />
        );
    }

    const [fault] = Object.entries(answerStore.problems(answers));
    const faultyPage = fault && pageAsking(pages, fault[0]);
    const isSaved = changes.length === 0 && meanwhile.length > 0;
    const body = {
        step,
        note,
        payload: stepPayload(step, answers),
        version: ANSWERS_VERSION,
        baseRevision: saved.items[step - 1].revision,
    };
    return (
        <StackScreen
            title={STEP_NAMES[step]}
            subtitle="Amending"
            footer={
                <Columns>
                    <Button kind="tinted" label="Back" onPress={() => turnTo(pages.length - 1)} />
                    {isSaved ? (
                        <Button
                            label="Done"
                            onPress={() => returnTo("ApplicationCopy", { loanId })}
                        />
                    ) : (
                        <Button
                            label="Save amendment"
                            busy={amend.pending}
                            disabled={!amend.online || changes.length === 0 || Boolean(faultyPage)}
                            onPress={() => amend.run({ params: { id: loanId }, body })}
                        />
                    )}
                </Columns>
            }
        >
            <PageTitle
                title={
                    isSaved
                        ? "Nothing is left to save"
                        : changes.length > 0
                          ? "Check the changes"
                          : "Nothing is changed yet"
                }
                intro="The signed original is kept, and the borrower is told of the amendment."
            />
            {resumed && changes.length > 0 && (
                <Banner message="You began this amendment before the app closed. It isn't saved yet." />
            )}
            {faultyPage && (
                <Banner
                    tone="bad"
                    title={faultyPage.title}
                    message={fault[1]}
                    action={{
                        label: "Go there",
                        onPress: () => turnTo(pages.indexOf(faultyPage)),
                    }}
                />
            )}
            {changes.length > 0 && meanwhile.length > 0 && (
                <Banner
                    tone="warn"
                    title={OVERTAKEN}
                    message="That amendment stands. Saving changes only what is listed here."
                />
            )}
            {amend.error &&
                changes.length > 0 &&
                !(amend.error.code === "step_changed" && meanwhile.length > 0) && (
                    <Banner tone="bad" message={amend.error.message} />
                )}
            {changes.length > 0 && (
                <Card>
                    <ChangeList changes={changes} />
                </Card>
            )}
            <Amendments title="Amended since you began" amendments={meanwhile} />
            <FieldFrame label="Note to the borrower" optional>
                <TextBox
                    multiline
                    aria-label="Note to the borrower"
                    maxLength={AMENDMENT_NOTE_LENGTH}
                    value={note}
                    onChangeText={(text) => store.setState({ note: text })}
                />
            </FieldFrame>
            <AmendmentPreview loanId={loanId} answers={answers} />
        </StackScreen>
    );
}

export default function AmendScreen({ loanId, step: asked }: ScreenProps<"Amend">): ReactNode {
    const query = useApiQuery("GET /loans/:id/application", { params: { id: loanId } });
    const step = STEPS.find((number) => number === asked);
    const isOpening = amending.useStore(({ status }) => status === "loading");
    if (isOpening) return null;
    if (!step)
        return (
            <StackScreen title="Amend">
                <ErrorState message="An application has steps 1 to 6." />
            </StackScreen>
        );
    return (
        <QueryScreen title="Amend" query={query}>
            {(saved) =>
                saved.submittedAt ? (
                    <AmendmentForm key={step} {...{ loanId, step, saved }} reload={query.refetch} />
                ) : (
                    <StackScreen title="Amend">
                        <ErrorState message="Only a submitted application can be amended." />
                    </StackScreen>
                )
            }
        </QueryScreen>
    );
}
