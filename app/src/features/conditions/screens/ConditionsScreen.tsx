import type { Condition } from "@mortgage/core/api/conditions";
import {
    isVoluntary,
    isWithheld,
    takesFiles,
    type ConditionStatus,
} from "@mortgage/core/conditions/rules";
import { countOf } from "@mortgage/core/finance/money/format";
import type { Role } from "@mortgage/core/loan/kinds";
import { closingHold } from "@mortgage/core/loan/needs";
import { isFinal } from "@mortgage/core/loan/status";
import FolderOpen from "lucide-react-native/icons/folder-open";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { ProgressBar } from "@/components/ProgressBar";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { type LoanConditions, useLoanConditions } from "../hooks/useLoanConditions";
import { useUser } from "@/data/session/session";
import { canManage, whoseLoan } from "@/features/loan/wording";
import { DropBar } from "@/features/reading/components/DropBar";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { StackScreen } from "@/features/shell/StackScreen";
import { ClearToClosePrompt } from "../components/ClearToClosePrompt";
import { ConditionCard, WithheldConditions } from "../components/ConditionCard";

const GROUPS: [title: string, ...statuses: ConditionStatus[]][] = [
    ["Open", "rejected", "open"],
    ["Submitted", "submitted"],
    ["Cleared", "cleared"],
];

const BEFORE_THE_ESTIMATE: Record<Role, string> = {
    borrower:
        "Nothing is required before you get your Loan Estimate. Sending these now is a way to get ahead.",
    agent: "Nothing is required before the Loan Estimate is out. Sending these now is a way to get ahead.",
    officer: "Until the Loan Estimate is sent, the borrower sees these as a way to get ahead.",
};

type ListRow = { id: string; heading: string } | { id: string; withheld: Condition[] } | Condition;

function grouped({ loan, conditions }: LoanConditions): ListRow[] {
    return GROUPS.flatMap(([title, ...statuses]) => {
        const members = conditions.filter(({ status }) => statuses.includes(status));
        if (members.length === 0) return [];
        const withheld = members.filter((each) => each.status === "open" && isWithheld(loan, each));
        return [
            { id: title, heading: `${title} (${members.length})` },
            ...members.filter((each) => !withheld.includes(each)),
            ...(withheld.length > 0 ? [{ id: "withheld", withheld }] : []),
        ];
    });
}

function Progress({ loan, conditions }: LoanConditions): ReactElement {
    const { role } = useUser();
    const hold = closingHold(loan);
    const cleared = conditions.filter(({ status }) => status === "cleared").length;
    return (
        <Stack gap="sm">
            <Txt variant="label" tabular>
                {cleared} of {conditions.length} cleared
            </Txt>
            <ProgressBar
                fraction={cleared / conditions.length}
                label="Conditions cleared"
                tone="good"
            />
            {hold && (
                <Txt variant="detail" tone="warn">
                    {hold}.
                </Txt>
            )}
            {isVoluntary(loan) && loan.openConditions > 0 && (
                <Txt variant="detail" tone="secondary">
                    {BEFORE_THE_ESTIMATE[role]}
                </Txt>
            )}
        </Stack>
    );
}

function OfficerBar({ loan }: LoanConditions): ReactElement {
    const { id: loanId, waitingFiles: waiting } = loan;
    return (
        <Columns>
            <Button
                kind={waiting > 0 ? "tinted" : "primary"}
                icon={Plus}
                label="Add condition"
                onPress={() => navigate("ConditionEditor", { loanId })}
            />
            {waiting > 0 && (
                <Button
                    label={`Review ${countOf(waiting, "file")}`}
                    onPress={() => navigate("Review", { loanId })}
                />
            )}
        </Columns>
    );
}

export default function ConditionsScreen({ loanId }: ScreenProps<"Conditions">): ReactElement {
    const query = useLoanConditions(loanId);
    const { data } = query;
    const manages = data && canManage(data.loan);
    const sends =
        data?.loan.rights.includes("own") &&
        !isFinal(data.loan.status) &&
        (data.loan.waitingFiles > 0 || data.conditions.some((each) => takesFiles(data.loan, each)));
    return (
        <StackScreen
            title="Conditions"
            subtitle={whoseLoan(data?.loan)}
            scroll={false}
            action={
                <IconButton
                    kind="quiet"
                    icon={FolderOpen}
                    label="All documents"
                    {...linkTo("Documents", { loanId })}
                />
            }
            footer={manages ? <OfficerBar {...data} /> : sends && <DropBar loanId={loanId} />}
        >
            <PagedList
                query={query}
                items={data && grouped(data)}
                initialNumToRender={16}
                header={
                    data?.conditions.length ? (
                        <>
                            <ClearToClosePrompt loan={data.loan} />
                            <Progress {...data} />
                        </>
                    ) : null
                }
                isHeading={(row) => "heading" in row}
                renderItem={(row) =>
                    "heading" in row ? (
                        <Section quiet title={row.heading} />
                    ) : "withheld" in row ? (
                        <WithheldConditions conditions={row.withheld} />
                    ) : (
                        <ConditionCard condition={row} />
                    )
                }
                empty={
                    <EmptyState
                        icon={ListChecks}
                        title="No conditions"
                        message={
                            data?.loan.status === "draft"
                                ? "Submit your application, and the documents that it calls for appear here."
                                : "Documents that the loan needs will be listed here."
                        }
                    />
                }
            />
        </StackScreen>
    );
}
