import type { Gap } from "@mortgage/core/loan/application/gaps";
import { type ApplicationDraft, STEPS, WHO } from "@mortgage/core/loan/application/steps";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import type { Change } from "@mortgage/core/loan/qualifying/changes";
import { answerToChange } from "@mortgage/core/loan/qualifying/prompts";
import { useIsFocused } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { toast, toastError } from "@/components/toast";
import { answersOf, drafts, type Place, stepsOf } from "../storage/drafts";
import { inviteCoBorrower, reuseLastAnswers } from "../storage/sync";
import { useAction } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { haptic } from "@/device/feel/haptics";
import { useBackKey } from "@/device/system/backKey";
import { useBrowserBack } from "@/device/system/browserBack";
import { Changes } from "@/features/qualifying/components/Changes";
import {
    currentAnswers,
    currentDraft,
    draftAnswers,
    followAnswers,
    goTo,
    currentPart,
    firstStepToDo,
    isSigningPage,
    signsAfterReview,
    keepStep,
    placeToResume,
    REVIEW,
} from "../draftAnswers";
import { PageScreen } from "../form/PageScreen";
import { useArrivals } from "../form/useArrivals";
import { LapsedSignatures } from "./LapsedSignatures";
import { Invite } from "./OtherBorrower";
import { SeatNotice } from "./SeatNotice";
import { useIsInvited } from "../hooks/useIsInvited";
import { LiveSummary } from "./LiveSummary";
import { completeSteps, useDraftStanding, useGaps, usePrompts } from "../hooks/useDraftStanding";
import { pageAsking, pageNow } from "../questions/pages";
import type { Page } from "../questions/question";
import type { PagesFor } from "../hooks/usePages";
import { WizardProgress } from "./WizardProgress";

const MONEY_STEPS = [1, 3, 4, 5];

function ReuseOffer(): ReactElement | null {
    const isBlank = drafts.useStore(({ value }) =>
        value.yours
            ? !answersOf(value).people?.[value.yours]?.birthDate
            : stepsOf(value).every(({ step }) => step === 1),
    );
    const hasEarlier = useApiQuery("GET /loans").data?.items.some(({ submittedAt }) => submittedAt);
    const reuse = useAction(reuseLastAnswers, {
        onSuccess: () => toast("Your last answers are filled in. Check each one."),
        onError: toastError,
    });
    if (!isBlank || !hasEarlier) return null;
    return (
        <Banner
            icon={History}
            title="You have applied here before"
            message="Start from those answers, and change what is different."
            action={{
                label: "Use my last answers",
                onPress: () => reuse.run(),
                busy: reuse.pending,
                disabled: !reuse.online,
            }}
        />
    );
}

interface NoticeProps {
    answers: ApplicationDraft;
    page: Page;
}

/** Review's advice, beside the fields that it is typed into. */
function Advice({ answers, page }: NoticeProps): ReactElement {
    const standing = useDraftStanding(
        answers,
        completeSteps(stepsOf(currentDraft()), currentDraft()),
    );
    const isHere = (change: Change): unknown => pageAsking([page], answerToChange(change).path);
    return <Changes changes={standing?.changes.filter(isHere) ?? []} />;
}

function Gaps({ answers, page }: NoticeProps): ReactElement {
    const prompts = usePrompts(answers, completeSteps(stepsOf(currentDraft()), currentDraft()));
    const isHere = ({ path }: Gap): boolean => pageAsking([page], path) !== undefined;
    const gaps = useGaps(answers);
    const program = answers.property?.program;
    return (
        <>
            {program &&
                prompts
                    .filter(isHere)
                    .map(({ message }) => (
                        <Banner
                            key={message}
                            tone="warn"
                            title={PROGRAM_NAMES[program]}
                            message={message}
                        />
                    ))}
            {prompts.some(isHere) && <Advice answers={answers} page={page} />}
            {gaps.filter(isHere).map(({ message }) => (
                <Banner key={message} tone="warn" message={message} />
            ))}
        </>
    );
}

export function WizardPage({
    place,
    pagesFor,
}: {
    place: Place;
    pagesFor: PagesFor;
}): ReactElement {
    const { step } = place;
    const [pages, setPages] = useState(() => pagesFor(step, currentAnswers()));
    const index = Math.max(
        pages.findIndex(({ id }) => id === place.page),
        0,
    );
    const [opening, setOpening] = useState(currentAnswers);
    const signing = WHO.filter((who) => place.page === `${who}-sign`);
    const isFirst = step === 1 && index === 0;
    const isTogether = pages[index].id === "together";
    const isInvited = useIsInvited();
    const startsOwn = currentDraft().yours === "coBorrower" ? step === 2 && index === 0 : isFirst;

    useArrivals(followAnswers, (answers) => {
        const now = pagesFor(step, answers);
        setOpening(answers);
        if (now.some(({ id }) => id === pages[index].id)) setPages(now);
        else goTo(placeToResume(step, pagesFor));
    });

    function back(): void {
        if (index > 0) return goTo({ step, page: pages[index - 1].id });
        const earlier = STEPS[step - 2];
        goTo({ step: earlier, page: pagesFor(earlier, currentAnswers()).at(-1)!.id });
    }

    function forward(): void {
        if (signing.length > 0) haptic("success");
        const now = pagesFor(step, currentAnswers());
        const following = now[now.some(({ id }) => id === pages[index].id) ? index + 1 : index];
        if (following && !(isSigningPage(following.id) && signsAfterReview()))
            return goTo({ step, page: following.id });
        keepStep(step, currentAnswers(), true);
        if (isTogether && currentPart() && !isInvited) inviteCoBorrower();
        const open = firstStepToDo(step);
        goTo(open ? placeToResume(open, pagesFor) : REVIEW);
    }

    useBackKey("screen", back, useIsFocused() && !isFirst);
    useBrowserBack(isFirst || place.card ? undefined : back);

    return (
        <PageScreen
            step={step}
            subtitle={`Step ${step} of ${STEPS.length}`}
            store={draftAnswers(step)}
            pageFor={(answers) => pageNow(pagesFor(step, answers), pages[index])}
            open={place}
            onOpenCard={(card) => goTo({ step, page: place.page, ...card })}
            onBack={isFirst ? undefined : back}
            onContinue={forward}
            onReview={() => goTo(REVIEW)}
            pinned={<WizardProgress step={step} within={(index + 0.5) / pages.length} />}
            above={
                <>
                    <SeatNotice />
                    {startsOwn && <ReuseOffer />}
                    <LapsedSignatures answers={opening} among={signing} />
                </>
            }
            below={(answers, page, isTyping) => (
                <>
                    {isTogether && answers.people?.coBorrower && <Invite />}
                    {!isTyping && <Gaps answers={answers} page={page} />}
                    {MONEY_STEPS.includes(step) && <LiveSummary answers={answers} />}
                </>
            )}
        />
    );
}
