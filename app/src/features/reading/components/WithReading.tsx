import type { LoanDocument } from "@mortgage/core/api/documents";
import { isFinal } from "@mortgage/core/loan/status";
import { type ReactElement, type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";
import {
    type LoanConditions,
    useLoanConditions,
} from "@/features/conditions/hooks/useLoanConditions";
import { useIsWide } from "@/features/shell/useIsWide";
import { layout } from "@/styles/layout";
import { openFindings, useReading } from "../hooks/useReadings";
import { Panel, PANEL_WIDTH, type PanelProps, type Room } from "./Panel";
import { SenderFindings } from "./SenderFindings";
import { StaffReading } from "./StaffReading";

const LEAST_PAGE_WIDTH = 460;
/** For a panel and a page together, at normal text size. */
const LEAST_HEIGHT = 380;

const CHECK_IT: PanelProps["head"] = {
    title: "Check this file",
    marks: [{ label: "Check this file", tone: "warn" }],
};

function ForSender({
    room,
    ...props
}: LoanConditions & { document: LoanDocument; room: Room }): ReactElement | null {
    const findings = openFindings(useReading(props.document).data);
    if (findings.length === 0) return null;
    return (
        <Panel room={room} head={room === "cramped" ? CHECK_IT : undefined}>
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
    const [size, setSize] = useState({ width: useIsWide() ? Infinity : 0, height: Infinity });
    const isCramped = size.height < LEAST_HEIGHT * useTextScale();
    const paperwork = useLoanConditions(document.loanId).data;
    const known = paperwork?.loan.rights.includes("finances") && !document.notice && paperwork;
    const mayFix = known && document.status === "uploaded" && !isFinal(known.loan.status);
    const forStaff = known && known.loan.rights.includes("manage");
    const isBeside = forStaff && size.width >= PANEL_WIDTH + LEAST_PAGE_WIDTH;
    const room = isBeside ? "beside" : isCramped ? "cramped" : "above";
    return (
        <View
            style={[layout.fill, styles.clipped, isBeside && styles.row]}
            onLayout={({ nativeEvent }: LayoutChangeEvent) => setSize(nativeEvent.layout)}
        >
            {forStaff ? (
                <StaffReading
                    {...known}
                    document={document}
                    room={room}
                    lead={isBeside && purpose}
                />
            ) : (
                mayFix && <ForSender {...known} document={document} room={room} />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row-reverse" },
    clipped: { overflow: "hidden" },
});
