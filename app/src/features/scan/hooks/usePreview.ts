import { useEffect, useState } from "react";
import { jpegAddress } from "@/device/camera/jpeg";
import { readPicture } from "../storage/scannedPages";

/** A scanned page's picture for an image view. It is decrypted into memory only. */
export function usePreview(id: string): string | undefined {
    const [loaded, setLoaded] = useState<{ id: string; uri: string }>();
    useEffect(() => {
        let wanted = true;
        // A page whose pictures are lost stays blank here, and says so when it is sent.
        readPicture(id, "preview").then(
            (bytes) => wanted && setLoaded({ id, uri: jpegAddress(bytes) }),
            () => {},
        );
        return () => void (wanted = false);
    }, [id]);
    return loaded?.id === id ? loaded.uri : undefined;
}
