import type { LoanDocument, Reviewer } from "@mortgage/core/api/documents";
import { formatSize } from "@mortgage/core/documents/limits";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import Download from "lucide-react-native/icons/download";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/Badge";
import { Columns } from "@/components/Columns";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Stack";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { useLoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { useUser } from "@/data/session/session";
import { whoseLoan } from "@/features/loan/wording";
import { formatMoment } from "@/utils/moments";
import { useLargeText } from "@/device/accessibility/largeText";
import { MoveButton } from "@/features/reading/components/MoveSheet";
import { WithReading } from "@/features/reading/components/WithReading";
import { QueueBar } from "@/features/review/components/QueueBar";
import type { ReviewQueue } from "@/features/review/hooks/useReviewQueue";
import { StackScreen } from "@/features/shell/StackScreen";
import { useIsWide } from "@/features/shell/useIsWide";
import { useSaveFile } from "@/features/shell/useSaveFile";
import { answerBar } from "@/features/signing/components/AnswerBar";
import { useSigning } from "@/features/signing/hooks/useSigning";
import { standingsOf } from "@/features/signing/wording";
import { SentChecks } from "@/features/terms/components/SentChecks";
import { ChangesButton } from "@/features/terms/components/WithDisclosures";
import { useArriving } from "../hooks/useArriving";
import { markOf, repeatsTitle, titleOf, UPLOADERS } from "../wording";
import { AboutFile } from "./AboutFile";
import { ConditionSummary } from "./ConditionSummary";
import { PageViewer } from "./PageViewer";
import { RemoveButton } from "./RemoveButton";

interface DocumentViewProps {
    document: LoanDocument;
    reviewer?: Reviewer;
    /** For staff, on a file that is reviewed. */
    queue?: ReviewQueue;
}

function historyOf(document: LoanDocument, userId: string): string {
    const { uploaderId, uploaderRole, createdAt, rejectReason, rejectNote } = document;
    const sender = uploaderId === userId ? "you" : UPLOADERS[uploaderRole];
    const sent = `From ${sender} · ${formatMoment(createdAt)} · ${formatSize(document.sizeBytes)}`;
    return rejectReason
        ? `${[rejectReason, rejectNote].filter(Boolean).join(". ")}\n${sent}`
        : sent;
}

export function DocumentView({ document, reviewer, queue }: DocumentViewProps): ReactElement {
    const user = useUser();
    const large = useLargeText();
    const isWide = useIsWide();
    const { id, loanId, name, mime, pages, status, notice, conditionId } = document;
    const { loan, conditions } = useLoanConditions(loanId).data ?? {};
    const [shown, setShown] = useState<number[]>([]);
    const [saved, setSaved] = useState(false);
    const save = useSaveFile(name ?? "", mime, "GET /documents/:id/file");
    const numbers = Array.from({ length: pages }, (_, index) => index + 1);
    const unseen = saved ? undefined : numbers.find((page) => !shown.includes(page));
    const condition = conditions?.find((each) => each.id === conditionId);
    const purpose = condition?.title;
    const open = loan !== undefined && !isFinal(loan.status);
    const judges = open && loan.rights.includes("manage") && !notice && status !== "rejected";
    const { data: signing } = useSigning(loanId, notice !== null && name !== null);
    const sending = signing?.sendings.find(({ documentId }) => documentId === id);
    const answer =
        signing &&
        sending &&
        answerBar({
            loanId,
            signing,
            sending,
            unseen: unseen ? `page ${unseen} of ${pages}` : undefined,
        });
    const removable =
        open &&
        (notice
            ? loan.rights.includes("manage") && sending?.removable
            : document.uploaderId === user.id && status === "uploaded");
    const movable =
        open && loan.rights.includes("own") && !notice && status === "uploaded" && name !== null;
    const mark = markOf(document, signing);
    const waiting = queue?.total ?? 0;
    const isOwnVerdict = reviewer?.id === user.id;
    const verdict = reviewer
        ? `${mark.label} by ${isOwnVerdict ? "you" : reviewer.name}`
        : undefined;
    const hasEnded = queue && loan && !open && status === "uploaded";
    const leadsOn =
        queue && (judges || queue.total > 0 || queue.lastJudged || (open && isOwnVerdict));
    const arriving = useArriving(loanId, conditionId);
    const title = purpose ?? titleOf(document);
    const subtitle = [whoseLoan(loan), purpose && name && !repeatsTitle(name, purpose) && name]
        .filter(Boolean)
        .join(" · ");
    const history = [
        historyOf(document, user.id),
        sending && standingsOf(sending, signing!.you),
        verdict,
        hasEnded &&
            `The loan is ${STATUS_NAMES[loan.status].toLowerCase()}, so it needs no review.`,
        judges && arriving,
    ]
        .filter(Boolean)
        .join("\n");

    return (
        <StackScreen
            title={title}
            subtitle={save.progress ?? (large ? undefined : subtitle)}
            excerpt={large}
            scroll={false}
            wide={isWide && queue !== undefined}
            action={
                name !== null && (
                    <IconButton
                        kind="quiet"
                        icon={Download}
                        label="Save a copy"
                        disabled={save.pending || !save.online}
                        onPress={async () => (await save.run({ params: { id } })) && setSaved(true)}
                    />
                )
            }
            pinned={
                <>
                    {notice && loan && <SentChecks loan={loan} documentId={id} />}
                    <Row gap="sm" wrap spread>
                        {!large && (
                            <Txt
                                variant="detail"
                                tone="secondary"
                                style={styles.history}
                                numberOfLines={4}
                            >
                                {history}
                            </Txt>
                        )}
                        <Badge
                            {...mark}
                            label={
                                judges && status === "uploaded" && waiting > 0
                                    ? `${waiting} to review`
                                    : mark.label
                            }
                        />
                        {large && <AboutFile title={title} lines={[subtitle, history]} />}
                        {sending?.kind === "closing_disclosure" && (
                            <ChangesButton loanId={loanId} sendingId={id} />
                        )}
                    </Row>
                </>
            }
            footer={
                (removable || movable || leadsOn || answer) && (
                    <>
                        {(removable || movable) && (
                            <Columns least={100}>
                                {movable && <MoveButton document={document} />}
                                {removable && <RemoveButton document={document} />}
                            </Columns>
                        )}
                        {leadsOn && (
                            <QueueBar
                                queue={queue}
                                document={document}
                                isOwnVerdict={open && isOwnVerdict}
                                judging={
                                    judges
                                        ? { isSeen: saved || shown.length > 0, accepted: verdict }
                                        : undefined
                                }
                            />
                        )}
                        {answer}
                    </>
                )
            }
        >
            {name === null ? (
                <EmptyState
                    icon={Lock}
                    tone="neutral"
                    title="This file is private"
                    message="The borrower and the lender can open it."
                />
            ) : (
                <WithReading
                    document={document}
                    purpose={
                        loan && condition && <ConditionSummary loan={loan} condition={condition} />
                    }
                >
                    <PageViewer
                        name={name}
                        pages={pages}
                        route="GET /documents/:id/pages/:page"
                        params={{ id }}
                        onShown={(page) =>
                            setShown((old) => (old.includes(page) ? old : [...old, page]))
                        }
                    />
                </WithReading>
            )}
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    history: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
