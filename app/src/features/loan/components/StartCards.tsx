import { STEP_NAMES, STEPS } from "@mortgage/core/loan/application/steps";
import Calculator from "lucide-react-native/icons/calculator";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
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
import { useAction } from "@/data/api/mutations";
import { navigate } from "@/navigation/navigate";
import { LinkRow } from "./LinkRow";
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

function Help({ children }: { children?: ReactElement }): ReactElement {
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

function Verdict({ loanId }: Pick<DraftProps, "loanId">): ReactElement | null {
    const draft = useVisibleDraft();
    const wizard = useWizard(true);
    return wizard ? <wizard.DraftVerdict {...{ loanId, draft }} /> : null;
}

interface DraftProps {
    loanId: string | null;
    /** Null where the draft has not been opened on this phone. */
    progress: DraftProgress | null;
}

export function Draft({ loanId, progress }: DraftProps): ReactElement {
    const discard = useAction(discardDraft, {
        onSuccess: () => toast("Draft discarded"),
        onError: toastError,
    });
    async function askFirst(): Promise<void> {
        const sure = await confirm({
            title: "Discard this draft?",
            message: "Your answers and its messages are deleted, on every device.",
            action: "Discard draft",
            danger: true,
            icon: Trash2,
        });
        if (sure) await discard.run(loanId);
    }
    return (
        <>
            <HeroCard
                eyebrow="Your application"
                badge="Draft"
                title={progress ? `Step ${progress.step} of ${STEPS.length}` : "Pick it up again"}
                detail={
                    progress
                        ? STEP_NAMES[progress.step]
                        : "Your loan officer sees no answers until you submit."
                }
            >
                {progress && <StepsDone />}
                <Button
                    kind="light"
                    label="Continue application"
                    onPress={() => navigate("Application")}
                />
            </HeroCard>
            <Verdict loanId={loanId} />
            <Help>
                <MenuRow icon={Trash2} tone="bad" label="Discard draft" onPress={askFirst} />
            </Help>
        </>
    );
}
