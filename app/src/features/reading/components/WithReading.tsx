import type { LoanDocument } from "@mortgage/core/api/documents";
import { isFinal } from "@mortgage/core/loan/status";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import {
    type LoanConditions,
    useLoanConditions,
} from "@/features/conditions/hooks/useLoanConditions";
import { useIsWide } from "@/features/shell/useIsWide";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { openFindings, useReading } from "../hooks/useReadings";
import { SenderFindings } from "./SenderFindings";
import { StaffReading } from "./StaffReading";

const PANEL_WIDTH = 360;
const LEAST_PAGE_WIDTH = 460;

interface PanelProps {
    beside?: boolean;
    children: ReactNode;
}

function Panel({ beside, children }: PanelProps): ReactElement {
    return (
        <ScrollView
            style={beside ? styles.beside : styles.above}
            contentContainerStyle={[layout.column, styles.content]}
        >
            {children}
        </ScrollView>
    );
}

function ForSender(props: LoanConditions & { document: LoanDocument }): ReactElement | null {
    const findings = openFindings(useReading(props.document).data);
    if (findings.length === 0) return null;
    return (
        <Panel>
            <SenderFindings {...props} findings={findings} />
        </Panel>
    );
}

/** Puts what was read above a file's pages, or beside them. It takes its room from the picture alone. */
export function WithReading({
    document,
    purpose,
    children,
}: {
    document: LoanDocument;
    /** Heads the panel where that stands beside the pages. */
    purpose?: ReactNode;
    children: ReactNode;
}): ReactElement {
    // A first guess, so that each file of a queue does not open in the other layout.
    const [beside, setBeside] = useState(useIsWide());
    const paperwork = useLoanConditions(document.loanId).data;
    const known = paperwork?.loan.rights.includes("finances") && !document.notice && paperwork;
    const mayFix = known && document.status === "uploaded" && !isFinal(known.loan.status);
    const forStaff = known && known.loan.rights.includes("manage");
    return (
        <View
            style={[layout.fill, beside && forStaff && styles.row]}
            onLayout={({ nativeEvent }) =>
                setBeside(nativeEvent.layout.width >= PANEL_WIDTH + LEAST_PAGE_WIDTH)
            }
        >
            {forStaff ? (
                <Panel beside={beside}>
                    {beside && purpose}
                    <StaffReading {...known} document={document} roomy={beside} />
                </Panel>
            ) : (
                mayFix && <ForSender {...known} document={document} />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row-reverse" },
    above: { flexGrow: 0, maxHeight: "50%" },
    beside: { flexGrow: 0, width: PANEL_WIDTH },
    content: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
