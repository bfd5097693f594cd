import type { LoanDocument } from "@mortgage/core/api/documents";
import type { Loan } from "@mortgage/core/api/loans";
import { safeName } from "@mortgage/core/documents/fileKind";
import { isFinal } from "@mortgage/core/loan/status";
import Download from "lucide-react-native/icons/download";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Txt } from "@/components/Txt";
import { Chips } from "@/components/Chips";
import { Columns } from "@/components/Columns";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { useLoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { usePagedQuery } from "@/data/api/queries";
import { canManage, whoseLoan } from "@/features/loan/wording";
import { SentChecks } from "@/features/terms/components/SentChecks";
import { linkTo } from "@/navigation/linkTo";
import type { ScreenProps } from "@/navigation/params";
import { StackScreen } from "@/features/shell/StackScreen";
import { useSaveFile } from "@/features/shell/useSaveFile";
import { useSigning } from "@/features/signing/hooks/useSigning";
import { DocumentCard } from "../components/DocumentCard";
import { QueuedFiles } from "../components/QueuedFiles";
import { SendNoticeSheet } from "../components/SendNoticeSheet";

const FILTERS = [
    { value: "all", label: "All", empty: "Uploads, and what the lender sends, are kept here." },
    { value: "waiting", label: "In review", empty: "No file is waiting for review." },
    { value: "notices", label: "From the lender", empty: "The lender has sent nothing yet." },
] as const;

function DocumentsBar({ loan }: { loan: Loan }): ReactElement {
    const [sending, setSending] = useState(false);
    const zip = useSaveFile(
        `${safeName(loan.borrowerName, "Loan")} documents.zip`,
        "application/zip",
        "GET /loans/:id/documents/zip",
    );
    const open = !isFinal(loan.status);
    return (
        <>
            {zip.progress && (
                <Txt center variant="detail" tone="secondary">
                    {zip.progress}
                </Txt>
            )}
            <Columns>
                {loan.rights.includes("finances") && (
                    <Button
                        kind="tinted"
                        icon={Download}
                        label="Download zip"
                        busy={zip.pending}
                        disabled={!zip.online}
                        onPress={() => zip.run({ params: { id: loan.id } })}
                    />
                )}
                {canManage(loan) && (
                    <Button label="Send document" onPress={() => setSending(true)} />
                )}
                {open && !canManage(loan) && (
                    <Button label="Upload" {...linkTo("Upload", { loanId: loan.id })} />
                )}
            </Columns>
            <SendNoticeSheet loan={loan} open={sending} onClose={() => setSending(false)} />
        </>
    );
}

export default function DocumentsScreen({ loanId }: ScreenProps<"Documents">): ReactElement {
    const [filter, setFilter] = useState<(typeof FILTERS)[number]["value"]>("all");
    const { loan, conditions } = useLoanConditions(loanId).data ?? {};
    const documents = usePagedQuery("GET /loans/:id/documents", {
        params: { id: loanId },
        query: { only: filter === "all" ? undefined : filter, order: "newest" },
    });
    const { data: signing } = useSigning(loanId, loan?.rights.includes("finances") ?? false);
    const finished = !loan || isFinal(loan.status);
    const purposeOf = ({ conditionId }: LoanDocument): string | undefined =>
        conditions?.find(({ id }) => id === conditionId)?.title;

    return (
        <StackScreen
            title="Documents"
            subtitle={whoseLoan(loan)}
            scroll={false}
            pinned={
                <Chips scroll label="Show" options={FILTERS} value={filter} onChange={setFilter} />
            }
            footer={
                loan &&
                (!finished || loan.rights.includes("finances")) && <DocumentsBar loan={loan} />
            }
        >
            <PagedList
                query={documents}
                header={
                    <>
                        {loan && <SentChecks loan={loan} />}
                        <QueuedFiles matches={(upload) => upload.loanId === loanId} />
                    </>
                }
                renderItem={(document) => (
                    <DocumentCard
                        document={document}
                        purpose={purposeOf(document)}
                        signing={signing}
                    />
                )}
                empty={
                    <EmptyState
                        icon={FolderOpen}
                        title="No documents"
                        message={FILTERS.find(({ value }) => value === filter)?.empty}
                    />
                }
            />
        </StackScreen>
    );
}
