import type { RecordedTerms } from "@mortgage/core/api/terms";
import { NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { formatPricing } from "@mortgage/core/finance/terms/lock";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { isFinal } from "@mortgage/core/loan/status";
import { formatPercent } from "@mortgage/core/text/amounts";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import Columns3 from "lucide-react-native/icons/columns-3";
import FileDiff from "lucide-react-native/icons/file-diff";
import Percent from "lucide-react-native/icons/percent";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { MenuGroup } from "@/components/MenuGroup";
import { EmptyState } from "@/components/States";
import { Story } from "@/components/Story";
import { Txt } from "@/components/Txt";
import { LinkRow } from "@/features/shell/LinkRow";
import { whoseLoan } from "@/features/loan/wording";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { AmendedBanner } from "../components/AmendedBanner";
import { FigureLines } from "../components/FigureLines";
import { LockCard } from "../components/LockCard";
import { SentChecks } from "../components/SentChecks";
import { EstimateWarning } from "../components/TermsCard";
import { type LoanWithTerms, useTerms } from "../hooks/useTerms";

function Links({ loan, reply: { disclosed } }: LoanWithTerms): ReactElement | null {
    const loanId = loan.id;
    const isOpen = !isFinal(loan.status);
    const final = disclosed.findLast(({ kind }) => kind === "closing_disclosure");
    const last = final ?? disclosed.at(-1);
    const compares = isOpen && loan.rights.includes("own");
    if (!last && !compares) return null;
    return (
        <MenuGroup>
            {final && (
                <LinkRow
                    icon={FileDiff}
                    label="Closing Disclosure beside the estimate"
                    detail={`As sent on ${formatDay(final.sentOn)}`}
                    to={["TermsChanges", { loanId, sendingId: final.sendingId }]}
                />
            )}
            {last && isOpen && (
                <LinkRow
                    icon={FileDiff}
                    label={`Changes since the ${NOTICE_NAMES[last.kind]}`}
                    detail={`Today's figures beside those of ${formatDay(last.sentOn)}`}
                    to={["TermsChanges", { loanId }]}
                />
            )}
            {compares && (
                <LinkRow
                    icon={Columns3}
                    label="Compare with other loans"
                    to={["Compare", { fromApplication: true }]}
                />
            )}
        </MenuGroup>
    );
}

function Recorded(props: LoanWithTerms & { recorded: RecordedTerms }): ReactElement {
    const { loan, reply, recorded } = props;
    const { figures } = recorded;
    const manages = loan.rights.includes("manage");
    const isOpen = !isFinal(loan.status);
    const apr = figures.apr === null ? "" : ` The APR is ${formatPercent(figures.apr)}.`;
    return (
        <>
            {!reply.estimateIsOut && !manages && <EstimateWarning />}
            <AmendedBanner
                amended={recorded.amended}
                advice="The figures follow it, but the loan officer has yet to check the rate and fees."
            />
            <Story
                label={PROGRAM_NAMES[figures.program]}
                figure={formatToTheCent(figures.payment)}
                unit="a month"
                detail={`${formatDollars(figures.loanAmount)} at ${formatPricing(figures)}.${apr}`}
            />
            {isOpen && <LockCard {...{ loanId: loan.id, reply, recorded, rights: loan.rights }} />}
            <FigureLines figures={figures} />
            <Links {...props} />
            <Txt center variant="detail" tone="secondary">
                {isOpen
                    ? `Recorded on ${formatDay(dayOf(recorded.setAt))}. The Closing Disclosure has the final figures. No agent sees these.`
                    : "As they stood when the loan ended."}
            </Txt>
        </>
    );
}

export default function TermsScreen({ loanId }: ScreenProps<"Terms">): ReactElement {
    const query = useTerms(loanId);
    const edit = (): void => navigate("TermsEditor", { loanId });
    return (
        <QueryScreen title="Terms" query={query}>
            {({ loan, reply }) => (
                <StackScreen
                    title={loan.rights.includes("own") ? "Your loan's terms" : "Terms"}
                    subtitle={whoseLoan(loan)}
                    onRefresh={query.refetch}
                    footer={
                        reply.starting && (
                            <Button
                                kind={reply.recorded ? "tinted" : "primary"}
                                label={reply.recorded ? "Edit the terms" : "Record the terms"}
                                onPress={edit}
                            />
                        )
                    }
                >
                    <SentChecks loan={loan} />
                    {reply.recorded ? (
                        <Recorded loan={loan} reply={reply} recorded={reply.recorded} />
                    ) : (
                        <EmptyState
                            icon={Percent}
                            title="No terms are recorded"
                            message="The payment and the cash to close show here once the loan officer records the rate and fees."
                        />
                    )}
                </StackScreen>
            )}
        </QueryScreen>
    );
}
