import type { InvitationOutlook, Joining } from "@mortgage/core/api/coBorrower";
import { day } from "@mortgage/core/api/fields";
import { CONSENT_TEXTS, CONSENT_VERSION } from "@mortgage/core/loan/application/consents";
import Lock from "lucide-react-native/icons/lock";
import TicketX from "lucide-react-native/icons/ticket-x";
import Trash2 from "lucide-react-native/icons/trash-2";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { z } from "zod";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { DateField, FormError, SwitchField, useTypedForm } from "@/components/form";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { request } from "@/data/api/client";
import { useAction, useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { catchUp } from "@/data/changes/channel";
import { useDraftProgress } from "@/features/application/storage/drafts";
import { forgetDraft } from "@/features/application/storage/sync";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { goHome } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { invitationTitle } from "../components/Invitations";

const invited = z.object({ shareWithAgent: z.boolean(), birthDate: day.optional() });
const listed = invited.extend({ birthDate: day }) as unknown as typeof invited;

const GONE = {
    title: "This invite no longer stands",
    message: "It has been used, declined or cancelled. If you still mean to join, ask for another.",
    action: { label: "Continue", onPress: goHome },
};

function Decline({ loanId, fromName }: InvitationOutlook): ReactElement {
    const whenInFront = useWhenInFront();
    const declining = useApiMutation("DELETE /me/invitations/:loanId", {
        onError: toastError,
        onSuccess() {
            toast("Declined");
            whenInFront(goHome);
        },
    });
    async function decline(): Promise<void> {
        const sure = await confirm({
            title: "Decline to join?",
            message: `${fromName ?? "The borrower"} is told, and can invite you again.`,
            action: "Decline",
            danger: true,
            icon: TicketX,
        });
        if (sure) await declining.run({ params: { loanId } });
    }
    return (
        <Button
            kind="text"
            size="small"
            label={fromName ? "Decline" : "This isn't me"}
            busy={declining.pending}
            disabled={!declining.online}
            onPress={decline}
        />
    );
}

function confirmDiscard(): Promise<boolean> {
    return confirm({
        title: "Give up your own draft?",
        message: "Your answers on it are deleted, on every device.",
        action: "Discard and join",
        cancel: "Keep my draft",
        danger: true,
        icon: Trash2,
    });
}

function Join({ outlook }: { outlook: InvitationOutlook }): ReactElement {
    const { loanId, fromName, obstacle, agent, finished } = outlook;
    // One that is only on this phone would otherwise be sent into the shared draft.
    const hasDraft = (useDraftProgress() !== null || outlook.hasDraft) && !finished;
    const form = useTypedForm(fromName ? invited : listed, { shareWithAgent: false });
    const whenInFront = useWhenInFront();
    const joining = useAction(
        async (body: Joining, idempotencyKey) => {
            const input = { params: { loanId }, body, idempotencyKey };
            await request("POST /me/invitations/:loanId", input);
            if (body.discardDraft) await forgetDraft();
            await catchUp();
        },
        { onError: form.showError, onSuccess: () => whenInFront(goHome) },
    );
    const submit = form.submit(async (answers) => {
        if (hasDraft && !(await confirmDiscard())) return;
        await joining.run({ ...answers, agentId: agent?.id, discardDraft: hasDraft });
    });
    const footer = (
        <>
            <FormError form={form} />
            {!obstacle && (
                <Button
                    label="Join the loan"
                    busy={joining.pending}
                    disabled={!joining.online}
                    onPress={submit}
                />
            )}
            <Decline {...outlook} />
        </>
    );
    return (
        <StackScreen title="Co-borrower" footer={footer}>
            <Txt variant="section" level={2}>
                {invitationTitle(outlook)}
            </Txt>
            {obstacle && <Banner tone="warn" title="You can't join yet" message={obstacle} />}
            {!obstacle && hasDraft && (
                <Banner
                    tone="warn"
                    title="You have a draft of your own"
                    message="You can be on one open loan at a time, so joining gives that draft up."
                />
            )}
            <MenuGroup>
                <ListCard
                    icon={Users}
                    title="You both see"
                    detail="The application, its documents and its messages"
                />
                <ListCard
                    icon={Lock}
                    title="Yours alone"
                    detail="Your Social Security number, credit score, demographic answers and signature"
                />
            </MenuGroup>
            {!obstacle && !fromName && (
                <DateField
                    form={form}
                    name="birthDate"
                    label="Your date of birth"
                    hint="It must match the application, in case the address was mistyped."
                />
            )}
            {!obstacle && agent && (
                <>
                    <SwitchField
                        form={form}
                        name="shareWithAgent"
                        label={`Share with ${agent.name ?? "the real-estate agent"}`}
                        hint="The agent sees the loan only while you both agree."
                    />
                    <Txt variant="detail" tone="secondary">
                        {CONSENT_TEXTS[CONSENT_VERSION].shareWithAgent}
                    </Txt>
                </>
            )}
        </StackScreen>
    );
}

export default function JoinScreen({ loanId }: ScreenProps<"Join">): ReactElement {
    const params = { loanId };
    const query = useApiQuery("GET /me/invitations/:loanId", { params, persist: false });
    return (
        <QueryScreen title="Co-borrower" query={query} gone={GONE}>
            {(outlook) => <Join outlook={outlook} />}
        </QueryScreen>
    );
}
