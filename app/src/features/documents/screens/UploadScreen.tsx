import type { Loan } from "@mortgage/core/api/loans";
import { takesFiles, waitsForBorrower } from "@mortgage/core/conditions/rules";
import { isFinal } from "@mortgage/core/loan/status";
import { type ReactElement, useState } from "react";
import { PagedList } from "@/components/PagedList";
import { Section } from "@/components/Section";
import { evenOffline } from "@/data/api/loadable";
import {
    type LoanConditions,
    useLoanConditions,
} from "@/features/conditions/hooks/useLoanConditions";
import type { UploadTarget } from "../storage/uploads";
import { useOnline } from "@/data/api/connection";
import { usePagedQuery } from "@/data/api/queries";
import { whoseLoan } from "@/features/loan/wording";
import type { ScreenProps } from "@/navigation/params";
import { navigate } from "@/navigation/navigate";
import { PurposeRows } from "@/features/conditions/components/PurposeRows";
import { ConditionGone } from "@/features/conditions/components/ConditionGone";
import { FindingsNotice } from "@/features/reading/components/FindingsNotice";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { ConditionUpload } from "../components/ConditionUpload";
import { DocumentCard } from "../components/DocumentCard";
import { QueuedFiles } from "../components/QueuedFiles";
import { NotQueued, UploadBar } from "../components/UploadBar";
import { useChooseFiles } from "../hooks/useChooseFiles";

function OtherUpload({ loan }: { loan: Loan }): ReactElement {
    const target = { loanId: loan.id };
    const { choose, refused } = useChooseFiles(target);
    const documents = usePagedQuery("GET /loans/:id/documents", {
        params: { id: loan.id },
        query: { only: "other" },
    });
    const finished = isFinal(loan.status);
    const detail = finished
        ? "This loan is finished, so it takes no more files."
        : "Scan or choose something that is not on the list. The loan officer is told.";
    return (
        <StackScreen
            title="Upload"
            subtitle={whoseLoan(loan)}
            scroll={false}
            footer={
                !finished && (
                    <>
                        <FindingsNotice loanId={loan.id} conditionId={null} />
                        <UploadBar target={target} choose={choose} />
                    </>
                )
            }
        >
            <PagedList
                query={evenOffline(documents)}
                header={
                    <>
                        <Section title="Other documents" detail={detail} />
                        <NotQueued target={target} refused={refused} />
                        <QueuedFiles
                            matches={({ loanId, conditionId, notice }) =>
                                loanId === loan.id && !conditionId && !notice
                            }
                        />
                    </>
                }
                renderItem={(document) => <DocumentCard document={document} />}
                empty={null}
            />
        </StackScreen>
    );
}

/** Asks what the file is for, since one sent beside its condition would leave that open. */
function OpenUpload({ loan, conditions }: LoanConditions): ReactElement {
    const open = conditions.filter(
        (each) => waitsForBorrower(each.status) && takesFiles(loan, each),
    );
    const [other, setOther] = useState(open.length === 0);
    if (other || isFinal(loan.status)) return <OtherUpload loan={loan} />;
    return (
        <StackScreen title="Upload" subtitle={whoseLoan(loan)}>
            <Section title="What is it for?">
                <PurposeRows
                    conditions={open}
                    onChoose={(conditionId) =>
                        conditionId
                            ? navigate("Upload", { loanId: loan.id, conditionId })
                            : setOther(true)
                    }
                />
            </Section>
        </StackScreen>
    );
}

/** The list was never loaded on this phone, but a file can still be queued. */
function OfflineUpload(target: UploadTarget): ReactElement {
    const { choose, refused } = useChooseFiles(target);
    return (
        <StackScreen title="Upload" footer={<UploadBar target={target} choose={choose} />}>
            <Section
                title="Add it now"
                detail="Scan or choose the file. It is sent when you are back online."
            />
            <NotQueued target={target} refused={refused} />
            <QueuedFiles
                matches={({ loanId, conditionId }) =>
                    loanId === target.loanId && conditionId === target.conditionId
                }
            />
        </StackScreen>
    );
}

export default function UploadScreen({ loanId, conditionId }: ScreenProps<"Upload">): ReactElement {
    const query = useLoanConditions(loanId);
    const online = useOnline();
    if (!query.data && !online) return <OfflineUpload loanId={loanId} conditionId={conditionId} />;
    return (
        <QueryScreen title="Upload" query={query}>
            {(paperwork) => {
                if (!conditionId) return <OpenUpload {...paperwork} />;
                const condition = paperwork.conditions.find(({ id }) => id === conditionId);
                if (!condition)
                    return (
                        <ConditionGone loanId={loanId}>
                            <NotQueued target={{ loanId, conditionId }} refused={[]} />
                            <QueuedFiles matches={(upload) => upload.conditionId === conditionId} />
                        </ConditionGone>
                    );
                return <ConditionUpload key={conditionId} {...paperwork} condition={condition} />;
            }}
        </QueryScreen>
    );
}
