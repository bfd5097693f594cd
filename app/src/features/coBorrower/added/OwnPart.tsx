import type { AddedPart } from "@mortgage/core/api/addedPart";
import {
    ADDED_STEPS,
    addedProblems,
    addedProgress,
    asAskedOfAdded,
    withAddedPart,
} from "@mortgage/core/loan/application/joint/addedPart";
import { applicable } from "@mortgage/core/loan/application/questions/applicable";
import { describeApplication } from "@mortgage/core/loan/application/describe";
import {
    type ApplicationDraft,
    type Step,
    STEP_KEYS,
    STEP_NAMES,
} from "@mortgage/core/loan/application/steps";
import { dayOf } from "@mortgage/core/time/days";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ErrorState, LoadingState } from "@/components/States";
import { toast } from "@/components/toast";
import { useAction } from "@/data/api/mutations";
import { READ_FAILED } from "@/data/storage/storage";
import { haptic } from "@/device/feel/haptics";
import { useBackKey } from "@/device/system/backKey";
import { useBrowserBack } from "@/device/system/browserBack";
import { ApplicationSections } from "@/features/application/components/ApplicationSections";
import { LapsedSignatures } from "@/features/application/components/LapsedSignatures";
import { SubmitButton } from "@/features/application/components/SubmitButton";
import { SavedProgress } from "@/features/application/components/WizardProgress";
import { REVIEW } from "@/features/application/draftAnswers";
import { PageScreen } from "@/features/application/form/PageScreen";
import { PageTitle } from "@/features/application/form/PageTitle";
import { firstPageAsking, pageNow } from "@/features/application/questions/pages";
import type { Place } from "@/features/application/storage/drafts";
import { StackScreen } from "@/features/shell/StackScreen";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { goHome } from "@/navigation/navigate";
import { addedAnswers, SIGNING, useAddedPages } from "./pages";
import {
    changeKept,
    FIRST,
    hasUnsent,
    keptPart,
    sendPart,
    type Shown,
    takeIn,
    usePartSyncState,
} from "./storage";

interface PartProps {
    part: AddedPart;
    application: ApplicationDraft;
}

function goTo(place: Place): void {
    void changeKept(() => ({ place }));
}

function Progress({ steps }: { steps: number }): ReactElement {
    return <SavedProgress fraction={steps / ADDED_STEPS.length} state={usePartSyncState()} />;
}

function PartPage({
    part,
    application: latest,
    place,
}: PartProps & { place: Place }): ReactElement {
    const { step } = place;
    // A signature is for the application as it was reviewed, so an amendment just now lapses it.
    const [application] = useState(latest);
    const store = addedAnswers(application, step);
    const pagesFor = useAddedPages(application);
    const [page] = useState(() => {
        const pages = pagesFor(step, store.read());
        return pages.find(({ id }) => id === place.page) ?? pages[0];
    });
    const places = (): Place[] =>
        ADDED_STEPS.flatMap((each) =>
            pagesFor(each, store.read()).map(({ id }) => ({ step: each, page: id })),
        ).map((each) => (each.page === SIGNING.page ? REVIEW : each));
    const beside = (by: number): Place => {
        const all = places();
        const at = all.findIndex((each) => each.page === page.id);
        return at < 0 ? REVIEW : all[at + by];
    };

    function forward(): void {
        const next = beside(1);
        const { answers } = keptPart.useStore.getState().value!;
        const { toDo } = addedProgress(application, answers, dayOf(new Date()));
        goTo(next.step === step || toDo.includes(next.step) ? next : REVIEW);
    }
    const back = page.id === FIRST.page ? undefined : () => goTo(beside(-1));
    useBackKey("screen", () => back?.(), useIsFocused() && back !== undefined);
    useBrowserBack(place.card ? undefined : back);

    const number = ADDED_STEPS.indexOf(step) + 1;
    return (
        <PageScreen
            step={step}
            subtitle={`Your part, ${number} of ${ADDED_STEPS.length}`}
            store={store}
            pageFor={(answers) => pageNow(pagesFor(step, answers), page)}
            open={place}
            onOpenCard={(card) => goTo({ step, page: page.id, ...card })}
            onBack={back}
            onContinue={forward}
            onReview={() => goTo(REVIEW)}
            pinned={<Progress steps={number - 0.5} />}
            above={
                !back &&
                part.state === "open" && (
                    <Banner message="Nobody else sees your answers until you have signed and sent them." />
                )
            }
        />
    );
}

function PartReview({ part, application }: PartProps): ReactElement {
    const answers = keptPart.useStore(({ value }) => value!.answers);
    const isSent = keptPart.useStore(({ value }) => part.state === "sent" && !hasUnsent(value));
    const pagesFor = useAddedPages(application);
    const [today] = useState(() => dayOf(new Date()));
    const { toDo, signature } = addedProgress(application, answers, today);
    const whole = withAddedPart(application, answers);
    const [home, ...sections] = describeApplication(applicable(whole));
    const whenInFront = useWhenInFront();
    const send = useAction(sendPart, {
        onSuccess() {
            haptic("success");
            toast("Sent to your loan officer");
            whenInFront(goHome);
        },
    });

    function edit(step: Step): void {
        const pages = pagesFor(step, asAskedOfAdded(application, answers)).filter(
            ({ id }) => id !== SIGNING.page,
        );
        const problems = answers[STEP_KEYS[step]]
            ? addedProblems(application, answers, today, [step])
            : {};
        goTo({ step, page: firstPageAsking(pages, Object.keys(problems)).id });
    }

    function footer(): ReactElement {
        const [next] = toDo;
        if (isSent) return <Button kind="tinted" label="Back to my loan" onPress={goHome} />;
        if (next) {
            const label = `Continue with ${STEP_NAMES[next].toLowerCase()}`;
            return <Button label={label} onPress={() => edit(next)} />;
        }
        if (signature !== "signed") {
            const label = signature === "lapsed" ? "Sign again" : "Sign the application";
            return <Button label={label} onPress={() => goTo(SIGNING)} />;
        }
        return <SubmitButton label="Send to the loan officer" verb="send" action={send} />;
    }

    const [title, intro] = isSent
        ? [
              "Your part is sent",
              "It joins the application once the loan officer accepts it. A change takes it back.",
          ]
        : toDo.length > 0
          ? ["Your part so far", "This is the application as it would be with you on it."]
          : signature === "signed"
            ? ["Ready to send", "It joins the application once the loan officer accepts it."]
            : [
                  "Review, then sign",
                  "You sign the whole application. If a shared answer is wrong, tell the loan officer.",
              ];
    return (
        <StackScreen
            title="Your part"
            pinned={<Progress steps={ADDED_STEPS.length - toDo.length} />}
            footer={footer()}
        >
            <PageTitle title={title} intro={intro} />
            {part.note && <Banner tone="warn" title="From the lender" message={part.note} />}
            <LapsedSignatures answers={whole} among={["coBorrower"]} isOwn />
            <ApplicationSections sections={[home]} />
            <ApplicationSections
                sections={sections}
                action={{ label: "Edit", onPress: edit }}
                noticeFor={(step) =>
                    toDo.includes(step) && (
                        <Banner tone="neutral" title="Your part is not finished" />
                    )
                }
            />
        </StackScreen>
    );
}

/** The added co-borrower fills in, reviews, signs and sends their part. */
export function OwnPart({
    loanId,
    part,
    shown,
}: {
    loanId: string;
    part: AddedPart;
    shown: Shown;
}): ReactElement {
    const status = keptPart.useStore((state) => state.status);
    const isOpen = keptPart.useStore(({ value }) => value?.id === part.id);
    const arrivals = keptPart.useStore(({ value }) => value?.arrivals);
    const kept = keptPart.useStore(({ value }) => value?.place);
    useEffect(() => void takeIn(loanId, part.id, shown), [loanId, part.id, shown, status, isOpen]);

    if (!isOpen) {
        return (
            <StackScreen title="Your part">
                {status === "unreadable" ? (
                    <>
                        <ErrorState message={READ_FAILED} onRetry={keptPart.reload} />
                        <Button
                            kind="text"
                            danger
                            label="Use the lender's copy"
                            onPress={keptPart.reset}
                        />
                    </>
                ) : (
                    <LoadingState />
                )}
            </StackScreen>
        );
    }
    const place = kept ?? REVIEW;
    const props = { part, application: shown.application };
    if (place.page === REVIEW.page) return <PartReview {...props} />;
    return <PartPage key={`${arrivals} ${place.page}`} {...props} place={place} />;
}
