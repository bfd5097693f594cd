import type { Loan } from "@mortgage/core/api/loans";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { accountMay } from "@mortgage/core/loan/rights";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useDebounce } from "use-debounce";
import { Avatar } from "@/components/Avatar";
import { ListCard } from "@/components/ListCard";
import { PagedList } from "@/components/PagedList";
import { SearchField } from "@/components/SearchField";
import { Section } from "@/components/Section";
import { EmptyState } from "@/components/States";
import { usePagedQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";

interface LoanChoiceProps {
    header: ReactNode;
    onChoose: (loanId: string) => void;
}

const TYPING_PAUSE_MS = 250;

function takesDocuments({ status, rights }: Loan): boolean {
    return rights.includes("follow") && !isFinal(status);
}

/** The loans that can take a file. A borrower with one is not asked. */
export function LoanChoice({ header, onChoose }: LoanChoiceProps): ReactElement {
    const user = useUser();
    const [lends, applies] = [accountMay(user, "lend"), accountMay(user, "apply")];
    const [typed, setTyped] = useState("");
    const [search] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
    const pipeline = usePagedQuery("GET /pipeline", {
        query: { search },
        enabled: lends,
        keepPrevious: true,
        persist: false,
    });
    const own = usePagedQuery("GET /loans", { enabled: !lends });
    const query = lends ? pipeline : own;
    const loans = (query.items as Loan[]).filter(takesDocuments);
    const only = applies && loans.length === 1 ? loans[0].id : undefined;
    useEffect(() => void (only && onChoose(only)), [only, onChoose]);

    return (
        <PagedList
            query={query}
            items={loans}
            header={
                <>
                    {header}
                    {(loans.length > 0 || search !== "") && <Section title="For which loan?" />}
                    {lends && (
                        <SearchField label="Search by borrower" value={typed} onChange={setTyped} />
                    )}
                </>
            }
            renderItem={({ id, borrowerName, program, status }) => (
                <ListCard
                    leading={<Avatar name={borrowerName} />}
                    title={borrowerName}
                    detail={`${PROGRAM_NAMES[program]} · ${STATUS_NAMES[status]}`}
                    onPress={() => onChoose(id)}
                />
            )}
            empty={
                <EmptyState
                    icon={FolderOpen}
                    title={search ? "No open loan has that name" : "No loan to add it to"}
                    message={
                        search
                            ? "Try a part of the borrower's name."
                            : applies
                              ? "Start an application, then share the file again."
                              : "A file goes on a loan that is under way, and you have none."
                    }
                />
            }
        />
    );
}
