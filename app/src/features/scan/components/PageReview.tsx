import { type Quad, turnedWithPhoto } from "@mortgage/core/scan/geometry";
import type { PageWarning } from "@mortgage/core/scan/quality";
import ArrowLeftToLine from "lucide-react-native/icons/arrow-left-to-line";
import ArrowRightToLine from "lucide-react-native/icons/arrow-right-to-line";
import Camera from "lucide-react-native/icons/camera";
import Crop from "lucide-react-native/icons/crop";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Banner } from "@/components/Banner";
import { confirm } from "@/components/confirm";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { changePage, removePages, type ScannedPage, swapPages } from "../storage/scannedPages";
import { useAnnouncement } from "@/device/accessibility/announce";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { CornerArrows } from "./CornerArrows";
import { CornerEditor, HANDLE } from "./CornerEditor";
import { PagePicture, shapeOf } from "./PagePicture";
import { PageStrip } from "./PageStrip";
import { Stage } from "./Stage";
import { ToolButton } from "./ToolButton";

const WARNINGS: Record<PageWarning, { title: string; message: string }> = {
    blurred: { title: "This page looks blurred", message: "Hold the phone still, and retake it." },
    dark: { title: "This page looks dark", message: "Find more light, and retake it." },
};

interface PageReviewProps {
    pages: ScannedPage[];
    page: ScannedPage;
    /** The corner that the arrows move, while they are shown. */
    corner: number | undefined;
    /** The pages are being queued, so they must not change. */
    locked: boolean;
    problem: string | null;
    onCorner: (index: number) => void;
    onChoose: (id: string) => void;
    onRetake: () => void;
}

export function PageReview({
    pages,
    page,
    corner,
    locked,
    problem,
    onCorner,
    onChoose,
    onRetake,
}: PageReviewProps): ReactElement {
    const [dragging, setDragging] = useState(false);
    const index = pages.indexOf(page);
    const warning = page.warning && WARNINGS[page.warning];
    useAnnouncement(warning?.title);
    const corners = turnedWithPhoto(page.corners, page.turns);
    const setCorners = (moved: Quad): void =>
        changePage(page.id, { corners: turnedWithPhoto(moved, 4 - page.turns) });

    function move(places: number): void {
        onChoose(page.id);
        swapPages(page, pages[index + places]);
    }

    async function remove(): Promise<void> {
        const question = {
            title: `Remove page ${index + 1}?`,
            action: "Remove page",
            danger: true,
            icon: Trash,
        };
        if (await confirm(question)) await removePages([page]);
    }

    return (
        <ScrollView
            scrollEnabled={!dragging}
            style={locked && styles.locked}
            contentContainerStyle={[layout.page, styles.content]}
        >
            {problem && <Banner tone="bad" title="These pages were not sent" message={problem} />}
            {corner === undefined && (
                <PageStrip pages={pages} chosenId={page.id} onChoose={onChoose} />
            )}
            {warning && corner === undefined && <Banner tone="warn" {...warning} />}
            <Stage shape={shapeOf(page)} inset={HANDLE / 2}>
                {(size) => (
                    <>
                        <PagePicture page={page} size={size} />
                        <CornerEditor
                            corners={corners}
                            size={size}
                            chosen={corner}
                            onChange={setCorners}
                            onDragging={setDragging}
                        />
                    </>
                )}
            </Stage>
            {corner === undefined ? (
                <>
                    <Txt center variant="detail" tone="secondary">
                        {page.edgesFound
                            ? "Drag a corner if the outline misses the page."
                            : "No edges found. Send the whole photo, or drag the corners."}
                    </Txt>
                    <Row wrap style={styles.tools}>
                        <ToolButton
                            icon={Camera}
                            label="Retake"
                            disabled={locked}
                            onPress={onRetake}
                        />
                        <ToolButton
                            icon={Crop}
                            label="Corners"
                            disabled={locked}
                            onPress={() => onCorner(0)}
                        />
                        <ToolButton
                            icon={RotateCw}
                            label="Rotate"
                            disabled={locked}
                            onPress={() => changePage(page.id, { turns: (page.turns + 1) % 4 })}
                        />
                        <ToolButton
                            icon={ArrowLeftToLine}
                            label="Earlier"
                            aria-label="Move earlier"
                            disabled={locked || index === 0}
                            onPress={() => move(-1)}
                        />
                        <ToolButton
                            icon={ArrowRightToLine}
                            label="Later"
                            aria-label="Move later"
                            disabled={locked || index === pages.length - 1}
                            onPress={() => move(1)}
                        />
                        <ToolButton
                            icon={Trash}
                            label="Remove"
                            disabled={locked}
                            onPress={remove}
                        />
                    </Row>
                </>
            ) : (
                <CornerArrows
                    corners={corners}
                    chosen={corner}
                    onChoose={onCorner}
                    onChange={setCorners}
                />
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACE.sm, paddingTop: 0, paddingBottom: SPACE.md },
    tools: { gap: 0 },
    locked: { pointerEvents: "none" },
});
