import type { Listing } from "@mortgage/core/api/listings";
import { formatDollars, withCommas } from "@mortgage/core/finance/money/cents";
import { countOf } from "@mortgage/core/finance/money/format";
import { recentChanges } from "@mortgage/core/listings/marks";
import { TYPE_NAMES } from "@mortgage/core/listings/search";
import { memo, type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { SPACE } from "@/theme/tokens";
import { ListingPhoto } from "./ListingPhoto";

interface ListingCardProps {
    listing: Listing;
    onPress?: (listing: Listing) => void;
}

export const ListingCard = memo(function ListingCard({
    listing,
    onPress,
}: ListingCardProps): ReactElement {
    const [now] = useState(Date.now);
    const { address, city, state, zip, price, beds, baths, sqft, type, status, photoUrl } = listing;
    const facts = [
        beds ? countOf(beds, "bed") : "Studio",
        baths && countOf(baths, "bath"),
        sqft && `${withCommas(sqft)} sq ft`,
        TYPE_NAMES[type],
    ];
    return (
        <Card style={styles.card} onPress={onPress && (() => onPress(listing))}>
            <ListingPhoto path={photoUrl} />
            <Stack gap="xs" style={styles.words}>
                <Row wrap gap="sm">
                    <Txt variant="heading" tabular style={styles.price}>
                        {formatDollars(price)}
                    </Txt>
                    {recentChanges(listing, now).map((change) => (
                        <Badge key={change} tone="good" label={change} />
                    ))}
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

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
    words: { padding: SPACE.lg },
    price: { flexGrow: 1 },
});
