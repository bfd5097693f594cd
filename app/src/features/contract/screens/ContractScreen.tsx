import type { Contract } from "@mortgage/core/api/contracts";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { whyNoContract } from "@mortgage/core/loan/status";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleX from "lucide-react-native/icons/circle-x";
import FileBadge from "lucide-react-native/icons/file-badge";
import House from "lucide-react-native/icons/house";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Fold } from "@/components/Fold";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { LinkRow } from "@/features/shell/LinkRow";
import { whoseLoan } from "@/features/loan/wording";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { linkTo } from "@/navigation/linkTo";
import type { ScreenProps } from "@/navigation/params";
import { SentFiles } from "../components/ContractFiles";
import { ReasonSheet } from "../components/ReasonSheet";
import { ContractTermsCard } from "../components/ContractTermsCard";
import { useWaitingActions, Waiting } from "../components/Waiting";
import { type LoanWithContracts, useContracts } from "../hooks/useContracts";
import { standingOf } from "../wording";

const TITLE = "Contract";
const ENDING = {
    title: "The contract fell through",
    detail: "The address, the dates and the home's conditions go, and the search resumes. The next home needs its own disclosures.",
    action: "Resume search",
    done: "The search has resumed",
};
const REPORTING = {
    ...ENDING,
    detail: "Once the loan officer confirms it, the address and the dates go, and the search resumes.",
    action: "Tell the loan officer",
    done: "Sent to the loan officer",
};

/** The sheet keeps its reason when someone else's change comes in meanwhile. */
function Changes({ loan, revision, waiting }: LoanWithContracts): ReactElement {
    const [ending, setEnding] = useState(false);
    return (
        <>
            {!waiting && (
                <MenuGroup>
                    <LinkRow
                        icon={CalendarClock}
                        label="Change dates or terms"
                        to={["ContractForm", { loanId: loan.id }]}
                    />
                    <MenuRow
                        icon={CircleX}
                        tone="neutral"
                        label="It fell through"
                        onPress={() => setEnding(true)}
                    />
                </MenuGroup>
            )}
            {ending && (
                <ReasonSheet
                    route="POST /loans/:id/contract/end"
                    loanId={loan.id}
                    shown={{ revision }}
                    words={loan.rights.includes("manage") ? ENDING : REPORTING}
                    onClose={() => setEnding(false)}
                />
            )}
        </>
    );
}

function Current({ current }: { current: Contract }): ReactElement {
    const { loanId, letterId, documentIds } = current;
    return (
        <Section title={standingOf(current)}>
            <ContractTermsCard contract={current} />
            <SentFiles loanId={loanId} ids={documentIds} />
            {letterId && (
                <MenuGroup>
                    <LinkRow
                        icon={FileBadge}
                        label="The offer's letter"
                        to={["Letter", { loanId, letterId }]}
                    />
                </MenuGroup>
            )}
        </Section>
    );
}

function Earlier({ earlier }: Pick<LoanWithContracts, "earlier">): ReactElement {
    return (
        <Section quiet title="Earlier">
            <MenuGroup>
                {earlier.map((each) => (
                    <Fold
                        key={each.id}
                        title={`${each.address.street}, ${formatDollars(each.price)}`}
                        detail={`${standingOf(each)} · ${formatDay(dayOf(each.decidedAt!))}`}
                    >
                        {each.reason ? <Txt>{each.reason}</Txt> : null}
                        <ContractTermsCard contract={each} />
                    </Fold>
                ))}
            </MenuGroup>
        </Section>
    );
}

function Contracts(contracts: LoanWithContracts & { onRefresh: () => unknown }): ReactElement {
    const { loan, current, earlier, onRefresh } = contracts;
    const reason = whyNoContract(loan);
    const waiting = reason ? null : contracts.waiting;
    const actions = useWaitingActions({ ...contracts, waiting });
    const last = earlier.at(0);
    const isSentBack = last?.status === "declined" && last.id > (current?.id ?? "");
    const sentBack = !reason && !waiting && isSentBack ? last : undefined;
    const report = !reason && !waiting && !current && (
        <Button
            icon={House}
            label={sentBack ? "Correct and send again" : "Offer accepted"}
            {...linkTo("ContractForm", { loanId: loan.id })}
        />
    );
    return (
        <StackScreen
            title={TITLE}
            subtitle={whoseLoan(loan)}
            onRefresh={onRefresh}
            scrollKey={contracts.revision}
            footer={actions ?? report}
        >
            {sentBack && (
                <Banner tone="warn" title={standingOf(sentBack)} message={sentBack.reason!} />
            )}
            {waiting && <Waiting {...contracts} waiting={waiting} />}
            {current && <Current current={current} />}
            {current && !reason && <Changes {...contracts} />}
            {!current && !waiting && !sentBack && (
                <EmptyState
                    icon={House}
                    title="No contract"
                    message={
                        reason ?? "When a seller accepts an offer, add it here with its dates."
                    }
                />
            )}
            {earlier.length > 0 && <Earlier earlier={earlier} />}
        </StackScreen>
    );
}

export default function ContractScreen({ loanId }: ScreenProps<"Contract">): ReactElement {
    const query = useContracts(loanId);
    return (
        <QueryScreen title={TITLE} query={query}>
            {(contracts) => <Contracts {...contracts} onRefresh={query.refetch} />}
        </QueryScreen>
    );
}
