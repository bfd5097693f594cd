import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import { formatPercent } from "@mortgage/core/text/amounts";
import { estimateLoan } from "@mortgage/core/finance/programs/estimate";
import { minimumDown } from "@mortgage/core/loan/qualifying/deal";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import {
    describeDown,
    letterOutcome,
    loanAmountOf,
    type Offer,
    offerWords,
} from "@mortgage/core/loan/letters";
import { formatDay } from "@mortgage/core/time/days";
import Clock from "lucide-react-native/icons/clock";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Glyph } from "@/components/Glyph";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import type { LetterTerms } from "../hooks/useLetters";

import { useRateSheet } from "@/features/tools/hooks/useRateSheet";
import { layout } from "@/styles/layout";
import type { Tone } from "@/theme/tokens";

function verdictOn(
    offer: Offer | undefined,
    { loan, limits, today, approves }: LetterTerms,
): [tone: Tone, title: string, detail: string] {
    if (!offer) return ["neutral", "Enter the offer", "You'll see at once whether it is instant."];
    const outcome = letterOutcome(loan.status, limits, offer, today);
    if (outcome.kind === "refused") return ["bad", "No letter", outcome.reason];
    if (outcome.kind === "officer") {
        return [
            "warn",
            approves ? "Needs your approval" : "Goes to the loan officer",
            outcome.reason,
        ];
    }
    return approves
        ? ["good", "Within the limits", `It will last ${limits.days} days.`]
        : ["good", "Instant", `Within the limits. Valid through ${formatDay(outcome.expiresOn)}.`];
}

/** What a request would come to, as it is typed. */
export function OfferSummary({
    offer,
    terms,
}: {
    offer?: Offer;
    terms: LetterTerms;
}): ReactElement {
    const sheet = useRateSheet();
    const { program, purpose } = terms.loan;
    const [tone, title, detail] = verdictOn(offer, terms);
    const estimate = offer && estimateLoan({ ...offer, program, purpose }, sheet);
    // Whether they are first-time buyers is in the application, so the lower minimum is used.
    const least = offer ? minimumDown(program, offer.price, { purpose, firstTimeBuyer: true }) : 0;
    return (
        <Card tone={tone}>
            <Row align="flex-start" gap="sm" role="status">
                <Glyph icon={tone === "good" || !offer ? Zap : Clock} tone={tone} />
                <Stack gap="xs" style={layout.grow}>
                    <Txt variant="label">{title}</Txt>
                    <Txt variant="detail">{detail}</Txt>
                </Stack>
            </Row>
            <Stack gap="xs">
                <ValueRow
                    label="Loan amount"
                    value={offer ? formatDollars(loanAmountOf(offer)) : "–"}
                />
                <ValueRow
                    label="Estimated payment"
                    value={estimate ? `${formatWholeDollars(estimate.total)} a month` : "–"}
                    note={`At ${sheet.updatedAt ? "" : "an example rate of "}${formatPercent(sheet.rates[program])}, with typical tax and insurance. Not on the letter.`}
                />
            </Stack>
            {offer && offer.downPayment < least && terms.limits.bands.length === 0 && (
                <Txt variant="detail">
                    This program takes at least {describeDown(least, purpose)} at that{" "}
                    {offerWords(purpose).price}.
                </Txt>
            )}
        </Card>
    );
}
