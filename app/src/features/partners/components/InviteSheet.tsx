import { type Invite, inviteeName } from "@mortgage/core/api/partners";
import { formatInviteCode, INVITE_DAYS } from "@mortgage/core/loan/invites";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Mail from "lucide-react-native/icons/mail";
import MessageSquare from "lucide-react-native/icons/message-square";
import QrCode from "lucide-react-native/icons/qr-code";
import Share2 from "lucide-react-native/icons/share-2";
import TicketX from "lucide-react-native/icons/ticket-x";
import { type ReactElement, useState } from "react";
import { z } from "zod";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { confirm } from "@/components/confirm";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { useUser } from "@/data/session/session";
import { composeMail, composeText } from "@/device/sharing/invitations";
import { shareText } from "@/device/sharing/sharing";
import { navigate } from "@/navigation/navigate";
import { APP_NAME } from "@/utils/appName";

/** An invite to send again, or the kind to make. */
export type Inviting = Invite | "client" | "agent";

const schema = z.object({ name: inviteeName });

export function lastDayOf({ lastDay, expiresAt }: Invite): string {
    return formatDay(lastDay ?? dayOf(expiresAt));
}

function invitation(invite: Invite, from: string): string {
    const purpose =
        invite.kind === "agent"
            ? "to be their partner"
            : "to apply for your home loan and follow it";
    return `${from} invites you ${purpose} in ${APP_NAME}. Open ${invite.link} or enter the code ${formatInviteCode(invite.code)} by ${lastDayOf(invite)}.`;
}

function MakeInvite({
    kind,
    onMade,
    onShowQrCode,
}: {
    kind: Invite["kind"];
    onMade: (invite: Invite) => void;
    onShowQrCode: () => void;
}): ReactElement {
    const form = useTypedForm(schema, { name: "" });
    const making = useApiMutation("POST /invites", { onSuccess: onMade, onError: form.showError });
    const submit = form.submit(({ name }) => making.run({ body: { kind, name } }));
    return (
        <>
            <TextField
                optional
                form={form}
                name="name"
                label="Who is it for?"
                hint="Only you see this, in your list of invites."
                autoCapitalize="words"
                onDone={submit}
            />
            <FormError form={form} />
            <Button
                size="large"
                label="Make invite code"
                busy={making.pending}
                disabled={!making.online}
                onPress={submit}
            />
            {kind === "client" && (
                <Button
                    kind="text"
                    icon={QrCode}
                    label="QR code for an open house"
                    onPress={onShowQrCode}
                />
            )}
        </>
    );
}

function SendInvite({ invite, onClose }: { invite: Invite; onClose: () => void }): ReactElement {
    const text = invitation(invite, useUser().name);
    const [note, setNote] = useState<{ tone: "good" | "bad"; message: string }>();
    const fail = ({ message }: { message: string }): void => setNote({ tone: "bad", message });
    const cancelling = useApiMutation("DELETE /invites/:code", {
        onSuccess: onClose,
        onError: fail,
    });
    async function cancel(): Promise<void> {
        const sure = await confirm({
            title: "Cancel this invite?",
            message: "Its code and link stop working, also for someone whom you have sent them to.",
            action: "Cancel invite",
            cancel: "Keep it",
            danger: true,
            icon: TicketX,
        });
        if (sure) await cancelling.run({ params: { code: invite.code } });
    }
    const copied = (what: string): void => setNote({ tone: "good", message: `${what} copied` });
    const ways = [
        {
            label: "E-mail",
            icon: Mail,
            send: () => composeMail(`Your invite to ${APP_NAME}`, text),
        },
        { label: "Text", icon: MessageSquare, send: () => composeText(text) },
        {
            label: "Share",
            icon: Share2,
            send: async () => (await shareText(text)) === "copied" && copied("Invitation"),
        },
        {
            label: "Copy code",
            icon: Copy,
            send: async () => (await setStringAsync(invite.code)) && copied("Code"),
        },
    ];
    return (
        <>
            <Card tone="accent">
                <Txt center selectable tabular variant="figure" testID="invite-code">
                    {formatInviteCode(invite.code)}
                </Txt>
                <Txt center variant="detail">
                    {invite.name ? `For ${invite.name}. ` : ""}Use by {lastDayOf(invite)}
                </Txt>
            </Card>
            <Columns>
                {ways.map(({ send, ...way }) => (
                    <Button
                        key={way.label}
                        {...way}
                        kind="tinted"
                        onPress={() => send().catch(fail)}
                    />
                ))}
            </Columns>
            {note && <Banner {...note} />}
            <Button
                danger
                kind="text"
                size="small"
                label="Cancel this invite"
                busy={cancelling.pending}
                disabled={!cancelling.online}
                onPress={cancel}
            />
        </>
    );
}

/** Mount it to open it. */
export function InviteSheet({
    inviting,
    onClose,
}: {
    inviting: Inviting;
    onClose: () => void;
}): ReactElement {
    const [step, setStep] = useState(inviting);
    const kind = typeof step === "string" ? step : step.kind;
    function showQrCode(): void {
        onClose();
        navigate("OpenHouse");
    }
    return (
        <Sheet
            open
            title={kind === "agent" ? "Invite an agent" : "Invite a client"}
            detail={`A code works for one person, within ${INVITE_DAYS} days.`}
            onClose={onClose}
        >
            {typeof step === "string" ? (
                <MakeInvite kind={step} onMade={setStep} onShowQrCode={showQrCode} />
            ) : (
                <SendInvite invite={step} onClose={onClose} />
            )}
        </Sheet>
    );
}
