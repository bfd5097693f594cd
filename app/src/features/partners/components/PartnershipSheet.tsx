import type { Partnership } from "@mortgage/core/api/partners";
import { formatPhone } from "@mortgage/core/text/phone";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { confirm } from "@/components/confirm";
import { MenuGroup } from "@/components/MenuGroup";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { ValueRow } from "@/components/ValueRow";
import { useApiMutation } from "@/data/api/mutations";
import { ContactCard } from "@/features/messages/components/ContactCard";
import { isMineToAnswer } from "./PartnershipRow";

interface PartnershipSheetProps {
    partnership: Partnership;
    onClose: () => void;
}

/** Mount it to open it. */
export function PartnershipSheet({ partnership, onClose }: PartnershipSheetProps): ReactElement {
    const { id, status, partner } = partnership;
    const { name, email, phone } = partner;
    const pending = status === "pending";
    const mineToAnswer = isMineToAnswer(partnership);
    const changing = useApiMutation("PATCH /partnerships/:id", {
        onSuccess(now) {
            onClose();
            const ended = pending ? "Request closed" : "Partnership ended";
            toast(now.status === "active" ? `${name} is now your partner` : ended);
        },
    });
    const ending = mineToAnswer ? "Decline" : pending ? "Withdraw request" : "End partnership";
    const wait = mineToAnswer
        ? "If you accept, the clients whom they invite come to you."
        : `Waiting for ${name} to accept. You will be told.`;

    async function end(): Promise<void> {
        const sure = await confirm({
            title: pending ? "Close this request?" : `End the partnership with ${name}?`,
            message: "Loans under way are not affected. Starting again takes a new code.",
            action: ending,
            danger: true,
            icon: UserMinus,
        });
        if (sure)
            await changing.run({ params: { id }, body: { status: "ended", seenStatus: status } });
    }

    const disabled = !changing.online || changing.pending;
    return (
        <Sheet
            open
            title={pending ? "Partner request" : "Your partner"}
            detail={pending ? wait : undefined}
            onClose={onClose}
        >
            <MenuGroup>
                <ContactCard contact={partner} />
                <Card>
                    <ValueRow label="E-mail" value={email} />
                    {phone ? <ValueRow label="Phone" value={formatPhone(phone)} /> : null}
                </Card>
            </MenuGroup>
            {changing.error && <Banner tone="bad" message={changing.error.message} />}
            {mineToAnswer && (
                <Button
                    size="large"
                    label="Accept"
                    disabled={disabled}
                    onPress={() => changing.run({ params: { id }, body: { status: "active" } })}
                />
            )}
            <Button danger kind="text" label={ending} disabled={disabled} onPress={end} />
        </Sheet>
    );
}
