import type { Letter } from "@mortgage/core/api/letters";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import FileBadge from "lucide-react-native/icons/file-badge";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { ListCard } from "@/components/ListCard";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useOnline } from "@/data/api/connection";

import { IssueButton, RevokeButton, ShareButton, viewLetter } from "./letterButtons";
import { about, standingLine, STANDINGS } from "../wording";

interface LetterCardProps {
    letter: Letter;
    /** Whether the loan still gets letters. */
    renewable: boolean;
    approves: boolean;
    onDecline: (letter: Letter) => void;
}

function Actions({ letter, renewable, approves, onDecline }: LetterCardProps): ReactElement | null {
    const online = useOnline();
    const { standing } = letter;
    const small = { letter, size: "small" } as const;
    if (letter.status === "issued") {
        return (
            <Columns least={84}>
                <Button
                    {...about("View", letter)}
                    kind="outline"
                    size="small"
                    onPress={() => viewLetter(letter)}
                />
                {standing === "valid" && approves && <RevokeButton {...small} />}
                {standing === "valid" && <ShareButton {...small} kind="tinted" />}
                {standing === "expired" && renewable && !letter.renewedAs && (
                    <IssueButton {...small} kind="tinted" />
                )}
            </Columns>
        );
    }
    if (standing === "declined" || !approves) return null;
    return (
        <Columns least={100}>
            <Button
                {...about("Decline", letter)}
                danger
                kind="outline"
                size="small"
                disabled={!online}
                onPress={() => onDecline(letter)}
            />
            <IssueButton {...small} />
        </Columns>
    );
}

export function LetterCard(props: LetterCardProps): ReactElement {
    const { price, downPayment, address, message, standing } = props.letter;
    const { label, tone } = STANDINGS[standing];
    const waitsForOther = !props.approves && standing === "requested";
    return (
        <ListCard
            aria-label={`Letter for ${formatDollars(price)}`}
            icon={FileBadge}
            tone={tone}
            title={formatDollars(price)}
            detail={`${formatDollars(downPayment)} down`}
            trailing={<Badge label={label} tone={tone} />}
        >
            <Stack gap="xs">
                {address ? <Txt variant="label">{address}</Txt> : null}
                <Txt variant="detail" tone="secondary">
                    {standingLine(props.letter)}
                </Txt>
                {message ? (
                    <Txt variant="detail" tone={standing === "declined" ? undefined : "warn"}>
                        {waitsForOther ? `Waiting for the loan officer. ${message}` : message}
                    </Txt>
                ) : null}
            </Stack>
            <Actions {...props} />
        </ListCard>
    );
}
