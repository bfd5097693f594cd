import { STEPS } from "@mortgage/core/loan/application/steps";
import { isFinal } from "@mortgage/core/loan/status";
import { useIsFocused, useNavigationState, useRoute } from "@react-navigation/native";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import Clock from "lucide-react-native/icons/clock";
import FileCheck from "lucide-react-native/icons/file-check";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from "react";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { EmptyState, ErrorState, LoadingState } from "@/components/States";
import { drafts, hasUnsent, stepsOf } from "../storage/drafts";
import { forgetDraft } from "../storage/sync";
import { inWizard } from "@/data/storage/preferences";
import { useUser } from "@/data/session/session";
import { READ_FAILED } from "@/data/storage/storage";
import { haptic } from "@/device/feel/haptics";
import { goHome, replaceScreen, setScreenParams } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { StackScreen } from "@/features/shell/StackScreen";
import { ConflictChooser } from "../components/ConflictChooser";
import { firstStepToDo, goTo, placeToResume, REVIEW } from "../draftAnswers";
import { Discarded, Overtaken } from "../components/LeftoverAnswers";
import { ReviewPage } from "../components/ReviewPage";
import { useIsInvited } from "../hooks/useIsInvited";
import { useOpenDraft } from "../hooks/useOpenDraft";
import { usePages } from "../hooks/usePages";
import { WizardPage } from "../components/WizardPage";
import { useDraftLoan } from "../hooks/useDraftLoan";

function Framed({ children }: { children: ReactNode }): ReactElement {
    return <StackScreen title="Application">{children}</StackScreen>;
}

function Unreadable(): ReactElement {
    async function startOver(): Promise<void> {
        const message = "Answers that had reached the lender come back. Any others are lost.";
        if (
            await confirm({
                title: "Set aside this phone's copy?",
                message,
                action: "Set aside",
                danger: true,
                icon: CloudDownload,
            })
        )
            await drafts.reset();
    }
    return (
        <Framed>
            <ErrorState message={READ_FAILED} onRetry={drafts.reload} />
            <Button kind="text" danger label="Use the lender's copy" onPress={startOver} />
        </Framed>
    );
}

function Wizard({ step }: ScreenProps<"Application">): ReactElement {
    const { opened, refusal } = useOpenDraft();
    const place = drafts.useStore(({ value }) => value.place);
    const generation = drafts.useStore(({ value }) => value.generation);
    const overtaken = drafts.useStore(({ value }) => value.overtaken);
    const discarded = drafts.useStore(({ value }) => value.discarded);
    const yours = drafts.useStore(({ value }) => value.yours);
    const theirs = drafts.useStore(
        ({ value }) => stepsOf(value).find((entry) => entry.theirs)?.theirs,
    );
    const loan = useDraftLoan();
    const pagesFor = usePages({
        account: useUser(),
        hasAgent: loan && loan.agentId !== null,
        yours,
        isInvited: useIsInvited(),
    });

    const asked = STEPS.find((number) => number === step);
    const needsPlace = opened && !refusal && (!place || asked !== undefined);
    const findPlace = useEffectEvent(() => {
        const open = asked ?? firstStepToDo();
        if (place?.step !== open) goTo(open ? placeToResume(open, pagesFor) : REVIEW);
        else if (!place) goTo(REVIEW);
        if (asked) setScreenParams({ step: undefined });
    });
    useEffect(() => {
        if (needsPlace) findPlace();
    }, [needsPlace]);

    const submitting = drafts.useStore(({ value }) => value.submitting && !hasUnsent(value));
    const submittedId = submitting && loan?.submittedAt && !isFinal(loan.status) && loan.id;
    const isFocused = useIsFocused();
    useEffect(() => {
        if (!submittedId || !isFocused) return;
        haptic("success");
        replaceScreen("Receipt", { loanId: submittedId });
        void forgetDraft();
    }, [submittedId, isFocused]);

    if (overtaken) return <Overtaken />;
    if (discarded) return <Discarded />;
    if (refusal?.code === "loan_open") {
        return (
            <Framed>
                <EmptyState
                    icon={FileCheck}
                    title="Your application is in"
                    message="You can have one loan in progress at a time."
                    action={{ label: "See my loan", onPress: goHome }}
                />
            </Framed>
        );
    }
    if (refusal)
        return (
            <Framed>
                <EmptyState
                    icon={Clock}
                    tone="warn"
                    title="You can't apply just now"
                    message={refusal.message}
                    action={{ label: "Back to Loan", kind: "tinted", onPress: goHome }}
                />
            </Framed>
        );
    if (!opened || !place)
        return (
            <Framed>
                <LoadingState />
            </Framed>
        );
    if (theirs) return <ConflictChooser key={theirs.step} theirs={theirs} />;
    if (place.page === REVIEW.page) return <ReviewPage pagesFor={pagesFor} />;
    return (
        <WizardPage
            key={`${generation} ${yours} ${place.step} ${place.page}`}
            place={place}
            pagesFor={pagesFor}
        />
    );
}

/** A comparison that is opened from the wizard can open it again. The form beneath would miss what is typed there. */
function useIsUppermost(): boolean {
    const { key, name } = useRoute();
    return useNavigationState(
        ({ routes }) => routes.findLast((route) => route.name === name)?.key === key,
    );
}

export default function WizardScreen({ step }: ScreenProps<"Application">): ReactElement {
    const status = drafts.useStore((state) => state.status);
    const isUppermost = useIsUppermost();
    useEffect(() => {
        void inWizard.update(() => true);
        return () => void inWizard.update(() => false);
    }, []);
    if (status === "unreadable") return <Unreadable />;
    return status === "ready" && isUppermost ? (
        <Wizard step={step} />
    ) : (
        <Framed>
            <LoadingState />
        </Framed>
    );
}
