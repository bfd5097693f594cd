import type { LoanDocument } from "@mortgage/core/api/documents";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { HAS_SHORTCUTS, useShortcuts } from "@/device/controls/shortcuts";
import { VerdictBar, type VerdictBarProps } from "@/features/documents/components/Verdicts";
import { useIsWide } from "@/features/shell/useIsWide";
import { SPACE } from "@/theme/tokens";
import { UndoButton } from "./UndoButton";
import type { ReviewQueue } from "../hooks/useReviewQueue";

const KEYS = ["A: accept", "R: reject", "S: skip", "U: undo", "← →: pages"].join("\u2003");

interface QueueBarProps {
    queue: ReviewQueue;
    document: LoanDocument;
    /** The reader gave its verdict, perhaps with a reply that was lost. */
    isOwnVerdict: boolean;
    /** Left out where it can get no verdict. */
    judging?: Pick<VerdictBarProps, "isSeen" | "accepted">;
}

export function QueueBar({ queue, document, isOwnVerdict, judging }: QueueBarProps): ReactElement {
    const waits = judging !== undefined && document.status === "uploaded";
    const showsKeys = useIsWide() && HAS_SHORTCUTS && waits;
    const goOn = (): void => (isOwnVerdict ? queue.decided(document) : queue.skip(document));
    const leadsOn = waits || queue.total > 0 || queue.lastJudged !== undefined;
    useShortcuts({ s: leadsOn && goOn });
    const wayOn = leadsOn && <Button icon={SkipForward} label="Next file" onPress={goOn} />;
    return (
        <>
            <Row wrap spread style={styles.bar}>
                <View style={showsKeys && styles.side}>
                    <UndoButton queue={queue} judged={isOwnVerdict ? document : undefined} />
                </View>
                {showsKeys && (
                    <Txt variant="caption" tone="secondary">
                        {KEYS}
                    </Txt>
                )}
                {waits && (
                    <View style={showsKeys && [styles.side, styles.end]}>
                        <Button
                            kind="text"
                            size="small"
                            icon={SkipForward}
                            label="Skip"
                            onPress={goOn}
                        />
                    </View>
                )}
            </Row>
            {judging ? (
                <VerdictBar
                    {...judging}
                    document={document}
                    wayOn={wayOn}
                    onDecided={queue.decided}
                />
            ) : (
                wayOn
            )}
        </>
    );
}

const styles = StyleSheet.create({
    bar: { marginTop: -SPACE.sm, marginBottom: -SPACE.xs, marginHorizontal: -SPACE.md, rowGap: 0 },
    side: { flex: 1, alignItems: "flex-start" },
    end: { alignItems: "flex-end" },
});
