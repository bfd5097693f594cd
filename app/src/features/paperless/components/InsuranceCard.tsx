import type { Loan } from "@mortgage/core/api/loans";
import type { Paperless } from "@mortgage/core/api/paperless";
import { formatLoanNumber } from "@mortgage/core/loan/loanNumber";
import { isFinal } from "@mortgage/core/loan/status";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row, Stack } from "@/components/Stack";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useAction } from "@/data/api/mutations";
import { shareText } from "@/device/sharing/sharing";
import { navigate } from "@/navigation/navigate";
import { layout } from "@/styles/layout";

type InsuranceCardProps = Pick<Paperless, "loanNumber" | "mortgageeClause"> & { loan: Loan };

function CopyRow({
    label,
    text,
    shown = text,
}: {
    label: string;
    text: string;
    shown?: string;
}): ReactElement {
    const copying = useAction(
        async () => {
            if (!(await setStringAsync(text)))
                throw new Error("That could not be copied. Select the text instead.");
            toast(`${label} copied`);
        },
        { onError: toastError },
    );
    return (
        <Row wrap>
            <Stack gap="xs" style={[layout.grow, { flexBasis: 150 }]}>
                <Txt variant="eyebrow" tone="secondary">
                    {label}
                </Txt>
                <Txt selectable variant="strong">
                    {shown}
                </Txt>
            </Stack>
            <Button
                kind="outline"
                size="small"
                icon={Copy}
                label="Copy"
                aria-label={`Copy the ${label.toLowerCase()}`}
                onPress={() => copying.run()}
            />
        </Row>
    );
}

export function InsuranceCard({
    loan,
    loanNumber,
    mortgageeClause,
}: InsuranceCardProps): ReactElement | null {
    const insured = [loan.borrowerName, loan.coBorrowerName].filter(Boolean).join(" and ");
    const sharing = useAction(
        async () => {
            const text = `Please list this lender on the homeowner's policy for ${insured}.\n\nMortgagee clause:\n${mortgageeClause}\n\nLoan number: ${loanNumber}`;
            if ((await shareText(text)) === "copied")
                toast("Copied. Paste it into a message to the insurer.");
        },
        { onError: toastError },
    );
    if (isFinal(loan.status) && loan.status !== "closed") return null;
    return (
        <Card>
            <Txt variant="section" level={2}>
                What the insurer asks for
            </Txt>
            {mortgageeClause ? (
                <CopyRow label="Mortgagee clause" text={mortgageeClause} />
            ) : loan.rights.includes("decide") ? (
                <Banner
                    tone="warn"
                    message="The mortgagee clause needs the lender's address."
                    action={{ label: "Add the address", onPress: () => navigate("Lender") }}
                />
            ) : (
                <Banner message="Ask the loan officer for the mortgagee clause." />
            )}
            <CopyRow label="Loan number" text={loanNumber} shown={formatLoanNumber(loanNumber)} />
            {mortgageeClause && (
                <Button
                    kind="tinted"
                    icon={Share2}
                    label="Share with the insurer"
                    onPress={() => sharing.run()}
                />
            )}
        </Card>
    );
}
