import { describeLock, formatPricing, isSamePricing } from "@mortgage/core/finance/terms/lock";
import type { Right } from "@mortgage/core/loan/rights";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { confirm } from "@/components/confirm";
import { IconCircle } from "@/components/Glyph";
import { Row } from "@/components/Stack";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { layout } from "@/styles/layout";
import { LOCK_TONES } from "../wording";
import { type LockProps, LockSheet, ReasonSheet } from "./LockSheets";

function explain({ reply, recorded }: LockProps): string {
    const { summary, request, declinedFor, terms } = recorded;
    if (request) {
        const moved = isSamePricing(request, terms) ? "" : ` It is now ${formatPricing(terms)}.`;
        return `${request.name} asked to lock ${formatPricing(request)} on ${formatDay(dayOf(request.askedAt))}.${moved} It floats until the loan officer confirms.`;
    }
    if (summary.lockTooShort) {
        const { fundingDate } = reply.basis;
        const isLater = fundingDate !== null && fundingDate > summary.lockEndsOn!;
        const when = isLater ? `is funded on ${formatDay(fundingDate)}` : "can close";
        return `The lock ends before the loan ${when}. It must be extended, or the rate can change.`;
    }
    if (summary.lockState === "locked")
        return "The rate and points hold if the loan is funded by then.";
    const declined = declinedFor ? ` The last request was declined: ${declinedFor}` : "";
    return `The rate can rise or fall until it is locked.${declined}`;
}

function BorrowerActions({ loanId, recorded }: LockProps): ReactElement | null {
    const params = { id: loanId };
    const { rate, points } = recorded.terms;
    const ask = useApiMutation("POST /loans/:id/lock-request", {
        onSuccess: () => toast("Your loan officer has your request"),
        onError: toastError,
    });
    const drop = useApiMutation("DELETE /loans/:id/lock-request", {
        onSuccess: () => toast("Request taken back"),
        onError: toastError,
    });
    async function askFirst(): Promise<void> {
        const sure = await confirm({
            title: `Ask to lock ${formatPricing({ rate, points })}?`,
            message:
                "It is not locked until your loan officer confirms. A locked rate does not rise with the market, and does not fall with it either.",
            action: "Send request",
            icon: Lock,
        });
        if (sure) await ask.run({ params, body: { rate, points } });
    }
    if (recorded.summary.lockState === "locked") return null;
    return recorded.request ? (
        <Button
            kind="outline"
            label="Take back the request"
            busy={drop.pending}
            disabled={!drop.online}
            onPress={() => drop.run({ params })}
        />
    ) : (
        <Button label="Ask to lock" busy={ask.pending} disabled={!ask.online} onPress={askFirst} />
    );
}

function OfficerActions(props: LockProps): ReactElement {
    const [sheet, setSheet] = useState<"lock" | "decline" | "release">();
    const { request, summary } = props.recorded;
    const other = request ? "decline" : summary.lockEndsOn ? "release" : undefined;
    const close = (): void => setSheet(undefined);
    return (
        <>
            <Columns>
                {other && (
                    <Button
                        kind="outline"
                        size="small"
                        label={other === "decline" ? "Decline" : "Let it float"}
                        onPress={() => setSheet(other)}
                    />
                )}
                <Button
                    size="small"
                    label={summary.lockState === "locked" ? "Extend" : "Lock the rate"}
                    onPress={() => setSheet("lock")}
                />
            </Columns>
            {sheet === "lock" && <LockSheet {...props} onClose={close} />}
            {sheet && sheet !== "lock" && <ReasonSheet {...props} kind={sheet} onClose={close} />}
        </>
    );
}

export function LockCard({ rights, ...props }: LockProps & { rights: Right[] }): ReactElement {
    const { lockState, lockEndsOn, lockTooShort } = props.recorded.summary;
    return (
        <Card testID="lock">
            <Row>
                <IconCircle
                    icon={lockState === "locked" ? Lock : LockOpen}
                    tone={lockTooShort ? "warn" : LOCK_TONES[lockState]}
                />
                <Txt variant="strong" style={layout.grow}>
                    {describeLock(lockState, lockEndsOn)}
                </Txt>
            </Row>
            <Txt variant="detail" tone={lockTooShort ? "warn" : "secondary"}>
                {explain(props)}
            </Txt>
            {rights.includes("decide") && <OfficerActions {...props} />}
            {rights.includes("own") && <BorrowerActions {...props} />}
        </Card>
    );
}
