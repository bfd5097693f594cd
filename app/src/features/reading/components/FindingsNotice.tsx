import { countOf } from "@mortgage/core/finance/money/format";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Glyph } from "@/components/Glyph";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useAnnouncement } from "@/device/accessibility/announce";
import { useLargeText } from "@/device/accessibility/largeText";
import { useScreenInFront } from "@/device/system/screenInFront";
import { navigate } from "@/navigation/navigate";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { useFlagged } from "../hooks/useReadings";

interface FindingsNoticeProps {
    loanId: string;
    /** Null for the files that answer no condition. Left out, it covers the loan. */
    conditionId?: string | null;
}

/** It goes at the top of a docked bar, which grows upward, so its arrival moves no control. */
export function FindingsNotice({ loanId, conditionId }: FindingsNoticeProps): ReactElement | null {
    const large = useLargeText();
    const flagged = useFlagged(loanId).filter(
        (reading) => conditionId === undefined || reading.conditionId === conditionId,
    );
    const first = flagged.at(0);
    const message = first?.findings[0].message;
    useAnnouncement(useScreenInFront(() => {}) ? message : undefined);
    if (!first) return null;
    const title = `Check ${flagged.length > 1 ? countOf(flagged.length, "file") : "a file"}`;
    return (
        <View role="status">
            <Card
                tone="warn"
                aria-label={`${title}. ${message}`}
                style={styles.card}
                onPress={() => navigate("Review", { loanId, documentId: first.documentId })}
            >
                <Row>
                    <Glyph icon={TriangleAlert} tone="warn" />
                    <View style={layout.grow}>
                        <Txt variant="label">{title}</Txt>
                        {!large && <Txt variant="detail">{message}</Txt>}
                    </View>
                    <Glyph icon={ChevronRight} size={16} />
                </Row>
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 14, paddingVertical: SPACE.md } });
