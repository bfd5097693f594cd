import { memo, type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import type Pdf from "react-native-pdf";
import { ErrorState, LoadingState } from "@/components/States";
import { layout } from "@/styles/layout";
import { removePlainCopy, writePlainCopy } from "./plainCopies";

export interface PdfViewProps {
    bytes: Uint8Array;
    /** What a screen reader calls it. */
    label: string;
}

type Shown = { Viewer: typeof Pdf; uri: string } | "loading" | "failed";

/**
 * Fills the room that it is given, and scrolls and zooms by itself. On Android every new prop makes
 * the viewer open the file again, which can crash it mid-page, so its parent's updates stop here.
 */
export const PdfView = memo(function PdfView({ bytes, label }: PdfViewProps): ReactElement {
    const [shown, setShown] = useState<Shown>("loading");

    useEffect(() => {
        let gone = false;
        // Imported late: it throws at import in a build without its native half, such as Expo Go.
        const opening = import("react-native-pdf").then(({ default: Viewer }) => {
            const file = writePlainCopy("view.pdf", bytes);
            if (!gone) setShown({ Viewer, uri: file.uri });
            return file;
        });
        opening.catch(() => gone || setShown("failed"));
        return () => {
            gone = true;
            opening.then(({ uri }) => removePlainCopy(uri)).catch(() => {});
        };
    }, [bytes]);

    if (shown === "loading") return <LoadingState />;
    if (shown === "failed") {
        return (
            <ErrorState message="This PDF can't be shown here. Share it to open it elsewhere." />
        );
    }
    return (
        <View aria-label={label} style={layout.fill}>
            <shown.Viewer
                source={{ uri: shown.uri }}
                trustAllCerts={false}
                fitPolicy={0}
                onError={() => setShown("failed")}
                style={{ flex: 1, backgroundColor: "transparent" }}
            />
        </View>
    );
});
