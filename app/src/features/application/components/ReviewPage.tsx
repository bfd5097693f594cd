import { applicable } from "@mortgage/core/loan/application/questions/applicable";
import { hasLapsed } from "@mortgage/core/loan/application/signatures";
import { describeApplication, groupBy } from "@mortgage/core/loan/application/describe";
import { type Answer, answerFor, answerToChange } from "@mortgage/core/loan/qualifying/prompts";
import { applicantKeys, type Step, STEP_NAMES, STEPS } from "@mortgage/core/loan/application/steps";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { answersOf, drafts, stepsOf } from "../storage/drafts";
import { submitDraft } from "../storage/sync";
import { useAction } from "@/data/api/mutations";
import { useBrowserBack } from "@/device/system/browserBack";
import { StandingView } from "@/features/qualifying/components/StandingView";
import { StackScreen } from "@/features/shell/StackScreen";
import { ApplicationSections } from "./ApplicationSections";
import { completeMergedSteps, goTo, isDone, placeToResume } from "../draftAnswers";
import { goHome } from "@/navigation/navigate";
import { headlineOf, jointOf } from "../turns";
import { OtherBorrower } from "./OtherBorrower";
import { SeatNotice } from "./SeatNotice";
import { PageTitle } from "../form/PageTitle";
import { LapsedSignatures } from "./LapsedSignatures";
import { SubmitButton } from "./SubmitButton";
import { SummaryCard, useSummaryRows } from "./LiveSummary";
import { completeSteps, useDraftStanding, useGaps, usePrompts } from "../hooks/useDraftStanding";
import { compareFromApplication } from "../compareFromApplication";
import { pageAsking } from "../questions/pages";
import type { PagesFor } from "../hooks/usePages";
import { SharingCleared } from "./SharingCleared";
import { WizardProgress } from "./WizardProgress";

export function ReviewPage({ pagesFor }: { pagesFor: PagesFor }): ReactElement {
    const draft = drafts.useStore(({ value }) => value);
    const answers = useMemo(() => answersOf(draft), [draft]);
    const done = completeSteps(stepsOf(draft), draft);
    const standing = useDraftStanding(answers, done);
    const prompts = groupBy(usePrompts(answers, done), ({ message }) => message);
    const early = standing ? [] : [...prompts.values()].map(([first]) => first);
    const gaps = [...early, ...useGaps(answers)];
    const summary = useSummaryRows(answers);
    const unfinished = STEPS.filter((step) => !isDone(step, draft));
    const joint = jointOf(draft);
    const headline = headlineOf(joint);
    const signers = joint ? [joint.part] : applicantKeys(answers);
    const mustSignAgain = signers.some((who) => hasLapsed(answers, who));
    const submit = useAction(submitDraft);
    useEffect(completeMergedSteps, [draft]);

    const edit = (step: Step): void => goTo(placeToResume(step, pagesFor));
    function fix({ step, path }: Answer): void {
        const own = joint ? path.replace(".borrower.", `.${joint.part}.`) : path;
        const page = pageAsking(pagesFor(step, answers), own);
        goTo(page ? { step, page: page.id } : placeToResume(step, pagesFor));
    }
    function noticeFor(step: Step): ReactNode {
        if (headline && step === 6 && unfinished.includes(step))
            return (
                <Banner
                    tone="neutral"
                    title={mustSignAgain ? "Needs signing again" : "Not signed yet"}
                />
            );
        if (!unfinished.includes(step)) return null;
        return (
            <Banner
                tone={draft.steps[step] ? "warn" : "neutral"}
                title={
                    step === 6 && mustSignAgain
                        ? "Needs signing again"
                        : draft.steps[step]
                          ? "Not finished"
                          : "Not started"
                }
            />
        );
    }

    const [next] = unfinished;
    useBrowserBack(() =>
        next ? edit(next) : goTo({ step: 6, page: pagesFor(6, answers).at(-1)!.id }),
    );
    const footer =
        joint?.turn === "sign" ? (
            <Button
                label={mustSignAgain ? "Sign again" : "Sign the application"}
                onPress={() => goTo({ step: 6, page: `${joint.part}-sign` })}
            />
        ) : headline && joint?.turn !== "submit" ? (
            <Button kind="tinted" label="Back to my loan" onPress={goHome} />
        ) : next ? (
            <Button
                label={
                    next === 6 && mustSignAgain && !joint
                        ? "Sign again"
                        : `Continue with ${STEP_NAMES[next].toLowerCase()}`
                }
                onPress={() => edit(next)}
            />
        ) : (
            <SubmitButton label="Submit application" verb="submit" action={submit} />
        );

    return (
        <StackScreen
            title="Review"
            pinned={<WizardProgress step={1} within={STEPS.length - unfinished.length} />}
            footer={footer}
        >
            <PageTitle
                title={next ? "Your application so far" : "Ready to submit"}
                intro={
                    next
                        ? `${STEPS.length - unfinished.length} of ${STEPS.length} steps are done.`
                        : "Check it over. After you submit, only your loan officer can change it."
                }
                {...headline}
            />
            {joint?.turn !== "awaitAnswers" && (
                <LapsedSignatures answers={answers} among={signers} />
            )}
            <SeatNotice />
            <OtherBorrower draft={draft} />
            <SharingCleared />
            <SummaryCard
                title="Summary"
                rows={standing ? summary.filter(({ note }, place) => place === 0 || note) : summary}
            />
            {gaps.map((gap) => (
                <Banner
                    key={gap.message}
                    tone="warn"
                    message={gap.message}
                    action={{
                        label: `Open ${STEP_NAMES[gap.step].toLowerCase()}`,
                        onPress: () => fix(gap),
                    }}
                />
            ))}
            {standing && (
                <Section title="Where you stand">
                    <StandingView
                        folded
                        standing={standing}
                        detail={
                            standing.verdict === "fits"
                                ? undefined
                                : "An estimate, not a decision. You can still submit."
                        }
                        onFinding={(finding) => fix(answerFor(finding))}
                        onChange={(change) => fix(answerToChange(change))}
                        onCompare={compareFromApplication}
                    />
                </Section>
            )}
            <ApplicationSections
                sections={describeApplication(applicable(answers))}
                action={{ label: "Edit", onPress: edit }}
                noticeFor={noticeFor}
            />
        </StackScreen>
    );
}
