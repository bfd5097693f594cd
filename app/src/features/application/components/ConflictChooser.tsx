import type { SavedStep } from "@mortgage/core/api/application";
import { findChanges } from "@mortgage/core/loan/application/amending/changes";
import { OWN_STEPS } from "@mortgage/core/loan/application/joint/ownParts";
import { draftFrom, STEP_NAMES } from "@mortgage/core/loan/application/steps";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { chooseVersion } from "../storage/sync";
import { useAction } from "@/data/api/mutations";
import { StackScreen } from "@/features/shell/StackScreen";
import { ChangeList } from "./ChangeList";
import { PageTitle } from "../form/PageTitle";
import { currentAnswers, currentDraft } from "../draftAnswers";
import { jointOf } from "../turns";

const ONLY_ON = { removed: "Only on this device", added: "Only on the other device" };

export function ConflictChooser({ theirs }: { theirs: SavedStep }): ReactElement {
    const { step } = theirs;
    const mine = currentAnswers();
    const sharer =
        currentDraft().yours && !OWN_STEPS.includes(step) && jointOf(currentDraft())?.name;
    // The other copy's SSNs are masked, so equal masks are no difference.
    const changes = findChanges(step, mine, { ...mine, ...draftFrom([theirs]) })
        .filter(({ before, after }) => before !== after)
        .map(({ card, label, ...change }) => ({
            ...change,
            card,
            label: card ? label.replace(/^\w+/, ONLY_ON[card]) : label,
        }));
    const choose = useAction((keep: "mine" | "theirs") => chooseVersion(step, keep), {
        onError: toastError,
    });
    return (
        <StackScreen
            title={STEP_NAMES[step]}
            footer={
                <>
                    <Button label="Keep this device's answers" onPress={() => choose.run("mine")} />
                    <Button
                        kind="tinted"
                        label="Use the other device's"
                        onPress={() => choose.run("theirs")}
                    />
                </>
            }
        >
            <PageTitle
                title="Which answers are right?"
                intro={`This step was also changed on another device${sharer ? `, such as ${sharer}'s` : ""}. Both versions are kept until you choose, and the other steps are not affected.`}
            />
            <Card>
                <ChangeList changes={changes} names={["This device", "Other device"]} />
                {changes.length === 0 && (
                    <Txt>The two differ only in what is hidden here, such as an SSN.</Txt>
                )}
            </Card>
        </StackScreen>
    );
}
