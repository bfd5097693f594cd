import { ESTIMATE_DISCLAIMER } from "@mortgage/core/finance/calculators/disclaimer";
import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { ListCard } from "@/components/ListCard";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { useApiQuery } from "@/data/api/queries";
import { StackScreen } from "@/features/shell/StackScreen";

const NOTICES = {
    Estimates: ESTIMATE_DISCLAIMER,
    "Pre-approval letters":
        "A letter is not a commitment to lend or a rate lock. A loan still depends on " +
        "underwriting, an appraisal and clear title.",
    "Who sees what":
        "A draft application is the borrower's alone. The loan officer sees it once it is " +
        "submitted. An agent follows a loan only with the borrower's consent, which can be " +
        "withdrawn at any time, and never sees income, assets or debts.",
    "Equal Housing Opportunity":
        "Federal law forbids a lender to discriminate because of race, color, religion, national " +
        "origin, sex, marital status, age, disability, familial status, income from public " +
        "assistance, or the use in good faith of a right under the Consumer Credit Protection Act.",
};

export default function LegalScreen(): ReactElement {
    const lender = useApiQuery("GET /lender").data?.lender;
    return (
        <StackScreen title="Legal">
            {lender && (
                <ListCard
                    icon={Landmark}
                    title={lender.name}
                    detail={`NMLS ${lender.nmls}\n${lender.address}`}
                />
            )}
            {Object.entries({ ...NOTICES, ...(lender && { Regulator: lender.regulator }) }).map(
                ([title, words]) => (
                    <Section key={title} quiet title={title}>
                        <Card>
                            <Txt variant="detail">{words}</Txt>
                        </Card>
                    </Section>
                ),
            )}
        </StackScreen>
    );
}
