import type { Disclosed } from "@mortgage/core/api/terms";
import { NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import { less } from "@mortgage/core/finance/money/cents";
import { pairFor } from "@mortgage/core/finance/terms/disclosed";
import type { Figures } from "@mortgage/core/finance/terms/schema";
import { formatDay } from "@mortgage/core/time/days";
import FileDiff from "lucide-react-native/icons/file-diff";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import type { ScreenProps } from "@/navigation/params";
import { DisclosureChecks } from "../components/DisclosureChecks";
import { describeChange, SideBySide } from "../components/SideBySide";
import { type LoanWithTerms, useTerms } from "../hooks/useTerms";

const COLUMN_NAMES = { loan_estimate: "Estimate", closing_disclosure: "Disclosure" };

function nameOf({ kind, sentOn }: Disclosed): string {
    return `${NOTICE_NAMES[kind]} of ${formatDay(sentOn)}`;
}

function inShort(before: Figures, after: Figures): string {
    const moved = (change: number): string => (change ? describeChange(change) : "the same");
    const cash = less(after.cashToClose, before.cashToClose);
    const atClosing =
        Math.max(before.cashToClose, after.cashToClose) < 0
            ? `the cash back is ${moved(-cash)}`
            : `the cash to close is ${moved(cash)}`;
    return `The payment is ${moved(less(after.payment, before.payment))}, and ${atClosing}.`;
}

function Changes({ loan, reply, sendingId }: LoanWithTerms & { sendingId?: string }): ReactElement {
    const { earlier, later, figures } = pairFor(reply, sendingId);
    if (!earlier?.figures || !figures) {
        const bare = later && !figures ? later : earlier;
        const message = bare
            ? `No terms were recorded in the app when the ${nameOf(bare)} went out. Compare the documents themselves, or ask the loan officer.`
            : "No Loan Estimate came before it.";
        return <EmptyState icon={FileDiff} title="No figures to compare" message={message} />;
    }
    return (
        <>
            <Txt variant="heading" level={2}>
                {inShort(earlier.figures, figures)}
            </Txt>
            <Txt tone="secondary">
                {later ? `The ${nameOf(later)}` : "Today's figures"}, beside the {nameOf(earlier)}.
                These are the terms recorded in the app. If a document differs, go by the document.
            </Txt>
            {loan.rights.includes("manage") && (
                <DisclosureChecks reply={reply} sendingId={sendingId} />
            )}
            <SideBySide
                before={{ name: COLUMN_NAMES[earlier.kind], figures: earlier.figures }}
                after={{ name: later ? COLUMN_NAMES[later.kind] : "Today", figures }}
            />
        </>
    );
}

export default function TermsChangesScreen({
    loanId,
    sendingId,
}: ScreenProps<"TermsChanges">): ReactElement {
    const query = useTerms(loanId);
    return (
        <QueryScreen title="What changed" query={query}>
            {(data) => (
                <StackScreen title="What changed" onRefresh={query.refetch}>
                    <Changes {...data} sendingId={sendingId} />
                </StackScreen>
            )}
        </QueryScreen>
    );
}
