import type { CoBorrower } from "@mortgage/core/api/coBorrower";
import { formatInviteCode } from "@mortgage/core/loan/invites";
import { formatDay } from "@mortgage/core/time/days";
import Mail from "lucide-react-native/icons/mail";
import Share2 from "lucide-react-native/icons/share-2";
import TicketX from "lucide-react-native/icons/ticket-x";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/Avatar";
import type { Mark } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { confirm } from "@/components/confirm";
import { QueryView } from "@/components/QueryView";
import { RowDetail } from "@/components/RowDetail";
import { Row } from "@/components/Stack";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { shareText } from "@/device/sharing/sharing";
import { layout } from "@/styles/layout";
import { APP_NAME } from "@/utils/appName";
import { InviteForm } from "./InviteForm";

const WHY_AGAIN: Partial<Record<CoBorrower["state"], string>> = {
    expired: "The invite has expired. Check the address, and send a new one.",
    declined: "The invite was declined. Check the address before you send another.",
};

const STAFF_CHOOSES =
    "Another account has been this loan's co-borrower, so only your loan officer can invite the next. Give them the right address.";

function Person({ name, email, mark }: CoBorrower & { mark: Mark }): ReactElement {
    return (
        <Row>
            <Avatar name={name ?? ""} />
            <View style={layout.grow}>
                <Txt variant="label">{name}</Txt>
                <RowDetail marks={[mark]} detail={email ?? undefined} />
            </View>
        </Row>
    );
}

interface SentProps {
    loanId: string;
    invited: CoBorrower;
    onCorrect: () => void;
}

function Sent({ loanId, invited, onCorrect }: SentProps): ReactElement {
    const params = { id: loanId };
    const body = { name: invited.name!, email: invited.email! };
    const [code, lastDay] = [formatInviteCode(invited.code!), formatDay(invited.lastDay!)];
    const resending = useApiMutation("POST /loans/:id/co-borrower", {
        onSuccess: () => toast(`Sent again to ${body.email}`),
        onError: toastError,
    });
    const cancelling = useApiMutation("DELETE /loans/:id/co-borrower", {
        onSuccess: () => toast("Invite cancelled"),
        onError: toastError,
    });
    async function share(): Promise<void> {
        const text = `Join the home loan as co-borrower in ${APP_NAME}. Open ${invited.link} by ${lastDay}, and sign in with ${body.email}.`;
        if ((await shareText(text)) === "copied") toast("Invitation copied");
    }
    async function cancel(): Promise<void> {
        const sure = await confirm({
            title: "Cancel this invite?",
            message: `Its code and link stop working. ${invited.staffChooses ? "Only your loan officer can send another." : "The application stays as it is."}`,
            action: "Cancel invite",
            cancel: "Keep it",
            danger: true,
            icon: TicketX,
        });
        if (sure) await cancelling.run({ params, query: { only: "invite" } });
    }
    return (
        <>
            <Person {...invited} mark={{ label: "Invited", tone: "accent" }} />
            <Txt selectable variant="detail" tone="secondary" testID="co-borrower-code">
                Code {code} works through {lastDay}, only for this address.
            </Txt>
            <Columns>
                <Button
                    kind="tinted"
                    icon={Share2}
                    label="Share"
                    onPress={() => share().catch(toastError)}
                />
                <Button
                    kind="tinted"
                    icon={Mail}
                    label="Send again"
                    busy={resending.pending}
                    disabled={!resending.online}
                    onPress={() => resending.run({ params, body })}
                />
            </Columns>
            <Columns>
                {!invited.staffChooses && (
                    <Button kind="text" size="small" label="Correct address" onPress={onCorrect} />
                )}
                <Button
                    danger
                    kind="text"
                    size="small"
                    label="Cancel invite"
                    busy={cancelling.pending}
                    disabled={!cancelling.online}
                    onPress={cancel}
                />
            </Columns>
        </>
    );
}

interface InviteCardProps {
    loanId: string;
    /** The address starts blank. */
    askAddress?: boolean;
}

/** Invites a loan's co-borrower, and shows how that stands. */
export function InviteCard({ loanId, askAddress }: InviteCardProps): ReactElement {
    const query = useApiQuery("GET /loans/:id/co-borrower", { params: { id: loanId } });
    const [correcting, setCorrecting] = useState(false);

    function contentFor(person: CoBorrower): ReactElement {
        const { state, staffChooses } = person;
        if (state === "joined")
            return <Person {...person} mark={{ label: "Joined", tone: "good" }} />;
        if (state === "invited" && (staffChooses || !correcting))
            return <Sent loanId={loanId} invited={person} onCorrect={() => setCorrecting(true)} />;
        if (staffChooses) return <Txt>{STAFF_CHOOSES}</Txt>;
        const done = (): void => setCorrecting(false);
        return (
            <>
                {WHY_AGAIN[state] && <Banner tone="warn" message={WHY_AGAIN[state]} />}
                <InviteForm
                    loanId={loanId}
                    invitee={askAddress ? { ...person, email: null } : person}
                    onSent={() => query.refetch().then(done)}
                />
                {state === "invited" && (
                    <Button kind="text" size="small" label="Keep the address" onPress={done} />
                )}
            </>
        );
    }
    return (
        <QueryView query={query}>
            {(person) => <Card testID="co-borrower-invite">{contentFor(person)}</Card>}
        </QueryView>
    );
}
