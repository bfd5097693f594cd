import type { Listing } from "@mortgage/core/api/listings";
import { countOf } from "@mortgage/core/finance/money/format";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { TYPE_NAMES } from "@mortgage/core/listings/search";
import House from "lucide-react-native/icons/house";
import { memo, type ReactElement, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Glyph } from "@/components/Glyph";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { serverAddress } from "@/data/api/client";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

function Photo({ url }: { url: string }): ReactElement {
    const styles = useStyles();
    const [failed, setFailed] = useState(false);
    const uri = url.startsWith("/") ? serverAddress() + url : url;
    return (
        <View aria-hidden style={[styles.frame, url ? styles.photo : styles.noPhoto]}>
            <Glyph icon={House} size={40} tone="neutral" />
            {(!url || failed) && <Txt variant="detail">No photo</Txt>}
            {url !== "" && !failed && (
                <Image
                    source={{ uri }}
                    resizeMethod="resize"
                    style={StyleSheet.absoluteFill}
                    onError={() => setFailed(true)}
                />
            )}
        </View>
    );
}

export const ListingCard = memo(function ListingCard({
    listing,
}: {
    listing: Listing;
}): ReactElement {
    const styles = useStyles();
    const { address, city, state, zip, price, beds, baths, sqft, type, status, photoUrl } = listing;
    const facts = [
        beds ? countOf(beds, "bed") : "Studio",
        countOf(baths, "bath"),
        sqft && `${sqft.toLocaleString("en-US")} sq ft`,
        TYPE_NAMES[type],
    ];
    return (
        <Card aria-label={address} style={styles.card}>
            <Photo key={photoUrl} url={photoUrl} />
            <Stack gap="xs" style={styles.words}>
                <Row wrap spread gap="sm">
                    <Txt variant="heading" tabular>
                        {formatDollars(price)}
                    </Txt>
                    {status === "pending" && <Badge tone="warn" label="Sale pending" />}
                    {status === "coming_soon" && <Badge label="Coming soon" />}
                </Row>
                <Txt variant="label">{facts.filter(Boolean).join(" · ")}</Txt>
                <Txt variant="detail" tone="secondary">
                    {[address, city, `${state} ${zip}`.trim()].filter(Boolean).join(", ")}
                </Txt>
            </Stack>
        </Card>
    );
});

const useStyles = themedStyles(({ tones }) => ({
    card: { padding: 0, gap: 0 },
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
    words: { padding: SPACE.lg },
}));
