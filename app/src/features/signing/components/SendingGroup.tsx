import type { Sending, SendingRecipient, Signing } from "@mortgage/core/api/signing";
import { formatDay } from "@mortgage/core/time/days";
import FileText from "lucide-react-native/icons/file-text";
import Printer from "lucide-react-native/icons/printer";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { toastError } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { navigate } from "@/navigation/navigate";
import { recipientFacts, recipientMark } from "../wording";

interface SendingProps {
    loanId: string;
    signing: Signing;
    sending: Sending;
}

type RecipientProps = SendingProps & { recipient: SendingRecipient };

function TakeBack({
    loanId,
    sending: { sendingId, title },
    recipient: { who, name },
}: RecipientProps): ReactElement {
    const remove = useApiMutation("DELETE /loans/:id/disclosures/:sendingId", {
        onError: toastError,
    });
    async function ask(): Promise<void> {
        const sure = await confirm({
            title: "Take this record back?",
            message: `${name}'s paper ${title} will no longer count, which can move the earliest closing.`,
            action: "Take back",
            danger: true,
        });
        if (sure) await remove.run({ params: { id: loanId, sendingId }, query: { who } });
    }
    return (
        <Button
            kind="outline"
            size="small"
            label="Take the record back"
            aria-label={`Take the record back: ${name}'s ${title}`}
            busy={remove.pending}
            disabled={!remove.online}
            onPress={ask}
        />
    );
}

function RecipientRow(props: RecipientProps): ReactElement {
    const { signing, sending, recipient } = props;
    const isYou = recipient.who === signing.you;
    const mayTakeBack =
        signing.isOpen && !signing.you && recipient.copies.some(({ by }) => by !== "app");
    return (
        <ListCard
            title={isYou ? "You" : recipient.name}
            detail={recipientFacts(recipient)}
            trailing={<Badge {...recipientMark(sending, recipient, isYou)} />}
        >
            {mayTakeBack ? <TakeBack {...props} /> : undefined}
        </ListCard>
    );
}

/** One document or paper disclosure, and where each borrower stands with it. */
export function SendingGroup(props: SendingProps): ReactElement {
    const { loanId, sending } = props;
    const { documentId, title, sentOn, restartsWait, recipients } = sending;
    return (
        <MenuGroup>
            <ListCard
                icon={documentId ? FileText : Printer}
                tone={documentId ? "accent" : "neutral"}
                title={title}
                marks={restartsWait ? [{ label: "Restarts the wait", tone: "warn" }] : []}
                detail={formatDay(sentOn)}
                onPress={documentId ? () => navigate("Review", { loanId, documentId }) : undefined}
            />
            {recipients.map((recipient) => (
                <RecipientRow key={recipient.who} {...props} recipient={recipient} />
            ))}
        </MenuGroup>
    );
}
