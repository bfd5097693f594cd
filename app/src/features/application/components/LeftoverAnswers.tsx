import { describeStep } from "@mortgage/core/loan/application/describe";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { toastError } from "@/components/toast";
import { useAction } from "@/data/api/mutations";
import { StackScreen } from "@/features/shell/StackScreen";
import { goHome } from "@/navigation/navigate";
import { currentAnswers, currentDraft } from "../draftAnswers";
import { type DraftStep, stepsOf } from "../storage/drafts";
import { forgetDraft, keepAsNewDraft } from "../storage/sync";
import { ApplicationSections } from "./ApplicationSections";

async function discard(): Promise<void> {
    const sure = await confirm({
        title: "Discard these answers?",
        message: "This phone has the only copy.",
        action: "Discard",
        danger: true,
        icon: Trash,
    });
    if (!sure) return;
    goHome();
    await forgetDraft();
}

function Answers({ steps }: { steps: DraftStep[] }): ReactElement {
    const sections = steps.map(({ step }) => describeStep(step, currentAnswers()));
    return <ApplicationSections sections={sections} />;
}

/** The application was submitted without this phone's latest edits. */
export function Overtaken(): ReactElement {
    const draft = currentDraft();
    return (
        <StackScreen
            title="Application"
            footer={<Button danger label="Discard these answers" onPress={discard} />}
        >
            <Banner
                tone="warn"
                title={
                    draft.submitting || draft.yours
                        ? "Already submitted"
                        : "Submitted from another device"
                }
                message="The answers below had not left this phone by then. If they matter, ask your loan officer to amend the application."
            />
            <Answers steps={stepsOf(draft).filter(({ unsent }) => unsent)} />
        </StackScreen>
    );
}

/** The draft is gone from the server, and this phone still has its answers. */
export function Discarded(): ReactElement {
    const keep = useAction(keepAsNewDraft, { onError: toastError });
    const [title, cause] =
        currentDraft().notice === "takenOff"
            ? [
                  "You are no longer on this application",
                  "It was discarded, or you left it or were taken off it. Your own answers and the shared ones",
              ]
            : [
                  "This draft was discarded",
                  "It was removed from your account, probably on another device. The answers below",
              ];
    return (
        <StackScreen
            title="Application"
            footer={
                <>
                    <Button label="Keep as a new draft" onPress={() => keep.run()} />
                    <Button danger kind="text" label="Discard these answers" onPress={discard} />
                </>
            }
        >
            <Banner
                tone="warn"
                title={title}
                message={`${cause} are only on this phone. If you keep them, you may be asked for your SSN again.`}
            />
            <Answers steps={stepsOf(currentDraft())} />
        </StackScreen>
    );
}
