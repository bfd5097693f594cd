import type { Loan } from "@mortgage/core/api/loans";
import type { Milestone } from "@mortgage/core/api/milestones";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { closingHold, statusLabel } from "@mortgage/core/loan/needs";
import { isFinal } from "@mortgage/core/loan/status";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Glyph } from "@/components/Glyph";
import { HeroCard } from "@/components/HeroCard";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { navigate } from "@/navigation/navigate";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { MilestoneBar } from "./MilestoneBar";

interface LoanHeroProps {
    loan: Loan;
    milestones: Milestone[];
}

function terms({ purpose, price, downPayment }: Loan): string {
    const home = formatDollars(price ?? 0);
    return purpose === "refinance"
        ? `Refinance of a ${home} home`
        : `${home} home, ${formatDollars(downPayment ?? 0)} down`;
}

export function LoanHero({ loan, milestones }: LoanHeroProps): ReactElement {
    const done = milestones.filter(({ status }) => status === "done").length;
    const now =
        closingHold(loan) ??
        (loan.currentMilestone ? `Now: ${loan.currentMilestone}` : "Milestones");
    const color = loan.status === "closed" ? "green" : isFinal(loan.status) ? "graphite" : "blue";
    const progress = `${done} of ${milestones.length} done`;
    return (
        <HeroCard
            testID="loan-hero"
            color={color}
            eyebrow={PROGRAM_NAMES[loan.program]}
            badge={statusLabel(loan)}
            title={formatDollars(loan.amount ?? 0)}
            detail={terms(loan)}
        >
            <Pressable
                role="button"
                aria-label={`${loan.currentMilestone ? "Milestones. " : ""}${now} ${progress}`}
                onPress={() => navigate("Milestones", { loanId: loan.id })}
                style={({ pressed }) => [{ gap: SPACE.sm }, pressed && layout.pressed]}
            >
                <MilestoneBar milestones={milestones} color={color} />
                <Row gap="xs">
                    <Row spread wrap gap="xs" style={layout.grow}>
                        <Txt variant="label">{now}</Txt>
                        <Txt variant="detail" tone="secondary">
                            {progress}
                        </Txt>
                    </Row>
                    <Glyph icon={ChevronRight} size={18} tone="accent" />
                </Row>
            </Pressable>
        </HeroCard>
    );
}
