import type { LoanHome } from "@mortgage/core/api/home";
import { hasReached, isFinal } from "@mortgage/core/loan/status";
import FilePen from "lucide-react-native/icons/file-pen";
import FileText from "lucide-react-native/icons/file-text";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Gauge from "lucide-react-native/icons/gauge";
import History from "lucide-react-native/icons/history";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Undo2 from "lucide-react-native/icons/undo-2";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactElement, ReactNode } from "react";
import { confirm } from "@/components/confirm";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { toast, toastError } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { AdditionRow } from "@/features/coBorrower/added/AdditionRow";
import { consentNeeded } from "@/features/coBorrower/wording";
import { LinkRow } from "@/features/shell/LinkRow";
import { TeammatesRow } from "./TeammatesRow";

function WithdrawalRow({ loan, officerName, withdrawalAsked }: LoanHome): ReactElement {
    const params = { id: loan.id };
    const ask = useApiMutation("POST /loans/:id/withdrawal", {
        onSuccess: () => toast(`${officerName} has your request`),
        onError: toastError,
    });
    const drop = useApiMutation("DELETE /loans/:id/withdrawal", {
        onSuccess: () => toast("Your loan goes on"),
        onError: toastError,
    });
    async function askFirst(): Promise<void> {
        const sure = await confirm({
            title: "Ask to withdraw this loan?",
            message: `Once ${officerName} withdraws it, it can't be reopened and its letters are void. You can apply again later.`,
            action: "Ask to withdraw",
            danger: true,
            icon: Undo2,
        });
        if (sure) await ask.run({ params });
    }
    return withdrawalAsked ? (
        <MenuRow
            icon={Undo2}
            label="Keep my loan"
            detail="Take back your request to withdraw"
            onPress={() => drop.run({ params })}
        />
    ) : (
        <MenuRow icon={Undo2} tone="neutral" label="Ask to withdraw" onPress={askFirst} />
    );
}

function StandingRow({ loanId }: { loanId: string }): ReactElement {
    const verdict = useApiQuery("GET /loans/:id/qualification", { params: { id: loanId } }).data
        ?.verdict;
    const outlook =
        verdict === "fits"
            ? "Looks like a fit, by our estimate"
            : "What your loan officer will review";
    return (
        <LinkRow
            icon={Gauge}
            label="Where you stand"
            detail={verdict ? outlook : "An estimate from your answers"}
            to={["Standing", { loanId }]}
        />
    );
}

interface BorrowerLinksProps {
    home: LoanHome;
    /** A row to put first. */
    children?: ReactNode;
}

export function BorrowerLinks({ home, children }: BorrowerLinksProps): ReactElement {
    const { id: loanId, status, agentConsent, coBorrowerId, coBorrowerName } = home.loan;
    const user = useUser();
    const open = !isFinal(status);
    return (
        <MenuGroup>
            {children}
            {open && !hasReached(status, "approved") && <StandingRow loanId={loanId} />}
            <LinkRow
                icon={MessageCircle}
                label={`Message ${home.officerName}`}
                detail="Your loan officer"
                to={["Thread", { loanId }]}
            />
            {open && home.teammates.length > 0 && <TeammatesRow {...home} />}
            <LinkRow
                icon={FileText}
                label="Your application"
                to={["ApplicationCopy", { loanId }]}
            />
            <LinkRow
                icon={FilePen}
                label="Disclosures"
                detail="Signing and electronic delivery"
                to={["Disclosures", { loanId }]}
            />
            <LinkRow icon={FolderOpen} label="Documents" to={["Documents", { loanId }]} />
            <LinkRow icon={History} label="History" to={["LoanHistory", { loanId }]} />
            {home.addition && <AdditionRow loanId={loanId} addition={home.addition} />}
            {coBorrowerName && coBorrowerId !== user.id && (
                <LinkRow
                    icon={UserPlus}
                    label={coBorrowerName}
                    detail={coBorrowerId ? "Your co-borrower" : "Has not signed in yet"}
                    to={["CoBorrower", { loanId }]}
                />
            )}
            {open && (
                <LinkRow
                    icon={Users}
                    label="Your agent"
                    detail={
                        agentConsent
                            ? "Follows this loan"
                            : (consentNeeded(home.loan, user.id) ?? "No agent sees this loan")
                    }
                    to={["Sharing"]}
                />
            )}
            {open && !home.addition?.isYours && <WithdrawalRow {...home} />}
        </MenuGroup>
    );
}
