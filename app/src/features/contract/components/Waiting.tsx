import type { Contract } from "@mortgage/core/api/contracts";
import type { ProposalKind } from "@mortgage/core/loan/contracts";
import { mayWithdraw } from "@mortgage/core/loan/letters";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { confirm } from "@/components/confirm";
import { Section } from "@/components/Section";
import { toast, toastError } from "@/components/toast";
import type { ApiError } from "@/data/api/errors";
import { useApiMutation } from "@/data/api/mutations";
import { catchUp } from "@/data/changes/channel";
import { useUser } from "@/data/session/session";
import { usePageChange } from "@/device/controls/strayTaps";
import { ClashNote } from "@/features/closing/components/ClashNote";
import { linkTo } from "@/navigation/linkTo";
import { formatDayAndTime } from "@/utils/moments";
import type { LoanWithContracts } from "../hooks/useContracts";
import { PROPOSAL_NAMES } from "../wording";
import { SentFiles } from "./ContractFiles";
import { Effects } from "./Effects";
import { ReasonSheet } from "./ReasonSheet";
import { ContractTermsCard } from "./ContractTermsCard";

type WaitingProps = LoanWithContracts & { waiting: Contract };

const ACCEPTING: Record<ProposalKind, [action: string, done: string]> = {
    offer: ["Accept", "The contract is on the loan"],
    change: ["Accept", "The contract has changed"],
    end: ["Resume search", "The search has resumed"],
};

const DECLINING = {
    title: "Send it back",
    detail: "Nothing on the loan changes. It can be corrected and sent again.",
    action: "Send back",
    done: "Sent back",
};

function showRefusal(error: ApiError): void {
    toastError(error);
    void catchUp();
}

export function Waiting({ loan, waiting, current }: WaitingProps): ReactElement {
    const { kind, proposedByName, createdAt, reason, changed, closingDate } = waiting;
    const decides = loan.rights.includes("manage");
    const loanId = loan.id;
    const edit = { label: "Correct it", ...linkTo("ContractForm", { loanId }) };
    return (
        <>
            {!decides && (
                <Banner
                    title="With the loan officer"
                    message="Everyone on the loan is told once it is accepted."
                />
            )}
            <Section
                title={PROPOSAL_NAMES[kind]}
                detail={`From ${proposedByName}, ${formatDayAndTime(createdAt)}`}
                action={kind === "end" ? undefined : edit}
            >
                {reason ? (
                    <Banner tone="warn" message={reason} />
                ) : (
                    <ContractTermsCard
                        contract={waiting}
                        was={kind === "change" ? current : null}
                    />
                )}
                <SentFiles loanId={loanId} ids={waiting.documentIds} />
                {changed.includes("closingDate") && (
                    <ClashNote loanId={loanId} closingDate={closingDate} />
                )}
            </Section>
            {decides && <Effects proposal={waiting} hasContract={current !== null} />}
        </>
    );
}

function Decision({ loan, waiting }: WaitingProps): ReactElement {
    const [action, done] = ACCEPTING[waiting.kind];
    const [declining, setDeclining] = useState(false);
    const accepting = useApiMutation("POST /loans/:id/contract/accept", {
        onSuccess: () => toast(done),
        onError: showRefusal,
    });
    return (
        <>
            <Columns>
                <Button
                    kind="tinted"
                    label="Send back"
                    disabled={!accepting.online}
                    onPress={() => setDeclining(true)}
                />
                <Button
                    label={action}
                    busy={accepting.pending}
                    disabled={!accepting.online}
                    onPress={() =>
                        accepting.run({ params: { id: loan.id }, body: { offerId: waiting.id } })
                    }
                />
            </Columns>
            {declining && (
                <ReasonSheet
                    route="POST /loans/:id/contract/decline"
                    loanId={loan.id}
                    shown={{ offerId: waiting.id }}
                    words={DECLINING}
                    onClose={() => setDeclining(false)}
                />
            )}
        </>
    );
}

function TakeBack({ loan, waiting }: WaitingProps): ReactElement {
    const taking = useApiMutation("POST /loans/:id/contract/withdraw", {
        onSuccess: () => toast("Taken back"),
        onError: showRefusal,
    });
    async function takeIfSure(): Promise<void> {
        const sure = await confirm({
            title: "Take it back?",
            message: "The loan stays as it is, and the loan officer is told.",
            action: "Take back",
            icon: Undo2,
        });
        if (sure) await taking.run({ params: { id: loan.id }, body: { offerId: waiting.id } });
    }
    return (
        <Button
            kind="tinted"
            icon={Undo2}
            label="Take it back"
            busy={taking.pending}
            disabled={!taking.online}
            onPress={takeIfSure}
        />
    );
}

export function useWaitingActions(contracts: LoanWithContracts): ReactElement | null {
    const { loan, waiting } = contracts;
    const user = useUser();
    usePageChange(waiting?.id);
    if (!waiting) return null;
    if (loan.rights.includes("manage")) return <Decision {...contracts} waiting={waiting} />;
    const mayTake = mayWithdraw(user.id, loan.rights, { requestedById: waiting.proposedById });
    return mayTake ? <TakeBack {...contracts} waiting={waiting} /> : null;
}
