import type { Condition } from "@mortgage/core/api/conditions";
import { isWithheld, takesFiles, waitsForBorrower } from "@mortgage/core/conditions/rules";
import { safeName } from "@mortgage/core/documents/fileKind";
import { formatSize, MAX_CONDITION_PAGES, MAX_FILE_BYTES } from "@mortgage/core/documents/limits";
import { isFinal } from "@mortgage/core/loan/status";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { PagedList } from "@/components/PagedList";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { evenOffline } from "@/data/api/loadable";
import type { LoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { usePagesLeft } from "../storage/uploads";
import { usePagedQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { canManage, whoseLoan } from "@/features/loan/wording";
import { navigate, replaceScreen } from "@/navigation/navigate";
import { ClearToClosePrompt } from "@/features/conditions/components/ClearToClosePrompt";
import { ConditionActions } from "@/features/conditions/components/ConditionActions";
import { ConditionCard } from "@/features/conditions/components/ConditionCard";
import { isSignedInApp, PaperlessWay } from "@/features/paperless/components/PaperlessWay";
import { FindingsNotice } from "@/features/reading/components/FindingsNotice";
import { StackScreen } from "@/features/shell/StackScreen";
import { useSaveFile } from "@/features/shell/useSaveFile";
import { ConditionSummary } from "./ConditionSummary";
import { DocumentCard } from "./DocumentCard";
import { QueuedFiles } from "./QueuedFiles";
import { NotQueued, UploadBar } from "./UploadBar";
import { useChooseFiles } from "../hooks/useChooseFiles";

function AsOnePdf({ condition }: { condition: Condition }): ReactElement {
    const params = { id: condition.loanId, conditionId: condition.id };
    const save = useSaveFile(
        `${safeName(condition.title, "Condition")}.pdf`,
        "application/pdf",
        "GET /loans/:id/conditions/:conditionId/pdf",
    );
    return (
        <ListCard
            icon={Download}
            title="Download as one PDF"
            detail={save.progress}
            onPress={() => save.run({ params })}
        />
    );
}

function roomWords(left: number, waiting: number): string {
    const used = MAX_CONDITION_PAGES - left;
    if (left === 0)
        return `All ${MAX_CONDITION_PAGES} pages are used. ${waiting > 0 ? "Remove a file to add another." : "The loan officer can add another item."} A PDF can still go as a loan document.`;
    const kinds = `PDF, JPG or PNG, up to ${formatSize(MAX_FILE_BYTES)} each.`;
    return used > 0
        ? `${used} of ${MAX_CONDITION_PAGES} pages. ${kinds}`
        : `Scan the pages, or choose files: ${kinds}`;
}

export function ConditionUpload({
    loan,
    conditions,
    condition,
}: LoanConditions & { condition: Condition }): ReactElement {
    const judges = loan.rights.includes("manage");
    const { id: conditionId, loanId, status, waiting } = condition;
    const { id: userId } = useUser();
    const { choose, refused } = useChooseFiles({ loanId, conditionId });
    const documents = usePagedQuery("GET /loans/:id/documents", {
        params: { id: loanId },
        query: { conditionId },
    });
    const left = usePagesLeft(loanId, conditionId);
    const finished = isFinal(loan.status);
    // Whoever has sent a file for it knows what it is for.
    const hasOwnFile = documents.items.some(({ uploaderId }) => uploaderId === userId);
    const accepts = takesFiles(loan, hasOwnFile ? { status, personal: false } : condition);
    const manages = canManage(loan);
    const next = conditions.find(
        (other) => waitsForBorrower(other.status) && !isWithheld(loan, other),
    );
    const firstWaiting = documents.items.find((document) => document.status === "uploaded");

    const bar =
        manages && firstWaiting ? (
            <Button
                label="Review"
                onPress={() => navigate("Review", { loanId, documentId: firstWaiting.id })}
            />
        ) : (
            accepts && (
                <>
                    <FindingsNotice loanId={loanId} conditionId={conditionId} />
                    <UploadBar
                        target={{ loanId, conditionId }}
                        full={left === 0}
                        quiet={isSignedInApp(condition)}
                        choose={choose}
                    />
                </>
            )
        );

    return (
        <StackScreen
            title={judges || !accepts ? "Condition" : "Upload"}
            subtitle={whoseLoan(loan)}
            scroll={false}
            footer={bar}
        >
            <PagedList
                query={evenOffline(documents)}
                items={documents.items}
                header={
                    <>
                        <ClearToClosePrompt loan={loan} />
                        <ConditionSummary loan={loan} condition={condition} />
                        <PaperlessWay loan={loan} condition={condition} />
                        {(accepts || documents.items.length > 0) && (
                            <Section
                                quiet
                                title="Files"
                                detail={accepts ? roomWords(left, waiting) : undefined}
                            />
                        )}
                        <NotQueued target={{ loanId, conditionId }} refused={refused} />
                        <QueuedFiles matches={(upload) => upload.conditionId === conditionId} />
                    </>
                }
                renderItem={(document) => <DocumentCard document={document} />}
                empty={null}
                footer={
                    <Stack>
                        {judges &&
                            documents.items.some((document) => document.status !== "rejected") && (
                                <AsOnePdf condition={condition} />
                            )}
                        {manages && (
                            <ConditionActions
                                condition={condition}
                                hasFiles={documents.items.length > 0}
                            />
                        )}
                        {!judges && !finished && next && !waitsForBorrower(status) && (
                            <Section quiet title="Next">
                                <ConditionCard
                                    condition={next}
                                    onPress={() =>
                                        replaceScreen("Upload", { loanId, conditionId: next.id })
                                    }
                                />
                            </Section>
                        )}
                    </Stack>
                }
            />
        </StackScreen>
    );
}
