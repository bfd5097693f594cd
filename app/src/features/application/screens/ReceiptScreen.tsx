import type { Loan } from "@mortgage/core/api/loans";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { draftFrom } from "@mortgage/core/loan/application/steps";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import FileText from "lucide-react-native/icons/file-text";
import Receipt from "lucide-react-native/icons/receipt";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement, ReactNode } from "react";
import { Button } from "@/components/Button";
import { HeroCard } from "@/components/HeroCard";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { useApiQuery } from "@/data/api/queries";
import { linkTo } from "@/navigation/linkTo";
import { goHome } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";

function NextSteps({ loan }: { loan: Loan }): ReactElement {
    const loanId = loan.id;
    const saved = useApiQuery("GET /loans/:id/application", { params: { id: loanId } }).data;
    const stillLooking = draftFrom(saved?.items ?? []).property?.address === null;
    return (
        <Section title="What happens next">
            <MenuGroup>
                <ListCard
                    icon={ScanLine}
                    title="Send your documents"
                    detail="Optional for now, but it speeds things up. Your list is ready."
                    {...linkTo("Conditions", { loanId })}
                />
                <ListCard
                    icon={Receipt}
                    tone="warn"
                    title="Get your Loan Estimate"
                    detail={`It is due within three business days${stillLooking ? " of your giving the home's address" : ""}, and shows the rate and costs.`}
                />
                <ListCard
                    icon={BadgeCheck}
                    tone="good"
                    title="Hear the decision"
                    detail="It is due within 30 days of a complete application. We'll notify you at each step."
                />
            </MenuGroup>
        </Section>
    );
}

export default function ReceiptScreen({ loanId }: ScreenProps<"Receipt">): ReactNode {
    const query = useApiQuery("GET /loans/:id", { params: { id: loanId } });
    const submitted = query.data?.submittedAt ? query : { ...query, data: undefined };
    return (
        <QueryScreen title="Receipt" query={submitted}>
            {(loan) => (
                <StackScreen
                    title="Receipt"
                    onBack={goHome}
                    footer={<Button label="Go to my loan" onPress={goHome} />}
                >
                    <HeroCard
                        eyebrow={formatDay(dayOf(loan.submittedAt!), "long")}
                        title="Application submitted"
                        detail={`${formatDollars(loan.amount ?? 0)}, ${PROGRAM_NAMES[loan.program]}. Your loan officer has it now${loan.agentConsent ? ", and your agent has been told" : ""}.`}
                    />
                    <NextSteps loan={loan} />
                    <Button
                        kind="tinted"
                        icon={FileText}
                        label="See your copy"
                        {...linkTo("ApplicationCopy", { loanId })}
                    />
                </StackScreen>
            )}
        </QueryScreen>
    );
}
