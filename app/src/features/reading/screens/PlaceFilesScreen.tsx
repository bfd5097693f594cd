import type { Condition } from "@mortgage/core/api/conditions";
import type { LoanDocument } from "@mortgage/core/api/documents";
import type { CheckedDocument } from "@mortgage/core/api/reading";
import { takesFiles } from "@mortgage/core/conditions/rules";
import { formatPages } from "@mortgage/core/documents/limits";
import { countOf } from "@mortgage/core/finance/money/format";
import { isFinal } from "@mortgage/core/loan/status";
import { PAPER_NAMES } from "@mortgage/core/reading/kinds";
import Eye from "lucide-react-native/icons/eye";
import Files from "lucide-react-native/icons/files";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { ListCard } from "@/components/ListCard";
import { PagedList } from "@/components/PagedList";
import { Section } from "@/components/Section";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { evenOffline } from "@/data/api/loadable";
import { useTextScale } from "@/device/accessibility/textSize";
import {
    type LoanConditions,
    useLoanConditions,
} from "@/features/conditions/hooks/useLoanConditions";
import { QueuedFiles } from "@/features/documents/components/QueuedFiles";
import { RefusedFiles } from "@/features/documents/components/UploadBar";
import { useChooseFiles } from "@/features/documents/hooks/useChooseFiles";
import { iconOf, titleOf } from "@/features/documents/wording";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { linkTo } from "@/navigation/linkTo";
import { navigate, returnTo } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { FindingsNotice } from "../components/FindingsNotice";
import { MoveSheet } from "../components/MoveSheet";
import { useMove } from "../hooks/useMove";
import { openFindings, useReadings } from "../hooks/useReadings";
import { isUnplacedOn, useUnplaced } from "../hooks/useUnplaced";

const TITLE = "Drop them all in";
const LETTERS_IN_A_LINE = 30;
const LINE_HEIGHT = 20;

interface Guess {
    document: LoanDocument;
    reading?: CheckedDocument;
    to?: Condition;
    isCopy: boolean;
}

function openFile({ id, loanId }: LoanDocument): void {
    navigate("Review", { loanId, documentId: id });
}

function placeWords({ reading, to, isCopy }: Guess): string {
    if (isCopy) return "Open it to remove this copy";
    if (to) return `For: ${to.title}`;
    return reading?.state === "waiting" ? "Reading it…" : "Choose what it is for";
}

interface GuessRowProps {
    guess: Guess;
    /** For the condition's title. */
    lines: number;
    onChoose: () => void;
}

/** It keeps its height as the reading arrives. */
function GuessRow({ guess, lines, onChoose }: GuessRowProps): ReactElement {
    const { document, reading, to, isCopy } = guess;
    const kind = reading?.kind && reading.kind !== "other" && PAPER_NAMES[reading.kind].title;
    const finding = openFindings(reading).at(0);
    return (
        <ListCard
            testID="unplaced"
            icon={iconOf(document)}
            tone={finding ? "warn" : "accent"}
            title={titleOf(document)}
            marks={finding && [{ label: finding.message, tone: "warn" }]}
            detail={finding ? "" : [kind, formatPages(document.pages)].filter(Boolean).join(" · ")}
            excerpt
            onPress={isCopy ? () => openFile(document) : onChoose}
        >
            <Txt
                variant="label"
                tone={to ? "accent" : "secondary"}
                numberOfLines={lines}
                testID="excerpt"
                style={{ minHeight: lines * LINE_HEIGHT * useTextScale() }}
            >
                {placeWords(guess)}
            </Txt>
        </ListCard>
    );
}

function PlaceFiles({ loan, conditions }: LoanConditions): ReactElement {
    const { id: loanId } = loan;
    const { files, queued } = useUnplaced(loanId);
    const readings = useReadings(loanId);
    // The sheet keeps the guess that it opened with, so that a late one moves nothing in it.
    const [asked, setAsked] = useState<Guess & { open: boolean }>();
    const [hasPlaced, setHasPlaced] = useState(false);
    const move = useMove(() => setHasPlaced(true));
    const { choose, refused } = useChooseFiles({ loanId, unplaced: true });
    const guesses = files.items.map((document): Guess => {
        const reading = readings?.find(({ documentId }) => documentId === document.id);
        const to = conditions.find(
            (each) => each.id === reading?.suggestedConditionId && takesFiles(loan, each),
        );
        const isCopy = openFindings(reading).some(({ code }) => code === "duplicate");
        return { document, reading, isCopy, to: isCopy ? undefined : to };
    });
    const sure = guesses.filter(({ to }) => to);
    const lines = conditions.some(({ title }) => title.length > LETTERS_IN_A_LINE) ? 2 : 1;
    const hasFiles = guesses.length + queued > 0;
    const close = (): void => setAsked((old) => old && { ...old, open: false });

    return (
        <StackScreen
            title={TITLE}
            scroll={false}
            footer={
                <>
                    {!hasFiles && <FindingsNotice loanId={loanId} />}
                    <Columns>
                        <Button
                            kind={hasFiles || hasPlaced ? "tinted" : "primary"}
                            label={hasFiles || hasPlaced ? "Add more" : "Choose files"}
                            busy={choose.pending}
                            onPress={() => choose.run()}
                        />
                        {hasFiles && (
                            <Button
                                label={
                                    sure.length > 0
                                        ? `Confirm ${countOf(sure.length, "file")}`
                                        : "Confirm"
                                }
                                busy={move.pending}
                                disabled={sure.length === 0 || !move.online}
                                onPress={() => move.run(sure)}
                            />
                        )}
                    </Columns>
                </>
            }
        >
            <PagedList
                query={evenOffline(files)}
                header={
                    <>
                        {hasFiles && (
                            <Section
                                title="Where does each one go?"
                                detail="Tap a file to change it. You can finish later."
                            />
                        )}
                        <RefusedFiles files={refused} />
                    </>
                }
                renderItem={(_, index) => (
                    <GuessRow
                        guess={guesses[index]}
                        lines={lines}
                        onChoose={() => setAsked({ ...guesses[index], open: true })}
                    />
                )}
                items={files.items}
                footer={<QueuedFiles matches={isUnplacedOn(loanId)} />}
                empty={
                    !hasFiles &&
                    (hasPlaced ? (
                        <EmptyState
                            icon={Files}
                            tone="good"
                            title="Every file has its place"
                            message="The loan officer has them, and you'll hear when they are reviewed."
                            action={{
                                label: "See what is left",
                                onPress: () => returnTo("Conditions", { loanId }),
                            }}
                        />
                    ) : (
                        <EmptyState
                            icon={Files}
                            title="Pick everything at once"
                            message="Pay stubs, W-2s, statements, your ID. Each is matched to an item on your list, for you to confirm."
                        />
                    ))
                }
            />
            {asked && (
                <MoveSheet
                    document={asked.document}
                    open={asked.open}
                    except={asked.to?.id}
                    onClose={close}
                    onChoose={(chosen) => move.run([chosen])}
                >
                    {openFindings(asked.reading).map(({ message }) => (
                        <Banner key={message} tone="warn" message={message} />
                    ))}
                    {asked.to && (
                        <Button
                            label={`Confirm for ${asked.to.title}`}
                            onPress={() => {
                                close();
                                void move.run([asked]);
                            }}
                        />
                    )}
                    <Button
                        kind="tinted"
                        icon={Eye}
                        label="Open the file"
                        onPress={() => openFile(asked.document)}
                    />
                </MoveSheet>
            )}
        </StackScreen>
    );
}

export default function PlaceFilesScreen({ loanId }: ScreenProps<"PlaceFiles">): ReactElement {
    return (
        <QueryScreen title={TITLE} query={useLoanConditions(loanId)}>
            {(paperwork) =>
                isFinal(paperwork.loan.status) ? (
                    <StackScreen title={TITLE}>
                        <EmptyState
                            icon={Files}
                            tone="neutral"
                            title="This loan is finished"
                            message="It takes no more files, and keeps those that it has."
                            action={{
                                label: "See the documents",
                                ...linkTo("Documents", { loanId }),
                            }}
                        />
                    </StackScreen>
                ) : (
                    <PlaceFiles {...paperwork} />
                )
            }
        </QueryScreen>
    );
}
