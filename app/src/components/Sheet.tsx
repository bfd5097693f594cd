import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, type Text, View } from "react-native";
import { SheetFrame } from "@/device/controls/SheetFrame";
import { usePageChange } from "@/device/controls/strayTaps";
import { useScreenInFront } from "@/device/system/screenInFront";
import { layout } from "@/styles/layout";
import { COLUMN_WIDTH, SPACE } from "@/theme/tokens";
import { confirmDiscard } from "./confirm";
import { CrashGuard } from "./CrashGuard";
import { InGroup } from "./GroupCell";
import { IconButton } from "./IconButton";
import { RevealContext, useRevealer } from "./reveal";
import { Row } from "./Stack";
import { Txt } from "./Txt";

export interface SheetProps {
    open: boolean;
    onClose: () => void;
    title: string;
    detail?: string;
    /** Something has been typed, so closing asks first. */
    dirty?: boolean;
    children: ReactNode;
}

/**
 * Its children exist only while it is open. End them with a `size="large"` Button. It closes when
 * another screen opens, or if it is `dirty` waits for the return.
 */
export function Sheet({ open, onClose, title, detail, dirty, children }: SheetProps): ReactElement {
    const { scroller, content, reveal } = useRevealer();
    const heading = useRef<Text>(null);
    const inFront = useScreenInFront(() => open && !dirty && onClose());
    usePageChange(open && title);
    async function close(): Promise<void> {
        if (!dirty || (await confirmDiscard())) onClose();
    }
    return (
        <SheetFrame
            open={open && inFront}
            headingRef={heading}
            label={title}
            swipeable={!dirty}
            scrollRef={scroller}
            onClose={() => void close()}
        >
            <View ref={content} style={styles.content}>
                <View>
                    <Row style={styles.top}>
                        <Txt ref={heading} variant="heading" level={2} style={layout.grow}>
                            {title}
                        </Txt>
                        <IconButton icon={X} label="Close" tone="neutral" onPress={close} />
                    </Row>
                    {detail ? (
                        <Txt variant="detail" tone="secondary">
                            {detail}
                        </Txt>
                    ) : null}
                </View>
                {/* A phone draws a sheet outside its screen's guard. */}
                <CrashGuard inset>
                    <InGroup value={false}>
                        <RevealContext value={reveal}>{children}</RevealContext>
                    </InGroup>
                </CrashGuard>
            </View>
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    content: {
        gap: SPACE.lg,
        width: "100%",
        maxWidth: COLUMN_WIDTH,
        alignSelf: "center",
        paddingHorizontal: SPACE.xl,
        paddingBottom: SPACE.xl,
    },
    top: { marginRight: -SPACE.md },
});
