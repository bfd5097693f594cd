import type { Condition } from "@mortgage/core/api/conditions";
import type { Loan } from "@mortgage/core/api/loans";
import { isWithheld, waitsForBorrower } from "@mortgage/core/conditions/rules";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";

import { CONDITION_LOOKS, dueMark } from "@/features/conditions/wording";
import { useArriving } from "../hooks/useArriving";

interface ConditionSummaryProps {
    loan: Loan;
    condition: Condition;
}

/** What is wanted and why, and where it stands. */
export function ConditionSummary({ loan, condition }: ConditionSummaryProps): ReactElement {
    const judges = loan.rights.includes("manage");
    const arriving = useArriving(loan.id, condition.id);
    const { title, detail, note, status, voluntary, rejectReason, rejectNote } = condition;
    const withheld = isWithheld(loan, condition);
    const due = dueMark(condition);
    const asides = [
        note && `${judges ? "Note to the borrower" : "From your lender"}: ${note}`,
        withheld && "What this asks for is between the borrower and the lender.",
        !judges &&
            !withheld &&
            voluntary &&
            waitsForBorrower(status) &&
            "Not required yet. Sending it now is a way to get ahead.",
        !judges &&
            status === "submitted" &&
            "The loan officer has it, and you'll hear when it is reviewed.",
    ].filter((aside) => typeof aside === "string");
    return (
        <>
            <Stack gap="sm">
                <Row gap="sm" wrap>
                    <Badge {...CONDITION_LOOKS[status]} />
                    {due && <Badge {...due} />}
                    {arriving && <Badge label={arriving} tone="warn" />}
                </Row>
                <Txt variant="title" level={2}>
                    {title}
                </Txt>
                {detail ? <Txt tone="secondary">{detail}</Txt> : null}
                {asides.map((aside) => (
                    <Txt key={aside} variant="detail" tone="secondary">
                        {aside}
                    </Txt>
                ))}
            </Stack>
            {rejectReason !== null && (
                <Banner
                    tone="bad"
                    title={rejectReason}
                    message={
                        rejectNote ?? (judges || withheld ? undefined : "Please send a new copy.")
                    }
                />
            )}
        </>
    );
}
