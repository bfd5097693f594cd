import type { Letter } from "@mortgage/core/api/letters";
import { whyNoContract } from "@mortgage/core/loan/status";
import House from "lucide-react-native/icons/house";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { EmptyState } from "@/components/States";
import { toast } from "@/components/toast";
import { hasSettled } from "@/data/api/loadable";
import { useAction } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { QueryScreen, StackScreen, useLeaveGuard } from "@/features/shell/StackScreen";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { returnTo } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { ContractForm, type Submitted } from "../components/ContractForm";
import { type LoanWithContracts, useContracts } from "../hooks/useContracts";
import { sendContract } from "../sendContract";
import { startingTerms } from "../startingTerms";
import { contractTyping, forgetTyping, hasTyping, keepTyping, typingOf } from "../storage/typing";

const TITLE = "Offer accepted";
const RESUMED = "This is what you had typed before the app closed.";
const ARRIVED = "It has reached the loan officer. Send it again only to change it.";
const OVERTAKEN =
    "The contract was updated meanwhile. What you typed is kept, and the rest is new.";

interface EditorProps {
    contracts: LoanWithContracts;
    letter?: Letter;
}

function Editor({ contracts, letter }: EditorProps): ReactElement {
    const { loan, waiting, revision } = contracts;
    const loanId = loan.id;
    const letterId = letter?.id;
    const [opened] = useState(() => ({ revision, resumed: hasTyping(typingOf(loanId)) }));
    const isDirty = contractTyping.useStore(({ value }) => hasTyping(value[loanId]));
    const user = useUser();
    const sent = useRef(false);
    const accept = loan.rights.includes("manage");
    const whenInFront = useWhenInFront();
    const sending = useAction(
        ({ terms }: Submitted, key) => {
            const documentIds = waiting?.documentIds;
            return sendContract(loanId, { ...terms, documentIds, letterId, revision, accept }, key);
        },
        {
            onError: (error, { showError }) => showError(error),
            onSuccess() {
                sent.current = true;
                toast(accept ? "The contract is saved" : "Sent to the loan officer");
                whenInFront(() => returnTo("Contract", { loanId }));
            },
        },
    );
    useLeaveGuard(isDirty, () => sent.current);
    useEffect(() => void keepTyping(loanId, { letterId }), [loanId, letterId]);
    useEffect(() => () => void forgetTyping(loanId), [loanId]);
    const start = useMemo(() => startingTerms(contracts, letter), [contracts, letter]);
    const isOvertaken = revision !== opened.revision && isDirty && !sending.pending;
    const news = waiting?.proposedById === user.id ? ARRIVED : OVERTAKEN;
    return (
        <ContractForm
            key={JSON.stringify(start)}
            {...{ contracts, start, sending }}
            notice={isOvertaken ? news : opened.resumed ? RESUMED : undefined}
        />
    );
}

export default function ContractFormScreen({
    loanId,
    letterId,
}: ScreenProps<"ContractForm">): ReactElement {
    const query = useContracts(loanId);
    const isLoading = contractTyping.useStore(({ status }) => status === "loading");
    const keptLetterId = contractTyping.useStore(({ value }) =>
        hasTyping(value[loanId]) ? value[loanId]?.letterId : undefined,
    );
    const [id, setId] = useState(letterId);
    if (!id && keptLetterId) setId(keptLetterId);
    const letter = useApiQuery("GET /letters/:id", { params: { id: id! }, loanId, enabled: !!id });
    const isReady = !isLoading && (!id || hasSettled(letter));
    return (
        <QueryScreen title={TITLE} query={{ ...query, data: isReady ? query.data : undefined }}>
            {(contracts) => {
                const reason = whyNoContract(contracts.loan);
                if (!reason) return <Editor contracts={contracts} letter={letter.data} />;
                return (
                    <StackScreen title={TITLE}>
                        <EmptyState
                            icon={House}
                            title="No contract can be added"
                            message={reason}
                        />
                    </StackScreen>
                );
            }}
        </QueryScreen>
    );
}
