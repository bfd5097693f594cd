import { purchaseAt } from "@mortgage/core/finance/afford/afford";
import { answersFrom } from "@mortgage/core/finance/afford/affordAnswers";
import { type Fit, isOpenTo } from "@mortgage/core/finance/afford/affordFit";
import type { Bound } from "@mortgage/core/finance/afford/affordPrograms";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { formatToTheCent, formatWholeDollars } from "@mortgage/core/finance/money/format";
import { ELIGIBILITY } from "@mortgage/core/finance/programs/rules";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { VERDICT_NAMES } from "@mortgage/core/loan/qualifying/findings";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { useApiQuery } from "@/data/api/queries";
import { startDraftWith } from "@/features/application/storage/drafts";
import { useCounties } from "@/features/places/hooks/useCounties";
import { VERDICT_TONES } from "@/features/qualifying/wording";
import { navigate } from "@/navigation/navigate";
import { valuesForBuyer } from "../compare/startingValues";
import { keepCalculatorDraft, LINKED_COMPARISON } from "../storage/calculatorDrafts";
import type { Figures } from "./affordForm";

export interface Chosen {
    fit: Fit;
    bound?: Bound | null;
}
export type Choose = (chosen: Chosen) => void;

interface LoanProps extends Omit<Figures, "result"> {
    chosen: Chosen;
    canApply: boolean;
    onClose: () => void;
}

function Outcome({ chosen: { fit }, inputs }: LoanProps): ReactElement {
    const { program } = fit.deal;
    const condition = !isOpenTo(program, inputs) && ELIGIBILITY[program];
    const isConditional = condition && fit.verdict === "fits";
    const points = new Set([condition, ...fit.findings.map(({ message }) => message)]);
    return (
        <Banner
            tone={isConditional ? "warn" : VERDICT_TONES[fit.verdict]}
            title={isConditional ? "Only if eligible" : VERDICT_NAMES[fit.verdict]}
            message={[...points].filter(Boolean).join(" ")}
        />
    );
}

function Amounts({ chosen: { fit, bound }, inputs }: LoanProps): ReactElement {
    const { deal, estimate, burden, residual } = fit;
    const higher = estimate.qualifyingPayment > estimate.total;
    return (
        <Stack gap="sm">
            <ValueRow
                strong
                label="Monthly payment"
                value={formatToTheCent(estimate.total)}
                note={`At ${formatPercent(estimate.rate)}, with tax and insurance${higher ? `. The ratios use ${formatWholeDollars(estimate.qualifyingPayment)}, since the rate can rise` : ""}`}
            />
            <ValueRow label="Loan" value={formatWholeDollars(estimate.loanAmount)} />
            <ValueRow
                label="Cash to close"
                value={formatWholeDollars(purchaseAt(inputs, deal.price).cashToClose)}
            />
            <ValueRow label="Income on the home" value={formatPercent(burden.housing, 1)} />
            <ValueRow label="With debts" value={formatPercent(burden.total, 1)} />
            {residual && (
                <ValueRow
                    label="Residual income"
                    value={formatWholeDollars(residual.left)}
                    note={`VA wants ${formatDollars(residual.needed)} for a household of ${residual.household}`}
                />
            )}
            {bound && (
                <Txt variant="detail" tone="secondary">
                    {`Why not more? ${bound.message}`}
                </Txt>
            )}
        </Stack>
    );
}

function Apply({ chosen: { fit }, inputs, sheet, onClose }: LoanProps): ReactElement {
    const hasApplied = useApiQuery("GET /loans").data?.items.some(({ submittedAt }) => submittedAt);
    const county = useCounties(inputs.state).find(({ code }) => code === inputs.county);
    async function apply(): Promise<void> {
        const { program, price, downPayment } = fit.deal;
        const all = answersFrom(inputs, fit.deal, sheet, county?.name);
        // The wizard offers someone's last answers, which hold far more, only for steps that are blank.
        const answers = hasApplied ? { property: all.property } : all;
        const loan = { program, price, downPayment, state: inputs.state, county: inputs.county };
        await startDraftWith({ purpose: "purchase", ...loan, answers });
        onClose();
        navigate("Application");
    }
    return <Button size="large" label="Apply with this loan" onPress={apply} />;
}

function Loan(props: LoanProps): ReactElement {
    const { chosen, inputs, sheet, canApply, onClose } = props;
    const { program, price } = chosen.fit.deal;
    function compare(): void {
        void keepCalculatorDraft(LINKED_COMPARISON, valuesForBuyer(inputs, program, price, sheet));
        onClose();
        navigate("Compare", { linked: "yes" });
    }
    return (
        <>
            <Outcome {...props} />
            <Amounts {...props} />
            <Stack gap="sm">
                {canApply && chosen.fit.verdict !== "does_not_fit" && <Apply {...props} />}
                <Button
                    kind="tinted"
                    size="large"
                    label="Compare loans at this price"
                    onPress={compare}
                />
            </Stack>
        </>
    );
}

/** One program at one price, and where to take it. */
export function ProgramSheet({
    chosen,
    ...props
}: Omit<LoanProps, "chosen"> & { chosen?: Chosen }): ReactElement {
    const deal = chosen?.fit.deal;
    return (
        <Sheet
            open={chosen !== undefined}
            onClose={props.onClose}
            title={deal ? PROGRAM_NAMES[deal.program] : ""}
            detail={
                deal &&
                `A ${formatDollars(deal.price)} home, with ${formatDollars(deal.downPayment)} down`
            }
        >
            {chosen && <Loan chosen={chosen} {...props} />}
        </Sheet>
    );
}
