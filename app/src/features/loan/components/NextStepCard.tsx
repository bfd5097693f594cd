import type { LoanHome } from "@mortgage/core/api/home";
import { isWithheld } from "@mortgage/core/conditions/rules";
import { nextStepOf, type NextStep } from "@mortgage/core/loan/nextStep";
import Archive from "lucide-react-native/icons/archive";
import FileText from "lucide-react-native/icons/file-text";
import Hourglass from "lucide-react-native/icons/hourglass";
import KeyRound from "lucide-react-native/icons/key-round";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { type Icon, IconCircle } from "@/components/Glyph";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { linkTo } from "@/navigation/linkTo";
import type { Destination } from "@/navigation/params";
import { layout } from "@/styles/layout";
import type { Tone } from "@/theme/tokens";
import { useUser } from "@/data/session/session";
import { borrowerNames, nameOf, whoIs } from "@/features/coBorrower/wording";

interface NextStepCardProps {
    home: LoanHome;
    /** The reader is the borrower, not their agent. */
    own: boolean;
}

function lookOf({ loan, condition }: LoanHome, { holder, action }: NextStep): [Icon, Tone] {
    if (action === "upload") return [Upload, condition?.rejectReason ? "bad" : "accent"];
    if (action && action !== "notice") return [FileText, "accent"];
    if (holder) return [Hourglass, "neutral"];
    return loan.status === "closed" ? [KeyRound, "good"] : [Archive, "neutral"];
}

function buttonOf(
    { home, own }: NextStepCardProps,
    { action }: NextStep,
): [string, Destination] | null {
    const loanId = home.loan.id;
    if (action === "agree") return ["Read and agree", ["CoBorrower", { loanId }]];
    if (action === "addedPart") return ["Open your part", ["AddedPart", { loanId }]];
    if (action === "upload") {
        if (home.condition && isWithheld(home.loan, home.condition)) return null;
        const label = home.condition?.rejectReason ? "Upload again" : "Upload now";
        return [label, ["Upload", { loanId, conditionId: home.condition?.id }]];
    }
    const document = { loanId, documentId: home.disclosure?.id };
    if (action === "consent") return ["Choose now", ["EConsent", document]];
    if (action === "receipt") return ["Read it", ["Review", document]];
    if (action === "signature") return ["Read and sign", ["Review", document]];
    if (action === "intent") return ["Decide", ["Disclosures", { loanId }]];
    return action === "notice" && own ? ["Read the notice", ["DenialNotice", { loanId }]] : null;
}

export function NextStepCard({ home, own }: NextStepCardProps): ReactElement {
    const step = nextStepOf(home);
    const me = whoIs(home.loan, useUser().id);
    const [icon, tone] = lookOf(home, step);
    const button = buttonOf({ home, own }, step);
    const isMine = own && (step.who ?? me) === me;
    const holders = {
        borrower: isMine
            ? "Your turn"
            : `With ${step.who ? nameOf(home.loan, step.who) : borrowerNames(home.loan)}`,
        officer: `With ${home.officerName}`,
    };
    return (
        <Card testID="next-step">
            <Row align="flex-start">
                <IconCircle icon={icon} tone={tone} />
                <Stack gap="xs" style={layout.grow}>
                    {step.holder && (
                        <Txt variant="eyebrow" tone={tone}>
                            Next · {holders[step.holder]}
                        </Txt>
                    )}
                    <Txt variant="strong" level={2}>
                        {step.title}
                    </Txt>
                    <Txt variant="detail" tone="secondary">
                        {step.detail}
                    </Txt>
                </Stack>
            </Row>
            {button && (
                <Button
                    kind={isMine ? "primary" : "tinted"}
                    size="small"
                    label={button[0]}
                    {...linkTo(...button[1])}
                />
            )}
        </Card>
    );
}
