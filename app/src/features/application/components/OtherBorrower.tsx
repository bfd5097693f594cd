import { PART_NAMES } from "@mortgage/core/loan/application/joint/progress";
import { OWN_STEPS } from "@mortgage/core/loan/application/joint/ownParts";
import BellRing from "lucide-react-native/icons/bell-ring";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Glyph } from "@/components/Glyph";
import { Row } from "@/components/Stack";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { InviteCard } from "@/features/coBorrower/components/InviteCard";
import { layout } from "@/styles/layout";
import { useIsInvited } from "../hooks/useIsInvited";
import { answersOf, drafts, type StoredDraft } from "../storage/drafts";
import { type Joint, jointOf } from "../turns";

function Item({ label, state }: { label: string; state: string }): ReactElement {
    const tone = state === "Done" ? "good" : "neutral";
    return (
        <Row gap="sm">
            <Glyph icon={state === "Done" ? CircleCheck : Circle} tone={tone} size={18} />
            <Txt style={layout.grow}>{label}</Txt>
            <Txt variant="detail" tone="secondary">
                {state}
            </Txt>
        </Row>
    );
}

const SIGNATURES = { unsigned: "To do", signed: "Done", lapsed: "To sign again" };

function Progress({ loanId, name, other, turn }: Joint & { loanId: string }): ReactElement {
    const nudge = useApiMutation("POST /loans/:id/application/nudge", {
        onSuccess: () => toast(`Reminder sent to ${name}`),
        onError: toastError,
    });
    const canAct = other.toDo.length > 0 || (other.signature !== "signed" && turn !== "answer");
    return (
        <Card testID="other-borrower">
            <Txt variant="eyebrow" tone="secondary">
                {name}&apos;s part
            </Txt>
            {OWN_STEPS.map((step) => (
                <Item
                    key={step}
                    label={PART_NAMES[step]}
                    state={other.toDo.includes(step) ? "To do" : "Done"}
                />
            ))}
            <Item label="Signature" state={SIGNATURES[other.signature]} />
            {canAct && (
                <Button
                    kind="tinted"
                    icon={BellRing}
                    label={`Remind ${name}`}
                    busy={nudge.pending}
                    disabled={!nudge.online}
                    onPress={() => nudge.run({ params: { id: loanId } })}
                />
            )}
        </Card>
    );
}

/** The invite as it stands. With `offer`, one that was never sent, or was cancelled, can be sent. */
export function Invite({ offer = false }: { offer?: boolean }): ReactElement | null {
    const loanId = drafts.useStore(({ value }) => value.loanId);
    const isWaiting = drafts.useStore(({ value }) => value.inviteKey !== undefined);
    const refusal = drafts.useStore(({ value }) => value.inviteRefusal);
    const isInvited = useIsInvited();
    if (isWaiting)
        return (
            <Banner
                icon={CloudUpload}
                title="The invite is waiting to be sent"
                message="It goes as soon as this phone reaches the lender."
            />
        );
    return (
        <>
            {refusal && !isInvited && (
                <Banner tone="warn" title="The invite was not sent" message={refusal} />
            )}
            {loanId && (isInvited || offer) && <InviteCard loanId={loanId} />}
        </>
    );
}

/** What the other borrower still has to do, or their invite until they have signed in. */
export function OtherBorrower({ draft }: { draft: StoredDraft }): ReactElement | null {
    const joint = jointOf(draft);
    if (joint && draft.yours && draft.loanId) return <Progress {...joint} loanId={draft.loanId} />;
    return answersOf(draft).people?.coBorrower ? <Invite offer={joint !== null} /> : null;
}
