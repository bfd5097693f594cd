import { isFinal } from "@mortgage/core/loan/status";
import type { PipelineLoan } from "@mortgage/core/api/pipeline";
import { verifiedRows } from "@mortgage/core/loan/qualifying/verified";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { MenuGroup } from "@/components/MenuGroup";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { ValueRow } from "@/components/ValueRow";
import { useApiQuery } from "@/data/api/queries";
import { LinkRow } from "@/features/shell/LinkRow";
import { StandingView } from "@/features/qualifying/components/StandingView";
import { useLoanFile } from "@/features/qualifying/hooks/useLoanFile";

export function Qualifying({ loan }: { loan: PipelineLoan }): ReactElement {
    const loanId = loan.id;
    // An estimate at today's rates says nothing of a loan that has been made.
    const isEstimated = loan.status !== "closed";
    const query = useApiQuery("GET /loans/:id/qualification", {
        params: { id: loanId },
        enabled: isEstimated,
    });
    const { data: file } = useLoanFile(loanId);
    const rows = file ? verifiedRows(file.application, file.setting) : [];
    const isOpen = !isFinal(loan.status);
    return (
        <>
            {isEstimated && (
                <Section quiet title="Qualifying">
                    <QueryView query={query}>
                        {(standing) => (
                            <StandingView
                                folded
                                standing={standing}
                                detail="At today's rates. A verified figure stands in for the stated one."
                            />
                        )}
                    </QueryView>
                </Section>
            )}
            {(isOpen || rows.length > 0) && (
                <Section quiet title="Verified">
                    <MenuGroup>
                        {rows.map((row) => (
                            <ValueRow key={row.label} {...row} />
                        ))}
                        {isOpen && (
                            <LinkRow
                                icon={ShieldCheck}
                                label="Record verified figures"
                                detail="Credit scores, income, debts, funds, appraisal"
                                to={["VerifiedFigures", { loanId }]}
                            />
                        )}
                    </MenuGroup>
                </Section>
            )}
        </>
    );
}
