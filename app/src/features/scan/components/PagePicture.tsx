import type { Size } from "@mortgage/core/scan/geometry";
import type { ReactElement } from "react";
import { Image, View } from "react-native";
import type { ScannedPage } from "../storage/scannedPages";
import { usePreview } from "../hooks/usePreview";

interface PagePictureProps {
    page: ScannedPage;
    /** Its size on the screen, once turned. */
    size: Size;
}

export function shapeOf({ size, turns }: ScannedPage): number {
    return turns % 2 ? size.height / size.width : size.width / size.height;
}

export function PagePicture({ page, size }: PagePictureProps): ReactElement {
    const uri = usePreview(page.id);
    const unturned = page.turns % 2 ? { width: size.height, height: size.width } : size;
    return (
        <View
            aria-hidden
            style={[
                size,
                { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
            ]}
        >
            {uri && (
                <Image
                    source={{ uri }}
                    fadeDuration={0}
                    style={[
                        unturned,
                        { position: "absolute", transform: [{ rotate: `${page.turns * 90}deg` }] },
                    ]}
                />
            )}
        </View>
    );
}
