import type { AskedGift, GiftLink } from "@mortgage/core/api/paperless";
import { giftFacts } from "@mortgage/core/conditions/giftLetter";
import type { ConditionStatus } from "@mortgage/core/conditions/rules";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { GIFT_KINDS } from "@mortgage/core/loan/application/choices";
import { formatDay } from "@mortgage/core/time/days";
import Link2Off from "lucide-react-native/icons/link-2-off";
import Send from "lucide-react-native/icons/send";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { confirm } from "@/components/confirm";
import { Stack } from "@/components/Stack";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import type { Tone } from "@/theme/tokens";
import { formatMoment } from "@/utils/moments";
import { GiftLinkSheet } from "./GiftLinkSheet";

interface GiftCardProps {
    loanId: string;
    gift: AskedGift;
    status: ConditionStatus;
}

function standingOf(
    { state, giver, email, lastDay, signedAt, inReview }: GiftLink,
    status: ConditionStatus,
): { tone: Tone; title: string; message?: string } {
    switch (state) {
        case "open":
            return {
                tone: "accent",
                title: `Waiting for ${giver} to sign`,
                message: `${email ? `Sent to ${email}. ` : ""}The link works through ${formatDay(lastDay)}.`,
            };
        case "signed":
            return {
                tone: inReview || status === "submitted" ? "good" : "neutral",
                title: `${giver} signed`,
                message: formatMoment(signedAt!),
            };
        case "expired":
            return { tone: "warn", title: "The link expired before it was signed" };
        case "outdated":
            return {
                tone: "warn",
                title: "The letter's details changed",
                message: signedAt
                    ? `${giver} signed the earlier wording. Send a new link for this one.`
                    : "The last link no longer works.",
            };
        case "cancelled":
            return { tone: "neutral", title: "The last link was cancelled" };
        default:
            return { tone: "neutral", title: "The last link no longer works" };
    }
}

export function GiftCard({ loanId, gift, status }: GiftCardProps): ReactElement {
    const { letter, link } = gift;
    const [sending, setSending] = useState(false);
    const cancelling = useApiMutation("DELETE /loans/:id/gift-links/:linkId", {
        onSuccess: () => toast("Link cancelled"),
        onError: toastError,
    });
    async function cancel({ id, giver }: GiftLink): Promise<void> {
        const sure = await confirm({
            title: "Cancel this link?",
            message: `${giver} can then no longer sign with it. You can send a new one.`,
            action: "Cancel link",
            cancel: "Keep it",
            danger: true,
            icon: Link2Off,
        });
        if (sure) await cancelling.run({ params: { id: loanId, linkId: id } });
    }
    const isOpen = link?.state === "open";
    return (
        <Card testID="gift">
            <Txt variant="section" level={2}>
                The giver signs by a link
            </Txt>
            {link ? (
                <Banner {...standingOf(link, status)} />
            ) : (
                <Txt tone="secondary">
                    It is already filled in. They need no account, and see only the letter.
                </Txt>
            )}
            <Stack gap="xs">
                <Txt variant="strong">
                    {GIFT_KINDS[letter.kind]} of {formatDollars(letter.amount)}
                </Txt>
                {giftFacts(letter)
                    .filter(({ label }) => label !== GIFT_KINDS[letter.kind])
                    .map(({ label, value }) => (
                        <Txt key={label} variant="detail" tone="secondary">
                            {label}: {value}
                        </Txt>
                    ))}
            </Stack>
            {!link?.inReview && (
                <Button
                    kind={isOpen || status === "submitted" ? "tinted" : "primary"}
                    icon={Send}
                    label={link ? "Send a new link" : "Send the link"}
                    disabled={!cancelling.online}
                    onPress={() => setSending(true)}
                />
            )}
            {isOpen && (
                <Button
                    danger
                    kind="text"
                    size="small"
                    label="Cancel the link"
                    busy={cancelling.pending}
                    disabled={!cancelling.online}
                    onPress={() => cancel(link)}
                />
            )}
            {sending && (
                <GiftLinkSheet loanId={loanId} gift={gift} onClose={() => setSending(false)} />
            )}
        </Card>
    );
}
