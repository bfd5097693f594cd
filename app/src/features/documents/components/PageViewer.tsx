import { clamp } from "@mortgage/core/scan/geometry";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useTextScale } from "@/device/accessibility/textSize";
import { useShortcuts } from "@/device/controls/shortcuts";
import { type PagedFile, usePagePicture } from "../hooks/usePagePicture";
import { layout } from "@/styles/layout";
import { usePalette } from "@/theme/ThemeScope";
import { ZoomFrame } from "./ZoomFrame";

const MOST_ZOOM = 5;
const ZOOM_STEP = 1.75;
const LEAST_WIDTH_FOR_WORD = 360;

interface PageViewerProps extends PagedFile {
    name: string;
    /** A page has been drawn. */
    onShown?: (page: number) => void;
}

/** Pages through one file, filling its parent. Give it a `key` if the file can change. */
export function PageViewer({ name, onShown, ...file }: PageViewerProps): ReactElement {
    const { colors } = usePalette();
    const [page, setPage] = useState(1);
    const [zoom, setZoom] = useState(1);
    const [quarterTurns, setQuarterTurns] = useState(0);
    const picture = usePagePicture(file, page);
    const zoomTo = (wanted: number): void => setZoom(clamp(wanted, 1, MOST_ZOOM));
    const hasRoom = useWindowDimensions().width / useTextScale() >= LEAST_WIDTH_FOR_WORD;
    const place = `${hasRoom ? "Page " : ""}${page} of ${file.pages}`;

    function turnTo(number: number): void {
        setPage(number);
        setZoom(1);
    }
    // Zoomed in, the arrows move about the page.
    useShortcuts({
        arrowleft: zoom === 1 && page > 1 && (() => turnTo(page - 1)),
        arrowright: zoom === 1 && page < file.pages && (() => turnTo(page + 1)),
    });

    return (
        <View style={layout.fill}>
            <View style={[layout.fill, picture.data && { backgroundColor: colors.outlineVariant }]}>
                <QueryView query={picture}>
                    {(data) => (
                        <ZoomFrame
                            key={page}
                            picture={data}
                            label={`${name}, page ${page}`}
                            zoom={zoom}
                            quarterTurns={quarterTurns}
                            onZoom={zoomTo}
                            onShown={() => onShown?.(page)}
                        />
                    )}
                </QueryView>
            </View>
            <Row spread wrap style={[layout.column, { paddingHorizontal: 8, rowGap: 0 }]}>
                <Row style={{ gap: 0 }}>
                    <IconButton
                        icon={ChevronLeft}
                        label="Previous page"
                        disabled={page === 1}
                        onPress={() => turnTo(page - 1)}
                    />
                    <Txt variant="label" tabular aria-live="polite">
                        {place}
                    </Txt>
                    <IconButton
                        icon={ChevronRight}
                        label="Next page"
                        disabled={page === file.pages}
                        onPress={() => turnTo(page + 1)}
                    />
                </Row>
                <Row style={{ gap: 0 }}>
                    <IconButton
                        icon={RotateCw}
                        label="Rotate"
                        onPress={() => setQuarterTurns((quarterTurns + 1) % 4)}
                    />
                    <IconButton
                        icon={ZoomOut}
                        label="Zoom out"
                        disabled={zoom === 1}
                        onPress={() => zoomTo(zoom / ZOOM_STEP)}
                    />
                    <IconButton
                        icon={ZoomIn}
                        label="Zoom in"
                        disabled={zoom === MOST_ZOOM}
                        onPress={() => zoomTo(zoom * ZOOM_STEP)}
                    />
                </Row>
            </Row>
        </View>
    );
}
