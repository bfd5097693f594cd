import House from "lucide-react-native/icons/house";
import { type ReactElement, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Glyph } from "@/components/Glyph";
import { Txt } from "@/components/Txt";
import { serverAddress } from "@/data/api/client";
import { useOnline } from "@/data/api/connection";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

/** An outside host would see the viewer's address, and results that release 0.1.0 kept name such hosts. */
const ON_OUR_SERVER = /^\/\w/;

export function ListingPhoto({ path }: { path: string }): ReactElement {
    const styles = useStyles();
    // One that failed offline is tried again online.
    const attempt = `${path} ${useOnline()}`;
    const [failedAttempt, setFailedAttempt] = useState<string>();
    const hasPhoto = ON_OUR_SERVER.test(path);
    return (
        <View aria-hidden style={[styles.frame, hasPhoto ? styles.photo : styles.noPhoto]}>
            <Glyph icon={House} size={40} tone="neutral" />
            {hasPhoto && failedAttempt !== attempt ? (
                <Image
                    source={{ uri: serverAddress() + path }}
                    resizeMethod="resize"
                    style={StyleSheet.absoluteFill}
                    onError={() => setFailedAttempt(attempt)}
                />
            ) : (
                <Txt variant="detail">No photo</Txt>
            )}
        </View>
    );
}

const useStyles = themedStyles(({ tones }) => ({
    photo: { aspectRatio: 1.8 },
    noPhoto: { padding: SPACE.lg },
    frame: {
        alignItems: "center",
        justifyContent: "center",
        gap: SPACE.xs,
        overflow: "hidden",
        borderTopLeftRadius: RADIUS.card,
        borderTopRightRadius: RADIUS.card,
        backgroundColor: tones.neutral.tint,
    },
}));
