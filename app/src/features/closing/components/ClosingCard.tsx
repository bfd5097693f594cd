import type { Closing } from "@mortgage/core/api/closing";
import type { Loan } from "@mortgage/core/api/loans";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { formatDayAt, WIRE_WARNING } from "@mortgage/core/loan/closing";
import { formatPhone, phoneLink } from "@mortgage/core/text/phone";
import { type Day, formatDay } from "@mortgage/core/time/days";
import KeyRound from "lucide-react-native/icons/key-round";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { IconCircle } from "@/components/Glyph";
import { Divider, Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { reach } from "@/device/system/reach";
import { layout } from "@/styles/layout";
import { fromToday } from "../wording";

interface ClosingCardProps {
    loan: Loan;
    closing: Closing;
    today: Day;
    /** Negative when the borrower is paid, and missing until the terms are recorded. */
    cashToClose?: number;
    /** When the loan is funded. */
    paidOn: Day | null;
}

function Cash({
    closing,
    cashToClose,
    paidOn,
}: Omit<ClosingCardProps, "loan" | "today">): ReactElement {
    const { fundsDueOn, fundsDueTime, closingDate, time } = closing;
    if (cashToClose === undefined)
        return (
            <ValueRow
                label="Cash to close"
                value="To come"
                note="Your Closing Disclosure gives the amount."
            />
        );
    if (cashToClose <= 0)
        return (
            <ValueRow
                strong
                label="Cash to you"
                value={formatToTheCent(-cashToClose)}
                note={`You bring no money.${paidOn && paidOn !== closingDate ? ` It is paid on ${formatDay(paidOn)}.` : ""}`}
            />
        );
    const due = formatDayAt(fundsDueOn ?? closingDate!, fundsDueTime ?? (fundsDueOn ? null : time));
    return (
        <ValueRow
            strong
            label="Cash to close"
            value={formatToTheCent(cashToClose)}
            note={`It must arrive by ${due}.`}
        />
    );
}

function WireWarning({ closing: { phone, phoneOwner } }: { closing: Closing }): ReactElement {
    const number = phone && formatPhone(phone);
    const whose =
        phoneOwner &&
        (number
            ? `The number is ${phoneOwner}'s.`
            : `Ask ${phoneOwner} for a number that you can trust.`);
    return (
        <Banner
            tone="warn"
            icon={ShieldAlert}
            title="Beware of wire fraud"
            message={[WIRE_WARNING, whose].filter(Boolean).join(" ")}
            action={
                phone
                    ? {
                          label: `Call ${number}`,
                          onPress: () => reach(phoneLink(phone), `Call ${number} from a phone.`),
                      }
                    : undefined
            }
        />
    );
}

/** When and where to sign. A borrower also gets what to bring and the money. */
export function ClosingCard({
    loan,
    closing,
    today,
    cashToClose,
    paidOn,
}: ClosingCardProps): ReactElement {
    const { closingDate, time, place, titleCompany, bring } = closing;
    const where = place ?? titleCompany;
    return (
        <Card testID="closing">
            <Row align="flex-start">
                <IconCircle icon={KeyRound} tone="good" />
                <Stack gap="xs" style={layout.grow}>
                    <Txt variant="eyebrow" tone="good">
                        Closing {fromToday(closingDate!, today)}
                    </Txt>
                    <Txt variant="strong" level={2}>
                        {formatDayAt(closingDate!, time)}
                    </Txt>
                    <Txt selectable variant="detail" tone="secondary">
                        {[where, !time && "The time is to be confirmed."]
                            .filter(Boolean)
                            .join("\n")}
                    </Txt>
                </Stack>
            </Row>
            {loan.rights.includes("own") && (
                <>
                    <Divider />
                    <Cash closing={closing} cashToClose={cashToClose} paidOn={paidOn} />
                    <Stack gap="xs">
                        <Txt variant="label">What to bring</Txt>
                        <Txt variant="detail" tone="secondary">
                            {bring}
                        </Txt>
                    </Stack>
                    <WireWarning closing={closing} />
                </>
            )}
        </Card>
    );
}
