import type { AddedPart } from "@mortgage/core/api/addedPart";
import type { Loan } from "@mortgage/core/api/loans";
import { leftInWords } from "@mortgage/core/loan/application/joint/progress";
import { isFinal } from "@mortgage/core/loan/status";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement, ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { confirm } from "@/components/confirm";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { QueryView } from "@/components/QueryView";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { deviceId } from "@/data/storage/deviceId";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { goHome, navigate } from "@/navigation/navigate";
import { InviteCard } from "../components/InviteCard";
import { standingInWords } from "./wording";

interface PartProps {
    loan: Loan;
    part: AddedPart;
}

function Progress({ loan, part }: PartProps): ReactElement {
    const left = leftInWords(part);
    return (
        <Card testID="added-part">
            <Txt variant="label">{part.isYours ? "Your part" : standingInWords(part)}</Txt>
            <Txt variant="detail" tone="secondary">
                {left
                    ? `Still to do: ${left}.`
                    : part.state === "sent"
                      ? "The loan officer reviews it next."
                      : "Signed, and not sent yet."}
            </Txt>
            {part.note && <Txt variant="detail">Sent back with the note: {part.note}</Txt>}
            {part.shown && (
                <Button
                    kind="tinted"
                    label={part.isYours ? "Open your part" : "Read their part"}
                    onPress={() => navigate("AddedPart", { loanId: loan.id })}
                />
            )}
        </Card>
    );
}

function JointConsent({ loan, part }: PartProps): ReactElement {
    const agreeing = useApiMutation("POST /loans/:id/added-part/agree", { onError: toastError });
    async function agree(): Promise<void> {
        const body = { partId: part.id, deviceId: await deviceId() };
        await agreeing.run({ params: { id: loan.id }, body });
    }
    const isOwn = loan.rights.includes("own") && !part.isYours;
    const who = isOwn ? "You have" : `${loan.borrowerName} has`;
    return (
        <Card testID="joint-consent">
            <Txt variant="label">Applying together</Txt>
            {isOwn && <Txt>{part.jointConsent}</Txt>}
            {isOwn && !part.agreed ? (
                <Button
                    label={`Agree to apply with ${part.name}`}
                    busy={agreeing.pending}
                    disabled={!agreeing.online}
                    onPress={agree}
                />
            ) : (
                <Txt variant="detail" tone={part.agreed ? "good" : "secondary"}>
                    {who} {part.agreed ? "agreed" : "yet to agree"}.
                </Txt>
            )}
        </Card>
    );
}

function Leave({ loan }: { loan: Loan }): ReactElement {
    const whenInFront = useWhenInFront();
    const leaving = useApiMutation("DELETE /loans/:id/co-borrower", {
        onError: toastError,
        onSuccess() {
            toast("You have left the loan");
            whenInFront(goHome);
        },
    });
    async function leave(): Promise<void> {
        const sure = await confirm({
            title: `Leave ${loan.borrowerName}'s loan?`,
            message:
                "Your answers are deleted. Messages and documents that you sent stay with the loan.",
            action: "Leave",
            danger: true,
            icon: LogOut,
        });
        if (sure) await leaving.run({ params: { id: loan.id } });
    }
    return (
        <MenuGroup>
            <MenuRow icon={LogOut} tone="bad" label="Leave this loan" onPress={leave} />
        </MenuGroup>
    );
}

/** For a loan that was submitted without a co-borrower. `children` are the officer's ways to take one off. */
export function Addition({ loan, children }: { loan: Loan; children: ReactNode }): ReactElement {
    const query = useApiQuery("GET /loans/:id/added-part", { params: { id: loan.id } });
    const manages = loan.rights.includes("manage");

    function contentFor(part: AddedPart | null): ReactElement {
        if (isFinal(loan.status)) return <Txt tone="secondary">This loan has no co-borrower.</Txt>;
        if (!part && !manages)
            return (
                <Txt tone="secondary">
                    This loan has no co-borrower. To add one, ask your loan officer.
                </Txt>
            );
        return (
            <>
                <Txt tone="secondary">
                    Once joined, both borrowers see the application, documents and messages. The new
                    part counts when it is signed and the loan officer accepts it.
                </Txt>
                {!part?.isYours && <InviteCard loanId={loan.id} />}
                {part?.joined && <Progress loan={loan} part={part} />}
                {part && <JointConsent loan={loan} part={part} />}
                {part?.isYours && <Leave loan={loan} />}
                {part && manages && children}
            </>
        );
    }
    return <QueryView query={query}>{({ part }) => contentFor(part)}</QueryView>;
}
