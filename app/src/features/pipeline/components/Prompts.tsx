import type { PipelineLoan } from "@mortgage/core/api/pipeline";
import { countOf } from "@mortgage/core/finance/money/format";
import type { Need } from "@mortgage/core/loan/needs";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileBadge from "lucide-react-native/icons/file-badge";
import FileCheck from "lucide-react-native/icons/file-check";
import FileText from "lucide-react-native/icons/file-text";
import House from "lucide-react-native/icons/house";
import Printer from "lucide-react-native/icons/printer";
import UserPlus from "lucide-react-native/icons/user-plus";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { Row } from "@/components/Stack";
import { toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { usePageChange } from "@/device/controls/strayTaps";
import { termsPrompts } from "@/features/terms/components/termsPrompts";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";
import { MOVES, type StatusMove } from "../hooks/useStatusMove";

interface PromptsProps {
    loan: PipelineLoan;
    move: StatusMove;
}

function WithdrawalPrompt({ loan, move }: PromptsProps): ReactElement {
    const drop = useApiMutation("DELETE /loans/:id/withdrawal", { onError: toastError });
    return (
        <Card tone="warn">
            <Txt variant="label">{loan.borrowerName} asks to withdraw this loan</Txt>
            <Columns>
                <Button
                    kind="outline"
                    size="small"
                    label="Keep it open"
                    busy={drop.pending}
                    disabled={!move.online}
                    onPress={() => drop.run({ params: { id: loan.id } })}
                />
                <Button
                    danger
                    size="small"
                    label="Withdraw"
                    disabled={!move.online}
                    onPress={() => move.to("withdrawn")}
                />
            </Columns>
        </Card>
    );
}

function MessagePrompt({ loan }: Pick<PromptsProps, "loan">): ReactElement | null {
    const settle = useApiMutation("POST /loans/:id/messages/:messageId/settle", {
        onError: toastError,
    });
    const { id, unanswered } = loan;
    // The next message can take this one's place under a finger.
    usePageChange(unanswered?.id);
    if (!unanswered) return null;
    return (
        <Card>
            <View>
                <Txt variant="label">{unanswered.senderName} waits for an answer</Txt>
                <Txt variant="detail" tone="secondary">
                    {unanswered.preview}
                </Txt>
            </View>
            <Row gap="sm" style={styles.answers}>
                <Button
                    kind="outline"
                    size="small"
                    label="No answer needed"
                    busy={settle.pending}
                    disabled={!settle.online}
                    onPress={() => settle.run({ params: { id, messageId: unanswered.id } })}
                />
                <Button
                    kind="tinted"
                    size="small"
                    label="Reply"
                    {...linkTo("Thread", { loanId: id })}
                />
            </Row>
        </Card>
    );
}

/** What waits for the staff. The Loan Estimate and the decision are among the due dates. */
export function Prompts({ loan, move }: PromptsProps): ReactElement | null {
    const loanId = loan.id;
    const prompts: Record<Need, ReactElement | null> = {
        withdrawal: <WithdrawalPrompt loan={loan} move={move} />,
        closingTooSoon: (
            <ListCard
                icon={CalendarClock}
                tone="bad"
                title="The closing date is at risk"
                detail="See what the waiting periods allow"
                {...linkTo("ArrangeClosing", { loanId })}
            />
        ),
        closingDisclosure: (
            <ListCard
                icon={CalendarClock}
                tone="warn"
                title="Give the Closing Disclosure"
                detail="The closing date depends on it"
                {...linkTo("Disclosures", { loanId })}
            />
        ),
        closingPassed: (
            <ListCard
                icon={CalendarClock}
                tone="warn"
                title="The closing date has passed"
                detail="Close the loan, or move the date"
                {...linkTo("ArrangeClosing", { loanId })}
            />
        ),
        contract: (
            <ListCard
                icon={House}
                tone="warn"
                title="Review the contract"
                detail="See what would change, and accept it"
                {...linkTo("Contract", { loanId })}
            />
        ),
        addedPart: (
            <ListCard
                icon={UserPlus}
                tone="warn"
                title="Review the new co-borrower's part"
                onPress={() => navigate("AddedPart", { loanId })}
            />
        ),
        letters: (
            <ListCard
                icon={FileBadge}
                tone="warn"
                title={`Answer ${countOf(loan.requestedLetters, "letter request")}`}
                {...linkTo("Letters", { loanId })}
            />
        ),
        limits: (
            <ListCard
                icon={FileBadge}
                tone="warn"
                title="Confirm the letter limits"
                detail="Instant letters are paused until you do"
                {...linkTo("LetterLimits", { loanId })}
            />
        ),
        application: (
            <ListCard
                icon={FileText}
                title="Read the new application"
                {...linkTo("ApplicationCopy", { loanId })}
            />
        ),
        documents: (
            <ListCard
                icon={FileCheck}
                tone="warn"
                title="Review documents"
                detail={`${countOf(loan.waitingFiles, "file")} waiting`}
                onPress={() => navigate("Review", { loanId })}
            />
        ),
        paper: (
            <ListCard
                icon={Printer}
                tone="warn"
                title="Give a disclosure on paper"
                detail="A borrower has no electronic consent"
                {...linkTo("Disclosures", { loanId })}
            />
        ),
        message: loan.unanswered && <MessagePrompt loan={loan} />,
        overdue: (
            <ListCard
                icon={CalendarClock}
                tone="bad"
                title="A condition is overdue"
                detail="Ask for it, or give it a new date"
                {...linkTo("Conditions", { loanId })}
            />
        ),
        estimate: null,
        decision: null,
        ...termsPrompts(loanId),
        cleared: (
            <ListCard
                icon={CircleCheck}
                tone="good"
                title="All conditions are cleared"
                detail="This loan can be marked clear to close"
            >
                {/* Once it is approved, the docked button says the same. */}
                {loan.status === "processing" && (
                    <Button
                        kind="tinted"
                        size="small"
                        label={MOVES.clear_to_close.action}
                        disabled={!move.online}
                        onPress={() => move.to("clear_to_close")}
                    />
                )}
            </ListCard>
        ),
    };
    const needs = loan.due.map(({ need }) => need).filter((need) => prompts[need]);
    if (needs.length === 0) return null;
    return (
        <Section quiet title="Needs you">
            <MenuGroup>
                {needs.map((need) => (
                    <Fragment key={need}>{prompts[need]}</Fragment>
                ))}
            </MenuGroup>
        </Section>
    );
}

const styles = StyleSheet.create({ answers: { flexWrap: "wrap", justifyContent: "flex-end" } });
