import { STEP_NAMES, STEPS } from "@mortgage/core/loan/application/steps";
import Calculator from "lucide-react-native/icons/calculator";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Trash2 from "lucide-react-native/icons/trash-2";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { confirm } from "@/components/confirm";
import { HeroCard } from "@/components/HeroCard";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { ProgressBar } from "@/components/ProgressBar";
import { Section } from "@/components/Section";
import { toast, toastError } from "@/components/toast";
import type { DraftProgress } from "@/features/application/storage/drafts";
import { discardDraft } from "../discardDraft";
import { useAction, useApiMutation } from "@/data/api/mutations";
import { navigate } from "@/navigation/navigate";
import { LinkRow } from "@/features/shell/LinkRow";
import { TimelineRow } from "./TimelineRow";
import { useStepsDone } from "../hooks/useStepsDone";
import { useVisibleDraft } from "../hooks/useVisibleDraft";
import { useWizard } from "../hooks/useWizard";

const AHEAD = [
    ["Apply", "Six short steps, saved as you type, even offline"],
    ["Send documents", "Scan them with your camera"],
    ["Get your letter", "A pre-approval for each offer you make"],
    ["Follow it to closing", "You hear of each step as it happens"],
];

function Help({ children }: { children?: ReactNode }): ReactElement {
    return (
        <MenuGroup>
            <LinkRow icon={Calculator} label="See what you can afford" to={["Affordability"]} />
            <LinkRow icon={MessageCircle} label="Ask your loan officer" to={["Messages"]} />
            {children}
        </MenuGroup>
    );
}

export function NoLoan(): ReactElement {
    return (
        <>
            <HeroCard
                eyebrow="No loan yet"
                title="Your next home starts here"
                detail="Apply to buy or refinance. Your draft is saved on the lender's server, but your loan officer sees no answers until you submit."
            >
                <Button
                    kind="light"
                    label="Start application"
                    onPress={() => navigate("Application")}
                />
            </HeroCard>
            <Section title="How it goes">
                <Card style={{ gap: 0 }}>
                    {AHEAD.map(([title, detail], index) => (
                        <TimelineRow
                            key={title}
                            title={title}
                            detail={detail}
                            number={index + 1}
                            status={index === 0 ? "current" : "pending"}
                            last={index === AHEAD.length - 1}
                        />
                    ))}
                </Card>
            </Section>
            <Help />
        </>
    );
}

function StepsDone(): ReactElement {
    return <ProgressBar label="Steps done" fraction={useStepsDone() / STEPS.length} />;
}

interface DraftProps {
    loanId: string | null;
    /** Null where the draft has not been opened on this phone. */
    progress: DraftProgress | null;
}

function DiscardRow({ loanId, other }: { loanId: string | null; other?: string }): ReactElement {
    const discard = useAction(discardDraft, {
        onSuccess: () => toast("Draft discarded"),
        onError: toastError,
    });
    async function askFirst(): Promise<void> {
        const sure = await confirm({
            title: "Discard this draft?",
            message: `Your answers${other ? `, ${other}'s answers` : ""} and its messages are deleted, on every device.`,
            action: "Discard draft",
            danger: true,
            icon: Trash2,
        });
        if (sure) await discard.run(loanId);
    }
    return <MenuRow icon={Trash2} tone="bad" label="Discard draft" onPress={askFirst} />;
}

/** The co-borrower leaves, or the borrower removes the one who is named. */
function PartingRow({ loanId, name }: { loanId: string; name?: string }): ReactElement {
    const part = useApiMutation("DELETE /loans/:id/co-borrower", { onError: toastError });
    const label = name ? `Remove ${name}` : "Leave this application";
    async function askFirst(): Promise<void> {
        const sure = await confirm({
            title: `${label}?`,
            message: name
                ? "They lose the application at once, and their details, income and signature are deleted from it."
                : "Your details, income and signature are deleted from it. You can keep them for an application of your own.",
            action: name ? "Remove" : "Leave",
            danger: true,
            icon: UserMinus,
        });
        if (sure) await part.run({ params: { id: loanId } });
    }
    return <MenuRow icon={UserMinus} tone="bad" label={label} onPress={askFirst} />;
}

function Leftover(): ReactElement {
    return (
        <>
            <HeroCard
                eyebrow="Your application"
                title="That draft is gone"
                detail="Your answers are still on this phone. Keep them as a new draft, or let them go."
            >
                <Button
                    kind="light"
                    label="See my answers"
                    onPress={() => navigate("Application")}
                />
            </HeroCard>
            <Help />
        </>
    );
}

export function Draft({ loanId, progress }: DraftProps): ReactElement {
    const draft = useVisibleDraft();
    const wizard = useWizard(true);
    const joint = useMemo(() => wizard?.jointOf(draft) ?? null, [wizard, draft]);
    if (draft.discarded) return <Leftover />;
    const headline = wizard?.headlineOf(joint);
    const step = progress && {
        title: `Step ${progress.step} of ${STEPS.length}`,
        intro: STEP_NAMES[progress.step],
    };
    const { title, intro } = headline ??
        step ?? {
            title: "Pick it up again",
            intro: "Your loan officer sees no answers until you submit.",
        };
    const other = draft.yours === "borrower" ? joint?.name : undefined;
    return (
        <>
            <HeroCard eyebrow="Your application" badge="Draft" title={title} detail={intro}>
                {progress && <StepsDone />}
                <Button
                    kind="light"
                    label={headline ? "Review application" : "Continue application"}
                    onPress={headline ? wizard!.openReview : () => navigate("Application")}
                />
            </HeroCard>
            {wizard && <wizard.OtherBorrower draft={draft} />}
            {wizard && <wizard.DraftVerdict {...{ loanId, draft }} />}
            <Help>
                {loanId && draft.yours && joint && <PartingRow loanId={loanId} name={other} />}
                {draft.yours !== "coBorrower" && <DiscardRow loanId={loanId} other={other} />}
            </Help>
        </>
    );
}
